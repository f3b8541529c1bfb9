import { createRequiredContext } from '@/context/createRequiredContext';
import type { LiveInterview } from '@/hooks/interview/useInterviewSession';
import type { SessionSheetControls } from '@/hooks/interview/useSessionSheet';
import type { TurnDetection } from '@/hooks/interview/useTurnDetectionMode';

type JoinedInterview = LiveInterview &
  SessionSheetControls & {
    turnDetection: TurnDetection;
    retryRequest(): Promise<void>;
  };

export const [SessionContext, useJoinedInterview] =
  createRequiredContext<JoinedInterview>('SessionContext');
