import { isAnswered } from './turns.js';
import type { InterviewTurn } from '../../schemas/interview.js';
import type { AnswerQuote, Observation } from '../../schemas/interviewReport.js';
import { findQuote } from '../evidence/findQuote.js';

/** Returns the candidate's own characters, never the model's copy of them. */
export function findAnswerQuote(answerText: string, quote: string | null): AnswerQuote | undefined {
  const range = quote === null ? null : findQuote(answerText, quote);
  if (!range) return undefined;
  return { text: answerText.slice(range.startIndex, range.endIndex), ...range };
}

/** Searches the cited turn first, then the others, because models miscount turns. */
export function findTranscriptQuote(
  turns: InterviewTurn[],
  quote: string | null,
  citedTurnIndex: number | null,
): Observation['quote'] {
  for (const turnIndex of new Set([citedTurnIndex ?? 0, ...turns.keys()])) {
    const turn = turns[turnIndex];
    const answerQuote = turn && isAnswered(turn) && findAnswerQuote(turn.answerText, quote);
    if (answerQuote) return { ...answerQuote, turnIndex };
  }
  return undefined;
}
