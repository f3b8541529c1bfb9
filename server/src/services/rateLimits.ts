import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { AppContext } from '../context.js';
import { ApiError } from '../domain/ApiError.js';
import { calculateHmac } from '../domain/hashing.js';

export type RateLimit = { name: string; maxCount: number; windowSec: number };

export const HOUR_SEC = 60 * 60;
export const DAY_SEC = 24 * HOUR_SEC;

/** Shared by every route that calls a language model. */
export const MODEL_RATE_LIMITS: RateLimit[] = [
  { name: 'model_hourly', maxCount: 1000, windowSec: HOUR_SEC },
  { name: 'model_daily', maxCount: 5000, windowSec: DAY_SEC },
];

/** Every key starts with the HMAC of its owner, the first part of its subject. */
function buildKeyPrefix(context: AppContext, subject: string[]): string {
  return calculateHmac(context.config.APP_SECRET, subject.slice(0, 1));
}

function buildKey(context: AppContext, rateLimit: RateLimit, subject: string[]): string {
  return `${rateLimit.name}:${calculateHmac(context.config.APP_SECRET, subject)}`;
}

function createLimiter(
  context: AppContext,
  rateLimit: RateLimit,
  subject: string[],
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: buildKeyPrefix(context, subject),
    points: rateLimit.maxCount,
    duration: rateLimit.windowSec,
  });
}

/**
 * Counts `eventCount` events for `subject`, which is stored as an HMAC. Throws once the limit is passed.
 * `subject` starts with its owner: a user id, an email address or an IP address.
 */
export async function consumeRateLimit(
  context: AppContext,
  rateLimit: RateLimit,
  subject: string[],
  eventCount = 1,
): Promise<void> {
  const key = buildKey(context, rateLimit, subject);
  try {
    await createLimiter(context, rateLimit, subject).consume(key, eventCount);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'rate_limited',
      `Rate limit ${rateLimit.name} allows ${rateLimit.maxCount} per ${rateLimit.windowSec} s`,
      Math.ceil(error.msBeforeNext / 1000),
    );
  }
}

/** Takes back one event that `consumeRateLimit` counted. */
export async function refundRateLimit(
  context: AppContext,
  rateLimit: RateLimit,
  subject: string[],
): Promise<void> {
  await createLimiter(context, rateLimit, subject).reward(buildKey(context, rateLimit, subject));
}

/** Counts one event, runs `action`, and takes the event back if `action` fails. */
export async function runWithRateLimit<Result>(
  context: AppContext,
  rateLimit: RateLimit,
  subject: string[],
  action: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(context, rateLimit, subject);
  try {
    return await action();
  } catch (error) {
    await refundRateLimit(context, rateLimit, subject);
    throw error;
  }
}

export async function deleteRateLimits(context: AppContext, owner: string): Promise<void> {
  await context.sequelize.query('DELETE FROM rate_limits WHERE key LIKE $1', {
    bind: [`${buildKeyPrefix(context, [owner])}:%`],
  });
}
