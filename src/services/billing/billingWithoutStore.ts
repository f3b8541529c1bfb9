import { DEFAULT_BILLING_STATUS } from '@/domain/billing/quota';

import type { Billing } from './Billing';

/** The Billing of a build with no store: it sells nothing and has nothing to restore. */
export const billingWithoutStore: Billing = {
  getPlans: async () => [],
  purchase: (planId) => Promise.reject(new Error(`No store sells planId ${planId}`)),
  restore: async () => DEFAULT_BILLING_STATUS.entitlement,
  getEntitlement: async () => DEFAULT_BILLING_STATUS.entitlement,
};
