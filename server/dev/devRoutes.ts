import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { providerFaultSchema } from './fakeProvider/faults.js';
import { setQuotaUsage } from './quotaUsage.js';
import type { StandIns } from './standIns.js';
import { ApiError } from '../src/domain/ApiError.js';
import { parseInput } from '../src/routers/createRouter.js';
import { definePublicRoute, defineRoute, type Route } from '../src/routers/route.js';
import { entitlementSchema, quotaKindSchema } from '../src/schemas/account.js';
import { emailAddressSchema, oauthProviderSchema } from '../src/schemas/auth.js';
import { getEntitlement, grantEntitlement } from '../src/services/billing/entitlements.js';
import { deleteRateLimits } from '../src/services/rateLimits.js';

const emailQuerySchema = z.object({ email: emailAddressSchema });
const faultQuerySchema = z.object({ inputText: z.string().optional() });

const ACCOUNT_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/dev/entitlement',
    operationId: 'setEntitlement',
    summary: "Write the user's entitlement, as a store's server notification would",
    body: z.object({ productId: z.string(), expiresAt: z.iso.datetime().nullish() }),
    response: entitlementSchema,
    handle: async ({ userId, body }) => {
      await grantEntitlement(
        userId,
        body.productId,
        body.expiresAt ? new Date(body.expiresAt) : null,
      );
      return getEntitlement(userId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/dev/quota-usage',
    operationId: 'setQuotaUsage',
    summary: 'Set the number of units that the user has used this month',
    body: z.object({ kind: quotaKindSchema, usedCount: z.int().min(0).max(1000) }),
    handle: ({ userId, body }) => setQuotaUsage(userId, body.kind, body.usedCount),
  }),
  definePublicRoute({
    method: 'delete',
    path: '/dev/rate-limits',
    operationId: 'deleteRateLimits',
    summary: 'Clear the sign-in limits of ?email=',
    handle: ({ context, request }) =>
      deleteRateLimits(context, parseInput(emailQuerySchema, request.query).email),
  }),
];

function createSignInRoutes({ smtpSink, identityProvider }: StandIns): Route[] {
  return [
    definePublicRoute({
      method: 'get',
      path: '/dev/sign-in-code',
      operationId: 'getSignInCode',
      summary: 'Get the latest code that was sent to ?email=',
      response: z.object({ code: z.string() }),
      handle: async ({ request }) => {
        const { email } = parseInput(emailQuerySchema, request.query);
        const code = smtpSink.latestEmails.get(email)?.code;
        if (!code) throw new ApiError('not_found', 'The SMTP sink has no code for this email');
        return { code };
      },
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/identity-token',
      operationId: 'createIdentityToken',
      summary: 'Sign an ID token as Google or Apple would',
      body: z.object({
        provider: oauthProviderSchema,
        nonce: z.string(),
        email: emailAddressSchema,
      }),
      response: z.object({ idToken: z.string(), authorizationCode: z.string().optional() }),
      handle: async ({ body: { provider, nonce, email } }) => ({
        idToken: await identityProvider.signIdToken(provider, { nonce, email }),
        authorizationCode: provider === 'apple' ? randomUUID() : undefined,
      }),
    }),
  ];
}

function createProviderRoutes({ provider, environment }: StandIns): Route[] {
  return [
    definePublicRoute({
      method: 'get',
      path: '/dev/status',
      operationId: 'getDevStatus',
      summary: 'Report whether scores come from the fake provider',
      response: z.object({ isFakeProvider: z.boolean() }),
      handle: async ({ context }) => ({
        isFakeProvider: context.config.MODEL_BASE_URL === environment.MODEL_BASE_URL,
      }),
    }),
    definePublicRoute({
      method: 'post',
      path: '/dev/provider-faults',
      operationId: 'addProviderFault',
      summary: 'Make the fake provider delay or fail',
      body: providerFaultSchema,
      handle: async ({ body }) => {
        provider.faults.push(body);
      },
    }),
    definePublicRoute({
      method: 'delete',
      path: '/dev/provider-faults',
      operationId: 'deleteProviderFaults',
      summary: 'Remove the faults that were added with ?inputText=, or all of them',
      handle: async ({ request }) => {
        const { inputText } = parseInput(faultQuerySchema, request.query);
        provider.faults = inputText
          ? provider.faults.filter((fault) => fault.inputText !== inputText)
          : [];
      },
    }),
  ];
}

export function createDevRoutes(standIns: StandIns): Route[] {
  return [...ACCOUNT_ROUTES, ...createSignInRoutes(standIns), ...createProviderRoutes(standIns)];
}
