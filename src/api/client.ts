import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';
import type { z } from 'zod/v3';

import { RequestError } from '@/domain/errors';
import { zErrorResponse } from '@/generated/zod.gen';

/** The server gives up on a provider after 45 s; the rest allows for a slow upload. */
const DEFAULT_TIMEOUT_MS = 60_000;

type RequestConfig = Omit<AxiosRequestConfig, 'signal'> & { signal?: AbortSignal };

/** Every method rejects with a RequestError. */
export type ApiClient = {
  /** Sends a request and returns the unvalidated response body. */
  sendRequest(config: RequestConfig): Promise<unknown>;
  fetchJson<Result>(schema: z.ZodType<Result>, config: RequestConfig): Promise<Result>;
  /** Aborts the requests in flight and refuses later ones. */
  close(): void;
};

type ApiClientOptions = {
  baseUrl: string;
  getToken?: () => string;
  onUnauthorized?: () => void;
};

function toRequestError(error: unknown): RequestError {
  if (isCancel(error)) return new RequestError('cancelled');
  if (!isAxiosError(error)) return new RequestError('internal_error');
  if (!error.response) return new RequestError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');

  const serverError = zErrorResponse.safeParse(error.response.data).data?.error;
  return new RequestError(serverError?.code ?? 'service_unavailable', serverError?.retryAfterSec);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const activeControllers = new Set<AbortController>();
  let isClosed = false;

  async function sendRequest({ signal, headers, ...config }: RequestConfig): Promise<unknown> {
    if (isClosed || signal?.aborted) throw new RequestError('cancelled');

    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    signal?.addEventListener('abort', abortRequest);
    activeControllers.add(controller);
    const authorization = options.getToken && { Authorization: `Bearer ${options.getToken()}` };

    try {
      const response = await http.request({
        ...config,
        headers: { ...authorization, ...headers },
        signal: controller.signal,
      });
      return response.data;
    } catch (error) {
      const requestError = toRequestError(error);
      if (requestError.code === 'unauthorized') options.onUnauthorized?.();
      throw requestError;
    } finally {
      signal?.removeEventListener('abort', abortRequest);
      activeControllers.delete(controller);
    }
  }

  return {
    sendRequest,
    async fetchJson(schema, config) {
      const result = schema.safeParse(await sendRequest(config));
      if (!result.success) throw new RequestError('invalid_response');
      return result.data;
    },
    close() {
      isClosed = true;
      activeControllers.forEach((controller) => controller.abort());
    },
  };
}
