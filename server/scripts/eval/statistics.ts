import { calculateMean } from '../../src/domain/calculateMean.js';

/** Ranks start at 1. Tied values share the mean of their ranks. */
export function calculateRanks(values: number[]): number[] {
  const sortedValues = values.toSorted((first, second) => first - second);
  return values.map(
    (value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2 + 1,
  );
}

function calculateDeviations(values: number[]): number[] {
  const mean = calculateMean(values);
  return values.map((value) => value - mean);
}

/** Spearman's coefficient. Null when either series is constant, where it is undefined. */
export function calculateRankCorrelation(first: number[], second: number[]): number | null {
  if (first.length !== second.length) {
    throw new RangeError(`Series lengths must match, received ${first.length}, ${second.length}`);
  }

  const firstDeviations = calculateDeviations(calculateRanks(first));
  const secondDeviations = calculateDeviations(calculateRanks(second));
  const dotProduct = firstDeviations.reduce(
    (sum, deviation, index) => sum + deviation * (secondDeviations[index] ?? 0),
    0,
  );
  const normProduct = Math.hypot(...firstDeviations) * Math.hypot(...secondDeviations);
  return normProduct === 0 ? null : dotProduct / normProduct;
}

export function isStrictlyIncreasing(values: number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? -Infinity));
}

export function calculateRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function collectWords(text: string): Set<string> {
  return new Set(text.toLowerCase().match(/[\p{L}\p{N}]+/gu));
}

/** The Jaccard index of the two texts' words: 0 with none in common, 1 with the same words. */
export function calculateWordOverlap(firstText: string, secondText: string): number {
  const firstWords = collectWords(firstText);
  const secondWords = collectWords(secondText);
  const sharedCount = [...firstWords].filter((word) => secondWords.has(word)).length;
  return sharedCount / (firstWords.size + secondWords.size - sharedCount);
}
