import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProgressContent } from '@/components/progress/ProgressContent';
import { IconButton } from '@/components/ui/IconButton';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { usePracticeOverview } from '@/queries/progress/progress';

export default function ProgressScreen(): ReactElement {
  const overviewQuery = usePracticeOverview();

  return (
    <Screen
      isTab
      header={
        <TabHeader title="Progress">
          <IconButton
            icon="time-outline"
            label="History"
            onPress={() => router.navigate('/history')}
          />
        </TabHeader>
      }
    >
      {overviewQuery.data ? (
        <ProgressContent overview={overviewQuery.data} />
      ) : (
        <QueryFallback query={overviewQuery} skeletonHeights={[70, 240, 240]} />
      )}
    </Screen>
  );
}
