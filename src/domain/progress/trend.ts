import { subMonths } from 'date-fns/subMonths';

import { calculateMean } from '@/domain/calculateMean';

export type ScorePoint = { id: string; dateMs: number; value: number };

export type TimeRange = 'month' | 'quarter' | 'all';

export const TIME_RANGE_LABELS: Record<TimeRange, string> = {
  month: '1 month',
  quarter: '3 months',
  all: 'All time',
};

/** `step` is the unit that the axis bounds are rounded to. */
export type ScoreScale = { maxValue: number; step: number; fractionDigits: number };

/** More points than this cannot be told apart, or tapped, on a phone. */
const MAX_CHART_POINT_COUNT = 24;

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

/** Evenly spaced ticks, highest first, that cover `values` and stay inside the scale. */
export function calculateTicks(values: number[], { maxValue, step }: ScoreScale): number[] {
  const lowestStep = Math.floor(Math.min(...values) / step);
  const highestStep = Math.ceil(Math.max(...values) / step);
  const maxStep = maxValue / step;

  const spanStepCount = Math.max(2, highestStep - lowestStep);
  const stepsPerInterval = Math.ceil(spanStepCount / 5);
  const intervalCount = Math.ceil(spanStepCount / stepsPerInterval);
  const topStep = Math.min(maxStep, lowestStep + intervalCount * stepsPerInterval);

  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => Math.max(0, topStep - index * stepsPerInterval) * step,
  );
}
