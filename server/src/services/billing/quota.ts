import { randomUUID } from 'node:crypto';
import { Op, type Transaction, type WhereOptions } from 'sequelize';

import { getEntitlement } from './entitlements.js';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { getQuotaPeriod } from '../../domain/billing/quotaPeriod.js';
import { calculateHmac } from '../../domain/hashing.js';
import { QuotaLease } from '../../models/QuotaLease.js';
import { retryDuringOutage } from '../../models/retryDuringOutage.js';
import { User } from '../../models/User.js';
import type { QuotaKind, QuotaLimits } from '../../schemas/account.js';

/** Outlasts the slowest evaluation: 10 s of PDF parsing, a 45 s provider call and the commit. */
const LEASE_DURATION_MS = 90_000;
const MAX_FREE_REPEAT_COUNT = 3;

type QuotaRequest = {
  userId: string;
  kind: QuotaKind;
  recordId: string;
  /** The validated request body. Its hash identifies a repeat. */
  input: unknown;
};

const IS_COMMITTED: WhereOptions<QuotaLease> = { expiresAt: null };

function buildActiveLeaseFilter(): WhereOptions<QuotaLease> {
  return { [Op.or]: [IS_COMMITTED, { expiresAt: { [Op.gt]: new Date() } }] };
}

export function getQuotaLimits(config: Config): QuotaLimits {
  return {
    interviews: config.FREE_INTERVIEWS,
    ieltsEvaluations: config.FREE_IELTS_EVALUATIONS,
    cvAnalyses: config.FREE_CV_ANALYSES,
  };
}

/** Throws `quota_exceeded` unless the user is Premium or has an unreserved unit of `kind`. */
export async function assertQuotaAvailable(
  context: AppContext,
  userId: string,
  kind: QuotaKind,
  transaction?: Transaction,
): Promise<void> {
  const limit = getQuotaLimits(context.config)[kind];
  const unitCount = await QuotaLease.count({
    where: { userId, kind, period: getQuotaPeriod(new Date()), ...buildActiveLeaseFilter() },
    distinct: true,
    col: 'unit_id',
    transaction,
  });
  if (unitCount < limit) return;

  const entitlement = await getEntitlement(userId, transaction);
  if (!entitlement.active) {
    throw new ApiError('quota_exceeded', `The free plan allows ${limit} ${kind} per month`);
  }
}

function reserveLease(context: AppContext, request: QuotaRequest): Promise<QuotaLease> {
  const { userId, kind, recordId } = request;
  const inputHash = calculateHmac(context.config.APP_SECRET, [JSON.stringify(request.input)]);
  const requestKey = { userId, kind, recordId, inputHash };

  return context.sequelize.transaction(async (transaction) => {
    const user = await User.findByPk(userId, { lock: transaction.LOCK.UPDATE, transaction });
    if (!user) throw new ApiError('unauthorized', 'The account no longer exists');

    const earlierLeases = await QuotaLease.findAll({
      where: { ...requestKey, ...buildActiveLeaseFilter() },
      order: [['id', 'DESC']],
      transaction,
    });
    const [latestLease] = earlierLeases;
    const unitLeaseCount = earlierLeases.filter(
      (lease) => lease.unitId === latestLease?.unitId,
    ).length;
    const repeatedLease = unitLeaseCount <= MAX_FREE_REPEAT_COUNT ? latestLease : undefined;
    if (!repeatedLease) await assertQuotaAvailable(context, userId, kind, transaction);

    return QuotaLease.create(
      {
        ...requestKey,
        unitId: repeatedLease?.unitId ?? randomUUID(),
        period: repeatedLease?.period ?? getQuotaPeriod(new Date()),
        expiresAt: new Date(Date.now() + LEASE_DURATION_MS),
      },
      { transaction },
    );
  });
}

/**
 * Reserves a unit, runs `evaluate` outside the transaction, and keeps the unit only on success. A
 * short database outage at the end neither discards the result nor leaves the unit reserved.
 */
export async function runWithQuotaUnit<Result>(
  context: AppContext,
  request: QuotaRequest,
  evaluate: () => Promise<Result>,
): Promise<Result> {
  const where = { id: (await reserveLease(context, request)).id };
  const timeoutMs = context.config.DATABASE_TIMEOUT_MS;

  let result: Result;
  try {
    result = await evaluate();
  } catch (error) {
    // A lease that cannot be released expires by itself, and must not hide the first error.
    await retryDuringOutage(timeoutMs, () => QuotaLease.destroy({ where })).catch(() => undefined);
    throw error;
  }
  await retryDuringOutage(timeoutMs, () => QuotaLease.update({ expiresAt: null }, { where }));
  return result;
}

/** Whether an evaluation of `recordId` has succeeded for this user. */
export async function hasEvaluatedRecord(
  userId: string,
  kind: QuotaKind,
  recordId: string,
): Promise<boolean> {
  return (await QuotaLease.count({ where: { userId, kind, recordId, ...IS_COMMITTED } })) > 0;
}
