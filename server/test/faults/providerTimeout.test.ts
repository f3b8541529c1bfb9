import { describe, expect, it } from 'vitest';

import { SAMPLE_REQUESTS } from '../support/samples/sampleRequests.js';
import { sendSample } from '../support/samples/sendSample.js';
import { startTestServer } from '../support/testServer.js';
import { createUserWithReport } from '../support/users.js';

// A test that needs a provider's reply belongs in another file: a slow machine misses this timeout.
const { api, provider, sendAuthenticatedGet } = await startTestServer({
  PROVIDER_TIMEOUT_MS: '200',
});

async function expectTimeoutWithoutUnit(sample, fault) {
  const { user, recordId } = await createUserWithReport();
  provider.faults.push(fault);

  const response = await sendSample(api, user, sample, recordId);

  const { quota } = (await sendAuthenticatedGet(user, '/account')).body;
  expect([response.status, response.body.error.code]).toEqual([504, 'provider_timeout']);
  expect(quota).toMatchObject({ interviews: 1, ieltsEvaluations: 0, cvAnalyses: 0 });
}

describe.each(SAMPLE_REQUESTS)('$path $variant', (sample) => {
  it.each(['hang', 'stalled_body'])('on %s returns 504 and uses no unit', async (kind) => {
    await expectTimeoutWithoutUnit(sample, { kind });
  });
});

it('/cv/analyse returns 504 and uses no unit when only the keyword call hangs', async () => {
  const sample = SAMPLE_REQUESTS.find(({ path }) => path === '/cv/analyse');

  await expectTimeoutWithoutUnit(sample, { kind: 'hang', operation: 'cv_keywords' });
});
