import type { AnswerResult, SpokenAnswer } from '@/domain/voice/spokenAnswer';

import type { TranscriptionStatus } from './SegmentTranscriber';

const METER_LEVEL_COUNT = 40;

export interface AnswerRecorderState {
  /** `transcribing`: the turn has ended, and the result waits for the last segments. */
  status: 'idle' | 'recording' | 'paused' | 'transcribing' | 'finished';
  transcript: string;
  transcriptionStatus: TranscriptionStatus;
  elapsedSec: number;
  /** Microphone levels from 0 to 1, oldest first. This field changes ten times a second. */
  levels: number[];
  /** Seconds until silence ends the turn, or null while no countdown is due. */
  countdownSec: number | null;
  isNearMaxDuration: boolean;
  /** No pause can be found, so only a tap can end the turn. */
  isNoisy: boolean;
  /** Nothing has been heard for `noSpeechTimeoutMs`. */
  isSpeechMissing: boolean;
  /** The file could not be written. The transcript is unaffected. */
  hasStorageError: boolean;
}

export type AnswerRecorderEvent =
  /** The candidate is silent and everything said so far is transcribed. Sent once per pause. */
  | { type: 'pause_transcribed'; answer: SpokenAnswer }
  /** Speech followed `pause_transcribed`, whose transcript is now out of date. */
  | { type: 'speech_resumed' }
  | { type: 'turn_ended'; reason: TurnEndReason }
  | { type: 'finished'; result: AnswerResult }
  /** The recorder has paused itself. `start` resumes. */
  | { type: 'interrupted' };

export type TurnEndReason = 'manual' | 'silence' | 'max_duration';

export const INITIAL_RECORDER_STATE: AnswerRecorderState = {
  status: 'idle',
  transcript: '',
  transcriptionStatus: 'complete',
  elapsedSec: 0,
  levels: new Array<number>(METER_LEVEL_COUNT).fill(0),
  countdownSec: null,
  isNearMaxDuration: false,
  isNoisy: false,
  isSpeechMissing: false,
  hasStorageError: false,
};
