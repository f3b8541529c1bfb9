import { subMonths } from 'date-fns/subMonths';

import { calculateMean } from '@/domain/statistics';

export type ScorePoint = { id: string; dateMs: number; value: number };

export type TimeRange = 'month' | 'quarter' | 'all';

export const TIME_RANGE_LABELS: Record<TimeRange, string> = {
  month: '1 month',
  quarter: '3 months',
  all: 'All time',
};

/** Ticks are `step` apart, or `wideStep` apart over a wide range. Both divide `maxValue`. */
export type ScoreScale = {
  maxValue: number;
  step: number;
  wideStep: number;
  fractionDigits: number;
};

/** More points than this cannot be told apart, or tapped, on a phone. */
const MAX_CHART_POINT_COUNT = 24;
const MAX_TICK_COUNT = 6;

export function getRangeStartMs(range: TimeRange, now = new Date()): number {
  if (range === 'all') return 0;
  return subMonths(now, range === 'month' ? 1 : 3).getTime();
}

export function getGroupSize(pointCount: number): number {
  return Math.ceil(pointCount / MAX_CHART_POINT_COUNT);
}

/** Averages consecutive points. A group takes the id and date of its latest point. */
export function groupPoints(points: ScorePoint[]): ScorePoint[] {
  const groupSize = getGroupSize(points.length);

  // Groups are counted from the end, so that the newest one is complete.
  return points.flatMap((point, index) => {
    if ((points.length - 1 - index) % groupSize !== 0) return [];
    const group = points.slice(Math.max(0, index + 1 - groupSize), index + 1);
    return { ...point, value: calculateMean(group.map(({ value }) => value)) };
  });
}

function listTicks(lowestValue: number, highestValue: number, step: number): number[] {
  const topStepIndex = Math.ceil(highestValue / step);
  const tickCount = topStepIndex - Math.floor(lowestValue / step) + 1;
  return Array.from({ length: tickCount }, (_, index) => (topStepIndex - index) * step);
}

/** Evenly spaced ticks, highest first, that cover `values` with a margin and stay in the scale. */
export function calculateTicks(
  values: number[],
  { maxValue, step, wideStep }: ScoreScale,
): number[] {
  const lowestValue = Math.max(0, Math.min(...values) - step / 2);
  const highestValue = Math.min(maxValue, Math.max(...values) + step / 2);
  const ticks = listTicks(lowestValue, highestValue, step);
  return ticks.length <= MAX_TICK_COUNT ? ticks : listTicks(lowestValue, highestValue, wideStep);
}
