import { CALL_OUTCOMES } from '@niblick/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { timestampColumn } from './columns';
import { users } from './users';

export const callOutcome = pgEnum('call_outcome', CALL_OUTCOMES);

/** The member IDs are sorted, so that a pair of users has one thread. */
export const threads = pgTable(
  'threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    firstMemberId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    secondMemberId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The `sentAt` of the newest message. */
    lastMessageAt: timestampColumn(),
    /** Who wrote last. A missed call counts as a message; an answered or declined one does not. */
    lastSenderId: uuid(),
  },
  (table) => [
    uniqueIndex().on(table.firstMemberId, table.secondMemberId),
    index('threads_first_member_list_index').on(table.firstMemberId, table.lastMessageAt, table.id),
    index('threads_second_member_list_index').on(
      table.secondMemberId,
      table.lastMessageAt,
      table.id,
    ),
    check('threads_members_sorted', sql`${table.firstMemberId} < ${table.secondMemberId}`),
  ],
);

/** Text messages and call entries. Deleting either member deletes them through the thread. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    senderId: uuid().notNull(),
    recipientId: uuid().notNull(),
    text: text().notNull().default(''),
    /** Set by a moderator. */
    hidden: boolean().notNull().default(false),
    /** Null for a text message. */
    callOutcome: callOutcome(),
    callDurationSeconds: integer().notNull().default(0),
    sentAt: timestampColumn().notNull(),
    readAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex().on(table.threadId, table.sentAt),
    index('messages_unread_index')
      .on(table.recipientId, table.threadId, table.senderId)
      .where(sql`${table.readAt} is null`),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
