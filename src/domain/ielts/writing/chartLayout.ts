import { calculateSum } from '@/domain/statistics';
import type { IeltsChart } from '@/generated';

const MAX_AXIS_INTERVAL_COUNT = 6;
const STEP_MULTIPLIERS = [1, 2, 5];

type Point = { x: number; y: number };

/** Round values from 0 up to the first one that covers every value of `chart`. */
export function calculateAxisTicks({ series }: IeltsChart): number[] {
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values));
  const minStep = maxValue / MAX_AXIS_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((value) => value * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_value, index) => index * step);
}

/** Each slice's start and end as fractions of a full turn. */
export function calculatePieSlices(
  values: number[],
): { value: number; startTurn: number; endTurn: number }[] {
  const sumValues = (count: number): number => calculateSum(values.slice(0, count));
  const total = calculateSum(values);
  return values.map((value, index) => ({
    value,
    startTurn: sumValues(index) / total,
    endTurn: sumValues(index + 1) / total,
  }));
}

/** The point `turn` of a full turn clockwise from the top of a circle around the origin. */
export function getCirclePoint(turn: number, radius: number): Point {
  const angle = turn * 2 * Math.PI;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Every figure and no interpretation, which is the learner's task. */
export function describeChart({ title, unit, categories, series }: IeltsChart): string {
  const seriesTexts = series.map(({ name, values }) => {
    const figures = categories.map((category, index) => `${category}: ${values[index]}`);
    return `${name}. ${figures.join('; ')}.`;
  });
  return [`${title}, in ${unit}.`, ...seriesTexts].join(' ');
}
