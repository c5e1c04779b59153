import { eq } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client';
import { follows, threads } from '../db/schema';
import { disconnectUser, publishToUsers } from '../realtime/publish';

/**
 * Closes the user's sockets, and tells their followers, followees and thread members to refetch.
 * `tx` is the transaction that suspends the user, or that goes on to delete them.
 */
export async function publishAccountRemoval(tx: Database, userId: string): Promise<void> {
  const relatedUsers = await union(
    tx.select({ id: follows.followerId }).from(follows).where(eq(follows.followeeId, userId)),
    tx.select({ id: follows.followeeId }).from(follows).where(eq(follows.followerId, userId)),
    tx
      .select({ id: threads.firstMemberId })
      .from(threads)
      .where(eq(threads.secondMemberId, userId)),
    tx
      .select({ id: threads.secondMemberId })
      .from(threads)
      .where(eq(threads.firstMemberId, userId)),
  );
  const relatedUserIds = relatedUsers.map((user) => user.id);
  await publishToUsers(tx, relatedUserIds, { type: 'relationship:changed', profileId: userId });
  await disconnectUser(tx, userId);
}
