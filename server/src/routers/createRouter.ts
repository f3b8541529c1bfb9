import express, { type RequestHandler, type Response, Router } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.js';
import type { Route } from './route.js';
import { ApiError } from '../domain/ApiError.js';
import { authenticateUser } from '../middleware/authenticateUser.js';
import { limitUserRate } from '../middleware/limitUserRate.js';

const DEFAULT_MAX_BODY_BYTES = 512 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  throw new ApiError('invalid_request', descriptions.join('; '));
}

function createDisconnectSignal(response: Response): AbortSignal {
  if (response.destroyed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => {
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}

function createHandler(route: Route, context: AppContext): RequestHandler {
  return async (request, response) => {
    const result = await route.handle({
      body: route.body && parseInput(route.body, request.body),
      userId: response.locals.userId,
      token: response.locals.token,
      signal: createDisconnectSignal(response),
      context,
      request,
      response,
    });

    // Parsing removes every field that the response schema does not declare.
    if (route.response) response.json(route.response.parse(result));
    else if (!route.binaryResponseType) response.status(204).end();
  };
}

/** Every route runs in one order: authenticate, rate limit, read and validate, handle, respond. */
export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router();

  for (const route of routes) {
    const limit = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;
    const handlers: RequestHandler[] = [];
    if (!route.isPublic) handlers.push(authenticateUser(context));
    if (route.rateLimits) handlers.push(limitUserRate(context, route.rateLimits));
    if (route.body) handlers.push(express.json({ limit }));
    if (route.binaryBodyType) handlers.push(express.raw({ type: route.binaryBodyType, limit }));
    router[route.method](route.path, ...handlers, createHandler(route, context));
  }
  return router;
}
