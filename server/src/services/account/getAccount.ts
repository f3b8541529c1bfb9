import { User } from '../../models/User.js';
import type { Account } from '../../schemas/account.js';
import { getEntitlement } from '../billing/entitlements.js';
import { getQuota } from '../billing/quota.js';

export async function getAccount(userId: string): Promise<Account> {
  const [user, entitlement, quota] = await Promise.all([
    User.findByPk(userId, { rejectOnEmpty: true }),
    getEntitlement(userId),
    getQuota(userId),
  ]);
  return { user: { id: user.id, email: user.email }, entitlement, quota };
}
