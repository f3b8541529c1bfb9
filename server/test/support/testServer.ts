import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, beforeEach } from 'vitest';

import { getTestDatabaseUrl } from './databaseUrl.js';
import { listenOnLoopback } from '../../dev/listenOnLoopback.js';
import { startStandIns } from '../../dev/standIns.js';
import { parseConfig } from '../../src/config.js';
import { createContext } from '../../src/context.js';
import { createApp } from '../../src/createApp.js';
import { createLogger } from '../../src/logger.js';

/** Starts the API and its stand-ins for one test file. Call it once, at the top level. */
export async function startTestServer(
  environment = {},
  buildApp = (context, _standIns) => createApp(context),
) {
  const standIns = await startStandIns();
  const { provider, smtpSink, identityProvider } = standIns;
  const logLines: string[] = [];
  const config = parseConfig({
    ...standIns.environment,
    DATABASE_URL: getTestDatabaseUrl(),
    // Rate-limit keys derive from the secret, so test files do not share limits.
    APP_SECRET: randomUUID(),
    ...environment,
  });
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const context = createContext(config, logger);
  const apiServer = await listenOnLoopback(buildApp(context, standIns));

  beforeEach(() => {
    provider.reset();
    smtpSink.reset();
    identityProvider.reset();
    logLines.length = 0;
  });
  afterAll(async () => {
    await Promise.all([apiServer.close(), standIns.close()]);
    await context.sequelize.close();
  });

  const api = supertest(apiServer.url);
  return {
    url: apiServer.url,
    api,
    context,
    standIns,
    provider,
    smtpSink,
    identityProvider,
    logLines,
    sendAuthenticatedGet: (user, path) => api.get(path).auth(user.token, { type: 'bearer' }),
    sendAuthenticatedPost: (user, path, body?) =>
      api.post(path).auth(user.token, { type: 'bearer' }).send(body),
  };
}
