import { describe, expect, it } from 'vitest';

import { startTestServer } from '../support/testServer.js';

const { api } = await startTestServer({ FREE_INTERVIEWS: '7' });

describe('GET /health', () => {
  it('returns ok while the database is reachable', async () => {
    const response = await api.get('/health');

    expect(response.body).toEqual({ status: 'ok' });
  });
});

describe('GET /flags', () => {
  it('returns the configured limits, and the defaults for the rest', async () => {
    const response = await api.get('/flags');

    expect(response.body).toEqual({
      quotaLimits: { interviews: 7, ieltsEvaluations: 5, cvAnalyses: 2 },
    });
  });
});
