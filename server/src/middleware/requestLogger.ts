import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which can hold an email address or an audio id. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.once('close', () => {
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          isAborted: !response.writableFinished,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'request',
      );
    });
    next();
  };
}
