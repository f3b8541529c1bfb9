import { describe, expect, it } from 'vitest';

import { startTestServer } from './support/testServer.js';
import { createUser } from './support/users.js';

const { api, context, logLines, smtpSink, sendAuthenticatedPost } = await startTestServer();

/** A request is logged when its response closes, which can be after the client has read it. */
async function readLog(requestCount = 1) {
  await expect
    .poll(() => logLines.filter((line) => line.includes('"msg":"request"')))
    .toHaveLength(requestCount);
  return logLines.join('');
}

describe('the log', () => {
  it('records the route pattern and status of a request', async () => {
    await api.get('/media/audio/private-name.wav');

    expect(JSON.parse(await readLog())).toMatchObject({
      method: 'GET',
      route: '/media/audio/:fileName',
      status: 404,
    });
  });

  it('holds no token, text or audio file name', async () => {
    const user = await createUser();
    const response = await sendAuthenticatedPost(user, '/media/tts', { text: 'private text' });
    const { pathname } = new URL(response.body.audioUrl);
    await api.get(pathname);

    expect(await readLog(2)).not.toMatch(new RegExp(`${user.token}|private text|${pathname}`));
  });

  it('holds no address when SMTP fails', async () => {
    smtpSink.isAvailable = false;

    await api.post('/auth/email/start').send({ email: 'private@example.com' });

    expect(await readLog()).toContain('email_unavailable');
    expect(await readLog()).not.toContain('private');
  });

  it('holds nothing of a malformed body', async () => {
    await api.post('/auth/email/start').type('json').send('{"email": private');

    expect(await readLog()).not.toContain('private');
  });

  it("holds a database error's code but not its values", async () => {
    const error = await context.sequelize
      .query('SELECT $1::uuid', { bind: ['private text'] })
      .catch((cause) => cause);

    context.logger.error({ error }, 'query failed');

    expect(JSON.parse(logLines[0]).error.code).toBe('22P02');
    expect(logLines[0]).not.toContain('private');
  });

  it('holds no part of a message that looks like a stack frame', () => {
    context.logger.error({ error: new Error('Unexpected\n    at private text') }, 'request failed');

    expect(logLines[0]).toContain('logging.test.ts');
    expect(logLines[0]).not.toContain('private');
  });
});
