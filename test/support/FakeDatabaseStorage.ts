import initSqlJs, { type Database } from 'sql.js';

import { openDatabase } from '@/db/database';
import type { DatabaseStorage } from '@/services/database/DatabaseStorage';

const sqlJsPromise = initSqlJs();

/** Real SQLite, in memory. A database outlives its connections, as a file does. */
export class FakeDatabaseStorage implements DatabaseStorage {
  readonly databases = new Map<string, Database>();

  async openConnection(userId: string) {
    const sqlJs = await sqlJsPromise;
    const database = this.databases.get(userId) ?? new sqlJs.Database();
    this.databases.set(userId, database);

    return {
      executeScript: async (sql) => void database.exec(sql),
      queryRows: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
      close: async () => undefined,
    };
  }

  async deleteDatabase(userId: string) {
    this.databases.delete(userId);
  }
}

/** An empty, migrated database for repository tests. */
export async function createTestDatabase() {
  const { database } = await openDatabase(await new FakeDatabaseStorage().openConnection('test'));
  return database;
}
