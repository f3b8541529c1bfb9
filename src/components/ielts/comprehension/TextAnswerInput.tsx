import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/TextField';
import type { Answer } from '@/domain/ielts/comprehension/marking';
import { formatWordLimit } from '@/domain/ielts/comprehension/questionLabels';
import { isWithinWordLimit } from '@/domain/ielts/comprehension/textAnswer';
import type { TextQuestion } from '@/domain/ielts/questionSet';

type TextAnswerInputProps = {
  label: string;
  question: TextQuestion;
  answer: Answer;
  onChange(answer: Answer): void;
};

/** Autocorrect is off because spelling is marked. */
export function TextAnswerInput({
  label,
  question,
  answer: [text = ''],
  onChange,
}: TextAnswerInputProps): ReactElement {
  const instruction = `Write ${formatWordLimit(question.wordLimit)}`;
  return (
    <TextField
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
      returnKeyType="done"
    />
  );
}
