import type { ReactElement } from 'react';

import { AccountProvider } from '@/components/account/AccountProvider';
import { AppNavigator } from '@/components/account/AppNavigator';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  return (
    <AccountProvider>
      <AppNavigator />
    </AccountProvider>
  );
}
