import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { getErrorMessage } from '@/domain/errors';
import { useAuthController } from '@/hooks/account/useAuth';
import { waitUntilSettled } from '@/queries/waitUntilSettled';

export function DeleteAccountRow(): ReactElement {
  const authController = useAuthController();
  const deletion = useMutation({
    mutationFn: () => authController.startDeletion(),
    meta: { hasInlineError: true },
  });
  const [isConfirming, setIsConfirming] = useState(false);

  function closeConfirmation(): void {
    if (deletion.isPending) return;
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        title="Delete account"
        subtitle="Removes everything, for good"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete your account?"
        message="This removes your account from our server, and your interviews, IELTS work, CVs and recordings from this phone. It can't be undone. If you subscribe, cancel that in your app store too."
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        isDestructive
        isLoading={deletion.isPending}
        error={
          deletion.error ? `Nothing was deleted. ${getErrorMessage(deletion.error)}` : undefined
        }
        onConfirm={() => waitUntilSettled(deletion.mutateAsync())}
        onClose={closeConfirmation}
      />
    </>
  );
}
