import type { Transaction } from 'sequelize';

import { UserEntitlement } from '../../models/UserEntitlement.js';
import type { Entitlement } from '../../schemas/account.js';

export function toEntitlement(productId: string | null, expiresAt: Date | null): Entitlement {
  return {
    active: productId !== null && (expiresAt === null || expiresAt > new Date()),
    productId,
    expiresAt: expiresAt?.toISOString() ?? null,
  };
}

export async function getEntitlement(
  userId: string,
  transaction?: Transaction,
): Promise<Entitlement> {
  const row = await UserEntitlement.findByPk(userId, { transaction });
  return toEntitlement(row?.productId ?? null, row?.expiresAt ?? null);
}

/** A null `expiresAt` grants Premium with no end date. */
export async function grantEntitlement(
  userId: string,
  productId: string,
  expiresAt: Date | null,
): Promise<void> {
  await UserEntitlement.upsert({ userId, productId, expiresAt });
}

export async function revokeEntitlement(userId: string): Promise<void> {
  await UserEntitlement.destroy({ where: { userId } });
}
