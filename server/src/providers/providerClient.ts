import { STATUS_CODES } from 'node:http';
import OpenAI, { APIError } from 'openai';

import { ApiError } from '../domain/ApiError.js';
import { findErrorCode } from '../domain/findErrorCode.js';

export type ProviderSettings = {
  baseUrl: string;
  apiKey: string;
  modelName: string;
  timeoutMs: number;
};

export function createProviderClient(settings: ProviderSettings): OpenAI {
  return new OpenAI({
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
    // A redirect could send user data to an unchecked address. With 'error' instead of 'manual',
    // Node 20 ignores an abort of the response body once garbage collection has run.
    fetchOptions: { redirect: 'manual' },
  });
}

function describeFailure(error: unknown): string {
  if (!(error instanceof APIError) || !error.status) return findErrorCode(error) ?? 'network';
  return `status ${error.status} ${STATUS_CODES[error.status] ?? ''}`.trim();
}

/**
 * Runs `sendRequest` under one deadline that also covers reading the body, which the SDK's own
 * timeout does not. Provider messages can echo user text, so only the status is reported.
 */
export async function callProvider<Result>(
  timeoutMs: number,
  clientSignal: AbortSignal,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  // Node retains an AbortSignal.timeout or AbortSignal.any signal that has a listener until it
  // aborts, long after the call has ended.
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  clientSignal.addEventListener('abort', abort);
  if (clientSignal.aborted) abort();

  try {
    return await sendRequest(controller.signal);
  } catch (error) {
    if (controller.signal.aborted && !clientSignal.aborted) {
      throw new ApiError('provider_timeout', `The provider did not reply within ${timeoutMs} ms`);
    }
    if (error instanceof SyntaxError) {
      throw new ApiError('provider_invalid_response', 'The provider response is not valid JSON');
    }
    const cause = describeFailure(error);
    throw new ApiError('provider_unavailable', `The provider request failed (${cause})`);
  } finally {
    clearTimeout(timer);
    clientSignal.removeEventListener('abort', abort);
  }
}
