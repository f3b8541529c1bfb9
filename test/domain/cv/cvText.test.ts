import { getCvText } from '@/domain/cv/cvText';
import { createRedactor } from '@/domain/cv/redaction';
import { buildCvVersion, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';

describe('getCvText', () => {
  it('lists each job with its dates and bullets', () => {
    expect(getCvText(buildCvVersion({ content: TYPICAL_CV_CONTENT }))).toContain(
      'Experience\nProduct Manager · Northwind · Mar 2023 – Present\n• Launched instant payouts',
    );
  });

  it('holds no contact details, even those repeated in the summary', () => {
    const summary = 'Amara Okafor, +44 7700 900123, other@example.org, example.com/amara';

    const text = getCvText(buildCvVersion({ content: { ...TYPICAL_CV_CONTENT, summary } }));

    expect(text).not.toMatch(/Amara|7700|example|Leeds, UK/);
  });
});

describe('createRedactor', () => {
  it.each([
    ['Call 07700900123 today', 'Call [contact detail] today'],
    ['Call +44 (0)7700 900-123.', 'Call [contact detail].'],
    ['AMARA OKAFOR, nurse', '[contact detail], nurse'],
    ['Served 7,700 people in 2023', 'Served 7,700 people in 2023'],
  ])('turns %j into %j', (text, expectedText) => {
    expect(createRedactor(TYPICAL_CV_CONTENT.contact)(text)).toBe(expectedText);
  });
});
