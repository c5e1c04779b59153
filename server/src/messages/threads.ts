import assert from 'node:assert';

import type { Thread, UnreadTotals } from '@niblick/domain';
import { and, count, countDistinct, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { defineStatement, type Database } from '../db/client';
import { messages, threads, users } from '../db/schema';
import { requireFound } from '../http/errors';
import { assertCanContact } from '../social/contact-rule';
import { getSocialProfileColumns, toSocialProfile } from '../social/profiles';
import { isUserIdVisibleTo, type UserId } from '../social/visibility';
import { toMessage } from './message-queries';
import { isVisibleOtherMember } from './thread-members';

/**
 * PostgreSQL plans an unnamed statement for each viewer. A named one can keep the plan for an
 * average account, which reads and sorts every thread of a busy one.
 */
const UNNAMED_STATEMENT = '';

export const THREAD_LIST_ORDER = [desc(threads.lastMessageAt), desc(threads.id)];

const lastMessages = alias(messages, 'last_messages');

export function isUnreadBy(userId: UserId): SQL {
  return sql`(${messages.recipientId} = ${userId} and ${messages.readAt} is null)`;
}

/** `values` has `viewerId`, `limit` and the placeholders of the query's condition. */
export type ThreadQuery = (values: Record<string, unknown>) => Promise<Thread[]>;

/** Builds the SQL for the visible threads that match `condition`, in list order. */
export function prepareThreadQuery(db: Database, condition: SQL): ThreadQuery {
  const viewerId = sql.placeholder('viewerId');
  const statement = db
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
    .orderBy(...THREAD_LIST_ORDER)
    .limit(sql.placeholder('limit'))
    .prepare(UNNAMED_STATEMENT);

  return async (values) => {
    const rows = await statement.execute(values);
    return rows.map((row) => ({
      ...row,
      profile: toSocialProfile(row.profile),
      lastMessage: row.lastMessage && toMessage(row.lastMessage),
    }));
  };
}

const selectThread = defineStatement((db) =>
  prepareThreadQuery(db, eq(threads.id, sql.placeholder('threadId'))),
);

/** Throws a 404 ApiError if the thread is missing or hidden from `viewerId`. */
export async function getThread(db: Database, viewerId: string, threadId: string): Promise<Thread> {
  const [thread] = await selectThread(db)({ viewerId, threadId, limit: 1 });
  return requireFound(thread);
}

export async function getUnreadTotals(db: Database, viewerId: string): Promise<UnreadTotals> {
  const [totals] = await db
    .select({ messageCount: count(), threadCount: countDistinct(messages.threadId) })
    .from(messages)
    .where(and(isUnreadBy(viewerId), isUserIdVisibleTo(messages.senderId, viewerId)));
  assert(totals, 'an aggregate query must return 1 row');
  return totals;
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
