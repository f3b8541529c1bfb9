import type { AnswerMode, InterviewTurnResponse } from '@/generated';

import type { FailureCode } from '../errors';
import type { InterviewSession, SessionTurn } from './session';
import type { AnswerResult } from '../voice/spokenAnswer';

export type InterviewPhase =
  | 'awaiting_join'
  | 'awaiting_question'
  | 'speaking'
  /** A question is open and the microphone is off: the candidate types, or taps to speak. */
  | 'awaiting_answer'
  | 'listening'
  | 'transcribing'
  | 'awaiting_response'
  | 'closing'
  | 'ended';

export type CallNotice = 'too_short' | 'no_speech' | 'speech_failed' | 'microphone_failed';

export type InterviewState = {
  session: InterviewSession;
  candidateName: string;
  phase: InterviewPhase;
  /** The candidate can type during a voice session, so this may differ from `session.mode`. */
  inputMode: AnswerMode;
  /** Stops the speech and the microphone. Requests continue, and resuming restarts the phase. */
  isPaused: boolean;
  /** The call clock. `session.elapsedSec` follows it at intervals. */
  elapsedSec: number;
  /** What the interviewer has left to say, starting with the current text. */
  speechTexts: string[];
  /** Set when the request of `awaiting_question` or `awaiting_response` has failed. */
  failureCode: FailureCode | null;
  notice: CallNotice | null;
  /** The last spoken answer, which can be continued until the next one has words. */
  continuableTurnIndex: number | null;
  /** The maximum duration ended the last recording. Cleared when the next answer starts. */
  hasReachedMaxDuration: boolean;
};

export type InterviewAction =
  | { type: 'joined'; inputMode: AnswerMode }
  | { type: 'question_received'; response: InterviewTurnResponse }
  | { type: 'response_received'; response: InterviewTurnResponse }
  | { type: 'request_failed'; failureCode: FailureCode }
  | { type: 'request_retried' }
  | { type: 'draft_changed'; text: string }
  | { type: 'draft_submitted' }
  | { type: 'answer_reopened' }
  | { type: 'answer_corrected'; turnIndex: number; text: string }
  | { type: 'question_skipped' }
  | { type: 'second_elapsed' }
  | { type: 'ended'; endedAt: Date }
  | CallAction;

export type CallAction =
  | { type: 'speech_ended' }
  | { type: 'speech_failed' }
  | { type: 'question_repeated' }
  | { type: 'recording_requested' }
  | { type: 'microphone_failed' }
  | { type: 'transcript_extended' }
  | { type: 'recording_ended'; hasReachedMaxDuration: boolean }
  | { type: 'recording_transcribed'; result: AnswerResult }
  | { type: 'answer_continued' }
  | { type: 'typing_selected'; transcript: string }
  | { type: 'voice_selected' }
  | { type: 'paused' }
  | { type: 'resumed' };

const OPEN_TURN_PHASES: InterviewPhase[] = [
  'speaking',
  'awaiting_answer',
  'listening',
  'transcribing',
];

export function createInterviewState(
  session: InterviewSession,
  candidateName: string,
): InterviewState {
  return {
    session,
    candidateName,
    phase: 'awaiting_join',
    inputMode: session.mode,
    isPaused: false,
    elapsedSec: session.elapsedSec,
    speechTexts: [],
    failureCode: null,
    notice: null,
    continuableTurnIndex: null,
    hasReachedMaxDuration: false,
  };
}

/** The turn that the candidate can answer or skip now. */
export function getOpenTurn({ phase, session }: InterviewState): SessionTurn | undefined {
  return OPEN_TURN_PHASES.includes(phase) ? session.turns.at(-1) : undefined;
}

export function getAudioActivity(state: InterviewState): 'playback' | 'recording' | null {
  if (state.isPaused) return null;
  if (state.phase === 'listening') return 'recording';
  return state.speechTexts.length > 0 ? 'playback' : null;
}
