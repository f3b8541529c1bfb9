import type { OAuthRequest } from '@/generated';
import type { OAuthClient, OAuthProvider } from '@/services/account/OAuthClient';
import { hashAppleNonce } from '@/services/account/phoneOAuthClient';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

const TEST_EMAILS: Record<OAuthProvider, string> = {
  apple: 'apple.tester@example.com',
  google: 'google.tester@example.com',
};

/** Gets ID tokens from the dev server's key set, which the production verifier then checks. */
export class FakeOAuthClient implements OAuthClient {
  readonly providers: OAuthProvider[] = ['apple', 'google'];

  constructor(private readonly apiBaseUrl: string) {}

  async requestIdentity(provider: OAuthProvider): Promise<OAuthRequest> {
    const nonce = randomUUID();
    const response = await axios.post(`${this.apiBaseUrl}/dev/identity-token`, {
      provider,
      email: TEST_EMAILS[provider],
      nonce: provider === 'apple' ? await hashAppleNonce(nonce) : nonce,
    });
    return { provider, nonce, ...response.data };
  }
}
