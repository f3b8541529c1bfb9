import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services/database/DatabaseStorage';

import { migrateDatabase } from './migrations';
import { runInTransaction } from './runInTransaction';

/** `batch` is the way to write atomically: `transaction` would admit other callers' statements. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

export type OpenDatabase = { database: Database; closeDatabase(): Promise<void> };

type Statement = { sql: string; params: SqlValue[]; method: string };

/** Migrates the connection and runs every later statement in call order. */
export async function openDatabase(connection: SqlConnection): Promise<OpenDatabase> {
  await connection.executeScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  await migrateDatabase(connection);

  let lastTask: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function runStatement({ sql, params, method }: Statement): Promise<{ rows: unknown[] }> {
    const rows = await connection.queryRows(sql, params);
    // For `get`, drizzle expects the row itself, or undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  }

  async function runStatements(statements: Statement[]): Promise<{ rows: unknown[] }[]> {
    const results = [];
    for (const statement of statements) results.push(await runStatement(statement));
    return results;
  }

  return {
    database: drizzle(
      (sql, params, method) => enqueueTask(() => runStatement({ sql, params, method })),
      (statements) =>
        enqueueTask(() => runInTransaction(connection, () => runStatements(statements))),
      { casing: 'snake_case' },
    ),
    closeDatabase: () => enqueueTask(() => connection.close()),
  };
}
