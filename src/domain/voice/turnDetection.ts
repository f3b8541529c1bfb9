import type { TurnDetectionMode } from './spokenAnswer';
import type { VoiceTimings } from './voiceTimings';

interface TurnDetectionInput {
  mode: TurnDetectionMode;
  silenceMs: number;
  hasSpeech: boolean;
  isAnswerComplete: boolean;
}

/** Returns the silence that remains before the turn ends, or null if silence does not end it. */
export function getRemainingSilenceMs(
  { mode, silenceMs, hasSpeech, isAnswerComplete }: TurnDetectionInput,
  timings: VoiceTimings,
): number | null {
  if (mode === 'manual') return null;
  if (!hasSpeech) return timings.noSpeechTimeoutMs - silenceMs;
  if (isAnswerComplete) return timings.completeAnswerSilenceMs - silenceMs;
  return timings.incompleteAnswerSilenceMs - silenceMs;
}

/** Returns the whole seconds to show, or null while no countdown is due. */
export function getCountdownSec(input: TurnDetectionInput, timings: VoiceTimings): number | null {
  const remainingMs = getRemainingSilenceMs(input, timings);
  if (remainingMs === null || !input.hasSpeech || remainingMs > timings.countdownMs) return null;
  return Math.max(1, Math.ceil(remainingMs / 1000));
}
