import type { SyncRequest, SyncResponse } from '@niblick/domain';

import { hasErrorCode } from '@/lib/api/api-error';
import { listPendingEntries } from '@/lib/db/outbox';
import type { RecordStore } from '@/lib/db/record-store';
import { getSyncState } from '@/lib/db/sync-state';

/** Smaller than the server's page, so that a batch uploads within the timeout on a weak signal. */
const PUSH_BATCH_SIZE = 50;

export type SendSyncRequest = (request: SyncRequest) => Promise<SyncResponse>;

async function syncAllPages(records: RecordStore, sendRequest: SendSyncRequest): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, accountVersion } = await records.read(getSyncState);
    const entries = await records.read((db) => listPendingEntries(db, PUSH_BATCH_SIZE));
    const changes = entries.map((entry) => entry.change);
    const response = await sendRequest({ cursor, accountVersion, changes });
    await records.applySyncResponse(entries, response);
    hasMore = response.hasMore || entries.length === PUSH_BATCH_SIZE;
  }
}

/** Pushes the outbox and pulls the server's changes, a page at a time. A failed request loses nothing. */
export async function syncRecords(
  records: RecordStore,
  sendRequest: SendSyncRequest,
): Promise<void> {
  try {
    await syncAllPages(records, sendRequest);
  } catch (error) {
    if (!hasErrorCode(error, 'unknown_cursor')) {
      throw error;
    }
    // The server was restored from a backup that is older than this device's last sync.
    await records.resetSyncState();
    await syncAllPages(records, sendRequest);
  }
}
