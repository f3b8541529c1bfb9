import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';

import { advanceClock } from '../support/clock.js';
import { countStatuses, sendInParallel } from '../support/statuses.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { url, api, context, provider, sendAuthenticatedPost } = await startTestServer({
  TRUSTED_PROXY_COUNT: '1',
});

const FAKE_AUDIO_BYTES = 16_044;

async function requestAudioUrl(user, request = {}) {
  const response = await sendAuthenticatedPost(user, '/media/tts', {
    text: 'Hello.',
    ...request,
  }).expect(200);
  return response.body.audioUrl;
}

function getAudio(audioUrl) {
  return api.get(new URL(audioUrl).pathname);
}

function buildSharedRequest() {
  return { text: `Script ${randomUUID()}`, cacheScope: 'shared' };
}

describe('POST /media/tts', () => {
  it('returns an absolute, unguessable URL with a file extension', async () => {
    const audioUrl = await requestAudioUrl(await createUser());

    expect(audioUrl).toMatch(new RegExp(`^${url}/media/audio/[0-9a-f]{64}\\.wav$`));
  });

  it("builds the URL from the proxy's origin", async () => {
    const response = await sendAuthenticatedPost(await createUser(), '/media/tts', {
      text: 'Hello.',
    }).set({
      'X-Forwarded-Proto': 'https',
      'X-Forwarded-Host': 'api.example.com',
    });

    expect(new URL(response.body.audioUrl).origin).toBe('https://api.example.com');
  });

  it("sends the provider each voice's configured name", async () => {
    const user = await createUser();

    for (const voice of ['female_1', 'female_2', 'male_1', 'male_2'])
      await requestAudioUrl(user, { voice });

    expect(provider.speechCalls.map((call) => call.voiceName)).toEqual([
      'fake-female-1',
      'fake-female-2',
      'fake-male-1',
      'fake-male-2',
    ]);
  });

  it('synthesizes repeated text once', async () => {
    const user = await createUser();
    await requestAudioUrl(user);

    await requestAudioUrl(user);

    expect(provider.speechCalls).toHaveLength(1);
  });

  it("does not give one user another's audio", async () => {
    const otherAudioUrl = await requestAudioUrl(await createUser());

    const audioUrl = await requestAudioUrl(await createUser(), { cacheScope: 'shared' });

    expect(audioUrl).not.toBe(otherAudioUrl);
  });

  it('synthesizes shared text once for all users', async () => {
    const request = buildSharedRequest();
    await requestAudioUrl(await createUser(), request);

    await requestAudioUrl(await createUser(), request);

    expect(provider.speechCalls).toHaveLength(1);
  });

  it("stores shared audio as the user's own once the shared cache is full", async () => {
    vi.spyOn(context.config, 'SHARED_AUDIO_LIMIT_MB', 'get').mockReturnValue(0.01);
    const audioUrl = await requestAudioUrl(await createUser(), buildSharedRequest());

    advanceClock({ minutes: 60 });

    expect((await getAudio(audioUrl)).status).toBe(404);
  });

  it('synthesizes 100,000 characters per user in an hour', async () => {
    const user = await createUser();

    const responses = await sendInParallel(52, (index) =>
      sendAuthenticatedPost(user, '/media/tts', { text: String(index).padEnd(2000, 'a') }),
    );

    expect(countStatuses(responses)).toEqual({ 200: 50, 429: 2 });
  });

  it('does not cache a failure', async () => {
    const user = await createUser();
    provider.faults.push({ kind: 'malformed', remainingCount: 1 });
    await sendAuthenticatedPost(user, '/media/tts', { text: 'Hello.' }).expect(502);

    const response = await getAudio(await requestAudioUrl(user));

    expect(response.body).toHaveLength(FAKE_AUDIO_BYTES);
  });

  it.each([
    ['blank text', { text: ' ' }],
    ['more than 2,000 characters', { text: 'a'.repeat(2001) }],
    ['an unknown voice', { text: 'Hello.', voice: 'robot' }],
  ])('refuses %s', async (_, request) => {
    const response = await sendAuthenticatedPost(await createUser(), '/media/tts', request);

    expect(response.status).toBe(400);
  });
});

describe('GET /media/audio/:fileName', () => {
  it('returns the audio without a token, with the headers that players need', async () => {
    const response = await getAudio(await requestAudioUrl(await createUser()));

    expect(response.headers).toMatchObject({
      'content-type': 'audio/wav',
      'content-length': '16044',
      'accept-ranges': 'bytes',
    });
  });

  it('returns the requested bytes', async () => {
    const response = await getAudio(await requestAudioUrl(await createUser())).set(
      'Range',
      'bytes=8-11',
    );

    expect(response.body.toString()).toBe('WAVE');
  });

  it.each([
    ['bytes=0-1', 206, 'bytes 0-1/16044'],
    ['bytes=16000-', 206, 'bytes 16000-16043/16044'],
    ['bytes=-4', 206, 'bytes 16040-16043/16044'],
    ['bytes=20000-', 416, 'bytes */16044'],
    ['bytes=0-1,10-11', 200, undefined],
    ['nonsense', 200, undefined],
  ])('answers Range %s with %i', async (range, expectedStatus, expectedContentRange) => {
    const response = await getAudio(await requestAudioUrl(await createUser())).set('Range', range);

    expect([response.status, response.headers['content-range']]).toEqual([
      expectedStatus,
      expectedContentRange,
    ]);
  });

  it.each([
    ['user', { minutes: 59 }, 200],
    ['user', { minutes: 60 }, 404],
    ['shared', { days: 6 }, 200],
    ['shared', { days: 7 }, 404],
  ])('answers for %s audio after %o with %i', async (cacheScope, duration, expectedStatus) => {
    const audioUrl = await requestAudioUrl(await createUser(), { text: randomUUID(), cacheScope });

    advanceClock(duration);

    expect((await getAudio(audioUrl)).status).toBe(expectedStatus);
  });

  it('serves audio for a full hour after it is requested again', async () => {
    const user = await createUser();
    await requestAudioUrl(user);
    advanceClock({ minutes: 59 });
    const audioUrl = await requestAudioUrl(user);

    advanceClock({ minutes: 59 });

    expect((await getAudio(audioUrl)).status).toBe(200);
  });

  it("returns 404 once the owner's account is deleted", async () => {
    const user = await createUser();
    const audioUrl = await requestAudioUrl(user);

    await api.delete('/account').auth(user.token, { type: 'bearer' });

    expect((await getAudio(audioUrl)).status).toBe(404);
  });

  it.each(['unknown.wav', '%00.wav', "'%20OR%20'1'='1"])(
    'returns 404 for the file name %s',
    async (fileName) => {
      const response = await api.get(`/media/audio/${fileName}`);

      expect(response.status).toBe(404);
    },
  );
});
