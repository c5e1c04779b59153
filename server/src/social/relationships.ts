import { and, eq } from 'drizzle-orm';

import { lockUsers } from '../account/service';
import type { Database } from '../db/client';
import { follows } from '../db/schema';
import { ApiError } from '../http/errors';
import { publishToUsers } from '../realtime/publish';

/** Locks both users until `tx` ends, so that a follow cannot commit beside a block. */
export async function lockUserPair(tx: Database, userId: string, profileId: string): Promise<void> {
  if (userId === profileId) {
    throw new ApiError(400, 'invalid_request', 'That’s your own profile.');
  }
  await lockUsers(tx, [userId, profileId]);
}

export async function publishRelationshipChange(
  db: Database,
  userId: string,
  profileId: string,
): Promise<void> {
  await publishToUsers(db, [userId], { type: 'relationship:changed', profileId });
  await publishToUsers(db, [profileId], { type: 'relationship:changed', profileId: userId });
}

/** Returns whether the follow existed. */
export async function deleteFollow(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
  return rowCount === 1;
}
