import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { AccountContext } from '@/context/AccountContext';
import { useAuthState } from '@/hooks/account/useAuth';

/** Renders nothing from the moment of sign-out, while the navigator is still leaving the route. */
export function AccountProvider({ children }: { children: ReactNode }): ReactElement | null {
  const authState = useAuthState();
  if (authState.status !== 'signed_in') return null;

  return (
    <AccountContext key={authState.account.userId} value={authState.account}>
      <QueryClientProvider client={authState.account.queryClient}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
