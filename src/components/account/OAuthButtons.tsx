import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useServices } from '@/context/ServicesContext';
import { getErrorMessage } from '@/domain/errors';
import { useOAuthSignIn } from '@/hooks/account/useSignIn';
import { useIsOnline } from '@/hooks/useIsOnline';
import { waitUntilSettled } from '@/queries/waitUntilSettled';

const BUTTON_PROPS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple', variant: 'light' },
  google: { label: 'Continue with Google', icon: 'logo-google', variant: 'secondary' },
} as const;

export function OAuthButtons(): ReactElement {
  const { oauthClient } = useServices();
  const signIn = useOAuthSignIn();
  const isOnline = useIsOnline();

  return (
    <>
      {signIn.error && <Banner tone="error" message={getErrorMessage(signIn.error)} />}
      {oauthClient.providers.map((provider) => (
        <Button
          key={provider}
          {...BUTTON_PROPS[provider]}
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={!isOnline || (signIn.isPending && signIn.variables !== provider)}
          onPress={() => waitUntilSettled(signIn.mutateAsync(provider))}
        />
      ))}
    </>
  );
}
