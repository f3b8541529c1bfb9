import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { isPremium } from '@/domain/billing/quota';
import { refreshBillingStatus } from '@/queries/billing/billingStatus';
import { PurchaseCancelledError } from '@/services/billing/Billing';
import { playHaptic } from '@/services/haptics';

type StoreAction = { kind: 'purchase'; planId: string } | { kind: 'restore' };

type StoreOutcome =
  | 'activated'
  | 'awaiting_server'
  | 'cancelled'
  | 'purchase_failed'
  | 'restore_failed'
  | 'nothing_to_restore';

export const STORE_OUTCOME_MESSAGES: Record<StoreOutcome, string> = {
  activated: 'Premium is active.',
  awaiting_server:
    "The store has confirmed Premium, but it hasn't reached us yet. Try Restore soon.",
  cancelled: "Purchase cancelled. You haven't been charged.",
  purchase_failed: "The purchase didn't go through. Please try again.",
  restore_failed: "We couldn't reach the store. Please try again.",
  nothing_to_restore: "We didn't find a purchase to restore.",
};

/** Runs a purchase or a restore. Only the server's entitlement counts as Premium. */
export function useStoreAction(): UseMutationResult<StoreOutcome, Error, StoreAction> {
  const account = useAccount();
  const { billing } = useServices();

  async function runStoreAction(action: StoreAction): Promise<StoreOutcome> {
    try {
      const storeEntitlement =
        action.kind === 'purchase'
          ? await billing.purchase(action.planId)
          : await billing.restore();
      if (isPremium(await refreshBillingStatus(account))) return 'activated';
      return storeEntitlement.active ? 'awaiting_server' : 'nothing_to_restore';
    } catch (error) {
      if (error instanceof PurchaseCancelledError) return 'cancelled';
      return action.kind === 'purchase' ? 'purchase_failed' : 'restore_failed';
    }
  }

  return useMutation({
    mutationFn: runStoreAction,
    onSuccess: (outcome) => playHaptic(outcome === 'activated' ? 'success' : 'warning'),
  });
}
