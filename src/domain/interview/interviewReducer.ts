import { isValidAnswer } from './answerText';
import { reduceCall } from './callReducer';
import { getOpenTurn, type InterviewAction, type InterviewState } from './interviewState';
import { correctAnswer, EMPTY_ANSWER, endSession, updateTurn } from './sessionChanges';
import {
  advanceToNextQuestion,
  applyQuestion,
  applyResponse,
  enterPhase,
  resumeSession,
} from './transitions';

const CLOCK_SAVE_INTERVAL_SEC = 5;

function submitDraft(state: InterviewState): InterviewState {
  const draft = getOpenTurn(state)?.answerText ?? '';
  if (!isValidAnswer(draft)) return state;
  const session = updateTurn(state.session, { status: 'submitted', answerText: draft.trim() });
  return enterPhase(state, 'awaiting_response', { session });
}

/** Turns an answer that got no response back into a draft. */
function reopenAnswer(state: InterviewState): InterviewState {
  if (state.phase !== 'awaiting_response' || state.inputMode !== 'text') return state;
  const session = updateTurn(state.session, { status: 'open', recordingId: null, metrics: null });
  return enterPhase(state, 'awaiting_answer', { session });
}

function skipQuestion(state: InterviewState): InterviewState {
  if (!getOpenTurn(state)) return state;
  const session = updateTurn(state.session, { ...EMPTY_ANSWER, status: 'skipped' });
  return advanceToNextQuestion({ ...state, session, isPaused: false, continuableTurnIndex: null });
}

function advanceClock(state: InterviewState): InterviewState {
  if (state.phase === 'awaiting_join' || state.isPaused) return state;
  const elapsedSec = state.elapsedSec + 1;
  // Each change of `session` is a database write.
  const isSaveDue = elapsedSec % CLOCK_SAVE_INTERVAL_SEC === 0;
  return {
    ...state,
    elapsedSec,
    session: isSaveDue ? { ...state.session, elapsedSec } : state.session,
  };
}

/** An action that does not apply in the current phase returns the same state. */
export function reduceInterview(state: InterviewState, action: InterviewAction): InterviewState {
  const { phase, session } = state;
  if (phase === 'ended') return state;

  switch (action.type) {
    case 'joined':
      return phase === 'awaiting_join'
        ? resumeSession({ ...state, inputMode: action.inputMode })
        : state;
    case 'question_received':
      return phase === 'awaiting_question' ? applyQuestion(state, action.response) : state;
    case 'response_received':
      return phase === 'awaiting_response' ? applyResponse(state, action.response) : state;
    case 'request_failed':
      return { ...state, failureCode: action.failureCode };
    case 'request_retried':
      return state.failureCode ? { ...state, failureCode: null } : state;
    case 'draft_changed':
      if (phase !== 'awaiting_answer') return state;
      return { ...state, session: updateTurn(session, { answerText: action.text }) };
    case 'draft_submitted':
      return submitDraft(state);
    case 'answer_reopened':
      return reopenAnswer(state);
    case 'answer_corrected':
      if (!isValidAnswer(action.text)) return state;
      return {
        ...state,
        session: correctAnswer(session, action.turnIndex, action.text.trim()),
        // Continuing would replace the correction with the recording's transcript.
        continuableTurnIndex: null,
      };
    case 'question_skipped':
      return skipQuestion(state);
    case 'second_elapsed':
      return advanceClock(state);
    case 'ended':
      return enterPhase(state, 'ended', {
        session: endSession(session, action.endedAt),
        continuableTurnIndex: null,
      });
    default:
      return reduceCall(state, action);
  }
}
