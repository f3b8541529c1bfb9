import {
  countAnswers,
  hasEnoughAnswers,
  type InterviewSession,
  isAnswered,
  type SessionTurn,
} from './session';
import { calculateDeliveryMetrics } from '../voice/deliveryMetrics';

export const EMPTY_ANSWER = { answerText: '', recordingId: null, metrics: null };

export function appendTurn(
  session: InterviewSession,
  fields: Pick<SessionTurn, 'question' | 'isFollowUp' | 'competencyId'>,
): InterviewSession {
  const index = session.turns.length;
  const turn: SessionTurn = {
    ...EMPTY_ANSWER,
    ...fields,
    index,
    status: 'open',
    clarifications: [],
  };
  return { ...session, turns: [...session.turns, turn] };
}

/** Changes the last turn unless `turnIndex` is given. The other turns keep their identity. */
export function updateTurn(
  session: InterviewSession,
  changes: Partial<SessionTurn>,
  turnIndex = session.turns.length - 1,
): InterviewSession {
  const turns = session.turns.map((turn) =>
    turn.index === turnIndex ? { ...turn, ...changes } : turn,
  );
  return { ...session, turns };
}

/** Reopens a turn, and removes the questions that were asked after it. */
export function reopenTurn(session: InterviewSession, turnIndex: number): InterviewSession {
  const turns = session.turns.slice(0, turnIndex + 1);
  return updateTurn({ ...session, turns }, { ...EMPTY_ANSWER, status: 'open' });
}

export function correctAnswer(
  session: InterviewSession,
  turnIndex: number,
  answerText: string,
): InterviewSession {
  const timing = session.turns[turnIndex]?.metrics;
  if (!timing) return session;
  const metrics = calculateDeliveryMetrics(answerText, timing);
  return updateTurn(session, { answerText, metrics }, turnIndex);
}

/** With enough answers, the status stays `in_progress` until the report succeeds or fails. */
export function endSession(session: InterviewSession, endedAt: Date): InterviewSession {
  const turns = session.turns
    .filter((turn) => isAnswered(turn) || turn.status === 'skipped')
    .map((turn): SessionTurn => (isAnswered(turn) ? { ...turn, status: 'answered' } : turn));
  const isTyped = countAnswers(turns) > 0 && turns.every((turn) => turn.metrics === null);
  return {
    ...session,
    turns,
    endedAt,
    mode: isTyped ? 'text' : session.mode,
    status: hasEnoughAnswers(session) ? 'in_progress' : 'abandoned',
  };
}
