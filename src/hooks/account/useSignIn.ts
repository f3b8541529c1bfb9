import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode, verifyIdentityToken, verifySignInCode } from '@/api/account';
import { useServices } from '@/context/ServicesContext';
import type { EmailVerifyRequest } from '@/generated';
import type { OAuthProvider } from '@/services/account/OAuthClient';
import { playHaptic } from '@/services/haptics';

import { useAuthController } from './useAuth';

export function useRequestSignInCode(): UseMutationResult<void, Error, string> {
  const auth = useAuthController();
  return useMutation({
    mutationFn: (email) => requestSignInCode(auth.publicApi, email),
    meta: { hasInlineError: true },
  });
}

export function useCodeSignIn(): UseMutationResult<void, Error, EmailVerifyRequest> {
  const auth = useAuthController();
  return useMutation({
    mutationFn: async (request) => auth.signIn(await verifySignInCode(auth.publicApi, request)),
    onError: () => playHaptic('warning'),
    meta: { hasInlineError: true },
  });
}

export function useOAuthSignIn(): UseMutationResult<void, Error, OAuthProvider> {
  const auth = useAuthController();
  const { oauthClient } = useServices();
  return useMutation({
    mutationFn: async (provider) => {
      const identity = await oauthClient.requestIdentity(provider);
      if (identity) await auth.signIn(await verifyIdentityToken(auth.publicApi, identity));
    },
    meta: { hasInlineError: true },
  });
}
