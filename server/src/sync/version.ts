import { eq, sql } from 'drizzle-orm';
import type { Pool } from 'pg';

import { requireUserRow } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { users, versionFloor } from '../db/schema';

/** More versions than one account takes between two starts. */
const MIN_FLOOR_INCREASE = 1_000_000;

/** The version that a user's next write follows. */
export const baseVersionSql =
  sql`greatest(${users.syncVersion}, (select version from ${versionFloor}))`.mapWith(Number);

/**
 * Raises the floor to the current time in microseconds, which exceeds every version issued so far.
 * It runs at each start, so a database restored from a backup never reissues a version that a
 * device already holds as its cursor. The floor also rises if the clock has been set back.
 */
export async function raiseVersionFloor(pool: Pool): Promise<void> {
  const clockVersion = sql`extract(epoch from now()) * 1000000`;
  const minVersion = sql`${versionFloor.version} + ${MIN_FLOOR_INCREASE}`;
  await runTransaction(pool, async (tx) => {
    // Instances that start together wait for each other here, and a timeout would stop one.
    await tx.execute(sql`set local lock_timeout = 0`);
    await tx.update(versionFloor).set({ version: sql`greatest(${clockVersion}, ${minVersion})` });
  });
}

/**
 * Returns the version for a write to one record outside a sync, such as a review decision. It
 * locks the user's row until `tx` ends, so versions commit in order and no cursor skips a row.
 */
export async function reserveSyncVersion(tx: Database, userId: string): Promise<number> {
  const skippedRange = sql`int8range(${users.syncVersion}, ${baseVersionSql}, '(]')`;
  const rows = await tx
    .update(users)
    .set({
      syncVersion: sql`${baseVersionSql} + 1`,
      skippedVersions: sql`${users.skippedVersions} + multirange(${skippedRange})`,
    })
    .where(eq(users.id, userId))
    .returning({ syncVersion: users.syncVersion });
  return requireUserRow(rows).syncVersion;
}
