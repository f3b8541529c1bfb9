import { calculateMean } from '../calculateMean.js';

/** Converts criterion scores from 0 to 10 into one score from 0 to 100. */
export function calculateOverallScore(criterionScores: number[]): number {
  return Math.round(calculateMean(criterionScores) * 10);
}
