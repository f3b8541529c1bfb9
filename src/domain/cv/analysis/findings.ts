import type {
  CvAnalysisResult,
  CvCheck,
  CvSectionKind,
  CvWeakness,
  CvWeakStatement,
} from '@/generated';

import { SCORE_CATEGORIES } from './cvAnalysis';
import { formatCount } from '../../formatting';

/** One block of the result screen. `points` is the most that it can add to the ATS score. */
export type Fix = { id: string; points: number } & (
  { kind: 'statements' | 'keywords' | 'sections' } | { kind: 'check'; check: CvCheck }
);

const WEAKNESS_LABELS: Record<CvWeakness, string> = {
  weak_opener: 'Weak opening',
  vague_claim: 'Too vague',
  no_result: 'No result stated',
  too_long: 'Too long',
};

export const MISSING_SECTION_TIPS: Partial<Record<CvSectionKind, string>> = {
  contact: 'Put your name and email at the top',
  summary: 'Add two or three lines at the top',
  experience: 'Add jobs, volunteering or projects',
  education: 'Add your highest qualification',
  skills: 'List the skills this role asks for',
};

/** The checks that rewriting the weak statements improves. */
const STATEMENT_CHECK_IDS = ['strong_openers', 'results', 'figures', 'achievement_per_entry'];

/** The other failed checks appear only in the full list. */
const MAX_CHECK_FIX_COUNT = 3;

const MAX_CATEGORY_SCORE = 100;

function calculatePoints(checks: CvCheck[]): number {
  const lostPoints = checks.reduce((sum, check) => sum + check.maxPoints - check.points, 0);
  return Math.ceil(lostPoints / SCORE_CATEGORIES.length);
}

/** Not every bullet needs a result, so adding one gains nothing once Achievements is at 100. */
function isOptionalRewrite(result: CvAnalysisResult, { weakness }: CvWeakStatement): boolean {
  return weakness === 'no_result' && result.achievements === MAX_CATEGORY_SCORE;
}

/** Splits the weak statements by whether rewriting them can raise the score. */
export function groupRewrites(
  result: CvAnalysisResult,
): Record<'scoring' | 'optional', CvWeakStatement[]> {
  return {
    scoring: result.weakStatements.filter((statement) => !isOptionalRewrite(result, statement)),
    optional: result.weakStatements.filter((statement) => isOptionalRewrite(result, statement)),
  };
}

export function describeWeakness(result: CvAnalysisResult, statement: CvWeakStatement): string {
  return isOptionalRewrite(result, statement)
    ? 'Could add a result'
    : WEAKNESS_LABELS[statement.weakness];
}

/** Returns the fixes with the most valuable first. Related checks share one block. */
export function listFixes(result: CvAnalysisResult): Fix[] {
  const failedChecks = result.checks.filter((check) => !check.isPassed);
  const groups = [
    {
      kind: 'statements' as const,
      items: groupRewrites(result).scoring,
      checkIds: STATEMENT_CHECK_IDS,
    },
    { kind: 'keywords' as const, items: result.missingKeywords, checkIds: ['keyword_coverage'] },
    { kind: 'sections' as const, items: result.missingSections, checkIds: ['core_sections'] },
  ].filter(({ items }) => items.length > 0);

  const groupFixes = groups.map(({ kind, checkIds }): Fix => {
    const checks = failedChecks.filter((check) => checkIds.includes(check.id));
    return { id: kind, kind, points: calculatePoints(checks) };
  });
  const checkFixes = failedChecks
    .filter((check) => !groups.some(({ checkIds }) => checkIds.includes(check.id)))
    .map((check): Fix => ({
      id: check.id,
      kind: 'check',
      check,
      points: calculatePoints([check]),
    }));
  const compareByPoints = (a: Fix, b: Fix): number => b.points - a.points;
  const topCheckFixes = checkFixes.sort(compareByPoints).slice(0, MAX_CHECK_FIX_COUNT);
  return [...groupFixes, ...topCheckFixes].sort(compareByPoints);
}

export function countFailedChecks(result: CvAnalysisResult): number {
  return result.checks.filter((check) => !check.isPassed).length;
}

/** "Name, contacts, 3 jobs, 1 qualification" */
export function summarizeParsedCv({
  contact,
  experience,
  education,
}: CvAnalysisResult['parsedCv']): string {
  return [
    contact.name ? 'Name' : 'No name',
    contact.email || contact.phone ? 'contacts' : 'no contacts',
    formatCount(experience.length, 'job'),
    formatCount(education.length, 'qualification'),
  ].join(', ');
}

export function describeScoreChange(change: number): string {
  if (change === 0) return 'Same as your last check';
  return `${change > 0 ? 'Up' : 'Down'} ${Math.abs(change)} since your last check`;
}
