import { type ReactElement, useEffect } from 'react';

import { Banner } from '@/components/ui/Banner';
import { RecorderNotice } from '@/components/voice/RecorderNotice';
import type { CallNotice } from '@/domain/interview/interviewState';
import { REJECTED_ANSWER_MESSAGES } from '@/domain/voice/spokenAnswer';
import { playHaptic } from '@/services/haptics';

import { RequestFailureBanner } from './RequestFailureBanner';
import { useJoinedInterview } from './SessionContext';

const NOTICE_MESSAGES: Record<CallNotice, string> = {
  too_short: `${REJECTED_ANSWER_MESSAGES.too_short}. Tap to say a little more.`,
  no_speech: `${REJECTED_ANSWER_MESSAGES.no_speech}. Tap the microphone to try again.`,
  speech_failed: "The interviewer's voice isn't available.",
  microphone_failed: "We couldn't start the microphone. Try again, or type instead.",
};

/** The call's most urgent message. */
export function CallNoticeBanner(): ReactElement {
  const { state, controller, sheet, turnDetection } = useJoinedInterview();
  const { failureCode, isPaused, notice, phase, hasReachedMaxDuration } = state;

  useEffect(() => {
    if (notice) playHaptic('warning');
  }, [notice]);

  if (failureCode) return <RequestFailureBanner />;
  if (isPaused && !sheet) {
    return (
      <Banner
        icon="pause"
        message="Paused. The microphone is off."
        action={{ label: 'Resume', onPress: () => controller.dispatch({ type: 'resumed' }) }}
      />
    );
  }
  if (notice) return <Banner tone="warning" message={NOTICE_MESSAGES[notice]} />;
  if (hasReachedMaxDuration && phase !== 'transcribing') {
    return <Banner icon="time-outline" message="Time's up. We kept your answer so far." />;
  }
  return (
    <RecorderNotice
      recorder={controller.call.getCurrentRecorder()}
      onSelectManualMode={
        turnDetection.mode === 'automatic' ? () => turnDetection.setMode('manual') : undefined
      }
    />
  );
}
