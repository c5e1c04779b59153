import { eq, sql } from 'drizzle-orm';

import { requireUserRow } from '../account/service';
import { defineStatement, type Database } from '../db/client';
import { users } from '../db/schema';

interface SyncState {
  syncVersion: number;
  points: number;
}

const syncStateColumns = { syncVersion: users.syncVersion, points: users.points };
const isUser = eq(users.id, sql.placeholder('userId'));

const selectSyncState = defineStatement((db) =>
  db.select(syncStateColumns).from(users).where(isUser).prepare('select_sync_state'),
);

const incrementSyncVersion = defineStatement((db) =>
  db
    .update(users)
    .set({ syncVersion: sql`${users.syncVersion} + ${sql.placeholder('count')}` })
    .where(isUser)
    .returning(syncStateColumns)
    .prepare('increment_sync_version'),
);

export async function getSyncState(db: Database, userId: string): Promise<SyncState> {
  return requireUserRow(await selectSyncState(db).execute({ userId }));
}

/**
 * Adds `count` to the user's version and locks their row until `tx` ends. Every write to `records`
 * starts with this, so one user's versions commit in order and a cursor never skips a row.
 */
export async function advanceSyncVersion(
  tx: Database,
  userId: string,
  count: number,
): Promise<SyncState> {
  return requireUserRow(await incrementSyncVersion(tx).execute({ userId, count }));
}

/** Returns the version for a write to one record outside a sync, such as a review decision. */
export async function reserveSyncVersion(tx: Database, userId: string): Promise<number> {
  const { syncVersion } = await advanceSyncVersion(tx, userId, 1);
  return syncVersion;
}
