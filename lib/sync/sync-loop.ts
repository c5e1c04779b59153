import { createStore, type StoreApi } from 'zustand/vanilla';

import { getRetryDelayMs } from '@/lib/backoff';
import type { Database } from '@/lib/db/local-database';
import { countOutboxEntries, type OutboxCounts } from '@/lib/db/outbox';
import type { RecordStore } from '@/lib/db/record-store';
import { getSyncState } from '@/lib/db/sync-state';
import { type SendSyncRequest, syncRecords } from '@/lib/sync/sync-records';

/** Edits within this time share one request. */
const EDIT_SYNC_DELAY_MS = 1_000;

type StoredSyncStatus = OutboxCounts & {
  /** Null until this device has pulled the whole account once. */
  lastSyncedAt: string | null;
};

export type SyncStatus = StoredSyncStatus & {
  isSyncing: boolean;
  /** The number of consecutive failed attempts. */
  failureCount: number;
};

export type SyncLoop = {
  status: StoreApi<SyncStatus>;
  /** Resolves when an attempt that covers every earlier edit has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Does nothing if an attempt is already scheduled. */
  scheduleSync(delayMs: number): void;
  stop(): void;
};

async function readStoredStatus(db: Database): Promise<StoredSyncStatus> {
  const [{ lastSyncedAt }, counts] = await Promise.all([getSyncState(db), countOutboxEntries(db)]);
  return { ...counts, lastSyncedAt };
}

/** Syncs shortly after each edit, one attempt at a time, and retries a failure with backoff. */
export async function createSyncLoop(
  records: RecordStore,
  sendRequest: SendSyncRequest,
): Promise<SyncLoop> {
  const storedStatus = await records.read(readStoredStatus);
  const status = createStore<SyncStatus>(() => ({
    ...storedStatus,
    isSyncing: false,
    failureCount: 0,
  }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve();
  let isAttemptQueued = false;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    if (timer === undefined && !isStopped) {
      timer = setTimeout(syncNow, delayMs);
    }
  }

  function cancelScheduledSync(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  async function runAttempt(): Promise<void> {
    isAttemptQueued = false;
    if (isStopped) {
      return;
    }
    status.setState({ isSyncing: true });
    try {
      await syncRecords(records, sendRequest);
      status.setState({
        ...(await records.read(readStoredStatus)),
        isSyncing: false,
        failureCount: 0,
      });
    } catch {
      const failureCount = status.getState().failureCount + 1;
      status.setState({ isSyncing: false, failureCount });
      scheduleSync(getRetryDelayMs(failureCount));
    }
  }

  function syncNow(): Promise<void> {
    cancelScheduledSync();
    if (!isAttemptQueued) {
      isAttemptQueued = true;
      lastAttempt = lastAttempt.then(runAttempt);
    }
    return lastAttempt;
  }

  const unsubscribe = records.subscribe(({ source }) => {
    if (source === 'device') {
      // Each edit restarts the delay, so that a sync does not compete with a run of taps.
      if (status.getState().failureCount === 0) cancelScheduledSync();
      scheduleSync(EDIT_SYNC_DELAY_MS);
      void records.read(countOutboxEntries).then(status.setState);
    }
  });

  return {
    status,
    syncNow,
    scheduleSync,
    stop: () => {
      isStopped = true;
      cancelScheduledSync();
      unsubscribe();
    },
  };
}
