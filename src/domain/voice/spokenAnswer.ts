import type { DeliveryMetrics } from './deliveryMetrics';

export type TurnDetectionMode = 'automatic' | 'manual';

export interface SpokenAnswer {
  recordingId: string;
  transcript: string;
  metrics: DeliveryMetrics;
}

/** `too_short` carries the transcript, because a short utterance can be a clarifying question. */
export type AnswerResult =
  { status: 'answered' | 'too_short'; answer: SpokenAnswer } | { status: 'no_speech' };

export const REJECTED_ANSWER_MESSAGES = {
  too_short: 'Answer too short',
  no_speech: "We couldn't hear you",
} as const;
