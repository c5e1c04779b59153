import { eq } from 'drizzle-orm';

import { pointAwards, records, users } from '../../src/db/schema';
import { raiseVersionFloor } from '../../src/sync/version';
import type { TestServer } from '../support';

/** Copies the rows that a sync of `userId` writes. Returns the function that restores them. */
export async function backUpAccount({ db, pool }: TestServer, userId: string) {
  const rowsByTable = new Map([
    [users, await db.select().from(users).where(eq(users.id, userId))],
    [records, await db.select().from(records).where(eq(records.ownerId, userId))],
    [pointAwards, await db.select().from(pointAwards).where(eq(pointAwards.userId, userId))],
  ]);

  return async function restoreAccount() {
    await db.delete(users).where(eq(users.id, userId));
    for (const [table, rows] of rowsByTable) {
      if (rows.length > 0) await db.insert(table).values(rows);
    }
    // The server does this when it starts again.
    await raiseVersionFloor(pool);
  };
}
