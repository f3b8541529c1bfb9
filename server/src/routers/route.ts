import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.js';
import type { RateLimit } from '../services/rateLimits.js';

type RouteContract<Body, Result> = {
  method: 'get' | 'post' | 'delete';
  /** An Express path. `:name` segments become OpenAPI path parameters. */
  path: string;
  operationId: string;
  summary: string;
  /** The schema of a JSON request body. */
  body?: z.ZodType<Body>;
  /** The media type of a binary request body, which the handler reads from `request.body`. */
  binaryBodyType?: string;
  /** Defaults to 512 KB. */
  maxBodyBytes?: number;
  /** The schema of a JSON response. With neither this nor `binaryResponseType`, the status is 204. */
  response?: z.ZodType<Result>;
  /** The media type of a response that the handler writes itself. */
  binaryResponseType?: string;
};

type PublicRouteInput<Body> = {
  body: Body;
  context: AppContext;
  /** Aborts when the client disconnects. */
  signal: AbortSignal;
  request: Request;
  response: Response;
};

type UserRouteInput<Body> = PublicRouteInput<Body> & { userId: string; token: string };

export type Route<Body = unknown> = RouteContract<Body, unknown> & {
  isPublic: boolean;
  rateLimits?: RateLimit[];
  handle(input: UserRouteInput<Body>): Promise<unknown>;
};

/** Declares a route that requires a bearer token. One declaration feeds Express and OpenAPI. */
export function defineRoute<Body = undefined, Result = void>(
  route: RouteContract<Body, Result> & {
    rateLimits?: RateLimit[];
    handle(input: UserRouteInput<Body>): Promise<NoInfer<Result>>;
  },
): Route<Body> {
  return { ...route, isPublic: false };
}

export function definePublicRoute<Body = undefined, Result = void>(
  route: RouteContract<Body, Result> & {
    handle(input: PublicRouteInput<Body>): Promise<NoInfer<Result>>;
  },
): Route<Body> {
  return { ...route, isPublic: true };
}
