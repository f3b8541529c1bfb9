import axios, { AxiosError } from 'axios';
import { z } from 'zod/v3';

import { createApiClient } from '@/api/client';
import { FakeApi } from '@test/support/FakeApi';

function createClient() {
  const api = new FakeApi();
  axios.defaults.adapter = api.adapter;
  const onUnauthorized = jest.fn();
  const client = createApiClient({ baseUrl: '', getToken: () => 'token', onUnauthorized });
  return { api, client, onUnauthorized };
}

describe('createApiClient', () => {
  it("rejects with the server's error code", async () => {
    const { api, client } = createClient();
    api.stubFailure('GET /x', 'quota_exceeded');

    await expect(client.sendRequest({ url: '/x' })).rejects.toMatchObject({
      code: 'quota_exceeded',
    });
  });

  it('rejects a body that does not match the schema', async () => {
    const { api, client } = createClient();
    api.stubResponse('GET /x', { overall: 'high' });

    const request = client.fetchJson(z.object({ overall: z.number() }), { url: '/x' });

    await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
  });

  it('tells a timeout from a network failure', async () => {
    const { api, client } = createClient();
    api.stubResponse('GET /x', () => Promise.reject(new AxiosError('timeout', 'ETIMEDOUT')));

    await expect(client.sendRequest({ url: '/x' })).rejects.toMatchObject({ code: 'timeout' });
  });

  it('calls onUnauthorized for a rejected token', async () => {
    const { api, client, onUnauthorized } = createClient();
    api.stubFailure('GET /x', 'unauthorized');

    await client.sendRequest({ url: '/x' }).catch(() => undefined);

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  it('aborts a request in flight when it closes', async () => {
    const { api, client } = createClient();
    api.stubPendingResponse('GET /x');
    const request = client.sendRequest({ url: '/x' });

    client.close();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('sends nothing after it has closed', async () => {
    const { api, client } = createClient();
    client.close();

    await client.sendRequest({ url: '/x' }).catch(() => undefined);

    expect(api.requests).toEqual([]);
  });
});
