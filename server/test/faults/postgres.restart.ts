// `npm run test:restart` runs this file, and `npm test` does not. POSTGRES_RESTART_COMMAND is a shell
// command that restarts the cluster at DATABASE_URL, which must be a disposable one.
import { exec } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

import { buildReportReply } from '../support/interviewRequests.js';
import { buildReportBody } from '../support/samples/sampleRequests.js';
import { sendReport } from '../support/samples/sendSample.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const CLIENT_COUNT = 40;
const RETRY_INTERVAL_MS = 50;
const FAILING_ROLE = 'Role that fails the provider';

const restartCommand = process.env.POSTGRES_RESTART_COMMAND;
if (!restartCommand) throw new Error('Set POSTGRES_RESTART_COMMAND (see docs/testing.md)');

const { api, context, provider, sendAuthenticatedGet } = await startTestServer();

function fetchPostgresStartTime() {
  return context.sequelize.query('SELECT pg_postmaster_start_time()', { plain: true });
}

/** Repeats one report request while it gets 503, and returns its final response. */
async function sendReportWithRetries(user, role) {
  const body = { ...buildReportBody('small', randomUUID()), role };
  for (;;) {
    const response = await sendReport(api, user, body);
    if (response.status !== 503) return response;
    await delay(RETRY_INTERVAL_MS);
  }
}

/** Alternates successful and failing reports until `signal` aborts, and returns their responses. */
async function runClient(user, signal) {
  const responses = [];
  while (!signal.aborted) {
    responses.push(await sendReportWithRetries(user, 'Nurse'));
    responses.push(await sendReportWithRetries(user, FAILING_ROLE));
  }
  return responses;
}

async function fetchUsedCount(user) {
  return (await sendAuthenticatedGet(user, '/account')).body.quota.interviews;
}

it('uses one unit per delivered report while PostgreSQL restarts under load', async () => {
  const users = await sendInParallel(CLIENT_COUNT, () => createUser({ isPremium: true }));
  const startTime = await fetchPostgresStartTime();
  provider.faults.push({ kind: 'server_error', inputText: FAILING_ROLE });
  // Varied delays keep the clients at different steps, so that some finish during the outage.
  provider.replyBuilders.interview_report = () => delay(randomInt(500), buildReportReply());
  const load = new AbortController();
  onTestFinished(() => load.abort());
  const clients = users.map((user) => runClient(user, load.signal));
  await expect.poll(() => provider.modelUsage.callCount).toBeGreaterThan(2 * CLIENT_COUNT);

  await promisify(exec)(restartCommand);
  load.abort();
  const responsesByUser = await Promise.all(clients);

  expect(await fetchPostgresStartTime()).not.toEqual(startTime);
  expect(new Set(responsesByUser.flat().map(({ status }) => status))).toEqual(new Set([200, 502]));
  expect(await Promise.all(users.map(fetchUsedCount))).toEqual(
    responsesByUser.map((responses) => countStatuses(responses)[200]),
  );
});
