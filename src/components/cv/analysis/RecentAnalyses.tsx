import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { useCvAnalysisSummaries } from '@/queries/cv/analysis/analyses';

import { AnalysisRow } from './AnalysisRow';

const RECENT_COUNT = 3;

export function RecentAnalyses(): ReactElement | null {
  const { data: analyses = [] } = useCvAnalysisSummaries();
  if (analyses.length === 0) return null;

  const seeAllAction = { label: 'See all', onPress: () => router.navigate('/cv/analysis/history') };
  return (
    <>
      <SectionHeader
        title="Past checks"
        action={analyses.length > RECENT_COUNT ? seeAllAction : undefined}
      />
      {analyses.slice(0, RECENT_COUNT).map((analysis) => (
        <AnalysisRow key={analysis.id} analysis={analysis} />
      ))}
    </>
  );
}
