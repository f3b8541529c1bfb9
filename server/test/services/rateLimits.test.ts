import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { consumeRateLimit } from '../../src/services/rateLimits.js';
import { advanceClock } from '../support/clock.js';
import { buildEmailAddress } from '../support/signIn.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';

const { api, context } = await startTestServer({ SIGN_IN_HOURLY_LIMIT_PER_IP: '3' });

const RATE_LIMIT = { name: 'example', maxCount: 1, windowSec: 60 };

describe('consumeRateLimit', () => {
  it('names the limit once it is passed', async () => {
    const subject = [randomUUID()];
    await consumeRateLimit(context, RATE_LIMIT, subject);

    await expect(consumeRateLimit(context, RATE_LIMIT, subject)).rejects.toMatchObject({
      code: 'rate_limited',
      message: 'Rate limit example allows 1 per 60 s',
    });
  });

  it('counts each subject of one owner separately', async () => {
    const userId = randomUUID();
    await consumeRateLimit(context, RATE_LIMIT, [userId, 'session-1']);

    await expect(
      consumeRateLimit(context, RATE_LIMIT, [userId, 'session-2']),
    ).resolves.toBeUndefined();
  });

  it('starts again after the window', async () => {
    const subject = [randomUUID()];
    await consumeRateLimit(context, RATE_LIMIT, subject);

    advanceClock({ seconds: 60 });

    await expect(consumeRateLimit(context, RATE_LIMIT, subject)).resolves.toBeUndefined();
  });
});

describe('the sign-in limit per IP address', () => {
  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const responses = await sendInParallel(5, (index) =>
      api
        .post('/auth/email/start')
        .set('X-Forwarded-For', `203.0.113.${index}`)
        .send({ email: buildEmailAddress() }),
    );

    expect(countStatuses(responses)).toEqual({ 204: 3, 429: 2 });
  });
});
