import { createDatabase } from './createDatabase.js';
import { createDevApp } from './createDevApp.js';
import { buildDevEnvironment } from './devEnvironment.js';
import { selectSpeechEngine } from './fakeProvider/speechEngines.js';
import { startStandIns } from './standIns.js';
import { migrateDatabase } from '../migrations/index.js';
import { ConfigError, parseConfig, selectSetVariables } from '../src/config.js';
import { createContext } from '../src/context.js';
import { createLogger } from '../src/logger.js';
import { runEntryPoint } from '../src/runEntryPoint.js';
import { serveApp } from '../src/serveApp.js';

await runEntryPoint(async () => {
  if (!selectSetVariables(process.env).DATABASE_URL) {
    throw new ConfigError(
      'Set DATABASE_URL in the environment or in server/.env, such as postgres://USER:PASSWORD@localhost:5432/aplomb',
    );
  }

  const standIns = await startStandIns(selectSpeechEngine(process.env.FAKE_SPEECH_ENGINE));
  standIns.smtpSink.on('email', ({ recipient, code }) => {
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });

  const config = parseConfig(buildDevEnvironment(process.env, standIns.environment));
  const context = createContext(config, createLogger(config.LOG_LEVEL));
  await createDatabase(config.DATABASE_URL);
  await migrateDatabase(context.sequelize);

  const { port } = await serveApp(createDevApp(context, standIns), context);
  console.log(`Aplomb server is listening on http://localhost:${port}`);
});
