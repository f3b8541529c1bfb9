import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatRenewalDate, getRemainingQuota } from '@/domain/billing/quota';
import { useQuotaGate } from '@/hooks/billing/useQuotaGate';
import { useBillingStatus } from '@/queries/billing/billingStatus';

/** For a draft that is continued after other attempts have used the quota. */
export function NoQuotaBanner(): ReactElement | null {
  const remainingQuota = getRemainingQuota(useBillingStatus(), 'ieltsEvaluations');
  const { openPaywall } = useQuotaGate('ieltsEvaluations');
  if (remainingQuota > 0) return null;

  return (
    <Banner
      tone="warning"
      icon="lock-closed-outline"
      message={`No free evaluations until ${formatRenewalDate()}.`}
      action={{ label: 'See plans', onPress: openPaywall }}
    />
  );
}
