import { QueryTypes } from 'sequelize';

import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { getQuotaPeriod, getQuotaRenewalDate } from '../../domain/billing/quotaPeriod.js';
import type { Account, QuotaKind } from '../../schemas/account.js';
import { toEntitlement } from '../billing/entitlements.js';

type AccountRow = Record<QuotaKind, number> & {
  email: string | null;
  productId: string | null;
  expiresAt: Date | null;
};

/** One statement, because the app asks for the account at every launch and after every evaluation. */
const ACCOUNT_SQL = `
  SELECT email, product_id AS "productId", entitlements.expires_at AS "expiresAt", usage.*
  FROM users
  LEFT JOIN entitlements ON entitlements.user_id = users.id
  CROSS JOIN (
    SELECT
      count(DISTINCT unit_id) FILTER (WHERE kind = 'interviews')::int AS "interviews",
      count(DISTINCT unit_id) FILTER (WHERE kind = 'ieltsEvaluations')::int AS "ieltsEvaluations",
      count(DISTINCT unit_id) FILTER (WHERE kind = 'cvAnalyses')::int AS "cvAnalyses"
    FROM quota_leases
    WHERE user_id = $1 AND period = $2 AND expires_at IS NULL
  ) AS usage
  WHERE users.id = $1
`;

export async function getAccount(context: AppContext, userId: string): Promise<Account> {
  const now = new Date();
  const period = getQuotaPeriod(now);
  const [row] = await context.sequelize.query<AccountRow>(ACCOUNT_SQL, {
    bind: [userId, period],
    type: QueryTypes.SELECT,
  });
  if (!row) throw new ApiError('unauthorized', 'The account no longer exists');

  const { email, productId, expiresAt, ...usedCounts } = row;
  return {
    user: { id: userId, email },
    entitlement: toEntitlement(productId, expiresAt),
    quota: { ...usedCounts, period, renewsAt: getQuotaRenewalDate(now).toISOString() },
  };
}
