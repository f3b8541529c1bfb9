import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createDatabase } from '../dev/createDatabase.js';
import { SERVER_DIRECTORY, startServerProcess } from '../dev/serverProcess.js';
import { startStandIns } from '../dev/standIns.js';
import { getTestDatabaseUrl } from './support/databaseUrl.js';
import { createSequelize } from '../src/models/createSequelize.js';
import { SAMPLE_REQUESTS } from './support/samples/sampleRequests.js';
import { sendSample } from './support/samples/sendSample.js';
import { signInWithEmail } from './support/signIn.js';

const BUILD_TIMEOUT_MS = 180_000;

const standIns = await startStandIns();
afterAll(standIns.close);

/** Returns the exit code and output, also after a failure. */
function runNode(nodeArguments, environment) {
  const options = { cwd: SERVER_DIRECTORY, env: environment };
  return promisify(execFile)(process.execPath, nodeArguments, options).catch((error) => error);
}

/** Returns the address of a database that does not exist yet, and drops it after the test. */
function reserveDatabaseUrl() {
  const databaseName = `aplomb_test_${randomUUID().slice(0, 8)}`;
  onTestFinished(async () => {
    const sequelize = createSequelize(getTestDatabaseUrl());
    await sequelize.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
    await sequelize.close();
  });
  const url = new URL(getTestDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function startApi(nodeArguments, environment) {
  const server = await startServerProcess(nodeArguments, environment);
  onTestFinished(() => server.stop());
  return supertest(server.url);
}

describe('the built production server', () => {
  beforeAll(async () => {
    const build = await runNode(
      ['node_modules/typescript/bin/tsc', '-p', 'tsconfig.build.json', '--noCheck'],
      {},
    );
    expect(build).toEqual({ stdout: '', stderr: '' });
  }, BUILD_TIMEOUT_MS);

  async function buildEnvironmentWithEmptyDatabase() {
    const environment = { ...standIns.environment, DATABASE_URL: reserveDatabaseUrl() };
    await createDatabase(environment.DATABASE_URL);
    return environment;
  }

  it('refuses to start without its configuration, and names what is missing', async () => {
    const result = await runNode(['dist/src/main.js'], { DATABASE_URL: getTestDatabaseUrl() });

    expect(result).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('APP_SECRET: is missing'),
    });
  });

  it('refuses to start before the database is migrated', async () => {
    const result = await runNode(['dist/src/main.js'], await buildEnvironmentWithEmptyDatabase());

    expect(result).toMatchObject({
      code: 1,
      stderr: 'The database has pending migrations. Run `npm run migrate`.\n',
    });
  });

  it('serves every AI route to a user who signed in by email and was granted Premium', async () => {
    const environment = { ...(await buildEnvironmentWithEmptyDatabase()), FREE_INTERVIEWS: '0' };
    await runNode(['dist/src/commands/migrate.js'], environment);
    const api = await startApi(['dist/src/main.js'], environment);
    const user = await signInWithEmail({ api, smtpSink: standIns.smtpSink });
    await runNode(['dist/src/commands/premium.js', 'grant', user.email], environment);
    const recordId = randomUUID();

    for (const sample of SAMPLE_REQUESTS) {
      const response = await sendSample(api, user, sample, recordId);

      expect(response.status, sample.path).toBe(200);
    }
  });
});

describe('the dev entry', () => {
  const DEV_ENTRY_ARGUMENTS = ['--import=tsx', 'dev/main.ts'];

  it('creates and migrates its database, given only DATABASE_URL', async () => {
    const api = await startApi(DEV_ENTRY_ARGUMENTS, { DATABASE_URL: reserveDatabaseUrl() });

    const response = await api.post('/auth/email/start').send({ email: 'ada@example.com' });

    expect(response.status).toBe(204);
  });

  it('prints one line when PostgreSQL is unreachable', async () => {
    const DATABASE_URL = `postgres://localhost/aplomb?host=/${randomUUID()}`;

    const result = await runNode(DEV_ENTRY_ARGUMENTS, { DATABASE_URL });

    expect(result.stderr).toMatch(
      /^Cannot connect to PostgreSQL \(.+\)\. Start it, or correct DATABASE_URL\.\n$/,
    );
  });
});
