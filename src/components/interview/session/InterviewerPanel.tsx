import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipButton } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { INTERVIEWERS } from '@/domain/interview/interviewers';
import { getClosing, getTurnReaction } from '@/domain/interview/interviewerScript';
import {
  getAudioActivity,
  getOpenTurn,
  type InterviewState,
} from '@/domain/interview/interviewState';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

import { InterviewerOrb } from './InterviewerOrb';
import { useJoinedInterview } from './SessionContext';

/** Longer speech takes smaller type, so that it fits. */
const MAX_LARGE_TEXT_LENGTH = 150;

function describeInterviewer(state: InterviewState, name: string): string {
  if (state.isPaused || state.failureCode) return `${name} is waiting`;
  if (getAudioActivity(state) === 'playback') return `${name} is speaking`;
  if (state.session.turns.length === 0) return `${name} is joining…`;
  return state.phase === 'closing' ? name : `${name} is thinking…`;
}

/** The reaction stays in front of the next question, but not of a clarification or the closing. */
function findReaction(state: InterviewState): string | null {
  const { phase, session, speechTexts, failureCode } = state;
  const openTurn = getOpenTurn(state);
  if (failureCode || phase === 'closing') return null;
  if (openTurn && speechTexts[0] !== openTurn.question) return null;
  const reactedTurn = session.turns.at(openTurn ? -2 : -1);
  return reactedTurn ? getTurnReaction(reactedTurn) : null;
}

/** The call while it is the interviewer's turn. The orb takes the height that is left. */
export function InterviewerPanel({ height }: { height: number }): ReactElement {
  const { state, openSheet } = useJoinedInterview();
  const { session, phase, speechTexts } = state;
  const { name } = INTERVIEWERS[session.type];
  const text = phase === 'closing' ? getClosing(state) : (speechTexts[0] ?? '');
  const reaction = findReaction(state);
  const [textHeight, setTextHeight] = useState(0);
  const isTallWindow = useIsTallWindow();
  const isLongText = text.length > MAX_LARGE_TEXT_LENGTH;

  return (
    <Column gap="none" align="center" style={styles.panel}>
      {isTallWindow && <View style={styles.spacer} />}
      <InterviewerOrb
        name={name}
        isPulsing={getAudioActivity(state) === 'playback'}
        maxHeight={height > 0 ? height - textHeight : undefined}
      />
      <Column
        align="center"
        onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
        style={styles.text}
      >
        <Row gap="sm" justify="center" isWrapping>
          <AppText variant="label" color={COLORS.brandText}>
            {describeInterviewer(state, name)}
          </AppText>
          {getOpenTurn(state)?.isFollowUp && (
            <Chip icon="return-down-forward" label="Follow-up" color={COLORS.brandText} />
          )}
        </Row>
        {!!(text || reaction) && (
          <AppText variant="question" isCentered style={isLongText && styles.longText}>
            {reaction && <Text style={styles.reaction}>{reaction} </Text>}
            {text}
          </AppText>
        )}
        {session.turns.length > 0 && (
          <ChipButton
            icon="chatbubbles-outline"
            label={phase === 'closing' ? 'Check the transcript' : 'Transcript'}
            onPress={() => openSheet({ kind: 'transcript' })}
          />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  // Centring would move the orb with each change of text.
  spacer: { flexGrow: 1, maxHeight: 48 },
  text: { alignSelf: 'stretch', paddingTop: SPACING.md },
  reaction: { color: COLORS.textSecondary },
  longText: { fontSize: 18, lineHeight: 25 },
});
