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

/** Counts one event for `subject`, which is stored as an HMAC. Throws once the limit is passed. */
export async function consumeRateLimit(
  context: AppContext,
  rateLimit: RateLimit,
  subject: string[],
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.sequelize,
    storeType: 'sequelize',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxCount,
    duration: rateLimit.windowSec,
  });

  try {
    await limiter.consume(calculateHmac(context.config.APP_SECRET, subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new ApiError(
      'rate_limited',
      `Rate limit ${rateLimit.name} allows ${rateLimit.maxCount} per ${rateLimit.windowSec} s`,
      Math.ceil(error.msBeforeNext / 1000),
    );
  }
}
