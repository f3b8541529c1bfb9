import { once } from 'node:events';

import { ConfigError, parseConfig } from './config.js';
import { createContext } from './context.js';
import { createApp } from './createApp.js';
import { createLogger } from './logger.js';
import { runEntryPoint } from './runEntryPoint.js';
import { serveApp } from './serveApp.js';
import { hasPendingMigrations } from '../migrations/index.js';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const context = createContext(config, logger);
  if (await hasPendingMigrations(context.sequelize)) {
    throw new ConfigError('The database has pending migrations. Run `npm run migrate`.');
  }

  // Node's own report would print the error's message and properties, which can hold user text.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });

  const server = await serveApp(createApp(context), context);
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: server.port }, 'listening');

  await shutdownSignal;
  logger.info('shutting down');
  await server.stop();
});
