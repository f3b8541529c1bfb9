import { describe, expect, it } from 'vitest';

import { buildCommittedLeases } from '../../dev/quotaUsage.js';
import { calculateHmac } from '../../src/domain/hashing.js';
import { CvKeywordList } from '../../src/models/CvKeywordList.js';
import { QuotaLease } from '../../src/models/QuotaLease.js';
import { deleteExpiredRows } from '../../src/services/deleteExpiredRows.js';
import { advanceClock, setClock } from '../support/clock.js';
import { findTablesContaining } from '../support/databaseDump.js';
import { requestSignInCode } from '../support/signIn.js';
import { startTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
const { context, sendAuthenticatedPost } = server;

/** The rows date from the past, so that the cleanup cannot reach those of other test files. */
async function createUserWithExpiringRows(options = {}) {
  setClock('2020-01-01T00:00:00Z');
  const user = await createUser(options);
  const [lease] = buildCommittedLeases(user.id, 'interviews', 1);
  await QuotaLease.create({ ...lease, expiresAt: new Date('2020-01-01T00:01:00Z') });
  await CvKeywordList.create({
    targetHash: user.id,
    userId: user.id,
    keywords: [],
    expiresAt: new Date('2020-01-31T00:00:00Z'),
  });
  await requestSignInCode(server, user.email);
  await sendAuthenticatedPost(user, '/media/tts', { text: 'Hello.' });
  return user;
}

async function findTablesWithRowsOf(user) {
  const emailHash = calculateHmac(context.config.APP_SECRET, [user.email]);
  return [
    ...(await findTablesContaining(context.sequelize, user.id)),
    ...(await findTablesContaining(context.sequelize, emailHash)),
  ];
}

describe('deleteExpiredRows', () => {
  it('deletes expired tokens, audio, leases, keyword lists, rate limits and codes', async () => {
    const user = await createUserWithExpiringRows();
    advanceClock({ days: 31 });

    await deleteExpiredRows(context);

    expect(await findTablesWithRowsOf(user)).toEqual(['users']);
  });

  it('keeps rows that have not expired', async () => {
    const user = await createUserWithExpiringRows();

    await deleteExpiredRows(context);

    expect(await findTablesWithRowsOf(user)).toEqual([
      'auth_tokens',
      'cv_keyword_lists',
      'generated_audio',
      'quota_leases',
      'users',
      'rate_limits',
      'sign_in_codes',
    ]);
  });

  it('keeps used quota units', async () => {
    const user = await createUserWithExpiringRows({ usedInterviewCount: 1 });
    advanceClock({ days: 31 });

    await deleteExpiredRows(context);

    expect(await findTablesWithRowsOf(user)).toEqual(['quota_leases', 'users']);
  });
});
