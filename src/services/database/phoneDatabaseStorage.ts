import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseStorage, SqlConnection } from './DatabaseStorage';

const getFileName = (userId: string): string => `${userId}.db`;

async function openConnection(userId: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(getFileName(userId));

  return {
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
    async queryRows(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

export const phoneDatabaseStorage: DatabaseStorage = {
  openConnection,
  async deleteDatabase(userId) {
    // deleteDatabaseAsync rejects for a missing file, and opening the database creates it.
    await (await openConnection(userId)).close();
    await deleteDatabaseAsync(getFileName(userId));
  },
};
