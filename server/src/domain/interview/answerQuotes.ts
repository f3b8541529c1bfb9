import { isAnswered } from './turns.js';
import type { InterviewTurn } from '../../schemas/interview.js';
import type { AnswerQuote, Observation } from '../../schemas/interviewReport.js';
import { createQuoteFinder, type QuoteFinder } from '../evidence/findQuote.js';

type AnswerQuoteFinder = (quote: string | null) => AnswerQuote | undefined;

export type TranscriptQuoteFinder = (
  quote: string | null,
  citedTurnIndex: number | null,
) => Observation['quote'];

/** The finder returns the candidate's own characters, never the model's copy of them. */
export function createAnswerQuoteFinder(answerText: string): AnswerQuoteFinder {
  // Indexed on first use, because a report quotes few of its answers.
  let findRanges: QuoteFinder | undefined;

  return (quote) => {
    if (quote === null) return undefined;
    findRanges ??= createQuoteFinder(answerText);
    const [range] = findRanges(quote);
    return range && { text: answerText.slice(range.startIndex, range.endIndex), ...range };
  };
}

/** The finder searches the cited turn first, then the others, because models miscount turns. */
export function createTranscriptQuoteFinder(turns: InterviewTurn[]): TranscriptQuoteFinder {
  const finders = turns.map((turn) =>
    createAnswerQuoteFinder(isAnswered(turn) ? turn.answerText : ''),
  );

  return (quote, citedTurnIndex) => {
    for (const turnIndex of new Set([citedTurnIndex ?? 0, ...turns.keys()])) {
      const answerQuote = finders[turnIndex]?.(quote);
      if (answerQuote) return { ...answerQuote, turnIndex };
    }
    return undefined;
  };
}
