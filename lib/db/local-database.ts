import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { MIGRATIONS } from '@/lib/db/migrations';
import type { SqlConnection } from '@/lib/device/database-files';

const MAX_CONCURRENT_READ_COUNT = 8;

export type Database = SqliteRemoteDatabase;
export type RowRange = { limit: number; offset: number };

/** One connection. Operations start in order; reads overlap each other, but never a transaction. */
export type LocalDatabase = {
  read<Result>(operation: (db: Database) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: (db: Database) => Promise<Result>): Promise<Result>;
  /** Waits for the queued operations. */
  close(): Promise<void>;
};

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk. ROLLBACK then fails too.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [versionRow] = await connection.query('PRAGMA user_version', []);
  const fileVersion = Number(versionRow?.[0]);
  if (fileVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be at most ${MIGRATIONS.length}, received ${fileVersion}`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= fileVersion) {
      await runTransaction(connection, () =>
        connection.execute(`${migration} PRAGMA user_version = ${index + 1};`),
      );
    }
  }
}

export async function openLocalDatabase(connection: SqlConnection): Promise<LocalDatabase> {
  try {
    await connection.execute('PRAGMA journal_mode = WAL');
    await applyMigrations(connection);
  } catch (error) {
    // expo-sqlite counts the opens of a file, and refuses to delete it until each one is closed.
    await connection.close();
    throw error;
  }

  const semaphore = new Semaphore(MAX_CONCURRENT_READ_COUNT);
  function runAlone<Result>(operation: () => Promise<Result>): Promise<Result> {
    return semaphore.runExclusive(operation, { weight: MAX_CONCURRENT_READ_COUNT });
  }

  const db = drizzle(
    async (sql, parameters) => ({ rows: await connection.query(sql, parameters) }),
    // The driver reads `casing` only from its third parameter, which follows the batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  return {
    read: (operation) => semaphore.runExclusive(() => operation(db)),
    write: (operation) => runAlone(() => runTransaction(connection, () => operation(db))),
    close: () => runAlone(() => connection.close()),
  };
}
