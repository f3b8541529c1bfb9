import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { isDatabaseOutage } from '../../src/models/isDatabaseOutage.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildReportReply } from '../support/interviewRequests.js';
import { buildReportBody } from '../support/samples/sampleRequests.js';
import { sendReport } from '../support/samples/sendSample.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const database = await startDatabaseProxy();
const { api, context, provider, sendAuthenticatedGet } = await startTestServer({
  DATABASE_URL: database.url,
});

async function fetchUsedCount(user) {
  return (await sendAuthenticatedGet(user, '/account')).body.quota.interviews;
}

describe('while PostgreSQL is down', () => {
  it('GET /health returns 503', async () => {
    database.crash();

    const response = await api.get('/health');

    expect([response.status, response.body.error.code]).toEqual([503, 'service_unavailable']);
  });

  it('a valid token gets 503 rather than 401, so the app stays signed in', async () => {
    const user = await createUser();
    database.crash();

    const response = await sendAuthenticatedGet(user, '/account');

    expect(response.status).toBe(503);
  });
});

describe('a PostgreSQL restart at the end of an evaluation', () => {
  async function sendReportDuringRestart(user, modelReply) {
    provider.replyBuilders.interview_report = () => {
      database.crash();
      return modelReply;
    };
    const [response] = await Promise.all([sendReport(api, user), database.restart()]);
    provider.reset();
    return response;
  }

  it('still delivers the report, for one unit', async () => {
    const user = await createUser();

    const response = await sendReportDuringRestart(user, buildReportReply());

    expect([response.status, await fetchUsedCount(user)]).toEqual([200, 1]);
  });

  it('leaves the last unit free for another interview when the evaluation fails', async () => {
    const user = await createUser({ usedInterviewCount: 2 });
    await sendReportDuringRestart(user, { isMalformed: true });

    const response = await sendReport(api, user);

    expect(response.status).toBe(200);
  });
});

describe.each(['crash', 'shutDown'])('a PostgreSQL restart under load, after %s', (stopMethod) => {
  /** Sends 40 reports from users with one unit left, and restarts at the first model call. */
  async function restartUnderLoad() {
    const clients = await sendInParallel(40, async () => ({
      user: await createUser({ usedInterviewCount: 2 }),
      body: buildReportBody('small', randomUUID()),
    }));
    const sendReports = () =>
      Promise.all(clients.map(({ user, body }) => sendReport(api, user, body)));

    let outage;
    provider.replyBuilders.interview_report = async () => {
      outage ??= Promise.resolve(database[stopMethod]());
      await outage;
      return buildReportReply();
    };
    const [responses] = await Promise.all([sendReports(), database.restart()]);
    provider.reset();
    return { clients, responses, sendReports };
  }

  it('completes each request or fails it with 503', async () => {
    const { responses } = await restartUnderLoad();

    const otherStatuses = responses
      .map(({ status }) => status)
      .filter((status) => status !== 200 && status !== 503);

    expect(otherStatuses).toEqual([]);
  });

  it('lets every client retry for exactly one unit', async () => {
    const { clients, sendReports } = await restartUnderLoad();

    const responses = await sendReports();

    const usedCounts = await Promise.all(clients.map(({ user }) => fetchUsedCount(user)));
    expect(countStatuses(responses)).toEqual({ 200: 40 });
    expect(new Set(usedCounts)).toEqual(new Set([3]));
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
