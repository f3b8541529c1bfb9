import type { Entitlement, Quota, QuotaKind, QuotaLimits } from '@/generated';
import { zQuotaKind } from '@/generated/zod.gen';

/** The server's last known answers, stored so that the app opens offline. */
export type BillingStatus = {
  entitlement: Entitlement;
  quota: Quota | null;
  limits: QuotaLimits;
};

export const DEFAULT_BILLING_STATUS: BillingStatus = {
  entitlement: { active: false, productId: null, expiresAt: null },
  quota: null,
  limits: { interviews: 3, ieltsEvaluations: 5, cvAnalyses: 2 },
};

export const QUOTA_UNIT_NAMES: Record<QuotaKind, string> = {
  interviews: 'interview',
  ieltsEvaluations: 'IELTS evaluation',
  cvAnalyses: 'CV check',
};

export function isPremium({ entitlement }: BillingStatus, now = new Date()): boolean {
  return entitlement.active && (!entitlement.expiresAt || new Date(entitlement.expiresAt) > now);
}

/** Returns Infinity for a Premium user. */
export function getRemainingQuota(
  status: BillingStatus,
  kind: QuotaKind,
  now = new Date(),
): number {
  if (isPremium(status, now)) return Infinity;
  const { quota, limits } = status;
  const usedCount = quota && new Date(quota.renewsAt) > now ? quota[kind] : 0;
  return Math.max(0, limits[kind] - usedCount);
}

export function hasExhaustedQuota(status: BillingStatus): boolean {
  return zQuotaKind.options.some((kind) => getRemainingQuota(status, kind) === 0);
}

export function formatRemainingQuota(remainingQuota: number): string {
  return remainingQuota === Infinity ? 'Unlimited' : `${remainingQuota} free left`;
}

/** The first day of the next UTC month, as "1 February". */
export function formatRenewalDate(now = new Date()): string {
  const renewalDate = new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, 1));
  return renewalDate.toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}
