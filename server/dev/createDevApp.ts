import cors from 'cors';
import { type Express, type Request, Router } from 'express';
import helmet from 'helmet';

import { createDevRoutes } from './devRoutes.js';
import { createPrintRouter } from './printRouter.js';
import type { StandIns } from './standIns.js';
import { isLoopbackUrl } from '../src/config.js';
import type { AppContext } from '../src/context.js';
import { createApp } from '../src/createApp.js';
import { createRouter } from '../src/routers/createRouter.js';

/** The preview is served by this machine on another port. Other websites get no access. */
function isPreviewRequest(request: Request): boolean {
  const origin = URL.parse(request.get('Origin') ?? '');
  return origin !== null && (isLoopbackUrl(origin) || origin.hostname === request.hostname);
}

/** The production app, plus the /dev routes and access for the browser preview. */
export function createDevApp(context: AppContext, standIns: StandIns): Express {
  const devRouter = Router().use(
    cors<Request>((request, callback) =>
      callback(null, {
        origin: isPreviewRequest(request),
        exposedHeaders: ['Retry-After'],
        maxAge: 600,
      }),
    ),
    helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
    createRouter(createDevRoutes(standIns), context),
    createPrintRouter(),
  );
  return createApp(context, devRouter);
}
