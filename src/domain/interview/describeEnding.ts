import { formatCount } from '../formatting';
import {
  countAnswers,
  hasEnoughAnswers,
  type InterviewSession,
  MIN_REPORT_ANSWER_COUNT,
} from './session';

type EndingOptions = { isPremium: boolean; hasUnsentAnswer: boolean };

/** What ending the interview now would do, including to the free quota. */
export function describeEnding(
  session: InterviewSession,
  { isPremium, hasUnsentAnswer }: EndingOptions,
): string {
  const hasReport = hasEnoughAnswers(session);
  const answers = formatCount(countAnswers(session.turns), 'answer');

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
