import { formatCount } from '@/domain/formatting';

import type { PracticeRecords, Recommendation } from './recommendation';

export function recommendCvFixes({ latestCvAnalysis }: PracticeRecords): Recommendation | null {
  if (!latestCvAnalysis?.failedCheckCount) return null;

  const { id, fileName, failedCheckCount } = latestCvAnalysis;
  return {
    area: 'cv',
    title: 'Finish fixing your CV',
    evidence: `Your last check of ${fileName} found ${formatCount(failedCheckCount, 'thing')} to fix.`,
    actionLabel: 'See the fixes',
    practice: { kind: 'route', path: `/cv/analysis/${id}` },
  };
}

export function recommendFirstCvAnalysis({
  latestCvAnalysis,
}: PracticeRecords): Recommendation | null {
  if (latestCvAnalysis) return null;

  return {
    area: 'cv',
    title: 'See how your CV scores',
    evidence: "You haven't checked a CV yet.",
    actionLabel: 'Check a CV',
    practice: { kind: 'route', path: '/cv/analysis' },
  };
}
