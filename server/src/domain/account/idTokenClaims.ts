import { z } from 'zod';

import type { OAuthProvider } from '../../schemas/auth.js';
import { calculateSha256 } from '../hashing.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export const ID_TOKEN_ISSUERS: Record<OAuthProvider, string[]> = {
  google: ['https://accounts.google.com', 'accounts.google.com'],
  apple: [APPLE_ISSUER],
};

export const idTokenClaimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  /** Apple sometimes sends this as a string. */
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  /** The domain of a Google Workspace account. */
  hd: z.string().optional(),
});
export type IdTokenClaims = z.infer<typeof idTokenClaimsSchema>;

export function getExpectedNonceClaim(provider: OAuthProvider, rawNonce: string): string {
  return provider === 'apple' ? calculateSha256(rawNonce) : rawNonce;
}

/**
 * Returns the address only where the provider is its authority. Google checks a third-party
 * address once, and its owner may have changed since.
 */
export function getTrustedEmail(provider: OAuthProvider, claims: IdTokenClaims): string | null {
  if (!claims.email || !claims.email_verified) return null;
  const isAuthority = provider === 'apple' || claims.email.endsWith('@gmail.com') || claims.hd;
  return isAuthority ? claims.email : null;
}
