import type { Plan } from '@/domain/billing/plans';
import { DEFAULT_BILLING_STATUS } from '@/domain/billing/quota';
import type { Entitlement } from '@/generated';
import type { CredentialStorage } from '@/services/account/credentialStorage';
import { type Billing, PurchaseCancelledError } from '@/services/billing/Billing';
import axios from 'axios';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';

import { readDevSettings } from './devSettings';

const PLANS: Plan[] = [
  { id: 'premium_yearly', period: 'year', price: 59.99, currencyCode: 'USD' },
  { id: 'premium_monthly', period: 'month', price: 9.99, currencyCode: 'USD' },
];

/** A store that remembers its purchase until the app restarts. `billingOutcome` sets the result. */
export class FakeBilling implements Billing {
  private entitlement = DEFAULT_BILLING_STATUS.entitlement;

  constructor(
    private readonly apiBaseUrl: string,
    private readonly credentialStorage: CredentialStorage,
  ) {}

  async getPlans(): Promise<Plan[]> {
    return PLANS;
  }

  async purchase(planId: string): Promise<Entitlement> {
    const { billingOutcome } = readDevSettings();
    if (billingOutcome === 'cancel') throw new PurchaseCancelledError();
    if (billingOutcome === 'fail') throw new Error(`Simulated failure for planId ${planId}`);

    const isYearly = PLANS.find((plan) => plan.id === planId)?.period === 'year';
    const expiresAt = isYearly ? addYears(new Date(), 1) : addMonths(new Date(), 1);
    this.entitlement = { active: true, productId: planId, expiresAt: expiresAt.toISOString() };
    await this.notifyServer();
    return this.entitlement;
  }

  async restore(): Promise<Entitlement> {
    if (this.entitlement.active) await this.notifyServer();
    return this.entitlement;
  }

  async getEntitlement(): Promise<Entitlement> {
    return this.entitlement;
  }

  /** Stands in for a store's server-to-server notification. */
  private async notifyServer(): Promise<void> {
    const credentials = await this.credentialStorage.readCredentials();
    await axios.post(`${this.apiBaseUrl}/dev/entitlement`, this.entitlement, {
      headers: { Authorization: `Bearer ${credentials?.token}` },
    });
  }
}
