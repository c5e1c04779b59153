import type { SyncChange, SyncResponse } from '@niblick/domain';

import type { Database, LocalDatabase } from '@/lib/db/local-database';
import {
  acknowledgeEntries,
  clearRejections,
  enqueueAllRecords,
  enqueueChanges,
  mergeIntoOutbox,
  type OutboxEntry,
} from '@/lib/db/outbox';
import { storeChanges } from '@/lib/db/record-rows';
import { updateSyncState } from '@/lib/db/sync-state';

/** Reads the current records and returns the changes to make. It runs inside the write transaction. */
export type RecordEdit = (db: Database, now: Date) => Promise<SyncChange[]>;

export type RecordChangeEvent = { source: 'device' | 'server'; changes: SyncChange[] };

/** The only way to change one account's records, so that no write can miss the outbox. */
export type RecordStore = {
  read: LocalDatabase['read'];
  /** Commits the changes of `edit` and their outbox entries in one transaction. */
  applyEdit(edit: RecordEdit): Promise<void>;
  /** Commits the acknowledgements, the pulled changes and the cursor in one transaction. */
  applySyncResponse(sentEntries: OutboxEntry[], response: SyncResponse): Promise<void>;
  requeueRejectedChanges(): Promise<void>;
  /** Makes the next sync pull the whole account, and push whatever the server lacks. */
  resetSyncState(): Promise<void>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes. */
  subscribe(listener: (event: RecordChangeEvent) => void): () => void;
};

export function createRecordStore(
  database: LocalDatabase,
  getNow: () => Date = () => new Date(),
): RecordStore {
  const listeners = new Set<(event: RecordChangeEvent) => void>();

  function notifyListeners(event: RecordChangeEvent): void {
    for (const listener of listeners) {
      listener(event);
    }
  }

  async function applyEdit(edit: RecordEdit): Promise<void> {
    const changes = await database.write(async (db) => {
      const editChanges = await edit(db, getNow());
      await storeChanges(db, editChanges);
      await enqueueChanges(db, editChanges);
      return editChanges;
    });
    notifyListeners({ source: 'device', changes });
  }

  async function applySyncResponse(
    sentEntries: OutboxEntry[],
    response: SyncResponse,
  ): Promise<void> {
    const changes = await database.write(async (db) => {
      await acknowledgeEntries(db, sentEntries, response.rejected);
      const mergedChanges = await mergeIntoOutbox(db, response.changes);
      await storeChanges(db, mergedChanges);
      await updateSyncState(db, {
        cursor: response.cursor,
        accountVersion: response.accountVersion,
        lastSyncedAt: response.hasMore ? undefined : getNow().toISOString(),
      });
      return mergedChanges;
    });
    notifyListeners({ source: 'server', changes });
  }

  function resetSyncState(): Promise<void> {
    return database.write(async (db) => {
      await enqueueAllRecords(db);
      await updateSyncState(db, { cursor: 0, accountVersion: 0 });
    });
  }

  return {
    read: database.read,
    applyEdit,
    applySyncResponse,
    requeueRejectedChanges: () => database.write(clearRejections),
    resetSyncState,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
