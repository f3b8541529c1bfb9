// These statements are on the path of every evaluation. They are SQL, because Sequelize's model
// methods take longer to build them than PostgreSQL takes to run them.
import { type CreationAttributes, QueryTypes, type Sequelize, type Transaction } from 'sequelize';

import type { QuotaLease } from '../../models/QuotaLease.js';

type RequestKey = Pick<QuotaLease, 'userId' | 'kind' | 'recordId' | 'inputHash'>;

type QuotaUnit = Pick<QuotaLease, 'unitId' | 'period'> & { leaseCount: number };

/** A lease is active once it is committed, and before that until it expires. */
const IS_ACTIVE = '(expires_at IS NULL OR expires_at > $now)';

/** Locks the user's row until `transaction` ends, and returns whether the row exists. */
export async function lockUser(
  sequelize: Sequelize,
  userId: string,
  transaction: Transaction,
): Promise<boolean> {
  const rows = await sequelize.query('SELECT FROM users WHERE id = $userId FOR UPDATE', {
    bind: { userId },
    type: QueryTypes.SELECT,
    transaction,
  });
  return rows.length > 0;
}

export async function countActiveUnits(
  sequelize: Sequelize,
  filter: Pick<QuotaLease, 'userId' | 'kind' | 'period'>,
  transaction?: Transaction,
): Promise<number> {
  const [row] = await sequelize.query<{ unitCount: number }>(
    `SELECT count(DISTINCT unit_id)::int AS "unitCount" FROM quota_leases
     WHERE user_id = $userId AND kind = $kind AND period = $period AND ${IS_ACTIVE}`,
    { bind: { ...filter, now: new Date() }, type: QueryTypes.SELECT, transaction },
  );
  return row?.unitCount ?? 0;
}

/** Returns the unit of the latest active lease for `requestKey`, with its number of such leases. */
export async function findLatestUnit(
  sequelize: Sequelize,
  requestKey: RequestKey,
  transaction: Transaction,
): Promise<QuotaUnit | undefined> {
  const [unit] = await sequelize.query<QuotaUnit>(
    `SELECT unit_id AS "unitId", period, count(*)::int AS "leaseCount" FROM quota_leases
     WHERE user_id = $userId AND kind = $kind AND record_id = $recordId
       AND input_hash = $inputHash AND ${IS_ACTIVE}
     GROUP BY unit_id, period ORDER BY max(id) DESC LIMIT 1`,
    { bind: { ...requestKey, now: new Date() }, type: QueryTypes.SELECT, transaction },
  );
  return unit;
}

/** Returns the new lease's id. */
export async function insertLease(
  sequelize: Sequelize,
  lease: CreationAttributes<QuotaLease>,
  transaction: Transaction,
): Promise<string> {
  const row = await sequelize.query(
    `INSERT INTO quota_leases (unit_id, user_id, kind, period, record_id, input_hash, expires_at)
     VALUES ($unitId, $userId, $kind, $period, $recordId, $inputHash, $expiresAt) RETURNING id`,
    { bind: lease, plain: true, transaction },
  );
  return String(row?.id);
}

export async function commitLease(sequelize: Sequelize, id: string): Promise<void> {
  await sequelize.query('UPDATE quota_leases SET expires_at = NULL WHERE id = $id', {
    bind: { id },
  });
}
