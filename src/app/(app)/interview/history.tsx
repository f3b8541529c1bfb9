import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { HistoryList } from '@/components/interview/history/HistoryList';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInterviewSummaries } from '@/queries/interview/reports';

export default function InterviewHistoryScreen(): ReactElement {
  const summariesQuery = useInterviewSummaries();
  const summaries = summariesQuery.data;

  return (
    <Screen
      header={<ScreenHeader title="Your interviews" />}
      isScrollable={!summaries}
      footer={
        <Button
          label="New interview"
          trailingIcon="arrow-forward"
          onPress={() => router.dismissTo('/interview/setup')}
        />
      }
    >
      {summaries ? (
        <HistoryList summaries={summaries} />
      ) : (
        <QueryFallback query={summariesQuery} skeletonHeights={[62, 62, 62]} />
      )}
    </Screen>
  );
}
