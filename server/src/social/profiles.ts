import type { ProfileSummary, Relationship, SocialProfile } from '@niblick/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { getAvatarUrl } from '../account/profile';
import { requireUserRow } from '../account/service';
import { defineStatement, type Database } from '../db/client';
import { users, type UserRow } from '../db/schema';
import { requireFound } from '../http/errors';
import { getHasFollowColumn, isUserVisibleTo, type UserId } from './visibility';

export const profileSummaryColumns = {
  id: users.id,
  displayName: users.displayName,
  friendId: users.friendId,
  avatarId: users.avatarId,
};

export type ProfileSummaryRow = Pick<UserRow, keyof typeof profileSummaryColumns>;
type SocialProfileColumns = typeof profileSummaryColumns & Record<keyof Relationship, SQL<boolean>>;

export function getSocialProfileColumns(viewerId: UserId): SocialProfileColumns {
  return {
    ...profileSummaryColumns,
    isFollowing: getHasFollowColumn(viewerId, users.id),
    isFollower: getHasFollowColumn(users.id, viewerId),
  };
}

const selectDisplayName = defineStatement((db) =>
  db
    .select({ displayName: users.displayName })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_display_name'),
);

export async function getDisplayName(db: Database, userId: string): Promise<string> {
  return requireUserRow(await selectDisplayName(db).execute({ userId })).displayName;
}

export function toProfileSummary(row: ProfileSummaryRow): ProfileSummary {
  const { id, displayName, friendId, avatarId } = row;
  return { id, displayName, friendId, avatarUrl: getAvatarUrl(avatarId) };
}

export function toSocialProfile(row: ProfileSummaryRow & Relationship): SocialProfile {
  return { ...toProfileSummary(row), isFollowing: row.isFollowing, isFollower: row.isFollower };
}

async function findVisibleProfiles(
  db: Database,
  viewerId: string,
  condition: SQL,
): Promise<SocialProfile[]> {
  const rows = await db
    .select(getSocialProfileColumns(viewerId))
    .from(users)
    .where(and(condition, isUserVisibleTo(viewerId)));
  return rows.map(toSocialProfile);
}

export function findProfilesByFriendId(
  db: Database,
  viewerId: string,
  friendId: string,
): Promise<SocialProfile[]> {
  return findVisibleProfiles(db, viewerId, eq(users.friendId, friendId));
}

/** Throws a 404 ApiError if the profile is missing or hidden from `viewerId`. */
export async function getVisibleProfile(
  db: Database,
  viewerId: string,
  profileId: string,
): Promise<SocialProfile> {
  const [profile] = await findVisibleProfiles(db, viewerId, eq(users.id, profileId));
  return requireFound(profile);
}
