import { eq, sql } from 'drizzle-orm';

import { requireUserRow } from '../account/service';
import type { Database } from '../db/client';
import { users } from '../db/schema';

/**
 * Returns the version for a write to one record outside a sync, such as a review decision. It
 * locks the user's row until `tx` ends, so versions commit in order and no cursor skips a row.
 */
export async function reserveSyncVersion(tx: Database, userId: string): Promise<number> {
  const rows = await tx
    .update(users)
    .set({ syncVersion: sql`${users.syncVersion} + 1` })
    .where(eq(users.id, userId))
    .returning({ syncVersion: users.syncVersion });
  return requireUserRow(rows).syncVersion;
}
