import { findCvIssues, getStepStatus } from '@/domain/cv/validateCv';
import type { CvContact, CvExperience } from '@/generated';
import {
  buildCvContent,
  buildJob,
  buildTextItems,
  TYPICAL_CV_CONTENT,
} from '@test/support/cv/sampleCvs';

function findContactMessages(overrides: Partial<CvContact>): string[] {
  const content = buildCvContent({ contact: { ...buildCvContent().contact, ...overrides } });
  return findCvIssues(content).map((issue) => issue.message);
}

function findJobMessages(overrides: Partial<CvExperience>): string[] {
  return findCvIssues(buildCvContent({ experience: [buildJob(overrides)] })).map(
    (issue) => issue.message,
  );
}

describe('findCvIssues', () => {
  it('finds none in a complete CV', () => {
    expect(findCvIssues(TYPICAL_CV_CONTENT)).toEqual([]);
  });

  it.each([
    [{ name: '  ' }, ['Add your name']],
    [{ email: '' }, ['Add an email address or a phone number']],
    [{ email: 'amara' }, ['Enter an email address like name@example.com']],
    [{ email: ' Amara@Example.com ' }, []],
    [{ email: '', phone: '+44 (0)7700 900-123' }, []],
    [{ email: '', phone: 'ask me' }, ['Enter your full phone number']],
    [{ headline: 'x'.repeat(301) }, ['Use 300 characters or fewer']],
  ])('checks the contact details (case %#)', (overrides, expectedMessages) => {
    expect(findContactMessages(overrides)).toEqual(expectedMessages);
  });

  it.each([
    [{ title: '' }, ['Add a job title']],
    [{ company: ' ' }, ['Add a company']],
    [{ startDate: '' }, ['Add a start date']],
    [{ endDate: '' }, ['Add an end date, or choose Present']],
    [{ startDate: '2020-06', endDate: '2020-05' }, ['Choose an end date after the start date']],
    [{ startDate: '2020-06', endDate: '2020-06' }, []],
    [{ startDate: '2020-06', endDate: '2020' }, []],
    [{ startDate: '2020', endDate: '2020-01' }, []],
  ])('checks a job with %j', (overrides, expectedMessages) => {
    expect(findJobMessages(overrides)).toEqual(expectedMessages);
  });

  it('points to the field that holds a placeholder', () => {
    const bullets = buildTextItems('bullet', ['Cut costs by [your figure].']);

    const issues = findCvIssues(buildCvContent({ experience: [buildJob({ bullets })] }));

    expect(issues).toEqual([
      {
        path: 'content/experience/job/bullets/bullet-0/text',
        message: 'Fill in or remove [your figure]',
      },
    ]);
  });

  it.each(['Wrote a paper [in press].', 'Fixed items[index].', 'See my paper [2].'])(
    "accepts the user's own brackets in %j",
    (summary) => {
      expect(findCvIssues(buildCvContent({ summary }), ['[team size]'])).toEqual([]);
    },
  );

  it('finds a placeholder that a suggestion added', () => {
    const issues = findCvIssues(buildCvContent({ summary: 'Led [team size].' }), ['[team size]']);

    expect(issues).toEqual([{ path: 'content/summary', message: 'Fill in or remove [team size]' }]);
  });
});

describe('getStepStatus', () => {
  const content = buildCvContent({ experience: [buildJob({ title: '' })] });

  it.each([
    ['contact', 'complete'],
    ['summary', 'empty'],
    ['experience', 'invalid'],
    ['preview', 'empty'],
  ] as const)('reports %s as %s', (step, expectedStatus) => {
    expect(getStepStatus(content, findCvIssues(content), step)).toBe(expectedStatus);
  });
});
