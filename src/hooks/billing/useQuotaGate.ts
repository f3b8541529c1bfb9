import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import { getRemainingQuota } from '@/domain/billing/quota';
import { isInterruption } from '@/domain/errors';
import type { QuotaKind } from '@/generated';
import { refreshBillingStatus } from '@/queries/billing/billingStatus';
import { waitForPaywallClose } from '@/stores/billing/paywallStore';

type QuotaGate = {
  /** Call before practice starts. Opens the paywall if no unit is left; true means go ahead. */
  ensureQuota(): Promise<boolean>;
  /** Call after a 402. True means that a unit is available once the paywall has closed. */
  openPaywall(): Promise<boolean>;
};

/** After a sign-out, practice must not start and the paywall must not open. */
function denyOnInterruption(error: unknown): false {
  if (isInterruption(error)) return false;
  throw error;
}

export function useQuotaGate(kind: QuotaKind): QuotaGate {
  const account = useAccount();

  const hasQuota = useCallback(
    async () => getRemainingQuota(await refreshBillingStatus(account), kind) > 0,
    [account, kind],
  );

  const openPaywall = useCallback(async () => {
    router.navigate({ pathname: '/paywall', params: { kind } });
    await waitForPaywallClose();
    return onlineManager.isOnline() && hasQuota().catch(denyOnInterruption);
  }, [hasQuota, kind]);

  const ensureQuota = useCallback(
    () => hasQuota().then((isAvailable) => isAvailable || openPaywall(), denyOnInterruption),
    [hasQuota, openPaywall],
  );

  return { ensureQuota, openPaywall };
}
