import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SIDE_CONTROL_SIZE } from '@/components/voice/RecorderControls';
import type { SpeakingTestFlow } from '@/hooks/ielts/speaking/useSpeakingTest';
import { useIsWithinDoubleTapInterval } from '@/hooks/useIsWithinDoubleTapInterval';

/** Its state belongs to one question, so its `key` must change with the question. */
export function SkipButton({ flow }: { flow: SpeakingTestFlow }): ReactElement {
  // The second tap of a double tap would skip the next question too.
  const isWithinDoubleTapInterval = useIsWithinDoubleTapInterval();
  const [isConfirming, setIsConfirming] = useState(false);
  const { phase } = flow.state;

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
        isDisabled={isWithinDoubleTapInterval || phase === 'loading_question'}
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
