import { describe, expect, it } from 'vitest';

import { advanceClock } from '../support/clock.js';
import { buildEmailAddress, requestSignInCode, signInWithEmail } from '../support/signIn.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
const { api, sendAuthenticatedGet } = server;

function sendVerify(email, code, ipAddress = '127.0.0.1') {
  return api.post('/auth/email/verify').set('X-Forwarded-For', ipAddress).send({ email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/email/verify', () => {
  it('returns a token for the account', async () => {
    const email = buildEmailAddress();
    const user = await signInWithEmail(server, email);

    const response = await sendAuthenticatedGet(user, '/account');

    expect(response.body.user).toEqual({ id: user.id, email });
  });

  it('finds the same account for an address with capitals and spaces', async () => {
    const user = await signInWithEmail(server);
    advanceClock({ seconds: 31 });
    const code = await requestSignInCode(server, user.email);

    const response = await sendVerify(` ${user.email.toUpperCase()} `, code);

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts a code pasted with spaces', async () => {
    const email = buildEmailAddress();
    const code = await requestSignInCode(server, email);

    const response = await sendVerify(email, `${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('refuses a wrong code', async () => {
    const email = buildEmailAddress();
    const code = await requestSignInCode(server, email);

    const response = await sendVerify(email, getWrongCode(code));

    expect([response.status, response.body.error.code]).toEqual([401, 'invalid_sign_in_code']);
  });

  it("refuses another address's code", async () => {
    const code = await requestSignInCode(server, buildEmailAddress());

    const response = await sendVerify(buildEmailAddress(), code);

    expect(response.status).toBe(401);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('after %i minutes returns %i', async (minutes, expectedStatus) => {
    const email = buildEmailAddress();
    const code = await requestSignInCode(server, email);
    advanceClock({ minutes });

    const response = await sendVerify(email, code);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    'after %i wrong attempts returns %i for the right code',
    async (attemptCount, expectedStatus) => {
      const email = buildEmailAddress();
      const code = await requestSignInCode(server, email);
      await sendInParallel(attemptCount, () => sendVerify(email, getWrongCode(code)));

      const response = await sendVerify(email, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('accepts a code once among simultaneous requests', async () => {
    const email = buildEmailAddress();
    const code = await requestSignInCode(server, email);

    const responses = await sendInParallel(5, () => sendVerify(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 4 });
  });

  it('allows 10 failures per address from one IP address', async () => {
    const email = buildEmailAddress();

    const responses = await sendInParallel(12, () => sendVerify(email, '000000'));

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 2 });
  });

  it('allows 30 failures per address from all IP addresses', async () => {
    const email = buildEmailAddress();

    const responses = await sendInParallel(32, (index) =>
      sendVerify(email, '000000', `203.0.113.${index}`),
    );

    expect(countStatuses(responses)).toEqual({ 401: 30, 429: 2 });
  });

  it('does not let one IP address lock the owner out', async () => {
    const email = buildEmailAddress();
    await sendInParallel(40, () => sendVerify(email, '000000', '203.0.113.9'));
    const code = await requestSignInCode(server, email);

    const response = await sendVerify(email, code);

    expect(response.status).toBe(200);
  });

  it('signs in a classroom of 100 from one IP address', async () => {
    const users = await sendInParallel(100, () => signInWithEmail(server));

    expect(new Set(users.map((user) => user.id)).size).toBe(100);
  });
});
