import { describe, expect, it } from 'vitest';

import { SAMPLE_REQUESTS } from '../support/samples/sampleRequests.js';
import { sendSample } from '../support/samples/sendSample.js';
import { startTestServer } from '../support/testServer.js';
import { createUser, createUserWithReport } from '../support/users.js';

const { api, sendAuthenticatedGet, sendAuthenticatedPost } = await startTestServer();

const EXHAUSTED_QUOTA = {
  usedInterviewCount: 3,
  usedIeltsEvaluationCount: 5,
  usedCvAnalysisCount: 2,
};

/** The status for a user with no quota who repeats a Premium user's request. */
const EXPECTED_STATUS_BY_PATH = {
  '/interview/turn': 402,
  '/interview/report': 402,
  '/interview/answer-feedback': 404,
  '/ielts/evaluate': 402,
  '/ielts/speaking/question': 402,
  '/cv/analyse': 402,
  // These use no quota and refer to no record.
  '/media/speech': 200,
  '/media/tts': 200,
  '/cv/suggest': 200,
  '/cv/optimise': 200,
};

async function createOwner() {
  const { user, recordId } = await createUserWithReport({ isPremium: true });
  return { owner: user, recordId };
}

async function fetchAccount(user) {
  return (await sendAuthenticatedGet(user, '/account').expect(200)).body;
}

describe.each(SAMPLE_REQUESTS)("$path $variant with another user's token", (sample) => {
  it("gains nothing from the owner's record or plan", async () => {
    const { owner, recordId } = await createOwner();
    await sendSample(api, owner, sample, recordId).expect(200);

    const response = await sendSample(api, await createUser(EXHAUSTED_QUOTA), sample, recordId);

    expect(response.status).toBe(EXPECTED_STATUS_BY_PATH[sample.path]);
  });

  it("uses none of the owner's quota", async () => {
    const { owner, recordId } = await createOwner();

    await sendSample(api, await createUser(), sample, recordId);

    expect((await fetchAccount(owner)).quota).toMatchObject({
      interviews: 1,
      ieltsEvaluations: 0,
      cvAnalyses: 0,
    });
  });
});

describe("an account route with another user's token", () => {
  it("returns the token's own account", async () => {
    const { owner } = await createOwner();
    const otherUser = await createUser();

    const response = await sendAuthenticatedGet(otherUser, `/account?userId=${owner.id}`);

    expect(response.body).toMatchObject({
      user: { id: otherUser.id },
      entitlement: { active: false },
    });
  });

  it('does not sign the owner out', async () => {
    const { owner } = await createOwner();

    await sendAuthenticatedPost(await createUser(), '/auth/sign-out', { token: owner.token });

    expect((await fetchAccount(owner)).user.id).toBe(owner.id);
  });

  it('does not delete the owner', async () => {
    const { owner } = await createOwner();
    const { token } = await createUser();

    await api.delete('/account').auth(token, { type: 'bearer' }).send({ userId: owner.id });

    expect((await fetchAccount(owner)).user.id).toBe(owner.id);
  });
});
