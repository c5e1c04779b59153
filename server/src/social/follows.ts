import type { FollowDirection, Page, SocialProfile } from '@niblick/domain';
import { and, desc, eq } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/client';
import { follows, users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import {
  getDisplayName,
  getSocialProfileColumns,
  getVisibleProfile,
  toSocialProfile,
} from './profiles';
import { deleteFollow, lockUserPair, publishRelationshipChange } from './relationships';
import { isUserIdVisibleTo } from './visibility';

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

export async function listFollows(
  db: Database,
  viewerId: string,
  { direction, cursor, limit }: { direction: FollowDirection } & PageQuery,
): Promise<Page<SocialProfile>> {
  const viewerColumn = direction === 'following' ? follows.followerId : follows.followeeId;
  const profileColumn = direction === 'following' ? follows.followeeId : follows.followerId;
  // With the join inside the limit, PostgreSQL would join and sort the whole list for each page.
  const pageFollows = db
    .select({ profileId: profileColumn, createdAt: follows.createdAt })
    .from(follows)
    .where(
      and(
        eq(viewerColumn, viewerId),
        isBeforeCursor(follows.createdAt, profileColumn, cursor),
        isUserIdVisibleTo(profileColumn, viewerId),
      ),
    )
    .orderBy(desc(follows.createdAt), desc(profileColumn))
    .limit(limit + 1)
    .as('page_follows');
  const rows = await db
    .select({ ...getSocialProfileColumns(viewerId), followedAt: pageFollows.createdAt })
    .from(pageFollows)
    .innerJoin(users, eq(users.id, pageFollows.profileId))
    .orderBy(desc(pageFollows.createdAt), desc(pageFollows.profileId));
  const page = createPage(rows, limit, ({ followedAt, id }) => ({ time: followedAt, id }));
  return { ...page, items: page.items.map(toSocialProfile) };
}
