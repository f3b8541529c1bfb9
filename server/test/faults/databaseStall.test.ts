import { describe, expect, it } from 'vitest';

import { User } from '../../src/models/User.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { buildReportReply } from '../support/interviewRequests.js';
import { sendReport } from '../support/samples/sendSample.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const database = await startDatabaseProxy();
const { api, context, provider } = await startTestServer({
  DATABASE_URL: database.url,
  DATABASE_TIMEOUT_MS: '1500',
  DATABASE_POOL_SIZE: '2',
});

async function fetchHealthStatus() {
  return (await api.get('/health')).status;
}

async function stallOpenConnections() {
  await expect.poll(fetchHealthStatus).toBe(200);
  database.stallConnections();
}

describe('connections that PostgreSQL no longer answers', () => {
  it('fail a request with 503', async () => {
    await stallOpenConnections();

    expect(await fetchHealthStatus()).toBe(503);
  });

  it('are replaced', async () => {
    await stallOpenConnections();

    await expect.poll(fetchHealthStatus).toBe(200);
  });
});

describe('an outage that outlasts the timeout', () => {
  it('fails a finished evaluation with 503', async () => {
    const user = await createUser();
    provider.replyBuilders.interview_report = () => {
      database.crash();
      return buildReportReply();
    };

    const response = await sendReport(api, user);

    expect(response.status).toBe(503);
  });
});

describe('a transaction that its process abandons', () => {
  it("releases its lock on the user's row", async () => {
    const user = await createUser();
    const transaction = await context.sequelize.transaction();

    await User.findByPk(user.id, { lock: transaction.LOCK.UPDATE, transaction });

    await expect.poll(async () => (await sendReport(api, user)).status).toBe(200);
  });
});
