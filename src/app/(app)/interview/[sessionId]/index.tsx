import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { SessionView } from '@/components/interview/session/SessionView';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { leaveInterview } from '@/hooks/interview/leaveInterview';
import { useSession } from '@/queries/interview/sessions';

export default function InterviewSessionScreen(): ReactElement | null {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  // The query changes only after a write, so the report always finds the ended session.
  const hasEnded = !!session?.endedAt;

  useEffect(() => {
    if (hasEnded) leaveInterview(`/interview/${sessionId}/report`);
  }, [hasEnded, sessionId]);

  if (!session) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={sessionQuery} skeletonHeights={[240, 60, 80]} />
      </Screen>
    );
  }
  if (hasEnded) return null;

  return (
    <>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <SessionView key={session.id} session={session} />
    </>
  );
}
