import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReportView } from '@/components/interview/report/ReportView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useInterviewOutcome } from '@/queries/interview/reports';

export default function InterviewReportScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const outcomeQuery = useInterviewOutcome(sessionId);
  const outcome = outcomeQuery.data;

  if (!outcome) {
    return (
      <Screen header={<ScreenHeader title="Your report" />}>
        <QueryFallback query={outcomeQuery} skeletonHeights={[128, 46, 360]} />
      </Screen>
    );
  }

  const { endedAt, status } = outcome.session;
  if (!endedAt || status === 'abandoned') return <Redirect href={`/interview/${sessionId}`} />;
  return <ReportView key={sessionId} outcome={outcome} />;
}
