import { exists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { blocks, boardPosts, follows, records, users } from '../db/schema';

// Who may see what, as SQL conditions. Every social query filters with these, so that hidden and
// missing rows are indistinguishable.

/** A value, a column, or the placeholder of a prepared statement. */
export type UserId = string | SQLWrapper;

function selectFollow(followerId: UserId, followeeId: UserId): SQL {
  return sql`(select true from ${follows}
    where ${follows.followerId} = ${followerId} and ${follows.followeeId} = ${followeeId})`;
}

export function hasFollow(followerId: UserId, followeeId: UserId): SQL {
  return exists(selectFollow(followerId, followeeId));
}

/** `hasFollow` for a select list, where PostgreSQL may read all of a user's follows for EXISTS. */
export function getHasFollowColumn(followerId: UserId, followeeId: UserId): SQL<boolean> {
  return sql`coalesce(${selectFollow(followerId, followeeId)}, false)`.mapWith(Boolean);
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
 * A count applies this to every post, so each subquery is one that PostgreSQL reads once.
 */
export function isPostVisibleTo(viewerId: string, ownerId: UserId): SQL {
  const { authorId } = boardPosts;
  return sql`(not ${boardPosts.hidden}
    and ${hasNoBlock(authorId, viewerId)} and ${hasNoBlock(authorId, ownerId)}
    and ${authorId} not in (select ${users.id} from ${users} where ${users.suspendedAt} is not null))`;
}
