import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CvBuilder } from '@/components/cv/builder/CvBuilder';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { zCvStep } from '@/generated/zod.gen';
import { useCvVersion } from '@/queries/cv/cvVersions';

export default function CvBuilderScreen(): ReactElement {
  const { cvId, step } = useLocalSearchParams<{ cvId: string; step?: string }>();
  const query = useCvVersion(cvId);

  if (!query.data) {
    return (
      <Screen header={<ScreenHeader title="CV builder" />}>
        <QueryFallback query={query} skeletonHeights={[44, 64, 64, 64, 64]} />
      </Screen>
    );
  }
  return (
    <CvBuilder key={cvId} cv={query.data} initialStep={zCvStep.catch('contact').parse(step)} />
  );
}
