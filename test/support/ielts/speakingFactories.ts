import { SELF_TAUGHT_SKILL } from '@/content/ielts/speaking/selfTaughtSkill';
import {
  INITIAL_SPEAKING_PROGRESS,
  type SpeakingProgress,
} from '@/domain/ielts/speaking/speakingReducer';
import { listSpeakingSteps } from '@/domain/ielts/speaking/speakingTest';
import { calculateDeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { SpokenAnswer } from '@/domain/voice/spokenAnswer';
import type { IeltsEvaluation } from '@/generated';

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

export function buildSpeakingEvaluation(overrides: Partial<IeltsEvaluation> = {}): IeltsEvaluation {
  return {
    criteria: [
      { name: 'Fluency and Coherence', band: 6.5, comment: 'You keep going.' },
      { name: 'Lexical Resource', band: 6.5, comment: 'Your words suit the topic.' },
      { name: 'Grammatical Range and Accuracy', band: 6, comment: 'Check your tenses.' },
      { name: 'Pronunciation', band: 7, comment: 'You are easy to follow.' },
    ],
    overallBand: 6.5,
    annotations: [],
    feedback: ['Follow each opinion with a reason.'],
    ...overrides,
  };
}
