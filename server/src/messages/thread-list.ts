import assert from 'node:assert';

import type { Page, Thread, ThreadFilter, ThreadsQuery } from '@niblick/domain';
import { and, eq, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client';
import { messages, threads } from '../db/schema';
import { createPage, type PageQuery } from '../http/pagination';
import { isUserIdVisibleTo } from '../social/visibility';
import { isUnreadBy, prepareThreadQuery, THREAD_LIST_ORDER, type ThreadQuery } from './threads';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const PLACEHOLDERS = {
  viewerId: sql.placeholder('viewerId'),
  weekStart: sql.placeholder('weekStart'),
  cursorTime: sql.placeholder('cursorTime'),
  cursorId: sql.placeholder('cursorId'),
  limit: sql.placeholder('limit'),
};

/**
 * A scalar subquery runs for one thread at a time, so a scan in list order stops at a full page.
 * PostgreSQL turns EXISTS into a join, which matches all of the viewer's threads and then sorts.
 */
function hasMessage(condition: SQL): SQL {
  return sql`(select 1 from ${messages}
    where ${messages.threadId} = ${threads.id} and ${condition} limit 1) is not null`;
}

function getFilterCondition(filter: ThreadFilter): SQL | undefined {
  const { viewerId, weekStart } = PLACEHOLDERS;
  switch (filter) {
    case 'all':
      return undefined;
    case 'unread':
      return hasMessage(isUnreadBy(viewerId));
    case 'awaiting_reply':
      return sql`${threads.lastSenderId} <> ${viewerId}`;
    case 'this_week':
      return and(
        // Implied by the second condition. It ends the index scan at the start of the week.
        sql`${threads.lastMessageAt} >= ${weekStart}`,
        hasMessage(
          sql`${messages.recipientId} = ${viewerId} and ${messages.sentAt} >= ${weekStart}`,
        ),
      );
  }
}

/**
 * The viewer is the first member of some threads and the second of the others. Each side has an index
 * in list order, so the statement reads one page of IDs from each, and joins only those threads.
 */
function prepareThreadPage(db: Database, filter: ThreadFilter): ThreadQuery {
  const { viewerId, cursorTime, cursorId, limit } = PLACEHOLDERS;

  function selectThreadIds(viewerColumn: Column, otherMemberColumn: Column): SQLWrapper {
    return db
      .select({ id: threads.id })
      .from(threads)
      .where(
        and(
          eq(viewerColumn, viewerId),
          // Also omits a thread with no message, whose `lastMessageAt` is null.
          sql`(${threads.lastMessageAt}, ${threads.id}) < (${cursorTime}, ${cursorId})`,
          getFilterCondition(filter),
          isUserIdVisibleTo(otherMemberColumn, viewerId),
        ),
      )
      .orderBy(...THREAD_LIST_ORDER)
      .limit(limit);
  }

  const firstSideIds = selectThreadIds(threads.firstMemberId, threads.secondMemberId);
  const secondSideIds = selectThreadIds(threads.secondMemberId, threads.firstMemberId);
  return prepareThreadQuery(db, sql`${threads.id} in (${firstSideIds} union all ${secondSideIds})`);
}

const selectThreadPageByFilter = defineStatement((db) => ({
  all: prepareThreadPage(db, 'all'),
  unread: prepareThreadPage(db, 'unread'),
  awaiting_reply: prepareThreadPage(db, 'awaiting_reply'),
  this_week: prepareThreadPage(db, 'this_week'),
}));

/** Lists the threads that have a message and match `filter`. */
export async function listThreads(
  db: Database,
  viewerId: string,
  { filter, weekStart, cursor, limit }: ThreadsQuery & PageQuery,
): Promise<Page<Thread>> {
  const selectPage = selectThreadPageByFilter(db)[filter];
  const visibleThreads = await selectPage({
    viewerId,
    weekStart,
    cursorTime: cursor?.time.toISOString() ?? 'infinity',
    cursorId: cursor?.id ?? NIL_UUID,
    limit: limit + 1,
  });
  return createPage(visibleThreads, limit, ({ lastMessage, id }) => {
    assert(lastMessage, `listed thread ${id} must have a lastMessage`);
    return { time: new Date(lastMessage.sentAt), id };
  });
}
