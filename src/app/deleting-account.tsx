import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { getErrorMessage } from '@/domain/errors';
import { useAuthController } from '@/hooks/account/useAuth';

export default function DeletingAccountScreen(): ReactElement {
  const authController = useAuthController();
  const { mutate: finishDeletion, error } = useMutation({
    mutationFn: () => authController.finishDeletion(),
    meta: { hasInlineError: true },
  });
  useEffect(() => finishDeletion(), [finishDeletion]);

  if (error) {
    return (
      <Screen
        footer={
          <Button label="Try again" trailingIcon="refresh" onPress={() => finishDeletion()} />
        }
      >
        <MessageState
          icon="cloud-offline-outline"
          color={COLORS.warning}
          title="We couldn't finish deleting"
          message={`${getErrorMessage(error)} We'll also try when you next open Aplomb.`}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <MessageState
        icon="trash-outline"
        color={COLORS.danger}
        title="Deleting your account"
        message="We're removing your data from our server and from this phone."
      >
        <ActivityIndicator color={COLORS.brandText} aria-label="Deleting" />
      </MessageState>
    </Screen>
  );
}
