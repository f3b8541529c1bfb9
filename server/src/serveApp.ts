import type { Express } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { ConfigError } from './config.js';
import type { AppContext } from './context.js';
import { findErrorCode } from './domain/findErrorCode.js';
import { deleteExpiredRows } from './services/deleteExpiredRows.js';

type RunningServer = {
  port: number;
  /** Refuses new connections, lets running requests finish, then closes the database pool. */
  stop(): Promise<void>;
};

const CLEANUP_INTERVAL_MS = 5 * 60_000;
/** Longer than the 60 s after which common load balancers close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Outlasts the provider timeout. */
const SHUTDOWN_TIMEOUT_MS = 60_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function drainServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle when it is called.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Listens on PORT on all interfaces, and deletes expired rows on a timer. */
export async function serveApp(app: Express, context: AppContext): Promise<RunningServer> {
  const server = app.listen(context.config.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening').catch((error: unknown) => {
    throw new ConfigError(
      `Cannot listen on PORT ${context.config.PORT} (${findErrorCode(error)}).`,
    );
  });

  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(context).catch((error: unknown) =>
      context.logger.error({ error }, 'cleanup failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      clearInterval(cleanupTimer);
      await drainServer(server);
      await context.sequelize.close();
    },
  };
}
