import { describe, expect, it } from 'vitest';

import { ROUTES } from '../../src/routers/index.js';
import { SAMPLE_REQUESTS } from '../support/samples/sampleRequests.js';
import { sendSample } from '../support/samples/sendSample.js';
import { startTestServer } from '../support/testServer.js';
import { createUserWithReport } from '../support/users.js';

const { api, provider, sendAuthenticatedGet } = await startTestServer();

it('has a sample request for every route that calls a provider', () => {
  const providerPaths = ROUTES.filter((route) => route.rateLimits).map((route) => route.path);

  expect(new Set(SAMPLE_REQUESTS.map((sample) => sample.path))).toEqual(new Set(providerPaths));
});

describe.each(SAMPLE_REQUESTS)('$path $variant', (sample) => {
  it.each([
    ['disconnect', 'provider_unavailable'],
    ['server_error', 'provider_unavailable'],
    ['malformed', 'provider_invalid_response'],
  ])('on %s returns 502 with %s and uses no unit', async (kind, expectedCode) => {
    const { user, recordId } = await createUserWithReport();
    provider.faults.push({ kind });

    const response = await sendSample(api, user, sample, recordId);

    const { quota } = (await sendAuthenticatedGet(user, '/account')).body;
    expect([response.status, response.body.error.code]).toEqual([502, expectedCode]);
    expect(quota).toMatchObject({ interviews: 1, ieltsEvaluations: 0, cvAnalyses: 0 });
  });

  it('succeeds on retry once the provider is back', async () => {
    const { user, recordId } = await createUserWithReport();
    provider.faults.push({ kind: 'server_error' });
    await sendSample(api, user, sample, recordId).expect(502);
    provider.faults = [];

    const response = await sendSample(api, user, sample, recordId);

    expect(response.status).toBe(200);
  });
});
