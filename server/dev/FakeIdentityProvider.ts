import express, { type Express, type RequestHandler } from 'express';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';

import type { Environment } from '../src/config.js';
import { APPLE_ISSUER, ID_TOKEN_ISSUERS } from '../src/domain/account/idTokenClaims.js';
import { calculateSha256 } from '../src/domain/hashing.js';
import type { OAuthProvider } from '../src/schemas/auth.js';

const CLIENT_ID = 'fake-client-id';
const TEAM_ID = 'fake-team-id';
const KEY_ID = 'fake-key-id';

/** Stands in for Google's and Apple's key sets, and for Apple's token and revocation endpoints. */
export class FakeIdentityProvider {
  readonly app: Express = express();
  revokedTokens: string[] = [];
  isAvailable = true;

  private readonly idTokenKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  private readonly clientSecretKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor() {
    const publicKey = { ...this.idTokenKeys.publicKey.export({ format: 'jwk' }), kid: KEY_ID };

    this.app.use(express.urlencoded(), (_request, response, next) =>
      this.isAvailable ? next() : response.sendStatus(503),
    );
    this.app.get('/auth/keys', (_request, response) => response.json({ keys: [publicKey] }));
    this.app.post('/auth/token', this.authenticateClient, (request, response) =>
      response.json({ refresh_token: `refresh-${request.body.code}` }),
    );
    this.app.post('/auth/revoke', this.authenticateClient, (request, response) => {
      this.revokedTokens.push(request.body.token);
      response.end();
    });
  }

  /** The variables that make the production verifier trust this provider, served at `url`. */
  buildEnvironment(url: string): Environment {
    return {
      GOOGLE_CLIENT_IDS: CLIENT_ID,
      GOOGLE_KEY_SET_URL: `${url}/auth/keys`,
      APPLE_BASE_URL: url,
      APPLE_CLIENT_ID: CLIENT_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: this.clientSecretKeys.privateKey
        .export({ type: 'pkcs8', format: 'pem' })
        .toString(),
    };
  }

  /** Signs a valid token for a verified `email`. Any of `claims` replaces the default. */
  signIdToken(provider: OAuthProvider, claims: JWTPayload & { email: string }): Promise<string> {
    return new SignJWT({
      iss: ID_TOKEN_ISSUERS[provider][0],
      aud: CLIENT_ID,
      sub: calculateSha256(claims.email),
      exp: Math.floor(Date.now() / 1000) + 600,
      email_verified: true,
      hd: provider === 'google' ? claims.email.split('@')[1] : undefined,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(this.idTokenKeys.privateKey);
  }

  reset(): void {
    this.revokedTokens = [];
    this.isAvailable = true;
  }

  private readonly authenticateClient: RequestHandler = async (request, _response, next) => {
    await jwtVerify(request.body.client_secret, this.clientSecretKeys.publicKey, {
      issuer: TEAM_ID,
      subject: request.body.client_id,
      audience: APPLE_ISSUER,
    });
    next();
  };
}
