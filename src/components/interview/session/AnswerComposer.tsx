import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { getAnswerLengthError, isValidAnswer } from '@/domain/interview/answerText';
import { getOpenTurn } from '@/domain/interview/interviewState';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useJoinedInterview } from './SessionContext';
import { SpeakInsteadButton } from './SpeakInsteadButton';

export function AnswerComposer(): ReactElement {
  const { state, controller } = useJoinedInterview();
  const isOnline = useIsOnline();
  const openTurn = getOpenTurn(state);
  const draft = openTurn?.answerText ?? '';

  return (
    <Row gap="sm" align="flex-start">
      <TextField
        label="Your answer"
        placeholder={openTurn && 'Answer, or ask a question'}
        value={draft}
        readOnly={!openTurn}
        error={getAnswerLengthError(draft)}
        hint={isOnline ? undefined : "Your words are saved. Send them when you're back online."}
        multiline
        onChangeText={(text) => controller.dispatch({ type: 'draft_changed', text })}
        containerStyle={styles.field}
        style={styles.input}
      />
      <Column gap="xs" align="center" justify="center" style={styles.buttons}>
        <IconButton
          icon="arrow-up"
          label="Send answer"
          variant="primary"
          size={52}
          isDisabled={!isOnline || !isValidAnswer(draft)}
          onPress={() => controller.dispatch({ type: 'draft_submitted' })}
        />
        {state.session.mode === 'voice' && <SpeakInsteadButton />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: 60, maxHeight: 130 },
  // The height of the empty field, without its hint or error.
  buttons: { minHeight: 90 },
});
