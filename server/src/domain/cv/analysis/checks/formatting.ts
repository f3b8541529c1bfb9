import {
  buildBinaryOutcome,
  type Check,
  type CheckInput,
  type CheckOutcome,
  formatCount,
  formatList,
  NO_STATEMENTS_OUTCOME,
  penalizeStatements,
} from './check.js';
import type { CvSectionKind } from '../../../../schemas/cvContent.js';
import { countWords, MAX_STATEMENT_WORD_COUNT } from '../statements.js';

const CORE_SECTION_KINDS: CvSectionKind[] = [
  'contact',
  'summary',
  'experience',
  'education',
  'skills',
];
const MAX_PAGE_COUNT = 2;
const CREDIT_PER_EXTRA_PAGE = 0.5;
const CREDIT_PER_MISSING_SECTION = 1 / 3;
const MIN_WORD_COUNT = 150;
const MAX_BULLET_COUNT = 8;
/** Older jobs may be listed without a description. */
const DESCRIBED_ENTRY_COUNT = 3;

/** Projects stand in for experience, so a student is not told to add jobs. */
export function findMissingSections(sectionKinds: CvSectionKind[]): CvSectionKind[] {
  const hasProjects = sectionKinds.includes('projects');
  return CORE_SECTION_KINDS.filter(
    (kind) => !sectionKinds.includes(kind) && !(kind === 'experience' && hasProjects),
  );
}

function evaluateSections({ sectionKinds }: CheckInput): CheckOutcome {
  const missingKinds = findMissingSections(sectionKinds);
  return {
    credit: 1 - missingKinds.length * CREDIT_PER_MISSING_SECTION,
    finding:
      missingKinds.length === 0
        ? 'All the main sections are there.'
        : `Not found: ${formatList(missingKinds)}.`,
  };
}

function evaluateLength({
  layout: { pageCount, headings },
  extractedText,
}: CheckInput): CheckOutcome {
  const wordCount = countWords(extractedText);
  // An academic CV is expected to list everything.
  const isAcademic = headings.some(({ heading }) => /publications/i.test(heading));
  const extraPageCount = isAcademic ? 0 : Math.max(pageCount - MAX_PAGE_COUNT, 0);
  return {
    credit: Math.min(wordCount / MIN_WORD_COUNT, 1 - extraPageCount * CREDIT_PER_EXTRA_PAGE),
    finding: `${formatCount(pageCount, 'page')} and ${formatCount(wordCount, 'word')}.`,
  };
}

function evaluateDates({ content }: CheckInput): CheckOutcome {
  const entries = [...content.experience, ...content.education];
  if (entries.length === 0) return { credit: 0, finding: 'We found no jobs or qualifications.' };
  const datedCount = entries.filter((entry) => entry.startDate || entry.endDate).length;
  return {
    credit: datedCount / entries.length,
    finding: `Jobs and qualifications with dates: ${datedCount} of ${entries.length}.`,
  };
}

/** Compares only the ends of the list, since jobs and volunteering are often listed separately. */
function evaluateOrder({ content }: CheckInput): CheckOutcome {
  // "present" sorts after every date.
  const endDates = content.experience.map((job) => job.endDate).filter(Boolean);
  const [firstDate = '', secondDate = ''] = endDates;
  const isOldestFirst = firstDate < secondDate && firstDate < (endDates.at(-1) ?? '');
  return buildBinaryOutcome(
    !isOldestFirst,
    'Nothing is out of order.',
    'An older job comes first.',
  );
}

function evaluateBulletCounts({ content }: CheckInput): CheckOutcome {
  const entries = (content.experience.length > 0 ? content.experience : content.projects).slice(
    0,
    DESCRIBED_ENTRY_COUNT,
  );
  if (entries.length === 0) return NO_STATEMENTS_OUTCOME;
  const describedCount = entries.filter(
    ({ bullets }) => bullets.length > 0 && bullets.length <= MAX_BULLET_COUNT,
  ).length;
  return {
    credit: describedCount / entries.length,
    finding: `Recent jobs or projects with 1 to ${MAX_BULLET_COUNT} bullet points: ${describedCount} of ${entries.length}.`,
  };
}

export const FORMATTING_CHECKS: Check[] = [
  {
    id: 'core_sections',
    title: 'Main sections',
    fix: 'Add each missing section under its own heading.',
    maxPoints: 25,
    evaluate: evaluateSections,
  },
  {
    id: 'length',
    title: 'Length',
    fix: `Aim for one or two pages, with at least ${MIN_WORD_COUNT} words.`,
    maxPoints: 20,
    evaluate: evaluateLength,
  },
  {
    id: 'dates',
    title: 'Dates',
    fix: 'Give every job and qualification its dates, such as “Mar 2023 – Present”.',
    maxPoints: 20,
    evaluate: evaluateDates,
  },
  {
    id: 'recent_first',
    title: 'Most recent first',
    fix: 'Start with your current or latest job and work backwards.',
    maxPoints: 5,
    evaluate: evaluateOrder,
  },
  {
    id: 'bullet_count',
    title: 'Bullet points',
    fix: 'Describe each recent job or project in a few bullet points.',
    maxPoints: 15,
    evaluate: evaluateBulletCounts,
  },
  {
    id: 'bullet_length',
    title: 'Short bullet points',
    fix: 'Split long paragraphs into bullet points of one or two lines.',
    maxPoints: 15,
    evaluate: ({ statements }) =>
      penalizeStatements(
        statements,
        (text) => countWords(text) > MAX_STATEMENT_WORD_COUNT,
        `Bullet points over ${MAX_STATEMENT_WORD_COUNT} words`,
      ),
  },
];
