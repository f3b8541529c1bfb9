import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryList } from '@/components/interview/history/HistoryList';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useActivityHistory } from '@/queries/progress/progress';

export default function InterviewHistoryScreen(): ReactElement {
  const historyQuery = useActivityHistory('interview');
  const interviews = historyQuery.data?.filter((activity) => activity.area === 'interview');

  return (
    <Screen
      header={<ScreenHeader title="Your interviews" />}
      isScrollable={!interviews}
      footer={
        <Button
          label="New interview"
          trailingIcon="arrow-forward"
          onPress={() => router.dismissTo('/interview/setup')}
        />
      }
    >
      {interviews ? (
        <HistoryList
          interviews={interviews}
          onEndReached={() => historyQuery.fetchNextPage({ cancelRefetch: false })}
        />
      ) : (
        <QueryFallback query={historyQuery} skeletonHeights={[62, 62, 62]} />
      )}
    </Screen>
  );
}
