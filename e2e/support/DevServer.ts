import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './environment';

/** Calls the server and its dev routes directly. */
export class DevServer {
  constructor(private readonly request: APIRequestContext) {}

  async sendRequest(
    method: string,
    path: string,
    { token = '', data = undefined as unknown } = {},
  ) {
    return this.request.fetch(`${API_URL}${path}`, {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    });
  }

  async getSignInCode(email: string) {
    const path = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
    return (await (await this.sendRequest('GET', path)).json()).code;
  }

  async clearSignInLimits(email: string) {
    await this.sendRequest('DELETE', `/dev/rate-limits?email=${encodeURIComponent(email)}`);
  }

  async getQuota(token: string) {
    return (await (await this.sendRequest('GET', '/account', { token })).json()).quota;
  }

  async setUsedQuota(token: string, kind: string, usedCount: number) {
    await this.sendRequest('POST', '/dev/quota-usage', { token, data: { kind, usedCount } });
  }

  /** Tests run in parallel, so `fault.inputText` must be text that only this test sends. */
  async addProviderFault(fault: { inputText: string } & Record<string, unknown>) {
    await this.sendRequest('POST', '/dev/provider-faults', { data: fault });
  }
}
