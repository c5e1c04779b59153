import { getNextTimestamp, EPOCH_TIMESTAMP, type Message, type Page } from '@niblick/domain';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import { defineStatement, type Database } from '../db/client';
import { messages, threads, type MessageRow } from '../db/schema';
import { requireFound } from '../http/errors';
import { createPage, type PageQuery } from '../http/pagination';
import { publishToUsers } from '../realtime/publish';

type NewMessage = Omit<typeof messages.$inferInsert, 'sentAt' | 'readAt' | 'hidden'>;

const isThread = eq(threads.id, sql.placeholder('threadId'));

const lockThread = defineStatement((db) =>
  db.select().from(threads).where(isThread).for('update').prepare('lock_thread'),
);

const updateLastMessage = defineStatement((db) =>
  db
    .update(threads)
    .set({
      lastMessageAt: sql.placeholder('sentAt').getSQL(),
      lastSenderId: sql.placeholder('senderId').getSQL(),
    })
    .where(isThread)
    .prepare('update_last_message'),
);

const insertMessage = defineStatement((db) =>
  db
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      threadId: sql.placeholder('threadId'),
      senderId: sql.placeholder('senderId'),
      recipientId: sql.placeholder('recipientId'),
      text: sql.placeholder('text'),
      callOutcome: sql.placeholder('callOutcome'),
      callDurationSeconds: sql.placeholder('callDurationSeconds'),
      // As SQL, a placeholder takes an ISO string or null and bypasses the column's Date encoder.
      sentAt: sql.placeholder('sentAt').getSQL(),
      readAt: sql.placeholder('readAt').getSQL(),
    })
    .onConflictDoNothing({ target: messages.id })
    .returning()
    .prepare('insert_message'),
);

export function toMessage(row: MessageRow): Message {
  const { id, threadId, senderId, hidden, callOutcome } = row;
  const fields = {
    id,
    threadId,
    senderId,
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
  return callOutcome === null
    ? { ...fields, kind: 'text', text: hidden ? '' : row.text, hidden }
    : { ...fields, kind: 'call', outcome: callOutcome, durationSeconds: row.callDurationSeconds };
}

export async function findMessage(
  db: Database,
  threadId: string,
  messageId: string,
): Promise<Message | undefined> {
  const [row] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.id, messageId), eq(messages.threadId, threadId)));
  return row && toMessage(row);
}

export async function listMessages(
  db: Database,
  threadId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const rows = await db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), cursor && lt(messages.sentAt, cursor.time)))
    .orderBy(desc(messages.sentAt))
    .limit(limit + 1);
  const page = createPage(rows, limit, ({ sentAt, id }) => ({ time: sentAt, id }));
  return { ...page, items: page.items.map(toMessage) };
}

/**
 * Appends `newMessage` to its thread and publishes it to both members, or returns undefined if its
 * ID exists. The thread stays locked until `tx` ends, so messages commit in the order of `sentAt`.
 * An answered or declined call is stored as read.
 */
export async function appendMessage(
  tx: Database,
  newMessage: NewMessage,
  now: Date = new Date(),
): Promise<Message | undefined> {
  const { threadId, senderId, recipientId } = newMessage;
  const { text = '', callOutcome = null, callDurationSeconds = 0 } = newMessage;
  const isUnread = callOutcome === null || callOutcome === 'missed';

  const [thread] = await lockThread(tx).execute({ threadId });
  const { lastMessageAt, lastSenderId } = requireFound(thread);
  const sentAt = getNextTimestamp(lastMessageAt?.toISOString() ?? EPOCH_TIMESTAMP, now);
  const readAt = isUnread ? null : sentAt;

  const [row] = await insertMessage(tx).execute({
    ...newMessage,
    text,
    callOutcome,
    callDurationSeconds,
    sentAt,
    readAt,
  });
  if (!row) {
    return undefined;
  }
  await updateLastMessage(tx).execute({
    threadId,
    sentAt,
    senderId: isUnread ? senderId : lastSenderId,
  });

  const message = toMessage(row);
  await publishToUsers(tx, [senderId, recipientId], { type: 'message:new', message });
  return message;
}
