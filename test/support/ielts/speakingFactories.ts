import { SELF_TAUGHT_SKILL } from '@/content/ielts/speaking/selfTaughtSkill';
import {
  INITIAL_SPEAKING_PROGRESS,
  type SpeakingProgress,
} from '@/domain/ielts/speaking/speakingReducer';
import { listSpeakingSteps } from '@/domain/ielts/speaking/speakingTest';
import { calculateDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { SpokenAnswer } from '@/domain/voice/spokenAnswer';

export const SPEAKING_STEPS = listSpeakingSteps(SELF_TAUGHT_SKILL);
export const PART_2_STEP_INDEX = 6;
export const LAST_STEP_INDEX = 10;

export function buildSpokenAnswer(
  recordingId = 'attempt/0',
  transcript = 'Um, I have bake bread every weekend since last winter.',
): SpokenAnswer {
  const timing = { durationSec: 6, longPauseCount: 0, longestPauseSec: 1.2 };
  return { recordingId, transcript, metrics: calculateDeliveryMetrics(transcript, timing) };
}

export function buildSpeakingProgress(
  answeredCount: number,
  overrides: Partial<SpeakingProgress> = {},
): SpeakingProgress {
  const turns = SPEAKING_STEPS.slice(0, answeredCount).map(({ part, question }, index) => ({
    part,
    question,
    answer: buildSpokenAnswer(`attempt/${index}`),
  }));
  return { ...INITIAL_SPEAKING_PROGRESS, turns, ...overrides };
}
