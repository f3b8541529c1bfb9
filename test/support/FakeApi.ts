import { AxiosError, type AxiosAdapter, CanceledError } from 'axios';

import type { ErrorCode } from '@/generated';

/** Throw it from a handler. Without `code`, the request gets no response. */
export class FakeApiFailure extends Error {
  constructor(readonly code?: ErrorCode) {
    super(`Simulated API failure ${code}`);
  }
}

type Handler = (body, config) => unknown;

/** Answers the app's requests at the axios adapter. A route is a method and path: `GET /flags`. */
export class FakeApi {
  readonly requests: { route: string; body; authorization?: string }[] = [];
  private readonly handlers = new Map<string, Handler>();

  /** `response` is a body, or a function of the request body that may be async. */
  stubResponse(route: string, response?: object | Handler) {
    this.handlers.set(
      route,
      typeof response === 'function' ? (response as Handler) : () => response,
    );
  }

  stubFailure(route: string, code?: ErrorCode) {
    this.stubResponse(route, () => Promise.reject(new FakeApiFailure(code)));
  }

  /** The request stays pending until the returned function is called with the response body. */
  stubPendingResponse(route: string) {
    let resolveResponse: (body?: unknown) => void;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    this.stubResponse(route, () => response);
    return resolveResponse;
  }

  getRequestBodies(route: string) {
    return this.requests.filter((request) => request.route === route).map(({ body }) => body);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    this.requests.push({ route, body, authorization: config.headers.Authorization as string });
    const cancellation = new Promise((_resolve, reject) =>
      config.signal?.addEventListener('abort', () => reject(new CanceledError())),
    );
    const response = { status: 200, statusText: '', headers: {}, config };

    try {
      const handler = this.handlers.get(route);
      if (!handler) throw new FakeApiFailure('not_found');
      return { ...response, data: await Promise.race([handler(body, config), cancellation]) };
    } catch (error) {
      if (!(error instanceof FakeApiFailure)) throw error;
      const data = { error: { code: error.code, message: error.message } };
      const errorResponse = error.code && { ...response, status: 500, data };
      throw new AxiosError(error.message, undefined, config, undefined, errorResponse);
    }
  };
}
