import type { Express } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { ConfigError } from './config.js';
import type { AppContext } from './context.js';

/** Listens on PORT on all interfaces, and returns the port. */
export async function serveApp(app: Express, context: AppContext): Promise<number> {
  const server = app.listen(context.config.PORT);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`Cannot listen on PORT ${context.config.PORT} (${error.code}).`);
  });
  return (server.address() as AddressInfo).port;
}
