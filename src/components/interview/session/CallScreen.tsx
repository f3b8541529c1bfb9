import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { getAudioActivity, getOpenTurn } from '@/domain/interview/interviewState';
import { playHaptic } from '@/services/haptics';

import { AnswerPanel } from './AnswerPanel';
import { CallControls } from './CallControls';
import { InterviewerPanel } from './InterviewerPanel';
import { useJoinedInterview } from './SessionContext';
import { SessionHeader } from './SessionHeader';

const PANEL_PADDING = SPACING.md;

/** The interview in voice mode. */
export function CallScreen(): ReactElement {
  const { state, controller, openSheet } = useJoinedInterview();
  const { isPaused, phase } = state;
  const answerTurn = phase === 'speaking' ? undefined : getOpenTurn(state);
  const isRecording = getAudioActivity(state) === 'recording';
  const [panelHeight, setPanelHeight] = useState(0);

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
        // Each panel starts at its top.
        key={answerTurn?.index}
        tabIndex={0}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.panel]}
      >
        {answerTurn ? (
          <AnswerPanel turn={answerTurn} height={panelHeight - 2 * PANEL_PADDING} />
        ) : (
          <InterviewerPanel />
        )}
      </ScrollView>
      <CallControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: PANEL_PADDING, paddingBottom: PANEL_PADDING },
});
