import { describe, expect, it } from 'vitest';

import { parseCv } from '../../../../src/domain/cv/analysis/parser/parseCv.js';
import { scoreCv } from '../../../../src/domain/cv/analysis/scoreCv.js';
import { findWeakStatements } from '../../../../src/domain/cv/analysis/statements.js';
import { buildTextRuns, parseCvBody } from '../../../support/cv/positionedText.js';

const KEYWORDS = ['Triage', 'Safeguarding'].map((term) => ({ term, synonyms: [] }));

function renderJob(bullets: string[], heading = 'Experience') {
  return `# ${heading}\n*Staff Nurse, Eastfield\t2021 – Present\n${bullets.map((text) => `• ${text}`).join('\n')}`;
}

const scoreBody = (body: string) => scoreCv(parseCvBody(body), 'Staff Nurse', KEYWORDS);
const findCheck = (scores, id: string) => scores.checks.find((check) => check.id === id);

describe('scoreCv', () => {
  it('gives each category checks that total 100 points', () => {
    const totals = {};

    for (const { category, maxPoints } of scoreBody('').checks)
      totals[category] = (totals[category] ?? 0) + maxPoints;

    expect(totals).toEqual({
      compatibility: 100,
      keywords: 100,
      formatting: 100,
      achievements: 100,
      impact: 100,
    });
  });

  it('gives the rounded mean of the five sub-scores', () => {
    const scores = scoreBody(renderJob(['Cut triage waits by 20%.']));

    expect(scores).toMatchObject({
      compatibility: 100,
      keywords: 74,
      formatting: 58,
      achievements: 100,
      impact: 100,
      atsScore: 86,
    });
  });

  it.each([
    [
      'a nurse',
      'Experience',
      ['Reduced falls by a third with hourly checks.', 'Cared for 12 patients a shift.'],
    ],
    [
      'a teacher',
      'Teaching Experience',
      ['Raised the pass rate from 61% to 78%.', 'Taught five classes.'],
    ],
    ['a student', 'Projects', ['Won the faculty prize for a solar pump.', 'Ran 30 field tests.']],
    ['a volunteer', 'Volunteering', ['Raised £2,000 for the food bank.']],
  ])('gives full achievement marks to %s', (_persona, heading, bullets) => {
    expect(scoreBody(renderJob(bullets, heading)).achievements).toBe(100);
  });

  it('accepts projects in place of experience', () => {
    const scores = scoreBody(renderJob(['Built a pump.'], 'Projects'));

    expect(scores.missingSections).toEqual(['summary', 'education', 'skills']);
  });

  it.each([
    ['strong_openers', renderJob(['Responsible for the ward.'])],
    ['strong_openers', renderJob(['Assist with the weekly audit.'])],
    ['specific_claims', renderJob(['Handled various tasks.'])],
    [
      'varied_openers',
      renderJob(['Managed the rota.', 'Managed the stock.', 'Managed the audit.']),
    ],
    ['no_first_person', renderJob(['I ran the clinic.'])],
    ['plain_characters', renderJob(['Veri\0ed each dose.'])],
    ['letter_spacing', renderJob(['Ran the clinic.'], 'E X P E R I E N C E')],
    ['standard_headings', `${renderJob(['Ran the clinic.'])}\n# My Journey\nBorn in Leeds`],
    ['dates', '# Experience\n*Staff Nurse, Eastfield\n• Ran the clinic.'],
    [
      'recent_first',
      '# Experience\n*Carer, Willow\t2015 – 2018\n*Nurse, Eastfield\t2018 – Present',
    ],
  ])('fails the check %s', (id, body) => {
    expect(findCheck(scoreBody(body), id).isPassed).toBe(false);
  });

  it.each([
    ['Awards', false],
    ['Publications', true],
  ])(
    'decides whether three pages with the heading %s pass the length check',
    (heading, isPassed) => {
      const text = `# ${heading}\n${'word '.repeat(150)}`;
      const pages = [text, 'Second page', 'Third page'].map((pageText) => buildTextRuns(pageText));

      const scores = scoreCv(parseCv(pages), 'Lecturer', KEYWORDS);

      expect(findCheck(scores, 'length').isPassed).toBe(isPassed);
    },
  );

  it('fails the column check for a sidebar', () => {
    const runs = [
      ...buildTextRuns('# Skills\nTriage'),
      ...buildTextRuns(renderJob(['Ran the clinic.']), { left: 220 }),
    ];

    const scores = scoreCv(parseCv([runs]), 'Nurse', KEYWORDS);

    expect(findCheck(scores, 'single_column').isPassed).toBe(false);
  });
});

describe('scoreCv: statements', () => {
  it.each([
    ['Delivered care to patients on the ward.', false],
    ['Promoted good behaviour in class.', false],
    ['Took the waiting list from 90 to 40.', true],
    ['Finished the ward move ahead of schedule.', true],
    ['Safety: cut falls on the ward by half.', true],
  ])('decides whether %j states a result', (text, isPassed) => {
    expect(findCheck(scoreBody(renderJob([text])), 'results').isPassed).toBe(isPassed);
  });

  it('accepts helping people as a strong opening', () => {
    const scores = scoreBody(renderJob(['Assisted residents with bathing and meals.']));

    expect(findCheck(scores, 'strong_openers').isPassed).toBe(true);
  });

  it("does not count a word processor's list markers as icons", () => {
    const scores = scoreBody('# Skills\n\uF0B7 Triage\n\uF0B7 Safeguarding');

    expect(findCheck(scores, 'plain_characters').isPassed).toBe(true);
  });

  it.each([
    'Taught Year 9 science from 2021.',
    'Taught children aged 5 to 11.',
    'Ran the COVID-19 ward.',
  ])('finds no figure in %j', (text) => {
    expect(findCheck(scoreBody(renderJob([text])), 'figures').finding).toBe(
      'Bullet points with a figure: 0 of 1.',
    );
  });

  it('counts each vague phrase in one statement', () => {
    const scores = scoreBody(renderJob(['Was a hard-working team player.']));

    expect(findCheck(scores, 'specific_claims').points).toBe(15);
  });

  it('names the overused opening word', () => {
    const scores = scoreBody(
      renderJob(['Managed the rota.', 'Managed the stock.', 'Managed the budget.']),
    );

    expect(findCheck(scores, 'varied_openers').finding).toBe(
      'Bullet points that start with “managed”: 3 of 3.',
    );
  });
});

describe('findWeakStatements', () => {
  it('lists the weakest statements first and leaves out strong ones', () => {
    const { content } = parseCvBody(
      renderJob(['Ran the clinic.', 'Cut waits by 20%.', 'Helped with reports.']),
    );

    expect(findWeakStatements(content)).toMatchObject([
      { bulletId: 'job-1-bullet-3', weakness: 'weak_opener', original: 'Helped with reports.' },
      { bulletId: 'job-1-bullet-1', weakness: 'no_result', original: 'Ran the clinic.' },
    ]);
  });

  it('reports the length of a long statement that also states no result', () => {
    const { content } = parseCvBody(renderJob([`Ran the clinic${' and the ward'.repeat(14)}.`]));

    expect(findWeakStatements(content)).toMatchObject([{ weakness: 'too_long' }]);
  });
});
