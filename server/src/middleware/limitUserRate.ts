import type { RequestHandler } from 'express';

import type { AppContext } from '../context.js';
import { consumeRateLimit, type RateLimit } from '../services/rateLimits.js';

export function limitUserRate(context: AppContext, rateLimits: RateLimit[]): RequestHandler {
  return async (_request, response, next) => {
    await Promise.all(
      rateLimits.map((rateLimit) => consumeRateLimit(context, rateLimit, [response.locals.userId])),
    );
    next();
  };
}
