import { z } from 'zod';

import { definePublicRoute, type Route } from './route.js';
import { flagsSchema } from '../schemas/account.js';
import { getQuotaLimits } from '../services/billing/quota.js';

export const SYSTEM_ROUTES: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether the server can reach its database',
    response: z.object({ status: z.literal('ok') }),
    handle: async ({ context }) => {
      await context.sequelize.authenticate();
      return { status: 'ok' as const };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/flags',
    operationId: 'getFlags',
    summary: 'Get the monthly limits of the free plan',
    response: flagsSchema,
    handle: async ({ context }) => ({ quotaLimits: getQuotaLimits(context.config) }),
  }),
];
