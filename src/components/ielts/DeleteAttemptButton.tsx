import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type AttemptSummary, isScored } from '@/domain/ielts/attempt';
import { useDeleteAttempt } from '@/queries/ielts/attempts';

type DeleteAttemptButtonProps = {
  attempt: AttemptSummary;
  /** On the attempt's own screen, pass `navigateBack`. */
  onConfirm?: () => void;
};

export function DeleteAttemptButton({
  attempt,
  onConfirm,
}: DeleteAttemptButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteAttempt();

  function handleConfirm(): void {
    setIsConfirming(false);
    deletion.mutate(attempt.id);
    onConfirm?.();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={`Delete ${attempt.title}`}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={isScored(attempt) ? 'Delete this attempt?' : 'Delete this draft?'}
        message={`Your work on “${attempt.title}” will be removed from this phone. You can't undo this.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleConfirm}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
