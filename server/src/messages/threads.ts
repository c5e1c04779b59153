import assert from 'node:assert';

import type { Page, Thread, ThreadsQuery, UnreadTotals } from '@niblick/domain';
import { and, count, desc, eq, exists, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { Database } from '../db/client';
import { messages, threads, users } from '../db/schema';
import { requireFound } from '../http/errors';
import { createPage, isBeforeCursor, type PageQuery } from '../http/pagination';
import { assertCanContact } from '../social/contact-rule';
import { getSocialProfileColumns, toSocialProfile } from '../social/profiles';
import { isUserVisibleTo } from '../social/visibility';
import { toMessage } from './message-queries';
import { isVisibleOtherMember } from './thread-members';

const lastMessages = alias(messages, 'last_messages');

export function isUnreadBy(userId: string): SQL {
  return sql`(${messages.recipientId} = ${userId} and ${messages.readAt} is null)`;
}

function hasMessage(condition: SQL): SQL {
  return exists(
    sql`(select 1 from ${messages} where ${messages.threadId} = ${threads.id} and ${condition})`,
  );
}

function getFilterCondition(viewerId: string, { filter, weekStart }: ThreadsQuery): SQL {
  switch (filter) {
    case 'all':
      return isNotNull(threads.lastMessageAt);
    case 'unread':
      return hasMessage(isUnreadBy(viewerId));
    case 'awaiting_reply':
      return sql`${threads.lastSenderId} <> ${viewerId}`;
    case 'this_week':
      return hasMessage(
        sql`${messages.recipientId} = ${viewerId} and ${messages.sentAt} >= ${weekStart}`,
      );
  }
}

async function findVisibleThreads(
  db: Database,
  viewerId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Thread[]> {
  const rows = await db
    .select({
      id: threads.id,
      profile: getSocialProfileColumns(viewerId),
      lastMessage: lastMessages,
      unreadCount: db.$count(
        messages,
        and(eq(messages.threadId, threads.id), isUnreadBy(viewerId)),
      ),
    })
    .from(threads)
    .innerJoin(users, isVisibleOtherMember(viewerId))
    .leftJoin(
      lastMessages,
      and(eq(lastMessages.threadId, threads.id), eq(lastMessages.sentAt, threads.lastMessageAt)),
    )
    .where(condition)
    .orderBy(desc(threads.lastMessageAt), desc(threads.id))
    .limit(limit);

  return rows.map((row) => ({
    ...row,
    profile: toSocialProfile(row.profile),
    lastMessage: row.lastMessage && toMessage(row.lastMessage),
  }));
}

/** Throws a 404 ApiError if the thread is missing or hidden from `viewerId`. */
export async function getThread(db: Database, viewerId: string, threadId: string): Promise<Thread> {
  const [thread] = await findVisibleThreads(db, viewerId, eq(threads.id, threadId), 1);
  return requireFound(thread);
}

/** Lists the threads that have a message and match `query.filter`. */
export async function listThreads(
  db: Database,
  viewerId: string,
  query: ThreadsQuery & PageQuery,
): Promise<Page<Thread>> {
  const condition = and(
    getFilterCondition(viewerId, query),
    isBeforeCursor(threads.lastMessageAt, threads.id, query.cursor),
  );
  const visibleThreads = await findVisibleThreads(db, viewerId, condition, query.limit + 1);
  return createPage(visibleThreads, query.limit, ({ lastMessage, id }) => {
    assert(lastMessage, `listed thread ${id} must have a lastMessage`);
    return { time: new Date(lastMessage.sentAt), id };
  });
}

export async function getUnreadTotals(db: Database, viewerId: string): Promise<UnreadTotals> {
  const unreadThreads = await db
    .select({ messageCount: count() })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(isUnreadBy(viewerId), isUserVisibleTo(viewerId)))
    .groupBy(messages.threadId);
  return {
    messageCount: unreadThreads.reduce((sum, thread) => sum + thread.messageCount, 0),
    threadCount: unreadThreads.length,
  };
}

/** Returns the ID of the two users' thread, which it creates if needed. Checks no permission. */
export async function upsertThread(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<string> {
  const members =
    userId < otherUserId
      ? { firstMemberId: userId, secondMemberId: otherUserId }
      : { firstMemberId: otherUserId, secondMemberId: userId };
  const [thread] = await db
    .insert(threads)
    .values(members)
    .onConflictDoUpdate({ target: [threads.firstMemberId, threads.secondMemberId], set: members })
    .returning({ id: threads.id });
  return requireFound(thread).id;
}

export async function openThread(
  db: Database,
  viewerId: string,
  profileId: string,
): Promise<Thread> {
  await assertCanContact(db, viewerId, profileId);
  return getThread(db, viewerId, await upsertThread(db, viewerId, profileId));
}
