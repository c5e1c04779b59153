import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSession } from '@/lib/auth/session-context';
import { useLiveQuery } from '@/lib/data/local-queries';
import { hasOutboxEntry, listRejectedEntries, type OutboxEntry } from '@/lib/db/outbox';
import type { SyncStatus } from '@/lib/sync/sync-loop';

/** Renders again only when the value that `select` returns changes. */
export function useSyncStatus<Value>(select: (status: SyncStatus) => Value): Value {
  return useStore(useSession().sync.status, select);
}

export function useSyncNow(): () => Promise<void> {
  return useSession().sync.syncNow;
}

/** True while a new device downloads the account, when an empty list does not yet mean no records. */
export function useIsFirstSyncRunning(): boolean {
  return useSyncStatus((status) => status.lastSyncedAt === null && status.failureCount === 0);
}

export function useRejectedChanges(): UseQueryResult<OutboxEntry[]> {
  return useLiveQuery({
    key: ['rejected-changes'],
    sources: ['outbox'],
    read: listRejectedEntries,
  });
}

export function useRetryRejectedChanges(): () => Promise<void> {
  const { records, sync } = useSession();
  return async () => {
    await records.requeueRejectedChanges();
    await sync.syncNow();
  };
}

export function useHasUnsyncedChange(recordId: string): UseQueryResult<boolean> {
  return useLiveQuery({
    key: ['has-unsynced-change', recordId],
    sources: ['outbox'],
    read: (db) => hasOutboxEntry(db, recordId),
  });
}
