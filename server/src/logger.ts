import { type DestinationStream, type Logger, pino } from 'pino';

import type { Config } from './config.js';
import { ApiError } from './domain/ApiError.js';
import { findErrorCode } from './domain/findErrorCode.js';

/**
 * An allow-list. The messages and properties of library errors can hold request bodies and SQL
 * bind values, so only an ApiError's message is kept.
 */
function serializeError(error: unknown): object {
  if (error instanceof ApiError) return { code: error.code, message: error.message };
  if (!(error instanceof Error)) return { type: typeof error };
  const stackFrames = error.stack?.replace(error.message, '').match(/^ {4}at .+$/gm);
  return { type: error.name, code: findErrorCode(error), stackFrames };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
