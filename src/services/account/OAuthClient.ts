import type { OAuthRequest } from '@/generated';

export type OAuthProvider = OAuthRequest['provider'];

export type OAuthClient = {
  /** The providers that this build and platform support, in display order. */
  providers: OAuthProvider[];
  /** Returns null when the user cancels. */
  requestIdentity(provider: OAuthProvider): Promise<OAuthRequest | null>;
};
