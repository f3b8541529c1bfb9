import { useQuery } from '@tanstack/react-query';

import { fetchAccount, fetchFlags } from '@/api/account';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { readPreference } from '@/db/account/preferenceRepository';
import { type BillingStatus, DEFAULT_BILLING_STATUS } from '@/domain/billing/quota';
import { isInterruption } from '@/domain/errors';
import type { Preference } from '@/domain/preference';

import { storePreference, usePreference } from '../account/preferences';

export const billingKeys = {
  refresh: ['billing', 'refresh'],
  plans: ['billing', 'plans'],
} as const;

const BILLING_STATUS_PREFERENCE: Preference<BillingStatus> = {
  key: 'billingStatus',
  defaultValue: DEFAULT_BILLING_STATUS,
};

function ignoreServerFailure(error: unknown): null {
  if (isInterruption(error)) throw error;
  return null;
}

/**
 * Fetches and stores the status. A request that fails leaves its stored value unchanged.
 * Rejects if the user is signed out meanwhile.
 */
export async function refreshBillingStatus(account: OpenAccount): Promise<BillingStatus> {
  const [serverAccount, flags] = await Promise.all([
    fetchAccount(account.api).catch(ignoreServerFailure),
    fetchFlags(account.api).catch(ignoreServerFailure),
  ]);
  const storedStatus = await readPreference(account.database, BILLING_STATUS_PREFERENCE);
  const status = {
    entitlement: serverAccount?.entitlement ?? storedStatus.entitlement,
    quota: serverAccount?.quota ?? storedStatus.quota,
    limits: flags?.quotaLimits ?? storedStatus.limits,
  };
  await storePreference(account, BILLING_STATUS_PREFERENCE, status);
  return status;
}

/** Refreshes the status at launch, on return to the foreground and on reconnection. */
export function useBillingStatusRefresh(): void {
  const account = useAccount();
  useQuery({
    queryKey: billingKeys.refresh,
    queryFn: () => refreshBillingStatus(account),
    networkMode: 'online',
    refetchOnReconnect: true,
    staleTime: 0,
  });
}

export function useBillingStatus(): BillingStatus {
  return usePreference(BILLING_STATUS_PREFERENCE).value;
}
