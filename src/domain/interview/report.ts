import type { InterviewReport, InterviewReportRequest } from '@/generated';

import { type FailureCode, getFailureMessage } from '../errors';
import { formatCount } from '../formatting';
import { buildRequestTurn, buildSetupFields } from './requestFields';
import { getQuestionNumber, type InterviewSession, type SessionTurn } from './session';

export type InterviewOutcome = {
  session: InterviewSession;
  report: InterviewReport | null;
  /** Null while an attempt is running, and after one that the app's exit interrupted. */
  failureCode: FailureCode | null;
  /** The score of the last interview of the same type and role. */
  previousOverall: number | null;
};

export type Criterion = keyof InterviewReport['criteria'];

export const CRITERIA: Criterion[] = [
  'clarity',
  'confidence',
  'structure',
  'relevance',
  'delivery',
];

export const CRITERION_LABELS: Record<Criterion, string> = {
  clarity: 'Clarity',
  confidence: 'Confidence',
  structure: 'Structure',
  relevance: 'Relevance',
  delivery: 'Delivery',
};

export const MAX_OVERALL_SCORE = 100;
export const MAX_CRITERION_SCORE = 10;

/** After these failures the server may have finished, so the first attempt may have used a unit. */
const UNKNOWN_OUTCOME_CODES: FailureCode[] = [
  'network',
  'timeout',
  'cancelled',
  'invalid_response',
];

export function buildReportRequest(session: InterviewSession): InterviewReportRequest {
  return {
    ...buildSetupFields(session),
    mode: session.mode,
    turns: session.turns.map(buildRequestTurn),
  };
}

/** "Question 2" or "Question 2 follow-up" */
export function getTurnTitle(turns: SessionTurn[], turnIndex: number): string {
  const suffix = turns[turnIndex]?.isFollowUp ? ' follow-up' : '';
  return `Question ${getQuestionNumber(turns, turnIndex)}${suffix}`;
}

export function formatAnswerScore(score: number): string {
  return `${score}/${MAX_CRITERION_SCORE}`;
}

export function getReportHeadline(overall: number): string {
  if (overall >= 85) return 'An excellent round';
  if (overall >= 70) return 'A strong round';
  return overall >= 50 ? 'A solid start' : 'Room to grow';
}

export function describeSavedAnswers(answerCount: number): string {
  return `Your ${formatCount(answerCount, 'answer is', 'answers are')} saved`;
}

export function describeReportFailure(
  failureCode: FailureCode,
  answerCount: number,
  isPremium: boolean,
): string {
  const savedAnswers = describeSavedAnswers(answerCount);
  const quotaNote = UNKNOWN_OUTCOME_CODES.includes(failureCode)
    ? ", and trying again won't use an extra free interview"
    : ", and this didn't use a free interview";
  return `${savedAnswers}${isPremium ? '' : quotaNote}. ${getFailureMessage(failureCode)}`;
}
