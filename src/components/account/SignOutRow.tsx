import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useAuthController } from '@/hooks/account/useAuth';
import { waitUntilSettled } from '@/queries/waitUntilSettled';

export function SignOutRow(): ReactElement {
  const authController = useAuthController();
  const signOut = useMutation({ mutationFn: () => authController.signOut() });
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        subtitle="Your work stays on this phone"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message="Your practice and CVs will be here when you sign in again with the same account."
        confirmLabel="Yes, sign out"
        onConfirm={() => waitUntilSettled(signOut.mutateAsync())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
