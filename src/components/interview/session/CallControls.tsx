import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { RecorderControls, SIDE_CONTROL_SIZE } from '@/components/voice/RecorderControls';
import { RecordingMeter } from '@/components/voice/RecordingMeter';
import { SCREEN_GUTTER, SPACING } from '@/constants/layout';
import {
  getAudioActivity,
  getOpenTurn,
  type InterviewState,
} from '@/domain/interview/interviewState';

import { CallNoticeBanner } from './CallNoticeBanner';
import { useJoinedInterview } from './SessionContext';

function getIdleCaption(state: InterviewState): string {
  if (!getOpenTurn(state)) return 'The microphone is off';
  if (state.phase === 'speaking') return 'Tap to answer now';
  return state.phase === 'listening' ? 'Tap to carry on' : 'Tap to answer';
}

export function CallControls(): ReactElement {
  const { state, controller, turnDetection, openSheet } = useJoinedInterview();
  const { dispatch } = controller;
  const { phase, isPaused, continuableTurnIndex } = state;
  const recorder = controller.call.getCurrentRecorder();
  const hasOpenTurn = !!getOpenTurn(state);

  return (
    <Column style={styles.controls}>
      <CallNoticeBanner />
      {getAudioActivity(state) === 'recording' && <RecordingMeter recorder={recorder} />}
      {continuableTurnIndex !== null && (
        <Button
          label="I wasn't finished"
          icon="arrow-undo-outline"
          variant="secondary"
          isSmall
          onPress={() => dispatch({ type: 'answer_continued' })}
          style={styles.continueButton}
        />
      )}
      {phase === 'closing' || phase === 'ended' ? (
        <Button
          label="Get my report"
          trailingIcon="arrow-forward"
          onPress={controller.endInterview}
        />
      ) : (
        <RecorderControls
          recorder={recorder}
          turnDetectionMode={turnDetection.mode}
          idleCaption={getIdleCaption(state)}
          isBusy={!hasOpenTurn && !state.failureCode}
          onStart={() => controller.call.requestRecording()}
          leadingControl={
            <Row gap="none" justify="space-between" isFlexible>
              <IconButton
                icon={isPaused ? 'play' : 'pause'}
                label={isPaused ? 'Resume call' : 'Pause call'}
                variant="plain"
                onPress={() => dispatch({ type: isPaused ? 'resumed' : 'paused' })}
                style={styles.firstControl}
              />
              <IconButton
                icon="repeat"
                label="Repeat the question"
                size={SIDE_CONTROL_SIZE}
                isDisabled={!hasOpenTurn || phase === 'transcribing'}
                onPress={() => dispatch({ type: 'question_repeated' })}
              />
            </Row>
          }
          trailingControl={
            <Row gap="none" justify="space-between" isFlexible>
              <IconButton
                icon="chatbox-ellipses-outline"
                label="Type instead"
                size={SIDE_CONTROL_SIZE}
                onPress={() => controller.call.switchToTyping()}
              />
              <IconButton
                icon="ellipsis-horizontal"
                label="Call options"
                variant="plain"
                onPress={() => openSheet({ kind: 'options' })}
                style={styles.lastControl}
              />
            </Row>
          }
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  // These have no background, so their icons line up with the gutter and their targets overlap it.
  firstControl: { marginLeft: -SPACING.md },
  lastControl: { marginRight: -SPACING.md },
  continueButton: { alignSelf: 'center' },
});
