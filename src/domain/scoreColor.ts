import { COLORS } from '@/constants/colors';

/** An IELTS band is coloured with `maxScore` 10, so that bands 7 and 5 are the thresholds. */
export function getScoreColor(score: number, maxScore: number): string {
  const percentage = (score * 100) / maxScore;
  if (percentage >= 70) return COLORS.success;
  return percentage >= 50 ? COLORS.warning : COLORS.danger;
}
