import { describe, expect, it } from 'vitest';

import { createDevApp } from '../../dev/createDevApp.js';
import { buildEmailAddress } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { api, provider, sendAuthenticatedGet, sendAuthenticatedPost } = await startTestServer(
  {},
  createDevApp,
);

describe('the dev routes', () => {
  it('give the code that signs an address in', async () => {
    const email = buildEmailAddress();
    await api.post('/auth/email/start').send({ email });

    const { code } = (await api.get('/dev/sign-in-code').query({ email })).body;

    expect((await api.post('/auth/email/verify').send({ email, code })).status).toBe(200);
  });

  it("clear an address's resend interval", async () => {
    const email = buildEmailAddress();
    await api.post('/auth/email/start').send({ email });

    await api.delete('/dev/rate-limits').query({ email });

    expect((await api.post('/auth/email/start').send({ email })).status).toBe(204);
  });

  it('sign an ID token that the production verifier accepts', async () => {
    const request = { provider: 'google', nonce: 'nonce-1', email: buildEmailAddress() };

    const { idToken } = (await api.post('/dev/identity-token').send(request)).body;

    expect((await api.post('/auth/oauth').send({ ...request, idToken })).status).toBe(200);
  });

  it('write the entitlement', async () => {
    const user = await createUser();

    await sendAuthenticatedPost(user, '/dev/entitlement', {
      productId: 'monthly',
      expiresAt: null,
    });

    expect((await sendAuthenticatedGet(user, '/account')).body.entitlement.active).toBe(true);
  });

  it('replace the quota usage', async () => {
    const user = await createUser({ usedInterviewCount: 1 });

    await sendAuthenticatedPost(user, '/dev/quota-usage', { kind: 'interviews', usedCount: 3 });

    expect((await sendAuthenticatedGet(user, '/account')).body.quota.interviews).toBe(3);
  });

  it('remove only the faults with the given inputText', async () => {
    await api.post('/dev/provider-faults').send({ kind: 'hang', inputText: 'first' });
    await api.post('/dev/provider-faults').send({ kind: 'hang', inputText: 'second' });

    await api.delete('/dev/provider-faults').query({ inputText: 'first' });

    expect(provider.faults).toEqual([{ kind: 'hang', inputText: 'second' }]);
  });

  it('report the fake provider', async () => {
    expect((await api.get('/dev/status')).body).toEqual({ isFakeProvider: true });
  });
});

describe('cross-origin access', () => {
  it("is given to the preview's origin", async () => {
    const response = await api.get('/flags').set('Origin', 'http://localhost:8081');

    expect(response.headers).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-expose-headers': 'Retry-After',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('is not given to other websites', async () => {
    const response = await api.get('/dev/status').set('Origin', 'https://example.com');

    expect(response.headers['access-control-allow-origin']).toBeUndefined();
  });
});
