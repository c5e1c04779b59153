import type { Database } from '@/lib/db/local-database';
import { syncState } from '@/lib/db/schema';

type SyncState = typeof syncState.$inferSelect;

export async function getSyncState(db: Database): Promise<SyncState> {
  const [state] = await db.select().from(syncState);
  if (state === undefined) {
    throw new Error('sync_state must have 1 row, found 0');
  }
  return state;
}

export async function updateSyncState(db: Database, fields: Partial<SyncState>): Promise<void> {
  await db.update(syncState).set(fields);
}
