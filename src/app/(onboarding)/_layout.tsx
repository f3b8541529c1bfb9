import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountProvider } from '@/components/account/AccountProvider';

export default function OnboardingLayout(): ReactElement {
  return (
    <AccountProvider>
      <Slot />
    </AccountProvider>
  );
}
