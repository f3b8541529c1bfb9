import { Sequelize } from 'sequelize';

import { initAuthToken } from './AuthToken.js';
import { initCvKeywordList } from './CvKeywordList.js';
import { initGeneratedAudio } from './GeneratedAudio.js';
import { initIdentity } from './Identity.js';
import { initQuotaLease } from './QuotaLease.js';
import { initSignInCode } from './SignInCode.js';
import { initUser } from './User.js';
import { initUserEntitlement } from './UserEntitlement.js';

type PoolOptions = {
  poolSize?: number;
  /** Limits each statement. Commands set none, because a migration can take minutes. */
  timeoutMs?: number;
};

/** Creates the connection pool and binds every model to it. */
export function createSequelize(
  databaseUrl: string,
  { poolSize = 10, timeoutMs }: PoolOptions = {},
): Sequelize {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: poolSize, acquire: 10_000 },
    dialectOptions: {
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      // Enforced by the client, so that the pool also replaces connections to a stalled server.
      query_timeout: timeoutMs,
      // Releases the row locks of a process whose host disappeared during a transaction.
      idle_in_transaction_session_timeout: timeoutMs,
    },
    define: { underscored: true, timestamps: false },
  });
  initUser(sequelize);
  initIdentity(sequelize);
  initSignInCode(sequelize);
  initAuthToken(sequelize);
  initUserEntitlement(sequelize);
  initQuotaLease(sequelize);
  initGeneratedAudio(sequelize);
  initCvKeywordList(sequelize);
  return sequelize;
}
