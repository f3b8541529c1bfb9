import { Sequelize } from 'sequelize';

import { initAuthToken } from './AuthToken.js';
import { initCvKeywordList } from './CvKeywordList.js';
import { initGeneratedAudio } from './GeneratedAudio.js';
import { initIdentity } from './Identity.js';
import { initQuotaLease } from './QuotaLease.js';
import { initSignInCode } from './SignInCode.js';
import { initUser } from './User.js';
import { initUserEntitlement } from './UserEntitlement.js';

/** Creates the connection pool and binds every model to it. */
export function createSequelize(databaseUrl: string, poolSize = 10): Sequelize {
  const sequelize = new Sequelize(databaseUrl, {
    logging: false,
    pool: { max: poolSize, acquire: 10_000 },
    dialectOptions: { connectionTimeoutMillis: 5000, keepAlive: true },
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
