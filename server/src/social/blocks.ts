import type { Page, ProfileSummary } from '@niblick/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/client';
import { blocks, users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { getVisibleProfile, profileSummaryColumns, toProfileSummary } from './profiles';
import { deleteFollow, lockUserPair, publishRelationshipChange } from './relationships';

function matchBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

export async function blockProfile(
  { pool, realtime }: Dependencies,
  userId: string,
  profileId: string,
): Promise<void> {
  await runTransaction(pool, async (tx) => {
    await lockUserPair(tx, userId, profileId);
    const isAlreadyBlocked = (await tx.$count(blocks, matchBlock(userId, profileId))) > 0;
    if (isAlreadyBlocked) {
      return;
    }
    const profile = await getVisibleProfile(tx, userId, profileId);
    await tx.insert(blocks).values({ blockerId: userId, blockedId: profile.id });
    await deleteFollow(tx, userId, profileId);
    await deleteFollow(tx, profileId, userId);
    await publishRelationshipChange(tx, userId, profileId);
  });
  await realtime.emitContactEnded(userId, profileId);
}

export async function unblockProfile(
  db: Database,
  userId: string,
  profileId: string,
): Promise<void> {
  const { rowCount } = await db.delete(blocks).where(matchBlock(userId, profileId));
  if (rowCount === 1) {
    await publishRelationshipChange(db, userId, profileId);
  }
}

export async function listBlockedProfiles(
  db: Database,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ProfileSummary>> {
  const rows = await db
    .select({ ...profileSummaryColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewerId),
        isBeforeCursor(blocks.createdAt, blocks.blockedId, cursor),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1);
  const page = createPage(rows, limit, ({ blockedAt, id }) => ({ time: blockedAt, id }));
  return { ...page, items: page.items.map(toProfileSummary) };
}
