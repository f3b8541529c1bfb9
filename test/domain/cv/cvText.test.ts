import { parseSkills } from '@/domain/cv/cvEntries';
import { getCvText } from '@/domain/cv/cvText';
import { buildCvVersion, buildTextItems, TYPICAL_CV_CONTENT } from '@test/support/cv/sampleCvs';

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

describe('parseSkills', () => {
  it.each([
    ['SQL, Python; Figma', ['SQL', 'Python', 'Figma']],
    ['• SQL\r\n- Python\n', ['SQL', 'Python']],
    ['Sheets (pivots, macros), CI/CD', ['Sheets (pivots, macros)', 'CI/CD']],
    ['excel, SQL, sql', ['SQL']],
  ])('parses %j', (text, expectedSkills) => {
    expect(parseSkills(text, buildTextItems('skill', ['Excel']))).toEqual(expectedSkills);
  });
});
