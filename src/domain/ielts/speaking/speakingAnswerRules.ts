import type { SpokenAnswer } from '@/domain/voice/spokenAnswer';
import type { VoiceTimings } from '@/domain/voice/voiceTimings';

import type { SpeakingPart } from './speakingTest';

/** Learners pause for longer than interview candidates do. */
const COMPLETE_ANSWER_SILENCE_MS = 3000;

export const ANSWER_TIMINGS: Record<SpeakingPart, Partial<VoiceTimings>> = {
  1: { maxAnswerMs: 60_000, completeAnswerSilenceMs: COMPLETE_ANSWER_SILENCE_MS },
  2: { maxAnswerMs: 120_000 },
  3: { maxAnswerMs: 120_000, completeAnswerSilenceMs: COMPLETE_ANSWER_SILENCE_MS },
};

const FULL_ANSWER_SEC: Record<SpeakingPart, number> = { 1: 15, 2: 120, 3: 30 };

/** True for an answer of the usual length for its part that ends a sentence. */
export function isAnswerComplete(
  part: SpeakingPart,
  { transcript, metrics }: SpokenAnswer,
): boolean {
  return metrics.durationSec >= FULL_ANSWER_SEC[part] && /[^.][.?!]$/.test(transcript);
}
