import { randomUUID } from 'node:crypto';

import { buildCommittedLeases } from '../../dev/quotaUsage.js';
import { QuotaLease } from '../../src/models/QuotaLease.js';
import { User } from '../../src/models/User.js';
import { UserEntitlement } from '../../src/models/UserEntitlement.js';
import { issueAuthToken } from '../../src/services/account/authTokens.js';

export async function createUser({
  usedInterviewCount = 0,
  usedIeltsEvaluationCount = 0,
  usedCvAnalysisCount = 0,
  isPremium = false,
} = {}) {
  const { id, email } = await User.create({ email: `${randomUUID()}@example.com` });
  await QuotaLease.bulkCreate([
    ...buildCommittedLeases(id, 'interviews', usedInterviewCount),
    ...buildCommittedLeases(id, 'ieltsEvaluations', usedIeltsEvaluationCount),
    ...buildCommittedLeases(id, 'cvAnalyses', usedCvAnalysisCount),
  ]);
  if (isPremium) await UserEntitlement.create({ userId: id, productId: 'test', expiresAt: null });
  return { id, email, token: await issueAuthToken(id) };
}

/** The user has used one interview unit, on `recordId`. Answer feedback needs such a record. */
export async function createUserWithReport({ isPremium = false } = {}) {
  const user = await createUser({ usedInterviewCount: 1, isPremium });
  const { recordId } = await QuotaLease.findOne({ where: { userId: user.id } });
  return { user, recordId };
}
