import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { RecorderControls, SIDE_CONTROL_SIZE } from '@/components/voice/RecorderControls';
import { RecordingMeter } from '@/components/voice/RecordingMeter';
import { isValidAnswer } from '@/domain/interview/answerText';
import type { AnswerRetryFlow } from '@/hooks/interview/useAnswerRetry';
import { useIsOnline } from '@/hooks/useIsOnline';

type RetryControlsProps = { flow: AnswerRetryFlow };

export function RetryRecordingControls({ flow }: RetryControlsProps): ReactElement {
  const status = useStore(flow.recorder.store, (state) => state.status);

  return (
    <>
      <RecordingMeter recorder={flow.recorder} />
      <RecorderControls
        recorder={flow.recorder}
        turnDetectionMode="manual"
        idleCaption={status === 'paused' ? 'Paused. Tap to carry on.' : 'Tap to answer'}
        onStart={flow.startRecording}
        leadingControl={
          <IconButton
            icon="refresh"
            label="Start again"
            size={SIDE_CONTROL_SIZE}
            isDisabled={status === 'idle'}
            onPress={flow.discardRecording}
          />
        }
        trailingControl={
          <IconButton
            icon="chatbox-ellipses-outline"
            label="Type instead"
            size={SIDE_CONTROL_SIZE}
            onPress={flow.switchToTyping}
          />
        }
      />
    </>
  );
}

export function RetrySubmitControls({ flow }: RetryControlsProps): ReactElement {
  const isOnline = useIsOnline();
  const isTyping = flow.step === 'typing';

  return (
    <Row>
      <IconButton
        icon={isTyping ? 'mic-outline' : 'refresh'}
        label={isTyping ? 'Speak instead' : 'Start again'}
        size={56}
        isDisabled={flow.isSubmitting}
        onPress={isTyping ? flow.switchToVoice : flow.discardRecording}
      />
      <Button
        label="Get feedback"
        trailingIcon="arrow-forward"
        isLoading={flow.isSubmitting}
        isDisabled={!isOnline || !isValidAnswer(flow.draft.answerText)}
        onPress={flow.submit}
        style={styles.submitButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ submitButton: { flex: 1 } });
