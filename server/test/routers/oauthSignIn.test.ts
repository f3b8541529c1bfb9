import { UnsecuredJWT, decodeJwt } from 'jose';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { FakeIdentityProvider } from '../../dev/FakeIdentityProvider.js';
import { createIdTokenVerifier } from '../../src/providers/idTokenVerifier.js';
import { findTablesContaining } from '../support/databaseDump.js';
import { buildEmailAddress, buildOAuthRequest } from '../support/signIn.js';
import { sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
const { api, context, identityProvider } = server;

async function sendOAuth(provider, claims = {}, requestFields = {}) {
  const request = await buildOAuthRequest(server, provider, claims);
  return api.post('/auth/oauth').send({ ...request, ...requestFields });
}

describe.each(['google', 'apple'])('POST /auth/oauth with %s', (provider) => {
  it('returns a token for a new account', async () => {
    const email = buildEmailAddress();

    const response = await sendOAuth(provider, { email });

    expect(response.body).toEqual({
      token: expect.any(String),
      user: { id: expect.any(String), email },
    });
  });

  it('finds the account by subject after the address changes', async () => {
    const sub = randomUUID();
    const firstResponse = await sendOAuth(provider, { sub });

    const response = await sendOAuth(provider, { sub });

    expect(response.body.user.id).toBe(firstResponse.body.user.id);
  });

  it.each([
    ['another audience', { aud: 'another-app' }],
    ['another issuer', { iss: 'https://issuer.example.com' }],
    ['a past expiry', { exp: 1_000_000 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_, claims) => {
    const response = await sendOAuth(provider, claims);

    expect([response.status, response.body.error.code]).toEqual([401, 'invalid_identity_token']);
  });

  it('refuses a token signed by another key', async () => {
    const request = await buildOAuthRequest(
      { identityProvider: new FakeIdentityProvider() },
      provider,
    );

    const response = await api.post('/auth/oauth').send(request);

    expect(response.status).toBe(401);
  });

  it('refuses an unsigned token', async () => {
    const request = await buildOAuthRequest(server, provider);
    const idToken = new UnsecuredJWT(decodeJwt(request.idToken)).encode();

    const response = await api.post('/auth/oauth').send({ ...request, idToken });

    expect(response.status).toBe(401);
  });
});

describe('linking to an existing account', () => {
  it.each([
    ['a Google Workspace address', 'google', {}],
    ['an Apple address', 'apple', {}],
    ['an Apple address whose verification is a string', 'apple', { email_verified: 'true' }],
  ])('links %s', async (_, provider, claims) => {
    const user = await createUser();

    const response = await sendOAuth(provider, { email: user.email.toUpperCase(), ...claims });

    expect(response.body.user.id).toBe(user.id);
  });

  it('trusts a Gmail address', async () => {
    const email = buildEmailAddress('gmail.com');

    const response = await sendOAuth('google', { email, hd: undefined });

    expect(response.body.user.email).toBe(email);
  });

  it.each([
    ['a third-party address on a Google account', 'google', { hd: undefined }],
    ['an unverified Google address', 'google', { email_verified: false }],
    ['an unverified Apple address', 'apple', { email_verified: 'false' }],
  ])('creates a separate account for %s', async (_, provider, claims) => {
    const user = await createUser();

    const response = await sendOAuth(provider, { email: user.email, ...claims });

    expect(response.body.user.email).toBeNull();
  });

  it('creates one account for simultaneous first sign-ins', async () => {
    const request = await buildOAuthRequest(server, 'google', { hd: undefined });

    const responses = await sendInParallel(5, () => api.post('/auth/oauth').send(request));

    expect(new Set(responses.map((response) => response.body.user.id)).size).toBe(1);
  });
});

describe("Apple's refresh token", () => {
  async function signInWithApple() {
    const response = await sendOAuth('apple', {}, { authorizationCode: 'code-1' });
    return response.body.token;
  }

  it('is not stored in plain text', async () => {
    await signInWithApple();

    expect(await findTablesContaining(context.sequelize, 'refresh-code-1')).toEqual([]);
  });

  it('is revoked when the account is deleted', async () => {
    const token = await signInWithApple();

    await api.delete('/account').auth(token, { type: 'bearer' });

    expect(identityProvider.revokedTokens).toEqual(['refresh-code-1']);
  });

  it('does not block deletion when Apple is down', async () => {
    const token = await signInWithApple();
    identityProvider.isAvailable = false;

    const response = await api.delete('/account').auth(token, { type: 'bearer' });

    expect(response.status).toBe(204);
  });

  it('does not block sign-in when the code exchange fails', async () => {
    // The first sign-in caches the key set.
    await signInWithApple();
    identityProvider.isAvailable = false;

    const response = await sendOAuth('apple', {}, { authorizationCode: 'code-2' });

    expect(response.status).toBe(200);
  });
});

describe('verifyIdToken', () => {
  it('reports an unreachable key set as an outage', async () => {
    const { idToken } = await buildOAuthRequest(server, 'google');
    identityProvider.isAvailable = false;

    const verification = createIdTokenVerifier(context.config).verifyIdToken('google', idToken);

    await expect(verification).rejects.toMatchObject({ code: 'service_unavailable' });
  });

  it('refuses every token of a provider that has no client id', async () => {
    const { idToken } = await buildOAuthRequest(server, 'google');
    const verifier = createIdTokenVerifier({ ...context.config, GOOGLE_CLIENT_IDS: undefined });

    await expect(verifier.verifyIdToken('google', idToken)).rejects.toThrow(
      'Sign-in with google is not configured',
    );
  });
});
