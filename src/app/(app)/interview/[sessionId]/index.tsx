import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { AbandonedScreen } from '@/components/interview/session/AbandonedScreen';
import { SessionView } from '@/components/interview/session/SessionView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getReportHref } from '@/hooks/interview/interviewRoutes';
import { leaveInterview } from '@/hooks/interview/leaveInterview';
import { useSession } from '@/queries/interview/sessions';

export default function InterviewSessionScreen(): ReactElement | null {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  // The query changes only after a write, so the report always finds the ended session.
  const hasReport = !!session?.endedAt && session.status !== 'abandoned';

  useEffect(() => {
    if (hasReport) leaveInterview(getReportHref(sessionId));
  }, [hasReport, sessionId]);

  if (!session) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={sessionQuery} skeletonHeights={[240, 60, 80]} />
      </Screen>
    );
  }
  if (hasReport) return null;
  if (session.status === 'abandoned') return <AbandonedScreen session={session} />;

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SessionView key={session.id} session={session} />
    </>
  );
}
