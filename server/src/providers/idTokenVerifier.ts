import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

import type { Config } from '../config.js';
import {
  type IdTokenClaims,
  idTokenClaimsSchema,
  ID_TOKEN_ISSUERS,
} from '../domain/account/idTokenClaims.js';
import { ApiError } from '../domain/ApiError.js';
import type { OAuthProvider } from '../schemas/auth.js';

export type IdTokenVerifier = {
  /** Checks the signature, issuer, audience and expiry. */
  verifyIdToken(provider: OAuthProvider, idToken: string): Promise<IdTokenClaims>;
};

const CLOCK_TOLERANCE_SEC = 60;

/** Reports an unreachable key set as an outage, so that it is not mistaken for a bad token. */
function createKeyResolver(keySetUrl: URL): JWTVerifyGetKey {
  const getKey = createRemoteJWKSet(keySetUrl);
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey) throw error;
      if (error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('service_unavailable', `The key set at ${keySetUrl} is unreachable`);
    }
  };
}

export function createIdTokenVerifier(config: Config): IdTokenVerifier {
  const audiences = { google: config.GOOGLE_CLIENT_IDS, apple: config.APPLE_CLIENT_ID };
  const keyResolvers = {
    google: createKeyResolver(new URL(config.GOOGLE_KEY_SET_URL)),
    apple: createKeyResolver(new URL('/auth/keys', config.APPLE_BASE_URL)),
  };

  return {
    async verifyIdToken(provider, idToken) {
      const audience = audiences[provider];
      if (!audience) {
        throw new ApiError('service_unavailable', `Sign-in with ${provider} is not configured`);
      }

      try {
        const { payload } = await jwtVerify(idToken, keyResolvers[provider], {
          algorithms: ['RS256'],
          issuer: ID_TOKEN_ISSUERS[provider],
          audience,
          requiredClaims: ['exp'],
          clockTolerance: CLOCK_TOLERANCE_SEC,
        });
        return idTokenClaimsSchema.parse(payload);
      } catch (error) {
        if (error instanceof ApiError) throw error;
        throw new ApiError('invalid_identity_token', `idToken is not a valid ${provider} ID token`);
      }
    },
  };
}
