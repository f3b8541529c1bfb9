import type { Transaction } from 'sequelize';

import { UserEntitlement } from '../../models/UserEntitlement.js';
import type { Entitlement } from '../../schemas/account.js';

export async function getEntitlement(
  userId: string,
  transaction?: Transaction,
): Promise<Entitlement> {
  const row = await UserEntitlement.findByPk(userId, { transaction });
  if (!row) return { active: false, productId: null, expiresAt: null };
  return {
    active: row.expiresAt === null || row.expiresAt > new Date(),
    productId: row.productId,
    expiresAt: row.expiresAt?.toISOString() ?? null,
  };
}

/** A null `expiresAt` grants Premium with no end date. */
export async function grantEntitlement(
  userId: string,
  productId: string,
  expiresAt: Date | null,
): Promise<void> {
  await UserEntitlement.upsert({ userId, productId, expiresAt });
}
