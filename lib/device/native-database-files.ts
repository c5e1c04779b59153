import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqlConnection, SqlValue } from '@/lib/device/database-files';

async function openConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);

  async function runQuery(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeForRawResultAsync(parameters);
      return await result.getAllAsync();
    } finally {
      await statement.finalizeAsync();
    }
  }

  return {
    execute: (sql) => database.execAsync(sql),
    query: runQuery,
    close: () => database.closeAsync(),
  };
}

export const nativeDatabaseFiles: DatabaseFiles = {
  open: openConnection,
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
