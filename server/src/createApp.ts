import express, { type Express, type Router } from 'express';
import helmet from 'helmet';

import type { AppContext } from './context.js';
import { disableCaching } from './middleware/disableCaching.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createRouter } from './routers/createRouter.js';
import { ROUTES } from './routers/index.js';

/** `additionalRouter` runs before the API's routes. */
export function createApp(context: AppContext, additionalRouter?: Router): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet(), disableCaching);
  if (additionalRouter) app.use(additionalRouter);
  app.use(createRouter(ROUTES, context));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(context.logger));
  return app;
}
