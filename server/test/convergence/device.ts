import { randomUUID } from 'node:crypto';

import type { RecordChange, RecordType, SyncChange } from '@niblick/domain';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { type Database, openLocalDatabase } from '@/lib/db/local-database';
import { createRecordStore, type RecordStore } from '@/lib/db/record-store';
import { clubs, issues, practiceSessions, rounds } from '@/lib/db/schema';

const TABLES = { round: rounds, practice: practiceSessions, club: clubs, issue: issues };

export async function listStoredChanges(db: Database, type: RecordType): Promise<RecordChange[]> {
  const rows = await db.select().from(TABLES[type]);
  return rows.map(({ id, record }) => ({ type, id, record }));
}

/** The app's own record store on a SQLite file, with a clock of its own. */
export class Device {
  records: RecordStore;
  /** Every change that the user made on this device. */
  readonly edits: SyncChange[] = [];
  private readonly files = new FakeDatabaseFiles();
  private readonly fileName = randomUUID();

  constructor(private readonly getNow: () => Date) {}

  /** Also restarts the app: only the file outlives the previous store. */
  async start() {
    const database = await openLocalDatabase(await this.files.open(this.fileName));
    this.records = createRecordStore(database, this.getNow);
    this.records.subscribe(({ source, changes }) => {
      if (source === 'device') this.edits.push(...changes);
    });
  }

  deleteFile() {
    return this.files.delete(this.fileName);
  }
}
