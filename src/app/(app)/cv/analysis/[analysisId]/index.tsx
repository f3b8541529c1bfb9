import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnalysisFailure } from '@/components/cv/analysis/AnalysisFailure';
import { AnalysisProgress } from '@/components/cv/analysis/AnalysisProgress';
import { AnalysisResult } from '@/components/cv/analysis/AnalysisResult';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { isScored } from '@/domain/cv/analysis/cvAnalysis';
import { useCvAnalysis } from '@/queries/cv/analysis/analyses';

export default function CvAnalysisScreen(): ReactElement {
  const { analysisId } = useLocalSearchParams<{ analysisId: string }>();
  const query = useCvAnalysis(analysisId);
  const analysis = query.data;

  if (!analysis) {
    return (
      <Screen header={<ScreenHeader title="CV check" />}>
        <QueryFallback query={query} skeletonHeights={[150, 32, 140, 120]} />
      </Screen>
    );
  }
  if (isScored(analysis)) return <AnalysisResult analysis={analysis} />;
  return analysis.status === 'failed' ? (
    <AnalysisFailure analysis={analysis} />
  ) : (
    <AnalysisProgress analysis={analysis} />
  );
}
