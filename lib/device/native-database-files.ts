import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { DatabaseFiles, SqlConnection, SqlValue } from '@/lib/device/database-files';

/** A statement with more parameters is a batch, whose SQL differs with its row count. */
const MAX_CACHED_PARAMETER_COUNT = 40;

async function openConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName);
  // Reusing a statement saves two native calls. expo-sqlite finalizes these when the file closes.
  const idleStatementsBySql = new Map<string, SQLiteStatement>();

  async function runQuery(sql: string, parameters: SqlValue[]): Promise<unknown[][]> {
    const statement = idleStatementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    idleStatementsBySql.delete(sql);
    let isReusable = false;
    try {
      const result = await statement.executeForRawResultAsync(parameters);
      const rows = await result.getAllAsync();
      // A concurrent query with the same SQL may have cached its own statement meanwhile.
      isReusable = parameters.length <= MAX_CACHED_PARAMETER_COUNT && !idleStatementsBySql.has(sql);
      return rows;
    } finally {
      if (isReusable) idleStatementsBySql.set(sql, statement);
      else await statement.finalizeAsync();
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
