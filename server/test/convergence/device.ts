import { randomUUID } from 'node:crypto';

import {
  RECORD_TYPES,
  type RecordChange,
  type RecordType,
  type SyncChange,
  type SyncRequest,
  type SyncResponse,
} from '@niblick/domain';

import { FakeDatabaseFiles } from '@/dev/fakes/fake-database-files';
import { ApiError } from '@/lib/api/api-error';
import { type Database, openLocalDatabase } from '@/lib/db/local-database';
import { createRecordStore, type RecordStore } from '@/lib/db/record-store';
import { RECORD_TABLES } from '@/lib/db/schema';

import type { ApiClient } from '../support';

export async function listStoredChanges(db: Database, type: RecordType): Promise<RecordChange[]> {
  const rows = await db.select().from(RECORD_TABLES[type]);
  return rows.map(({ id, record }) => ({ type, id, record }));
}

export function sortById(changes: SyncChange[]) {
  return [...changes].sort((first, second) => first.id.localeCompare(second.id));
}

/** Rejects with an ApiError for an error status, as the app's own client does. */
export async function sendSyncRequest(
  client: ApiClient,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { status, body } = await client.request('POST', '/sync', request);
  if (status !== 200) {
    throw new ApiError(status, body.error.code, body.error.message);
  }
  return body;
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

  async listRecords() {
    const changes = await Promise.all(
      RECORD_TYPES.map((type) => this.records.read((db) => listStoredChanges(db, type))),
    );
    return sortById(changes.flat());
  }

  deleteFile() {
    return this.files.delete(this.fileName);
  }
}
