import { calculateMean } from '../calculateMean';
import { formatCount, formatDuration } from '../formatting';
import type { SessionTurn } from './session';
import {
  combineDeliveryMetrics,
  DELIVERY_RANGES,
  type DeliveryMetrics,
  type DeliveryRatings,
  LONG_PAUSE_SEC,
  type MetricRating,
  rateDelivery,
} from '../voice/deliveryMetrics';

export type MeasuredAnswer = Pick<SessionTurn, 'metrics' | 'isFollowUp'>;

export type DeliveryFinding = { label: string; detail: string; rating: MetricRating };

export type DeliverySummary = {
  metrics: DeliveryMetrics;
  ratings: DeliveryRatings;
  findings: DeliveryFinding[];
};

function listMetrics(answers: MeasuredAnswer[]): DeliveryMetrics[] {
  return answers.flatMap(({ metrics }) => metrics ?? []);
}

/** Fillers per minute, or null when none was transcribed: the transcriber may have dropped them. */
export function calculateFillerRate(answers: MeasuredAnswer[]): number | null {
  const { fillerCount, durationSec } = combineDeliveryMetrics(listMetrics(answers));
  return fillerCount > 0 && durationSec > 0 ? (fillerCount * 60) / durationSec : null;
}

function describePace(rating: MetricRating): DeliveryFinding {
  const { min, max } = DELIVERY_RANGES.wordsPerMinute;
  const labels = { below: 'A slow pace', within: 'A good pace', above: 'A fast pace', unknown: '' };
  return { label: labels[rating], detail: `Aim for ${min}–${max} words a minute`, rating };
}

function describeFillers(fillerRate: number | null, rating: MetricRating): DeliveryFinding {
  if (fillerRate === null) {
    const detail = 'Transcripts can leave them out, so listen back to check';
    return { label: 'No fillers in the transcript', detail, rating };
  }
  return {
    label: `${formatCount(Number(fillerRate.toFixed(1)), 'filler')} a minute`,
    detail: `Aim for ${DELIVERY_RANGES.fillersPerMinute.max} or fewer`,
    rating,
  };
}

function describePauses(longPauseCount: number, rating: MetricRating): DeliveryFinding {
  return {
    label: `${formatCount(longPauseCount, 'pause')} of ${LONG_PAUSE_SEC} seconds or more`,
    detail: `Aim to keep each within ${DELIVERY_RANGES.longestPauseSec.max} seconds`,
    rating,
  };
}

/** The range applies to answers to main questions, so follow-ups give no finding. */
function describeLength(answers: MeasuredAnswer[]): DeliveryFinding[] {
  const mainMetrics = listMetrics(answers.filter(({ isFollowUp }) => !isFollowUp));
  if (mainMetrics.length === 0) return [];

  const durationSec = calculateMean(mainMetrics.map((metrics) => metrics.durationSec));
  const { min, max } = DELIVERY_RANGES.durationSec;
  return [
    {
      label: `${formatDuration(durationSec)} ${mainMetrics.length > 1 ? 'an answer' : 'long'}`,
      detail: `Aim for ${formatDuration(min)} to ${formatDuration(max)}`,
      rating: rateDelivery({ ...combineDeliveryMetrics(mainMetrics), durationSec }).durationSec,
    },
  ];
}

/** Null when no answer was spoken. */
export function summarizeDelivery(answers: MeasuredAnswer[]): DeliverySummary | null {
  const answerMetrics = listMetrics(answers);
  if (answerMetrics.length === 0) return null;

  const metrics = combineDeliveryMetrics(answerMetrics);
  const ratings = rateDelivery(metrics);
  return {
    metrics,
    ratings,
    findings: [
      describePace(ratings.wordsPerMinute),
      describeFillers(calculateFillerRate(answers), ratings.fillersPerMinute),
      describePauses(metrics.longPauseCount, ratings.longestPauseSec),
      ...describeLength(answers),
    ],
  };
}
