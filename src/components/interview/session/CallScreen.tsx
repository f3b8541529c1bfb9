import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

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
  const { state } = useJoinedInterview();
  const answerTurn = state.phase === 'speaking' ? undefined : getOpenTurn(state);
  const isRecording = getAudioActivity(state) === 'recording';
  const [panelHeight, setPanelHeight] = useState(0);
  const contentHeight = panelHeight - PANEL_PADDING;

  useEffect(() => {
    if (!isRecording) return undefined;
    playHaptic('impact');
    return () => playHaptic('impact');
  }, [isRecording]);

  return (
    <Screen isScrollable={false} glowCenterY={answerTurn ? 0.72 : 0.32} header={<SessionHeader />}>
      <ScrollView
        // Each panel starts at its top.
        key={answerTurn?.index}
        tabIndex={0}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.panel]}
      >
        {answerTurn ? (
          <AnswerPanel turn={answerTurn} height={contentHeight} />
        ) : (
          <InterviewerPanel height={contentHeight} />
        )}
      </ScrollView>
      <CallControls />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { paddingTop: PANEL_PADDING, paddingBottom: 0 },
});
