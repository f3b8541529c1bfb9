import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../config.js';
import { APPLE_ISSUER } from '../domain/account/idTokenClaims.js';
import { ApiError } from '../domain/ApiError.js';

export type AppleClient = {
  fetchRefreshToken(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
};

const APPLE_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientCredentials(config: Config): Promise<Record<string, string>> {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_CLIENT_ID || !APPLE_PRIVATE_KEY) {
    throw new ApiError('service_unavailable', 'Sign-in with apple is not configured');
  }

  const clientSecret = await new SignJWT({
    iss: APPLE_TEAM_ID,
    sub: APPLE_CLIENT_ID,
    aud: APPLE_ISSUER,
  })
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(APPLE_PRIVATE_KEY);
  return { client_id: APPLE_CLIENT_ID, client_secret: clientSecret };
}

export function createAppleClient(config: Config): AppleClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(new URL(path, config.APPLE_BASE_URL), {
      method: 'POST',
      body: new URLSearchParams({ ...(await createClientCredentials(config)), ...fields }),
      signal: AbortSignal.timeout(APPLE_TIMEOUT_MS),
    });
    if (response.ok) return response;
    throw new ApiError('service_unavailable', `Apple's ${path} returned status ${response.status}`);
  }

  return {
    async fetchRefreshToken(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeRefreshToken(token) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
