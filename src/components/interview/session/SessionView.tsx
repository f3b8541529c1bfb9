import type { ReactElement } from 'react';

import type { InterviewSession } from '@/domain/interview/session';
import { type LiveInterview, useInterviewSession } from '@/hooks/interview/useInterviewSession';
import { useRequestRetry } from '@/hooks/interview/useRequestRetry';
import { useSessionSheet } from '@/hooks/interview/useSessionSheet';
import { useTurnDetectionMode } from '@/hooks/interview/useTurnDetectionMode';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';

import { CallScreen } from './CallScreen';
import { ChatScreen } from './ChatScreen';
import { JoinScreen } from './JoinScreen';
import { SessionContext } from './SessionContext';
import { SessionSheets } from './SessionSheets';

function JoinedSession({ interview }: { interview: LiveInterview }): ReactElement {
  const sheetControls = useSessionSheet(interview);
  const turnDetection = useTurnDetectionMode(interview);
  const retryRequest = useRequestRetry(interview);
  useAndroidBackButton(() => sheetControls.openSheet({ kind: 'end' }));

  return (
    <SessionContext value={{ ...interview, ...sheetControls, turnDetection, retryRequest }}>
      {interview.state.inputMode === 'voice' ? <CallScreen /> : <ChatScreen />}
      <SessionSheets />
    </SessionContext>
  );
}

export function SessionView({ session }: { session: InterviewSession }): ReactElement {
  const interview = useInterviewSession(session);
  return interview.state.phase === 'awaiting_join' ? (
    <JoinScreen {...interview} />
  ) : (
    <JoinedSession interview={interview} />
  );
}
