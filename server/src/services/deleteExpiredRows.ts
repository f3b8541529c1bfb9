import { Op } from 'sequelize';

import type { AppContext } from '../context.js';
import { AuthToken } from '../models/AuthToken.js';
import { CvKeywordList } from '../models/CvKeywordList.js';
import { GeneratedAudio } from '../models/GeneratedAudio.js';
import { QuotaLease } from '../models/QuotaLease.js';
import { SignInCode } from '../models/SignInCode.js';

/** Only reclaims space: no read depends on an expired row being gone. Any number of processes may run it. */
export async function deleteExpiredRows(context: AppContext): Promise<void> {
  const now = new Date();
  const where = { expiresAt: { [Op.lte]: now } };
  await AuthToken.destroy({ where });
  await SignInCode.destroy({ where });
  await QuotaLease.destroy({ where });
  await GeneratedAudio.destroy({ where });
  await CvKeywordList.destroy({ where });
  await context.sequelize.query('DELETE FROM rate_limits WHERE expire <= $1', {
    bind: [now.getTime()],
  });
}
