import { randomUUID } from 'node:crypto';

import type { BoardPage, BoardPost, CreatePostRequest, SharedRecordKey } from '@niblick/domain';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../db/client';
import { boardPosts, records, users } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError, requireFound } from '../http/errors';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { publishToUsers } from '../realtime/publish';
import { profileSummaryColumns, toProfileSummary } from './profiles';
import { isBoardVisibleTo, isPostVisibleTo } from './visibility';

/** A record's message board, as `viewerId` may see it. */
export interface Board {
  record: SharedRecordKey;
  ownerId: string;
  viewerId: string;
  postCount: number;
}

/** Throws a 404 ApiError if the board is missing or hidden from `viewerId`. */
export async function getBoard(
  db: Database,
  viewerId: string,
  { type, id }: SharedRecordKey,
): Promise<Board> {
  const [row] = await db
    .select({ ownerId: records.ownerId, postCount: getPostCountColumn(viewerId) })
    .from(records)
    .innerJoin(users, eq(users.id, records.ownerId))
    .where(and(eq(records.id, id), eq(records.type, type), isBoardVisibleTo(viewerId)));
  return { ...requireFound(row), record: { type, id }, viewerId };
}

/** Returns a subquery for the number of posts that `viewerId` sees on the outer query's record. */
export function getPostCountColumn(viewerId: string): SQL<number> {
  const isCounted = and(
    eq(boardPosts.recordId, records.id),
    isPostVisibleTo(viewerId, records.ownerId),
  );
  return sql`(select count(*) from ${boardPosts} where ${isCounted})`.mapWith(Number);
}

async function findPosts(
  db: Database,
  { record, ownerId, viewerId }: Board,
  condition: SQL | undefined,
  limit: number,
): Promise<BoardPost[]> {
  // With the join inside the limit, PostgreSQL would join and sort the whole board for each page.
  const posts = db
    .select()
    .from(boardPosts)
    .where(and(eq(boardPosts.recordId, record.id), condition, isPostVisibleTo(viewerId, ownerId)))
    .orderBy(desc(boardPosts.createdAt), desc(boardPosts.id))
    .limit(limit)
    .as('posts');
  const rows = await db
    .select({
      post: { id: posts.id, text: posts.text, createdAt: posts.createdAt },
      author: profileSummaryColumns,
    })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .orderBy(desc(posts.createdAt), desc(posts.id));
  return rows.map(({ post, author }) => ({
    id: post.id,
    author: toProfileSummary(author),
    text: post.text,
    createdAt: post.createdAt.toISOString(),
    canRemove: viewerId === author.id || viewerId === ownerId,
  }));
}

export async function listPosts(
  db: Database,
  board: Board,
  { cursor, limit }: PageQuery,
): Promise<BoardPage> {
  const isOnPage = isBeforeCursor(boardPosts.createdAt, boardPosts.id, cursor);
  const posts = await findPosts(db, board, isOnPage, limit + 1);
  return {
    ...createPage(posts, limit, ({ createdAt, id }) => ({ time: new Date(createdAt), id })),
    postCount: board.postCount,
  };
}

/** Adds the viewer's post and alerts the owner. A repeated `id` returns the existing post. */
export async function createPost(
  { db, pushGateway }: Dependencies,
  board: Board,
  { id = randomUUID(), text }: CreatePostRequest,
): Promise<BoardPost> {
  const { record, ownerId, viewerId } = board;
  const { rowCount } = await db
    .insert(boardPosts)
    .values({ id, recordId: record.id, authorId: viewerId, text })
    .onConflictDoNothing();
  const [post] = await findPosts(db, board, eq(boardPosts.id, id), 1);
  if (post?.author.id !== viewerId) {
    throw new ApiError(409, 'conflict', 'We couldn’t post that. Write it again.');
  }
  if (rowCount === 1 && viewerId !== ownerId) {
    await publishToUsers(db, [ownerId], { type: 'board:changed', record });
    await pushGateway.send(ownerId, `${post.author.displayName} commented`, text, record);
  }
  return post;
}

export async function deletePost(db: Database, board: Board, postId: string): Promise<void> {
  const [post] = await findPosts(db, board, eq(boardPosts.id, postId), 1);
  if (!requireFound(post).canRemove) {
    throw new ApiError(403, 'forbidden', 'Only its author or the record’s owner can remove this.');
  }
  await db.delete(boardPosts).where(eq(boardPosts.id, postId));
  await publishToUsers(db, [board.ownerId], { type: 'board:changed', record: board.record });
}
