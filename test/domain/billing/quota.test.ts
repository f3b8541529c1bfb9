import {
  DEFAULT_BILLING_STATUS,
  formatRenewalDate,
  getRemainingQuota,
} from '@/domain/billing/quota';
import { buildAccount, PREMIUM_ENTITLEMENT } from '@test/support/account/factories';

const NOW = new Date('2027-01-10T12:00:00Z');

function buildStatus(usage, entitlement?) {
  return { ...DEFAULT_BILLING_STATUS, ...buildAccount(usage, entitlement) };
}

describe('getRemainingQuota', () => {
  it('subtracts the used units from the limit', () => {
    expect(getRemainingQuota(buildStatus({ interviews: 2 }), 'interviews', NOW)).toBe(1);
  });

  it('is never negative', () => {
    expect(getRemainingQuota(buildStatus({ interviews: 9 }), 'interviews', NOW)).toBe(0);
  });

  it('ignores the stored usage of an earlier month', () => {
    const status = buildStatus({ interviews: 3, renewsAt: '2027-01-01T00:00:00Z' });

    expect(getRemainingQuota(status, 'interviews', NOW)).toBe(3);
  });

  it('is unlimited for Premium', () => {
    const status = buildStatus({ interviews: 9 }, PREMIUM_ENTITLEMENT);

    expect(getRemainingQuota(status, 'interviews', NOW)).toBe(Infinity);
  });

  it('returns to the free limit once the entitlement has expired', () => {
    const entitlement = { ...PREMIUM_ENTITLEMENT, expiresAt: '2027-01-09T00:00:00Z' };

    expect(getRemainingQuota(buildStatus({ interviews: 1 }, entitlement), 'interviews', NOW)).toBe(
      2,
    );
  });
});

describe('formatRenewalDate', () => {
  it('uses the UTC month', () => {
    expect(formatRenewalDate(new Date('2026-12-31T23:30:00Z'))).toBe('1 January');
  });
});
