import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { isDatabaseOutage } from '../../src/models/isDatabaseOutage.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildReportBody } from '../support/samples/sampleRequests.js';
import { sendReport } from '../support/samples/sendSample.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const proxy = await startDatabaseProxy();
afterAll(proxy.stop);
beforeEach(proxy.start);

const { api, context, provider, sendAuthenticatedGet } = await startTestServer({
  DATABASE_URL: proxy.url,
});

/** Sends 40 reports from users with one unit left, and restarts the database at the first model call. */
async function restartDatabaseUnderLoad() {
  const clients = await sendInParallel(40, async () => ({
    user: await createUser({ usedInterviewCount: 2 }),
    body: buildReportBody('small', randomUUID()),
  }));
  const sendReports = () =>
    Promise.all(clients.map(({ user, body }) => sendReport(api, user, body)));

  provider.faults.push({ kind: 'delay', delayMs: 200 });
  const pendingResponses = sendReports();
  await expect.poll(() => provider.modelCalls.length, { interval: 1 }).toBeGreaterThan(0);
  proxy.stop();
  const responses = await pendingResponses;
  await proxy.start();
  return { clients, responses, sendReports };
}

describe('while PostgreSQL is down', () => {
  it('GET /health returns 503', async () => {
    proxy.stop();

    const response = await api.get('/health');

    expect([response.status, response.body.error.code]).toEqual([503, 'service_unavailable']);
  });

  it('a valid token gets 503 rather than 401, so the app stays signed in', async () => {
    const user = await createUser();
    proxy.stop();

    const response = await sendAuthenticatedGet(user, '/account');

    expect(response.status).toBe(503);
  });
});

describe('a PostgreSQL restart under load', () => {
  it('fails the interrupted requests with 503', async () => {
    const { responses } = await restartDatabaseUnderLoad();

    const failures = responses.filter((response) => !response.ok);

    expect(Object.keys(countStatuses(failures))).toEqual(['503']);
  });

  it('lets every client retry for exactly one unit', async () => {
    const { clients, sendReports } = await restartDatabaseUnderLoad();

    const responses = await sendReports();

    const accounts = await Promise.all(
      clients.map(({ user }) => sendAuthenticatedGet(user, '/account')),
    );
    expect(countStatuses(responses)).toEqual({ 200: 40 });
    expect(new Set(accounts.map((account) => account.body.quota.interviews))).toEqual(new Set([3]));
  });
});

describe('a connection that PostgreSQL terminates', () => {
  it('is an outage, not an internal error', async () => {
    const error = await context.sequelize
      .query('SELECT pg_terminate_backend(pg_backend_pid())')
      .catch((cause) => cause);

    expect(isDatabaseOutage(error)).toBe(true);
  });
});
