import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { startServerProcess } from '../../dev/serverProcess.js';
import { getTestDatabaseUrl } from '../support/databaseUrl.js';
import { buildReportBody } from '../support/samples/sampleRequests.js';
import { sendReport } from '../support/samples/sendSample.js';
import { buildEmailAddress, requestSignInCode } from '../support/signIn.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { standIns, provider, smtpSink, sendAuthenticatedGet } = await startTestServer();

const environment = {
  ...standIns.environment,
  DATABASE_URL: getTestDatabaseUrl(),
  APP_SECRET: randomUUID(),
  DATABASE_POOL_SIZE: '4',
};

async function startProductionProcess() {
  const server = await startServerProcess(['--import=tsx', 'src/main.ts'], environment);
  return { ...server, api: supertest(server.url) };
}

const [first, second] = await Promise.all([startProductionProcess(), startProductionProcess()]);
afterAll(() => Promise.all([first.stop(), second.stop()]));

describe('two server processes on one database', () => {
  it('share the quota', async () => {
    const user = await createUser({ usedInterviewCount: 2 });

    const responses = await sendInParallel(20, (index) =>
      sendReport(index % 2 === 0 ? first.api : second.api, user),
    );

    expect(countStatuses(responses)).toEqual({ 200: 1, 402: 19 });
  });

  it('share sign-in codes', async () => {
    const email = buildEmailAddress();
    const code = await requestSignInCode({ api: first.api, smtpSink }, email);

    const response = await second.api.post('/auth/email/verify').send({ email, code });

    expect(response.status).toBe(200);
  });

  it('share rate limits', async () => {
    const email = buildEmailAddress();
    await first.api.post('/auth/email/start').send({ email });

    const response = await second.api.post('/auth/email/start').send({ email });

    expect(response.status).toBe(429);
  });

  it('share generated audio', async () => {
    const { token } = await createUser();
    const { body } = await first.api
      .post('/media/tts')
      .auth(token, { type: 'bearer' })
      .send({ text: 'Hello.' });

    const response = await second.api.get(new URL(body.audioUrl).pathname);

    expect(response.status).toBe(200);
  });
});

describe('a server process that stops during an evaluation', () => {
  async function startEvaluation(fault) {
    const server = await startProductionProcess();
    onTestFinished(() => server.stop('SIGKILL'));
    const user = await createUser({ usedInterviewCount: 2 });
    const body = buildReportBody('small', randomUUID());
    provider.faults.push({ ...fault, remainingCount: 1 });
    const outcome = sendReport(server.api, user, body).catch((error) => error);
    await expect.poll(() => provider.modelCalls).toHaveLength(1);
    return { server, user, body, outcome };
  }

  it('finishes the evaluation on SIGTERM, then exits with code 0', async () => {
    const { server, outcome } = await startEvaluation({ kind: 'delay', delayMs: 1000 });

    const exitCode = await server.stop('SIGTERM');

    expect([(await outcome).status, exitCode]).toEqual([200, 0]);
  });

  it('uses no unit when it is killed', async () => {
    const { server, user } = await startEvaluation({ kind: 'hang' });

    await server.stop('SIGKILL');

    expect((await sendAuthenticatedGet(user, '/account')).body.quota.interviews).toBe(2);
  });

  it('leaves the last unit to a retry on another process when it is killed', async () => {
    const { server, user, body } = await startEvaluation({ kind: 'hang' });
    await server.stop('SIGKILL');

    const response = await sendReport(first.api, user, body);

    expect(response.status).toBe(200);
  });
});
