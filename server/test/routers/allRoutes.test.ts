import { describe, expect, it } from 'vitest';

import { ROUTES } from '../../src/routers/index.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const { api } = await startTestServer();

const USER_ROUTES = ROUTES.filter((route) => !route.isPublic);
const JSON_ROUTES = ROUTES.filter((route) => route.body);
const BODY_ROUTES = ROUTES.filter((route) => route.body || route.binaryBodyType);

async function sendBody(route, body) {
  const { token } = await createUser();
  return api[route.method](route.path)
    .auth(token, { type: 'bearer' })
    .type(route.binaryBodyType ?? 'json')
    .send(body);
}

describe('authentication', () => {
  it('is required everywhere except for sign-in, system information and audio', () => {
    const publicPaths = ROUTES.filter((route) => route.isPublic).map((route) => route.path);

    expect(publicPaths).toEqual([
      '/health',
      '/flags',
      '/auth/email/start',
      '/auth/email/verify',
      '/auth/oauth',
      '/media/audio/:fileName',
    ]);
  });

  it.each(USER_ROUTES)('$method $path returns 401 with no token', async ({ method, path }) => {
    const response = await api[method](path);

    expect([response.status, response.body.error.code]).toEqual([401, 'unauthorized']);
  });

  it.each(USER_ROUTES)(
    '$method $path returns 401 with an unknown token',
    async ({ method, path }) => {
      const response = await api[method](path).auth('unknown', { type: 'bearer' });

      expect(response.status).toBe(401);
    },
  );
});

describe('request bodies', () => {
  it.each(BODY_ROUTES)(
    '$path refuses one byte past its limit and names the limit',
    async (route) => {
      const limitBytes = route.maxBodyBytes ?? 524_288;

      const response = await sendBody(route, ' '.repeat(limitBytes + 1));

      expect(response.status).toBe(413);
      expect(response.body.error.message).toContain(String(limitBytes));
    },
  );

  describe.each([
    ['no body', undefined],
    ['malformed JSON', '{"text":'],
    ['an empty object', '{}'],
    ['deeply nested arrays', '['.repeat(8000) + ']'.repeat(8000)],
  ])('%s', (_, body) => {
    it.each(JSON_ROUTES)('gives 400 on $path', async (route) => {
      const response = await sendBody(route, body);

      expect([response.status, response.body.error.code]).toEqual([400, 'invalid_request']);
    });
  });

  it('refuses a list of 100,000 invalid items', async () => {
    const route = { method: 'post', path: '/interview/report' };

    const response = await sendBody(route, { turns: Array(100_000).fill({}) });

    expect(response.status).toBe(400);
  });
});

describe('unknown routes', () => {
  it.each(['/unknown', '/dev/status', '/dev/sign-in-code?email=ada@example.com'])(
    'GET %s returns 404 in the error format',
    async (path) => {
      const response = await api.get(path);

      expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
    },
  );
});
