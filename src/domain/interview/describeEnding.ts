import { formatCount } from '../formatting';
import { getOpenTurn, type InterviewState } from './interviewState';
import { countAnswers, MIN_REPORT_ANSWER_COUNT } from './session';
import { hasEnoughAnswers } from './sessionChanges';

/** What ending the interview now would do, including to the free quota. */
export function describeEnding(state: InterviewState, isPremium: boolean): string {
  const hasReport = hasEnoughAnswers(state.session);
  const answers = formatCount(countAnswers(state.session.turns), 'answer');
  const hasUnsentAnswer =
    !!getOpenTurn(state)?.answerText ||
    state.phase === 'listening' ||
    state.phase === 'transcribing';

  const outcome = hasReport
    ? `You'll get a report on your ${answers}.`
    : `A report needs at least ${MIN_REPORT_ANSWER_COUNT} answers, so there won't be one.`;
  const quotaNote = hasReport
    ? 'This uses one free interview.'
    : "This won't use a free interview.";
  return [
    outcome,
    !isPremium && quotaNote,
    hasUnsentAnswer && "The answer you haven't finished won't be kept.",
  ]
    .filter(Boolean)
    .join(' ');
}
