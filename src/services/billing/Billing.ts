import type { Plan } from '@/domain/billing/plans';
import type { Entitlement } from '@/generated';

/** The store. The server learns of a purchase from the store, never from the app. */
export type Billing = {
  getPlans(): Promise<Plan[]>;
  /** Rejects with PurchaseCancelledError when the user dismisses the store's sheet. */
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
};

export class PurchaseCancelledError extends Error {
  override readonly name = 'PurchaseCancelledError';
}
