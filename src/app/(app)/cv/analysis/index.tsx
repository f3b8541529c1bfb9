import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AnalysisForm } from '@/components/cv/analysis/AnalysisForm';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useProfile } from '@/queries/account/profile';
import { useCvAnalysis } from '@/queries/cv/analysis/analyses';
import { useCvVersionSummary } from '@/queries/cv/cvVersions';

/** `cvId` checks that builder version. `previousId` reuses an earlier analysis's role and advert. */
export default function NewCvAnalysisScreen(): ReactElement {
  const { cvId = '', previousId = '' } = useLocalSearchParams<{
    cvId?: string;
    previousId?: string;
  }>();
  const profile = useProfile();
  const cvQuery = useCvVersionSummary(cvId);
  const previousQuery = useCvAnalysis(previousId);

  const isCvMissing = cvId !== '' && !cvQuery.data;
  if (isCvMissing || (previousId && previousQuery.isPending)) {
    return (
      <Screen header={<ScreenHeader title="CV check" />}>
        <QueryFallback
          query={isCvMissing ? cvQuery : previousQuery}
          skeletonHeights={[44, 72, 80, 140]}
        />
      </Screen>
    );
  }

  const { targetRole, jobDescription } = previousQuery.data ??
    cvQuery.data ?? { ...profile, jobDescription: '' };
  return (
    <AnalysisForm initialTarget={{ targetRole, jobDescription }} cv={cvQuery.data ?? undefined} />
  );
}
