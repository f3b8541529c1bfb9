import type { SqlConnection } from '@/services/database/DatabaseStorage';

import { runInTransaction } from '../runInTransaction';
import { CREATE_ACCOUNT_TABLES } from './001-account';
import { CREATE_INTERVIEW_SESSION_TABLES } from './002-interview-sessions';
import { CREATE_INTERVIEW_REPORT_TABLES } from './003-interview-reports';
import { CREATE_CV_VERSION_TABLES } from './004-cv-versions';
import { CREATE_CV_ANALYSIS_TABLES } from './005-cv-analyses';
import { CREATE_IELTS_TABLES } from './006-ielts';
import { ADD_INTERVIEW_ELAPSED_TIME } from './007-interview-elapsed-time';

/** Forward-only. `user_version` counts the applied entries, so a released entry never changes. */
const MIGRATIONS = [
  CREATE_ACCOUNT_TABLES,
  CREATE_INTERVIEW_SESSION_TABLES,
  CREATE_INTERVIEW_REPORT_TABLES,
  CREATE_CV_VERSION_TABLES,
  CREATE_CV_ANALYSIS_TABLES,
  CREATE_IELTS_TABLES,
  ADD_INTERVIEW_ELAPSED_TIME,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.queryRows('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount >= MIGRATIONS.length) return;

  const pendingSql = MIGRATIONS.slice(appliedCount).join('\n');
  await runInTransaction(connection, () =>
    connection.executeScript(`${pendingSql} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
