import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageState } from '@/components/ui/MessageState';
import { Screen } from '@/components/ui/Screen';
import { useAuthState } from '@/hooks/account/useAuth';

export default function NotFoundScreen(): ReactElement {
  const startPath = useAuthState().status === 'signed_in' ? '/' : '/welcome';

  return (
    <Screen
      footer={<Button label="Back to the start" onPress={() => router.dismissTo(startPath)} />}
    >
      <MessageState
        icon="compass-outline"
        title="There's nothing here"
        message="That link doesn't lead anywhere in Aplomb."
      />
    </Screen>
  );
}
