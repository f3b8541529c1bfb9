import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ForeignKeyConstraintError } from 'sequelize';
import { z } from 'zod';

import { ApiError } from '../domain/ApiError.js';
import { isDatabaseOutage } from '../models/isDatabaseOutage.js';
import type { ErrorResponse } from '../schemas/error.js';

/** The shape of the errors that Express and its body parsers raise for a bad request. */
const httpClientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
  limit: z.number().optional(),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseOutage(error)) {
    return new ApiError('service_unavailable', 'The database is unreachable');
  }
  // Every foreign key refers to users, so the account was deleted during this request.
  if (error instanceof ForeignKeyConstraintError) {
    return new ApiError('unauthorized', 'The account no longer exists');
  }

  const clientError = httpClientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError('internal_error', 'Unexpected server error');
  return clientError.status === 413
    ? new ApiError('payload_too_large', `Request body exceeds ${clientError.limit} bytes`)
    : new ApiError('invalid_request', `Malformed request (${clientError.type ?? 'url'})`);
}

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches this method and path');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, code, message, retryAfterSec } = toApiError(error);
    if (status >= 500 && !response.destroyed) logger.error({ error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }

    if (retryAfterSec) response.set('Retry-After', String(retryAfterSec));
    const body: ErrorResponse = { error: { code, message, retryAfterSec } };
    response.status(status).json(body);
  };
}
