import * as AppleAuthentication from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { OAuthRequest } from '@/generated';

import type { OAuthClient, OAuthProvider } from './OAuthClient';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

async function requestGoogleIdentity(clientId: string): Promise<OAuthRequest | null> {
  const nonce = randomUUID();
  const redirectUri = `${applicationId}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    usePKCE: true,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Google authorization failed with error ${result.error?.code}`);
  }
  if (result.type !== 'success' || !result.params.code) return null;

  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code,
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('The Google token response has no id_token');
  return { provider: 'google', idToken, nonce };
}

/** Apple copies this digest into the ID token, and the server checks it against the raw nonce. */
export function hashAppleNonce(nonce: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
}

async function requestAppleIdentity(): Promise<OAuthRequest | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await hashAppleNonce(nonce),
    });
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    return {
      provider: 'apple',
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function createPhoneOAuthClient(googleClientId = ''): OAuthClient {
  const providers: OAuthProvider[] = [];
  if (Platform.OS === 'ios') providers.push('apple');
  if (googleClientId) providers.push('google');

  return {
    providers,
    requestIdentity: (provider) =>
      provider === 'apple' ? requestAppleIdentity() : requestGoogleIdentity(googleClientId),
  };
}
