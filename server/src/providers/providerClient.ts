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
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    return await sendRequest(AbortSignal.any([clientSignal, timeoutSignal]));
  } catch (error) {
    if (timeoutSignal.aborted) {
      throw new ApiError('provider_timeout', `The provider did not reply within ${timeoutMs} ms`);
    }
    if (error instanceof SyntaxError) {
      throw new ApiError('provider_invalid_response', 'The provider response is not valid JSON');
    }
    const cause = describeFailure(error);
    throw new ApiError('provider_unavailable', `The provider request failed (${cause})`);
  }
}
