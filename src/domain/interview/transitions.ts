import type { InterviewTurnResponse } from '@/generated';

import { getClosing, getQuestionSpeech, getRejoinSpeech } from './interviewerScript';
import type { InterviewPhase, InterviewState } from './interviewState';
import { hasEnoughAnswers, hasRemainingQuestions } from './session';
import { appendTurn, EMPTY_ANSWER, reopenTurn, updateTurn } from './sessionChanges';

/** Clears what belongs to the previous phase, then applies `changes`. */
export function enterPhase(
  state: InterviewState,
  phase: InterviewPhase,
  changes: Partial<InterviewState> = {},
): InterviewState {
  return { ...state, phase, speechTexts: [], failureCode: null, notice: null, ...changes };
}

function presentTurn(state: InterviewState, speechTexts: string[]): InterviewState {
  return state.inputMode === 'voice'
    ? enterPhase(state, 'speaking', { speechTexts })
    : enterPhase(state, 'awaiting_answer');
}

/** A closing without speech or a notice has nothing to wait for: see `isClosingComplete`. */
function enterClosing(state: InterviewState): InterviewState {
  const isSpoken = state.inputMode === 'voice' && hasEnoughAnswers(state.session);
  return enterPhase(state, 'closing', { speechTexts: isSpoken ? [getClosing(state)] : [] });
}

export function isClosingComplete({ phase, speechTexts, notice }: InterviewState): boolean {
  return phase === 'closing' && speechTexts.length === 0 && notice === null;
}

export function advanceToNextQuestion(state: InterviewState): InterviewState {
  return hasRemainingQuestions(state.session)
    ? enterPhase(state, 'awaiting_question')
    : enterClosing(state);
}

/** Finds the phase from the stored turns, so that any session resumes where it stopped. */
export function resumeSession(state: InterviewState): InterviewState {
  const turn = state.session.turns.at(-1);
  switch (turn?.status) {
    case 'open':
      return presentTurn(
        turn.answerText ? { ...state, inputMode: 'text' } : state,
        getRejoinSpeech(turn.question),
      );
    case 'submitted':
    case 'too_short':
      return enterPhase(state, 'awaiting_response');
    default:
      return advanceToNextQuestion(state);
  }
}

export function applyQuestion(
  state: InterviewState,
  { turnKind, text, competencyId, problem }: InterviewTurnResponse,
): InterviewState {
  if (turnKind !== 'question') return enterClosing(state);

  const session = appendTurn(
    { ...state.session, problem: problem ?? null },
    { question: text, isFollowUp: false, competencyId },
  );
  return presentTurn({ ...state, session }, getQuestionSpeech(state, text, problem?.statement));
}

export function applyResponse(
  state: InterviewState,
  { turnKind, text }: InterviewTurnResponse,
): InterviewState {
  const turn = state.session.turns.at(-1);
  if (!turn) return state;

  if (turnKind === 'clarification') {
    const clarifications = [...turn.clarifications, { question: turn.answerText, answer: text }];
    const session = updateTurn(state.session, { ...EMPTY_ANSWER, status: 'open', clarifications });
    return presentTurn({ ...state, session, continuableTurnIndex: null }, [text]);
  }
  if (turn.status === 'too_short') {
    const session = reopenTurn(state.session, turn.index);
    return enterPhase(state, 'awaiting_answer', {
      session,
      notice: 'too_short',
      continuableTurnIndex: null,
    });
  }

  const session = updateTurn(state.session, { status: 'answered' });
  if (turnKind !== 'follow_up' || turn.isFollowUp)
    return advanceToNextQuestion({ ...state, session });

  const followUp = { question: text, isFollowUp: true, competencyId: turn.competencyId };
  return presentTurn({ ...state, session: appendTurn(session, followUp) }, [text]);
}
