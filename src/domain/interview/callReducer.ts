import { type CallAction, getOpenTurn, type InterviewState } from './interviewState';
import { reopenTurn, updateTurn } from './sessionChanges';
import { enterPhase } from './transitions';
import type { AnswerResult } from '../voice/spokenAnswer';

function startListening(state: InterviewState): InterviewState {
  const isContinuing = state.continuableTurnIndex === state.session.turns.at(-1)?.index;
  return enterPhase(state, 'listening', {
    isPaused: false,
    hasReachedMaxDuration: false,
    continuableTurnIndex: isContinuing ? null : state.continuableTurnIndex,
  });
}

function advanceSpeech(state: InterviewState): InterviewState {
  const speechTexts = state.speechTexts.slice(1);
  const isQuestionSpoken = state.phase === 'speaking' && speechTexts.length === 0;
  return isQuestionSpoken ? startListening(state) : { ...state, speechTexts };
}

/** The microphone stays off, because the candidate needs time to read the question. */
function failSpeech(state: InterviewState): InterviewState {
  const phase = state.phase === 'speaking' ? 'awaiting_answer' : state.phase;
  return enterPhase(state, phase, { notice: 'speech_failed' });
}

function submitRecording(state: InterviewState, result: AnswerResult): InterviewState {
  if (result.status === 'no_speech') {
    return enterPhase(state, 'awaiting_answer', {
      notice: 'no_speech',
      continuableTurnIndex: null,
    });
  }
  const { transcript, recordingId, metrics } = result.answer;
  const status = result.status === 'answered' ? 'submitted' : 'too_short';
  const session = updateTurn(state.session, {
    status,
    answerText: transcript,
    recordingId,
    metrics,
  });
  return enterPhase(state, 'awaiting_response', { session });
}

function selectTyping(state: InterviewState, transcript: string): InterviewState {
  const changes = { inputMode: 'text', isPaused: false, continuableTurnIndex: null } as const;
  if (!getOpenTurn(state)) return { ...state, ...changes };
  const session = updateTurn(state.session, { answerText: transcript });
  return enterPhase(state, 'awaiting_answer', { ...changes, session });
}

function selectVoice(state: InterviewState): InterviewState {
  if (!getOpenTurn(state)) return { ...state, inputMode: 'voice' };
  const session = updateTurn(state.session, { answerText: '' });
  return startListening({ ...state, inputMode: 'voice', session });
}

/** The actions that only a voice call has. */
export function reduceCall(state: InterviewState, action: CallAction): InterviewState {
  if (state.inputMode === 'text')
    return action.type === 'voice_selected' ? selectVoice(state) : state;

  const { phase, continuableTurnIndex } = state;
  const openTurn = getOpenTurn(state);
  switch (action.type) {
    case 'speech_ended':
      return advanceSpeech(state);
    case 'speech_failed':
      return failSpeech(state);
    case 'question_repeated':
      if (!openTurn || phase === 'transcribing') return state;
      return enterPhase(state, 'speaking', { speechTexts: [openTurn.question], isPaused: false });
    case 'recording_requested':
      return openTurn ? startListening(state) : state;
    case 'microphone_failed':
      return enterPhase(state, 'awaiting_answer', { notice: 'microphone_failed' });
    case 'transcript_extended':
      if (phase === 'transcribing' || continuableTurnIndex === null) return state;
      return { ...state, continuableTurnIndex: null };
    case 'recording_ended':
      if (!openTurn) return state;
      return enterPhase(state, 'transcribing', {
        hasReachedMaxDuration: action.hasReachedMaxDuration,
        continuableTurnIndex: action.hasReachedMaxDuration ? null : openTurn.index,
      });
    case 'recording_transcribed':
      return phase === 'transcribing' ? submitRecording(state, action.result) : state;
    case 'answer_continued':
      if (continuableTurnIndex === null) return state;
      return startListening({ ...state, session: reopenTurn(state.session, continuableTurnIndex) });
    case 'typing_selected':
      return selectTyping(state, action.transcript);
    case 'voice_selected':
      return state;
    case 'paused':
      return phase === 'awaiting_join' ? state : { ...state, isPaused: true };
    case 'resumed':
      return { ...state, isPaused: false };
  }
}
