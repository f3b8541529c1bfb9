import type { CvKeyword } from '../../../../schemas/cvAnalysis.js';
import type { ParsedCv } from '../parser/parseCv.js';

export type CheckInput = ParsedCv & {
  targetRole: string;
  /** The bullets of jobs and projects. */
  statements: string[];
  foundKeywords: CvKeyword[];
  missingKeywords: CvKeyword[];
};

/** `credit` runs from 0 to 1, and 1 passes. `finding` tells the user what was measured. */
export type CheckOutcome = { credit: number; finding: string };

/** `title`, `fix` and the finding are shown to the user. */
export type Check = {
  id: string;
  title: string;
  fix: string;
  maxPoints: number;
  evaluate(input: CheckInput): CheckOutcome;
};

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatList(items: string[]): string {
  return new Intl.ListFormat('en-GB').format(items);
}

export function buildBinaryOutcome(
  isPassed: boolean,
  passedFinding: string,
  failedFinding: string,
): CheckOutcome {
  return isPassed ? { credit: 1, finding: passedFinding } : { credit: 0, finding: failedFinding };
}

export const NO_STATEMENTS_OUTCOME: CheckOutcome = {
  credit: 0,
  finding: 'We found no bullet points under a job or a project.',
};

function countStatements(
  statements: string[],
  isMatch: (text: string) => boolean,
  description: string,
  getCredit: (share: number) => number,
): CheckOutcome {
  if (statements.length === 0) return NO_STATEMENTS_OUTCOME;
  const matchCount = statements.filter(isMatch).length;
  return {
    credit: getCredit(matchCount / statements.length),
    finding: `${description}: ${matchCount} of ${statements.length}.`,
  };
}

/** Gives full credit once `targetShare` of the statements match. */
export function rewardStatements(
  statements: string[],
  isMatch: (text: string) => boolean,
  description: string,
  targetShare: number,
): CheckOutcome {
  return countStatements(statements, isMatch, description, (share) => share / targetShare);
}

/** Gives full credit when no statement matches, and none once half of them do. */
export function penalizeStatements(
  statements: string[],
  isMatch: (text: string) => boolean,
  description: string,
): CheckOutcome {
  return countStatements(statements, isMatch, description, (share) => 1 - 2 * share);
}
