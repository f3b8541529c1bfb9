import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';

import { getEntitlement } from './entitlements.js';
import {
  commitLease,
  countActiveUnits,
  findLatestUnit,
  insertLease,
  lockUser,
} from './quotaLeases.js';
import type { Config } from '../../config.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { getQuotaPeriod } from '../../domain/billing/quotaPeriod.js';
import { calculateHmac } from '../../domain/hashing.js';
import { QuotaLease } from '../../models/QuotaLease.js';
import { retryDuringOutage } from '../../models/retryDuringOutage.js';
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
  const period = getQuotaPeriod(new Date());
  const unitCount = await countActiveUnits(
    context.sequelize,
    { userId, kind, period },
    transaction,
  );
  if (unitCount < limit) return;

  const entitlement = await getEntitlement(userId, transaction);
  if (!entitlement.active) {
    throw new ApiError('quota_exceeded', `The free plan allows ${limit} ${kind} per month`);
  }
}

/** Returns the lease's id. */
function reserveLease(context: AppContext, request: QuotaRequest): Promise<string> {
  const { sequelize } = context;
  const { userId, kind, recordId } = request;
  const inputHash = calculateHmac(context.config.APP_SECRET, [request.input]);
  const requestKey = { userId, kind, recordId, inputHash };

  return sequelize.transaction(async (transaction) => {
    if (!(await lockUser(sequelize, userId, transaction))) {
      throw new ApiError('unauthorized', 'The account no longer exists');
    }

    const latestUnit = await findLatestUnit(sequelize, requestKey, transaction);
    const repeatedUnit =
      latestUnit && latestUnit.leaseCount <= MAX_FREE_REPEAT_COUNT ? latestUnit : undefined;
    if (!repeatedUnit) await assertQuotaAvailable(context, userId, kind, transaction);

    return insertLease(
      sequelize,
      {
        ...requestKey,
        unitId: repeatedUnit?.unitId ?? randomUUID(),
        period: repeatedUnit?.period ?? getQuotaPeriod(new Date()),
        expiresAt: new Date(Date.now() + LEASE_DURATION_MS),
      },
      transaction,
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
  const id = await reserveLease(context, request);
  const timeoutMs = context.config.DATABASE_TIMEOUT_MS;

  let result: Result;
  try {
    result = await evaluate();
  } catch (error) {
    // A lease that cannot be released expires by itself, and must not hide the first error.
    await retryDuringOutage(timeoutMs, () => QuotaLease.destroy({ where: { id } })).catch(
      () => undefined,
    );
    throw error;
  }
  await retryDuringOutage(timeoutMs, () => commitLease(context.sequelize, id));
  return result;
}

/** Whether an evaluation of `recordId` has succeeded for this user. */
export async function hasEvaluatedRecord(
  userId: string,
  kind: QuotaKind,
  recordId: string,
): Promise<boolean> {
  return (await QuotaLease.count({ where: { userId, kind, recordId, expiresAt: null } })) > 0;
}
