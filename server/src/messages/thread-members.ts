import type { SocialProfile } from '@niblick/domain';
import { eq, sql, type SQL } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client';
import { threads, users } from '../db/schema';
import { requireFound } from '../http/errors';
import { getSocialProfileColumns, toSocialProfile } from '../social/profiles';
import { isUserVisibleTo, type UserId } from '../social/visibility';

/** Joins a thread of `viewerId` to its other member. A thread is visible while that member is. */
export function isVisibleOtherMember(viewerId: UserId): SQL {
  const { firstMemberId, secondMemberId } = threads;
  return sql`(${viewerId} in (${firstMemberId}, ${secondMemberId})
    and ${users.id} = case ${firstMemberId} when ${viewerId} then ${secondMemberId}
      else ${firstMemberId} end
    and ${isUserVisibleTo(viewerId)})`;
}

const selectOtherMember = defineStatement((db) =>
  db
    .select(getSocialProfileColumns(sql.placeholder('viewerId')))
    .from(threads)
    .innerJoin(users, isVisibleOtherMember(sql.placeholder('viewerId')))
    .where(eq(threads.id, sql.placeholder('threadId')))
    .prepare('select_other_member'),
);

/** Throws a 404 ApiError if the thread is missing or hidden from `viewerId`. */
export async function getOtherMember(
  db: Database,
  viewerId: string,
  threadId: string,
): Promise<SocialProfile> {
  const [row] = await selectOtherMember(db).execute({ viewerId, threadId });
  return toSocialProfile(requireFound(row));
}

export async function assertThreadVisible(
  db: Database,
  viewerId: string,
  threadId: string,
): Promise<void> {
  await getOtherMember(db, viewerId, threadId);
}
