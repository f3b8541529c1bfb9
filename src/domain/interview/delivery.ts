import { calculateMean } from '../statistics';
import type { SessionTurn } from './session';
import {
  combineDeliveryMetrics,
  type DeliveryMetrics,
  type MetricRating,
  rateDelivery,
} from '../voice/deliveryMetrics';

export type MeasuredAnswer = Pick<SessionTurn, 'metrics' | 'isFollowUp'>;

type DeliverySummary = {
  answerCount: number;
  metrics: DeliveryMetrics;
  meanDurationSec: number;
  durationRating: MetricRating;
};

function listMetrics(answers: MeasuredAnswer[]): DeliveryMetrics[] {
  return answers.flatMap(({ metrics }) => metrics ?? []);
}

/** Fillers per minute, or null when none was transcribed: the transcriber may have dropped them. */
export function calculateFillerRate(answers: MeasuredAnswer[]): number | null {
  const { fillerCount, durationSec } = combineDeliveryMetrics(listMetrics(answers));
  return fillerCount > 0 && durationSec > 0 ? (fillerCount * 60) / durationSec : null;
}

/** Null when no answer was spoken. The duration's range applies to main questions only. */
export function summarizeDelivery(answers: MeasuredAnswer[]): DeliverySummary | null {
  const allMetrics = listMetrics(answers);
  if (allMetrics.length === 0) return null;

  const metrics = combineDeliveryMetrics(allMetrics);
  const mainMetrics = listMetrics(answers.filter(({ isFollowUp }) => !isFollowUp));
  const hasMainAnswer = mainMetrics.length > 0;
  const meanDurationSec = calculateMean(
    (hasMainAnswer ? mainMetrics : allMetrics).map(({ durationSec }) => durationSec),
  );
  const ratings = rateDelivery({ ...metrics, durationSec: meanDurationSec });

  return {
    answerCount: allMetrics.length,
    metrics,
    meanDurationSec,
    durationRating: hasMainAnswer ? ratings.durationSec : 'unknown',
  };
}
