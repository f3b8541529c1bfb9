import { randomUUID } from 'node:crypto';
import type { CreationAttributes } from 'sequelize';

import { getQuotaPeriod } from '../src/domain/billing/quotaPeriod.js';
import { QuotaLease } from '../src/models/QuotaLease.js';
import type { QuotaKind } from '../src/schemas/account.js';

export function buildCommittedLeases(
  userId: string,
  kind: QuotaKind,
  leaseCount: number,
): CreationAttributes<QuotaLease>[] {
  return Array.from({ length: leaseCount }, () => ({
    userId,
    kind,
    unitId: randomUUID(),
    recordId: randomUUID(),
    inputHash: randomUUID(),
    period: getQuotaPeriod(new Date()),
    expiresAt: null,
  }));
}

export async function setQuotaUsage(
  userId: string,
  kind: QuotaKind,
  usedCount: number,
): Promise<void> {
  await QuotaLease.destroy({ where: { userId, kind } });
  await QuotaLease.bulkCreate(buildCommittedLeases(userId, kind, usedCount));
}
