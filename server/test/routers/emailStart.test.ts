import { describe, expect, it } from 'vitest';

import { advanceClock } from '../support/clock.js';
import { findTablesContaining } from '../support/databaseDump.js';
import { buildEmailAddress, requestSignInCode } from '../support/signIn.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ TRUSTED_PROXY_COUNT: '1' });
const { api, context, smtpSink } = server;

function sendStart(email, ipAddress = '127.0.0.1') {
  return api.post('/auth/email/start').set('X-Forwarded-For', ipAddress).send({ email });
}

describe('POST /auth/email/start', () => {
  it('emails a six-digit code and its lifetime', async () => {
    const email = buildEmailAddress();

    await sendStart(email);

    expect(smtpSink.latestEmails.get(email)).toMatchObject({
      subject: expect.stringMatching(/^\d{6} is your Aplomb code$/),
      text: expect.stringContaining('expires in 10 minutes'),
    });
  });

  it('stores no readable address before sign-in', async () => {
    const email = buildEmailAddress();

    await sendStart(email);

    expect(await findTablesContaining(context.sequelize, email)).toEqual([]);
  });

  it.each([
    ['no domain', 'ada@'],
    ['a second recipient', 'ada@example.com, eve@example.com'],
    ['a header', 'ada@example.com\r\nBcc: eve@example.com'],
    ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
  ])('refuses an address with %s', async (_, email) => {
    const response = await sendStart(email);

    expect(response.status).toBe(400);
    expect(smtpSink.latestEmails.size).toBe(0);
  });

  it('sends one code for a double tap', async () => {
    const email = buildEmailAddress();

    const responses = await sendInParallel(2, () => sendStart(email));

    expect(countStatuses(responses)).toEqual({ 204: 1, 429: 1 });
  });

  it('says how long to wait before the next code', async () => {
    const email = buildEmailAddress();
    advanceClock({ seconds: 0 });
    await sendStart(email);
    advanceClock({ seconds: 10 });

    const response = await sendStart(email);

    expect(response.headers['retry-after']).toBe('20');
    expect(response.body.error).toMatchObject({ code: 'rate_limited', retryAfterSec: 20 });
  });

  it('does not count an early resend against the hourly limit', async () => {
    const email = buildEmailAddress();
    await sendStart(email);
    for (let index = 0; index < 5; index += 1) await sendStart(email);
    advanceClock({ seconds: 31 });

    const response = await sendStart(email);

    expect(response.status).toBe(204);
  });

  describe('after five codes in an hour', () => {
    async function exhaustCodes() {
      const email = buildEmailAddress();
      for (let index = 0; index < 5; index += 1) {
        await sendStart(email).expect(204);
        advanceClock({ seconds: 31 });
      }
      return email;
    }

    it('refuses a sixth from the same IP address', async () => {
      const email = await exhaustCodes();

      const response = await sendStart(email);

      expect(response.status).toBe(429);
    });

    it('still sends one to another IP address', async () => {
      const email = await exhaustCodes();
      await sendStart(email);

      const response = await sendStart(email, '203.0.113.9');

      expect(response.status).toBe(204);
    });
  });

  describe('when SMTP is down', () => {
    it('returns email_unavailable', async () => {
      smtpSink.isAvailable = false;

      const response = await sendStart(buildEmailAddress());

      expect([response.status, response.body.error.code]).toEqual([503, 'email_unavailable']);
    });

    it('allows a retry as soon as SMTP is back', async () => {
      const email = buildEmailAddress();
      smtpSink.isAvailable = false;
      await sendStart(email);
      smtpSink.isAvailable = true;

      const response = await sendStart(email);

      expect(response.status).toBe(204);
    });

    it('keeps the earlier code valid', async () => {
      const email = buildEmailAddress();
      const code = await requestSignInCode(server, email);
      advanceClock({ seconds: 31 });
      smtpSink.isAvailable = false;
      await sendStart(email).expect(503);

      const response = await api.post('/auth/email/verify').send({ email, code });

      expect(response.status).toBe(200);
    });
  });
});
