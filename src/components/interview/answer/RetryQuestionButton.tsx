import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { Answer } from '@/domain/interview/answerFeedback';

type RetryQuestionButtonProps = { answer: Answer; onPress(): void };

export function RetryQuestionButton({ answer, onPress }: RetryQuestionButtonProps): ReactElement {
  return (
    <Button
      label="Retry this question"
      trailingIcon={answer.metrics ? 'mic' : 'create-outline'}
      onPress={onPress}
    />
  );
}
