import { createCvNameSchema, getUniqueCvName } from '@/domain/cv/cvVersion';

describe('createCvNameSchema', () => {
  it.each([
    ['   ', 'Give this CV a name'],
    ['x'.repeat(61), 'Use 60 characters or fewer'],
    [' gENERAL ', 'You already have a CV with this name'],
    ['Mu\u0308ller', 'You already have a CV with this name'],
  ])('refuses "%s"', (name, expectedMessage) => {
    const result = createCvNameSchema(['General', 'Müller']).safeParse(name);

    expect(result.error?.issues[0]?.message).toBe(expectedMessage);
  });

  it('trims an accepted name', () => {
    expect(createCvNameSchema(['General']).parse(' 简历 / Müller #2 ')).toBe('简历 / Müller #2');
  });
});

describe('getUniqueCvName', () => {
  it('numbers a name that is taken', () => {
    expect(getUniqueCvName('General', ['general', 'General 2'])).toBe('General 3');
  });

  it('keeps a numbered name within 60 characters', () => {
    expect(getUniqueCvName('x'.repeat(70), ['x'.repeat(60)])).toBe(`${'x'.repeat(58)} 2`);
  });
});
