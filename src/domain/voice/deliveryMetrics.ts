import { countWords } from '../countWords';
import { calculateSum } from '../statistics';
import { findFillers } from './fillers';

export const LONG_PAUSE_SEC = 2;

/** Measured from the audio, between the first word and the last. */
export interface SpeechTiming {
  durationSec: number;
  longPauseCount: number;
  longestPauseSec: number;
}

export interface DeliveryMetrics extends SpeechTiming {
  wordCount: number;
  wordsPerMinute: number;
  fillerCount: number;
}

interface MetricRange {
  min: number;
  max: number;
}

/** The ranges that the app states beside each figure. `durationSec` applies to one answer. */
export const DELIVERY_RANGES = {
  wordsPerMinute: { min: 110, max: 170 },
  fillersPerMinute: { min: 0, max: 3 },
  longestPauseSec: { min: 0, max: 3 },
  durationSec: { min: 45, max: 150 },
} as const satisfies Record<string, MetricRange>;

export type MetricRating = 'below' | 'within' | 'above' | 'unknown';

type DeliveryRatings = Record<keyof typeof DELIVERY_RANGES, MetricRating>;

function calculateRatePerMinute(count: number, durationSec: number): number {
  return durationSec > 0 ? (count * 60) / durationSec : 0;
}

/** After an edit to the transcript, pass the earlier metrics as `timing`. */
export function calculateDeliveryMetrics(
  transcript: string,
  { durationSec, longPauseCount, longestPauseSec }: SpeechTiming,
): DeliveryMetrics {
  const wordCount = countWords(transcript);
  return {
    durationSec,
    longPauseCount,
    longestPauseSec,
    wordCount,
    wordsPerMinute: Math.round(calculateRatePerMinute(wordCount, durationSec)),
    fillerCount: findFillers(transcript).length,
  };
}

export function combineDeliveryMetrics(answerMetrics: DeliveryMetrics[]): DeliveryMetrics {
  const sumField = (field: keyof DeliveryMetrics): number =>
    calculateSum(answerMetrics.map((metrics) => metrics[field]));
  const durationSec = sumField('durationSec');
  const wordCount = sumField('wordCount');
  return {
    durationSec,
    longPauseCount: sumField('longPauseCount'),
    longestPauseSec: Math.max(0, ...answerMetrics.map((metrics) => metrics.longestPauseSec)),
    wordCount,
    wordsPerMinute: Math.round(calculateRatePerMinute(wordCount, durationSec)),
    fillerCount: sumField('fillerCount'),
  };
}

function rateValue(value: number, range: MetricRange): MetricRating {
  if (value < range.min) return 'below';
  return value > range.max ? 'above' : 'within';
}

/** A filler count of 0 is rated `unknown`, because many transcribers drop fillers. */
export function rateDelivery(metrics: DeliveryMetrics): DeliveryRatings {
  const fillersPerMinute = calculateRatePerMinute(metrics.fillerCount, metrics.durationSec);
  return {
    wordsPerMinute: rateValue(metrics.wordsPerMinute, DELIVERY_RANGES.wordsPerMinute),
    fillersPerMinute:
      metrics.fillerCount === 0
        ? 'unknown'
        : rateValue(fillersPerMinute, DELIVERY_RANGES.fillersPerMinute),
    longestPauseSec: rateValue(metrics.longestPauseSec, DELIVERY_RANGES.longestPauseSec),
    durationSec: rateValue(metrics.durationSec, DELIVERY_RANGES.durationSec),
  };
}
