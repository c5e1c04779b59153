import { exists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks, boardPosts, follows, records, users } from '../db/schema';

// Who may see what, as SQL conditions. Every social query filters with these, so that hidden and
// missing rows are indistinguishable.

/** A value, a column, or the placeholder of a prepared statement. */
export type UserId = string | SQLWrapper;

export function hasFollow(followerId: UserId, followeeId: UserId): SQL<boolean> {
  return exists(sql`(select 1 from ${follows}
    where ${follows.followerId} = ${followerId} and ${follows.followeeId} = ${followeeId})`).mapWith(
    Boolean,
  );
}

/** PostgreSQL reads the subquery of NOT IN once, where NOT EXISTS would search it for each row. */
function hasNoBlock(userId: UserId, viewerId: UserId): SQL {
  return sql`${userId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId})`;
}

/** A user is visible unless they are suspended or there is a block in either direction. */
export function isUserVisibleTo(viewerId: UserId): SQL {
  return sql`(${users.suspendedAt} is null and ${hasNoBlock(users.id, viewerId)})`;
}

/** `isUserVisibleTo` without a join to `users`. It reads only the index of suspended users. */
export function isUserIdVisibleTo(userId: UserId, viewerId: UserId): SQL {
  return sql`(${hasNoBlock(userId, viewerId)} and not exists (
    select 1 from ${users} where ${users.id} = ${userId} and ${users.suspendedAt} is not null))`;
}

/** The query must join the record's owner as `users`. */
export function isRecordSharedWith(viewerId: string): SQL {
  return sql`(${records.reviewStatus} = 'approved' and ${isUserVisibleTo(viewerId)})`;
}

/** An owner has the board until the record is deleted. The query must join the owner as `users`. */
export function isBoardVisibleTo(viewerId: string): SQL {
  return sql`(${isRecordSharedWith(viewerId)}
    or (${records.ownerId} = ${viewerId} and ${records.change} ->> 'deletedAt' is null))`;
}

/**
 * Applies within a visible board. Nobody sees a post that the board's owner cannot see and remove.
 * The query must join the post's author as `users`.
 */
export function isPostVisibleTo(viewerId: string, ownerId: UserId): SQL {
  return sql`(not ${boardPosts.hidden}
    and ${isUserVisibleTo(viewerId)} and ${isUserVisibleTo(ownerId)})`;
}
