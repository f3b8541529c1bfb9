import type { ReactElement } from 'react';

import { MicrophoneRefusedBanner } from '@/components/voice/MicrophoneRefusedBanner';
import type { InterviewSession } from '@/domain/interview/session';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';

/** Explains why a voice session runs in text mode. */
export function TextFallbackBanner({
  session,
}: {
  session: InterviewSession;
}): ReactElement | null {
  const { isDenied } = useMicrophonePermission();
  return session.mode === 'voice' && isDenied ? <MicrophoneRefusedBanner /> : null;
}
