import { getNextTimestamp, EPOCH_TIMESTAMP, type Message, type Page } from '@niblick/domain';
import { and, desc, eq, lt } from 'drizzle-orm';

import type { Database } from '../db/client';
import { messages, threads, type MessageRow } from '../db/schema';
import { requireFound } from '../http/errors';
import { createPage, type PageQuery } from '../http/pagination';
import { publishToUsers } from '../realtime/publish';

type NewMessage = Omit<typeof messages.$inferInsert, 'sentAt'>;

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
 */
export async function appendMessage(
  tx: Database,
  newMessage: NewMessage,
  now: Date = new Date(),
): Promise<Message | undefined> {
  const { threadId, senderId, recipientId } = newMessage;
  const [thread] = await tx.select().from(threads).where(eq(threads.id, threadId)).for('update');
  const { lastMessageAt, lastSenderId } = requireFound(thread);
  const previousTimestamp = lastMessageAt?.toISOString() ?? EPOCH_TIMESTAMP;
  const sentAt = new Date(getNextTimestamp(previousTimestamp, now));

  const [row] = await tx
    .insert(messages)
    .values({ ...newMessage, sentAt })
    .onConflictDoNothing({ target: messages.id })
    .returning();
  if (!row) {
    return undefined;
  }
  const isAwaitingReply = row.readAt === null;
  await tx
    .update(threads)
    .set({ lastMessageAt: sentAt, lastSenderId: isAwaitingReply ? senderId : lastSenderId })
    .where(eq(threads.id, threadId));

  const message = toMessage(row);
  await publishToUsers(tx, [senderId, recipientId], { type: 'message:new', message });
  return message;
}
