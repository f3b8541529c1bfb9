import { randomUUID } from 'node:crypto';

import { calculateSha256 } from '../../src/domain/hashing.js';

export function buildEmailAddress(domain = 'example.com') {
  return `${randomUUID()}@${domain}`;
}

export async function requestSignInCode({ api, smtpSink }, email) {
  await api.post('/auth/email/start').send({ email }).expect(204);
  return smtpSink.latestEmails.get(email).code;
}

export async function signInWithEmail(server, email = buildEmailAddress()) {
  const code = await requestSignInCode(server, email);
  const response = await server.api.post('/auth/email/verify').send({ email, code }).expect(200);
  return { ...response.body.user, token: response.body.token };
}

export async function buildOAuthRequest({ identityProvider }, provider, claims = {}) {
  const nonce = randomUUID();
  const idToken = await identityProvider.signIdToken(provider, {
    email: buildEmailAddress(),
    nonce: provider === 'apple' ? calculateSha256(nonce) : nonce,
    ...claims,
  });
  return { provider, idToken, nonce };
}
