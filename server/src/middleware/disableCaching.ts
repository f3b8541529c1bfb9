import type { RequestHandler } from 'express';

/** Keeps tokens and feedback out of the phone's HTTP cache, which outlives account deletion. */
export const disableCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
