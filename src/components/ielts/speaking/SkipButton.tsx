import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SIDE_CONTROL_SIZE } from '@/components/voice/RecorderControls';
import { DOUBLE_TAP_INTERVAL_MS } from '@/domain/doubleTap';
import type { SpeakingTestFlow } from '@/hooks/ielts/speaking/useSpeakingTest';

/** Its state belongs to one question, so its `key` must change with the question. */
export function SkipButton({ flow }: { flow: SpeakingTestFlow }): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const { phase } = flow.state;

  // Without the delay, the second tap of a double tap would skip the next question too.
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function handlePress(): void {
    const { transcript, transcriptionStatus } = flow.recorder.store.getState();
    const hasSpeech = transcript !== '' || transcriptionStatus !== 'complete';
    if (hasSpeech && phase !== 'too_short') setIsConfirming(true);
    else flow.skipQuestion();
  }

  return (
    <>
      <IconButton
        icon="play-skip-forward-outline"
        label="Skip this question"
        size={SIDE_CONTROL_SIZE}
        isDisabled={!isEnabled || phase === 'loading_question'}
        onPress={handlePress}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Skip this question?"
        message="What you have said so far won't be kept or marked."
        confirmLabel="Skip question"
        cancelLabel="Keep my answer"
        isDestructive
        onConfirm={flow.skipQuestion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
