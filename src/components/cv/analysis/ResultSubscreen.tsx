import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { CvAnalysisResult } from '@/generated';
import { useCvAnalysis } from '@/queries/cv/analysis/analyses';

type ResultSubscreenProps = { title: string; renderResult(result: CvAnalysisResult): ReactNode };

/** A screen that shows one part of the result that the route's `analysisId` names. */
export function ResultSubscreen({ title, renderResult }: ResultSubscreenProps): ReactElement {
  const { analysisId } = useLocalSearchParams<{ analysisId: string }>();
  const query = useCvAnalysis(analysisId);
  const result = query.data?.result;

  return (
    <Screen header={<ScreenHeader title={title} />}>
      {result ? (
        renderResult(result)
      ) : (
        <QueryFallback query={query} skeletonHeights={[48, 220, 220]} />
      )}
    </Screen>
  );
}
