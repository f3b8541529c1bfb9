import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { formatCount } from '@/domain/formatting';
import { countAnsweredMarks, MARKS_PER_SET } from '@/domain/ielts/comprehension/marking';
import type { SetDraft } from '@/hooks/ielts/comprehension/useSetDraft';

export function SubmitAnswersButton({ draft }: { draft: SetDraft }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const answeredCount = countAnsweredMarks(draft.answers);
  const unansweredCount = MARKS_PER_SET - answeredCount;

  async function handlePress(): Promise<void> {
    Keyboard.dismiss();
    if (unansweredCount > 0) setIsConfirming(true);
    else await draft.submitAnswers();
  }

  async function handleConfirm(): Promise<void> {
    setIsConfirming(false);
    await draft.submitAnswers();
  }

  return (
    <>
      <Button
        label={`Check answers · ${answeredCount}/${MARKS_PER_SET}`}
        accessibilityLabel={`Check answers, ${answeredCount} of ${MARKS_PER_SET} answered`}
        variant={unansweredCount > 0 ? 'secondary' : 'primary'}
        isLoading={draft.isSubmitting}
        onPress={handlePress}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`${formatCount(unansweredCount, 'question')} unanswered`}
        message="A wrong answer costs nothing, so a guess is better than a gap. You can't change your answers after checking."
        confirmLabel="Check anyway"
        cancelLabel="Keep answering"
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
