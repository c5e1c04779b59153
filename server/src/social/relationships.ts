import type { FollowDirection, Page, PublicProfile, SocialProfile } from '@niblick/domain';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/client';
import { blocks, follows, users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { publishToUsers } from '../realtime/publish';
import {
  getDisplayName,
  getSocialProfileColumns,
  getVisibleProfile,
  publicProfileColumns,
  toPublicProfile,
  toSocialProfile,
} from './profiles';
import { isUserVisibleTo } from './visibility';

/** Locks the users until `tx` ends. The fixed order prevents a deadlock. */
export async function lockUsers(tx: Database, userIds: string[]): Promise<void> {
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Locks both users until `tx` ends, so that a follow cannot commit beside a block. */
async function lockUserPair(tx: Database, userId: string, profileId: string): Promise<void> {
  if (userId === profileId) {
    throw new ApiError(400, 'invalid_request', 'That’s your own profile.');
  }
  await lockUsers(tx, [userId, profileId]);
}

function matchBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

async function publishRelationshipChange(
  db: Database,
  userId: string,
  profileId: string,
): Promise<void> {
  await publishToUsers(db, [userId], { type: 'relationship:changed', profileId });
  await publishToUsers(db, [profileId], { type: 'relationship:changed', profileId: userId });
}

/** Returns whether the follow existed. */
async function deleteFollow(
  db: Database,
  followerId: string,
  followeeId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
  return rowCount === 1;
}

export async function followProfile(
  { db, pool, pushGateway }: Dependencies,
  userId: string,
  profileId: string,
): Promise<void> {
  const { isNewFollow, isFollowBack } = await runTransaction(pool, async (tx) => {
    await lockUserPair(tx, userId, profileId);
    const profile = await getVisibleProfile(tx, userId, profileId);
    const { rowCount } = await tx
      .insert(follows)
      .values({ followerId: userId, followeeId: profileId })
      .onConflictDoNothing();
    return { isNewFollow: rowCount === 1, isFollowBack: profile.isFollower };
  });
  if (!isNewFollow) {
    return;
  }
  await publishRelationshipChange(db, userId, profileId);
  const displayName = await getDisplayName(db, userId);
  const body = isFollowBack
    ? 'Followed you back. You can now message and call.'
    : 'Started following you.';
  await pushGateway.send(profileId, displayName, body, { type: 'profile', id: userId });
}

export async function unfollowProfile(
  { db, realtime }: Dependencies,
  userId: string,
  profileId: string,
): Promise<void> {
  if (await deleteFollow(db, userId, profileId)) {
    await publishRelationshipChange(db, userId, profileId);
    await realtime.emitContactEnded(userId, profileId);
  }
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

export async function listFollows(
  db: Database,
  viewerId: string,
  { direction, cursor, limit }: { direction: FollowDirection } & PageQuery,
): Promise<Page<SocialProfile>> {
  const viewerColumn = direction === 'following' ? follows.followerId : follows.followeeId;
  const profileColumn = direction === 'following' ? follows.followeeId : follows.followerId;
  const rows = await db
    .select({ ...getSocialProfileColumns(viewerId), followedAt: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, profileColumn))
    .where(
      and(
        eq(viewerColumn, viewerId),
        isBeforeCursor(follows.createdAt, profileColumn, cursor),
        isUserVisibleTo(viewerId),
      ),
    )
    .orderBy(desc(follows.createdAt), desc(profileColumn))
    .limit(limit + 1);
  const page = createPage(rows, limit, ({ followedAt, id }) => ({ time: followedAt, id }));
  return { ...page, items: page.items.map(toSocialProfile) };
}

export async function listBlockedProfiles(
  db: Database,
  viewerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PublicProfile>> {
  const rows = await db
    .select({ ...publicProfileColumns, blockedAt: blocks.createdAt })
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
  return { ...page, items: page.items.map(toPublicProfile) };
}
