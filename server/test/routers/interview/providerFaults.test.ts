import { describe, expect, it } from 'vitest';

import {
  buildAnswerFeedbackRequest,
  buildReportRequest,
  buildTurn,
  buildTurnRequest,
} from '../../support/interviewRequests.js';
import { startTestServer } from '../../support/testServer.js';
import { createUser } from '../../support/users.js';

const { api, provider, sendAuthenticatedGet, sendAuthenticatedPost } = await startTestServer({
  PROVIDER_TIMEOUT_MS: '1500',
});

const reportedRequest = buildReportRequest();

const ENDPOINTS = [
  { name: 'question', path: '/interview/turn', body: buildTurnRequest() },
  {
    name: 'follow-up',
    path: '/interview/turn',
    body: buildTurnRequest({ intent: 'follow_up', turns: [buildTurn()] }),
  },
  { name: 'report', path: '/interview/report', body: buildReportRequest() },
  {
    name: 'answer feedback',
    path: '/interview/answer-feedback',
    body: buildAnswerFeedbackRequest({ sessionId: reportedRequest.sessionId }),
  },
];

async function createUserWithOneReport() {
  const user = await createUser();
  await sendAuthenticatedPost(user, '/interview/report', reportedRequest);
  return user;
}

describe.each(ENDPOINTS)('the $name request', ({ path, body }) => {
  it.each([
    ['hang', 'provider_timeout'],
    ['server_error', 'provider_unavailable'],
    ['truncated', 'provider_invalid_response'],
  ] as const)('reports the provider fault %s as %s and uses no unit', async (kind, code) => {
    const user = await createUserWithOneReport();
    provider.faults = [{ kind }];

    const response = await sendAuthenticatedPost(user, path, body);

    const account = await sendAuthenticatedGet(user, '/account');
    expect(response.body.error.code).toBe(code);
    expect(account.body.quota.interviews).toBe(1);
  });

  it('succeeds when retried after a malformed reply', async () => {
    const user = await createUserWithOneReport();
    provider.faults = [{ kind: 'malformed', remainingCount: 1 }];

    const firstResponse = await sendAuthenticatedPost(user, path, body);
    const secondResponse = await sendAuthenticatedPost(user, path, body);

    expect([firstResponse.status, secondResponse.status]).toEqual([502, 200]);
  });

  it('returns 401 without a token', async () => {
    const response = await api.post(path).send(body);

    expect(response.status).toBe(401);
  });
});
