import initSqlJs, { type Database } from 'sql.js';

import type { DatabaseFiles, SqlConnection } from '@/lib/device/database-files';

/** Real SQLite in memory. A file keeps its content after `close`, as on a phone. */
export class FakeDatabaseFiles implements DatabaseFiles {
  readonly databasesByFileName = new Map<string, Database>();
  /** While true, every COMMIT fails. */
  isDiskFull = false;
  /** While true, a new query never ends. */
  areQueriesHanging = false;

  async open(fileName: string): Promise<SqlConnection> {
    const sqlJs = await initSqlJs();
    const database = this.databasesByFileName.get(fileName) ?? new sqlJs.Database();
    this.databasesByFileName.set(fileName, database);
    // In this mode WAL needs no shared memory, which sql.js does not free when a database closes.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    let isOpen = true;

    function assertOpen(): void {
      if (!isOpen) {
        throw new Error(`the connection to ${fileName} is closed`);
      }
    }

    return {
      execute: async (sql) => {
        assertOpen();
        if (this.isDiskFull && sql === 'COMMIT') {
          throw new Error('database or disk is full');
        }
        database.exec(sql);
      },
      query: async (sql, parameters) => {
        assertOpen();
        if (this.areQueriesHanging) await new Promise(() => undefined);
        return database.exec(sql, parameters)[0]?.values ?? [];
      },
      close: async () => {
        isOpen = false;
      },
    };
  }

  async delete(fileName: string): Promise<void> {
    this.databasesByFileName.get(fileName)?.close();
    this.databasesByFileName.delete(fileName);
  }
}
