import type { AnswerFeedback, AnswerFeedbackRequest } from '@/generated';

import { EMPTY_ANSWER } from './sessionChanges';
import type { TextRange } from '../textSpans';
import { buildRequestTurn, buildSetupFields } from './requestFields';
import type { InterviewSession, SessionTurn } from './session';
import { findFillers } from '../voice/fillers';

export type TurnKey = { sessionId: string; turnIndex: number };

export type Answer = Pick<SessionTurn, 'answerText' | 'recordingId' | 'metrics'>;

/** `feedback` is null while the retry is a draft. */
export type AnswerRetry = Answer & { retryNumber: number; feedback: AnswerFeedback | null };

export type ScoredRetry = AnswerRetry & { feedback: AnswerFeedback };

export type SessionAndTurn = { session: InterviewSession; turn: SessionTurn };

export type HighlightKind = 'evidence' | 'error' | 'filler';

type AnswerHighlight = TextRange & { kind: HighlightKind };

export function getTurnKey({ session, turn }: SessionAndTurn): TurnKey {
  return { sessionId: session.id, turnIndex: turn.index };
}

export function isScoredRetry(retry: AnswerRetry): retry is ScoredRetry {
  return retry.feedback !== null;
}

/** The stored draft, or else an empty retry with the next number. */
export function getRetryDraft(retries: AnswerRetry[]): AnswerRetry {
  const draft = retries.find((retry) => retry.feedback === null);
  return draft ?? { ...EMPTY_ANSWER, retryNumber: retries.length + 1, feedback: null };
}

/** The main question that a follow-up belongs to. Undefined for a main question. */
export function findMainTurn({ session, turn }: SessionAndTurn): SessionTurn | undefined {
  return turn.isFollowUp ? session.turns[turn.index - 1] : undefined;
}

/** `answer` replaces the turn's own answer, for a retry. */
export function buildFeedbackRequest(
  { session, turn }: SessionAndTurn,
  { answerText, metrics }: Answer = turn,
): AnswerFeedbackRequest {
  const mainTurn = findMainTurn({ session, turn });
  return {
    ...buildSetupFields(session),
    turn: buildRequestTurn({ ...turn, answerText, metrics }),
    mainTurn: mainTurn && buildRequestTurn(mainTurn),
  };
}

function excludeRange(highlight: AnswerHighlight, excluded: TextRange): AnswerHighlight[] {
  return [
    { ...highlight, endIndex: Math.min(highlight.endIndex, excluded.startIndex) },
    { ...highlight, startIndex: Math.max(highlight.startIndex, excluded.endIndex) },
  ].filter(({ startIndex, endIndex }) => startIndex < endIndex);
}

/** Where ranges overlap, a filler shows over an error, and an error over evidence. */
export function findAnswerHighlights(answer: Answer, feedback?: AnswerFeedback): AnswerHighlight[] {
  const rangesByKind: [HighlightKind, TextRange[]][] = [
    ['evidence', feedback?.expectedPoints.flatMap(({ quote }) => quote ?? []) ?? []],
    ['error', feedback?.factualErrors.flatMap(({ quote }) => quote ?? []) ?? []],
    ['filler', answer.metrics ? findFillers(answer.answerText) : []],
  ];

  let highlights: AnswerHighlight[] = [];
  for (const [kind, ranges] of rangesByKind) {
    for (const { startIndex, endIndex } of ranges) {
      const next = { kind, startIndex, endIndex };
      highlights = [...highlights.flatMap((highlight) => excludeRange(highlight, next)), next];
    }
  }
  return highlights;
}
