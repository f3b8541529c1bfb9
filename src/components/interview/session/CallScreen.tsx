import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { getAudioActivity, getOpenTurn } from '@/domain/interview/interviewState';
import { playHaptic } from '@/services/haptics';

import { AnswerStage } from './AnswerStage';
import { CallControls } from './CallControls';
import { InterviewerStage } from './InterviewerStage';
import { useJoinedInterview } from './SessionContext';
import { SessionHeader } from './SessionHeader';

const STAGE_PADDING = SPACING.md;

/** The interview in voice mode. */
export function CallScreen(): ReactElement {
  const { state, controller, openSheet } = useJoinedInterview();
  const { isPaused, phase } = state;
  const answerTurn = phase === 'speaking' ? undefined : getOpenTurn(state);
  const isRecording = getAudioActivity(state) === 'recording';
  const [stageHeight, setStageHeight] = useState(0);

  useEffect(() => {
    if (!isRecording) return undefined;
    playHaptic('impact');
    return () => playHaptic('impact');
  }, [isRecording]);

  return (
    <Screen
      isScrollable={false}
      glowCenterY={answerTurn ? 0.72 : 0.32}
      header={
        <SessionHeader>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume call' : 'Pause call'}
            onPress={() => controller.dispatch({ type: isPaused ? 'resumed' : 'paused' })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="Call options"
            onPress={() => openSheet({ kind: 'options' })}
          />
        </SessionHeader>
      }
    >
      <ScrollView
        // Each stage starts at its top.
        key={answerTurn?.index}
        tabIndex={0}
        onLayout={(event) => setStageHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.stage]}
      >
        {answerTurn ? (
          <AnswerStage turn={answerTurn} height={stageHeight - 2 * STAGE_PADDING} />
        ) : (
          <InterviewerStage />
        )}
      </ScrollView>
      <CallControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { paddingTop: STAGE_PADDING, paddingBottom: STAGE_PADDING },
});
