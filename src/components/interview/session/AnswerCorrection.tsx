import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { getAnswerLengthError, isValidAnswer } from '@/domain/interview/answerText';

import { useJoinedInterview } from './SessionContext';

/** Each valid edit is saved at once, so closing the sheet loses nothing. */
export function AnswerCorrection({ turnIndex }: { turnIndex: number }): ReactElement {
  const { state, controller, openSheet, closeSheet } = useJoinedInterview();
  const [text, setText] = useState(state.session.turns[turnIndex]?.answerText ?? '');

  function changeText(nextText: string): void {
    setText(nextText);
    controller.dispatch({ type: 'answer_corrected', turnIndex, text: nextText });
  }

  return (
    <>
      <TextField
        label="What you said"
        value={text}
        hint="Fix any word that we misheard. Your report uses this text."
        error={text.trim() ? getAnswerLengthError(text) : "An answer can't be empty."}
        multiline
        onChangeText={changeText}
        style={styles.input}
      />
      <Button
        label="Done"
        isDisabled={!isValidAnswer(text)}
        onPress={() =>
          state.inputMode === 'voice' ? openSheet({ kind: 'transcript' }) : closeSheet()
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 170 } });
