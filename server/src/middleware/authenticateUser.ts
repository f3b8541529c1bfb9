import type { RequestHandler } from 'express';

import type { AppContext } from '../context.js';
import { ApiError } from '../domain/ApiError.js';
import { findUserIdByToken } from '../services/account/authTokens.js';

/** Sets `userId` and `token` in `response.locals`. */
export function authenticateUser(context: AppContext): RequestHandler {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const userId = token ? await findUserIdByToken(context, token) : null;
    if (!userId) throw new ApiError('unauthorized', 'Bearer token is missing, unknown or expired');

    Object.assign(response.locals, { userId, token });
    next();
  };
}
