import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import type { Answer } from '@/domain/ielts/comprehension/marking';
import { formatWordLimit } from '@/domain/ielts/comprehension/questionLabels';
import { isWithinWordLimit } from '@/domain/ielts/comprehension/textAnswer';
import type { TextQuestion } from '@/domain/ielts/questionSet';

type TextAnswerInputProps = {
  ref: Ref<TextInput>;
  label: string;
  question: TextQuestion;
  answer: Answer;
  onChange(answer: Answer): void;
  /** Set when the next question also takes a typed answer. */
  onFocusNext?: () => void;
};

/** Autocorrect is off because spelling is marked. */
export function TextAnswerInput({
  ref,
  label,
  question,
  answer: [text = ''],
  onChange,
  onFocusNext,
}: TextAnswerInputProps): ReactElement {
  const instruction = `Write ${formatWordLimit(question.wordLimit)}`;
  return (
    <TextField
      ref={ref}
      label={instruction}
      aria-label={`${label}: ${instruction}`}
      value={text}
      onChangeText={(newText) => onChange([newText])}
      error={
        isWithinWordLimit(text, question.wordLimit) ? undefined : 'This is over the word limit.'
      }
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      returnKeyType={onFocusNext ? 'next' : 'done'}
      submitBehavior={onFocusNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onFocusNext}
    />
  );
}
