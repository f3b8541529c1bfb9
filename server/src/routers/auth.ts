import type { Request } from 'express';

import { definePublicRoute, defineRoute, type Route } from './route.js';
import type { AppContext } from '../context.js';
import { getClientNetwork } from '../domain/account/getClientNetwork.js';
import {
  authSessionSchema,
  emailStartRequestSchema,
  emailVerifyRequestSchema,
  oauthRequestSchema,
} from '../schemas/auth.js';
import { revokeAuthToken } from '../services/account/authTokens.js';
import { startEmailSignIn, verifyEmailSignIn } from '../services/account/emailSignIn.js';
import { signInWithOAuth } from '../services/account/oauthSignIn.js';
import { consumeRateLimit, HOUR_SEC } from '../services/rateLimits.js';

const MAX_AUTH_BODY_BYTES = 16 * 1024;

function getIpAddress(request: Request): string {
  return getClientNetwork(request.ip ?? 'unknown');
}

function limitSignInRate(context: AppContext, request: Request): Promise<void> {
  const maxCount = context.config.SIGN_IN_HOURLY_LIMIT_PER_IP;
  const rateLimit = { name: 'ip_sign_in', maxCount, windowSec: HOUR_SEC };
  return consumeRateLimit(context, rateLimit, [getIpAddress(request)]);
}

export const AUTH_ROUTES: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/email/start',
    operationId: 'startEmailSignIn',
    summary: 'Email a six-digit sign-in code that is valid for 10 minutes',
    body: emailStartRequestSchema,
    maxBodyBytes: MAX_AUTH_BODY_BYTES,
    handle: async ({ context, body, request }) => {
      await limitSignInRate(context, request);
      await startEmailSignIn(context, body.email, getIpAddress(request));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/email/verify',
    operationId: 'verifyEmailSignIn',
    summary: 'Exchange a sign-in code for a bearer token',
    body: emailVerifyRequestSchema,
    maxBodyBytes: MAX_AUTH_BODY_BYTES,
    response: authSessionSchema,
    handle: async ({ context, body, request }) => {
      await limitSignInRate(context, request);
      return verifyEmailSignIn(context, body, getIpAddress(request));
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/oauth',
    operationId: 'signInWithOAuth',
    summary: 'Exchange a Google or Apple ID token for a bearer token',
    body: oauthRequestSchema,
    maxBodyBytes: MAX_AUTH_BODY_BYTES,
    response: authSessionSchema,
    handle: async ({ context, body, request }) => {
      await limitSignInRate(context, request);
      return signInWithOAuth(context, body);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'Revoke the bearer token of this request',
    handle: ({ token }) => revokeAuthToken(token),
  }),
];
