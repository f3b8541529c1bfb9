import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { api, sendAuthenticatedGet } = await startTestServer();

describe('GET /account', () => {
  it('returns the units used this month', async () => {
    const user = await createUser({ usedInterviewCount: 2, usedCvAnalysisCount: 1 });

    const response = await sendAuthenticatedGet(user, '/account');

    expect(response.body.quota).toMatchObject({
      interviews: 2,
      ieltsEvaluations: 0,
      cvAnalyses: 1,
    });
  });

  it('returns 401 without a token', async () => {
    const response = await api.get('/account');

    expect(response.status).toBe(401);
  });
});
