import {
  isMutualFollow,
  type CallOutcome,
  type Message,
  type SendMessageRequest,
} from '@niblick/domain';
import { and, eq, lte } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/client';
import { messages } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError, requireFound } from '../http/errors';
import { publishToUsers } from '../realtime/publish';
import { assertMutualFollow } from '../social/contact-rule';
import { getDisplayName } from '../social/profiles';
import { appendMessage, findMessage } from './message-queries';
import { getOtherMember } from './thread-members';
import { isUnreadBy, upsertThread } from './threads';

interface CallEntry {
  id: string;
  callerId: string;
  calleeId: string;
  outcome: CallOutcome;
  durationSeconds: number;
}

/** Stores and delivers a message. A repeated `id` returns the stored message and delivers nothing. */
export async function sendMessage(
  { db, pool, pushGateway }: Dependencies,
  senderId: string,
  threadId: string,
  { id, text }: SendMessageRequest,
): Promise<Message> {
  const recipient = await getOtherMember(db, senderId, threadId);
  if (isMutualFollow(recipient)) {
    const newMessage = await runTransaction(pool, (tx) =>
      appendMessage(tx, { id, threadId, senderId, recipientId: recipient.id, text }),
    );
    if (newMessage) {
      const displayName = await getDisplayName(db, senderId);
      await pushGateway.send(recipient.id, displayName, text, { type: 'thread', id: threadId });
      return newMessage;
    }
  }

  // A retry succeeds even if an unfollow has made the thread read-only since the first attempt.
  const storedMessage = await findMessage(db, threadId, id);
  if (storedMessage?.senderId === senderId) {
    return storedMessage;
  }
  assertMutualFollow(recipient);
  throw new ApiError(409, 'conflict', 'We couldn’t send that. Write it again.');
}

/**
 * Adds a finished call to the participants' thread, once per `id`, and returns the thread's ID.
 * `tx` must be a transaction.
 */
export async function insertCallEntry(tx: Database, entry: CallEntry): Promise<string> {
  const threadId = await upsertThread(tx, entry.callerId, entry.calleeId);
  await appendMessage(tx, {
    id: entry.id,
    threadId,
    senderId: entry.callerId,
    recipientId: entry.calleeId,
    callOutcome: entry.outcome,
    callDurationSeconds: entry.durationSeconds,
  });
  return threadId;
}

/** Marks the messages up to `messageId` as read, so that a later one stays unread. */
export async function markMessagesRead(
  db: Database,
  readerId: string,
  threadId: string,
  messageId: string,
): Promise<void> {
  const sender = await getOtherMember(db, readerId, threadId);
  const { sentAt } = requireFound(await findMessage(db, threadId, messageId));
  const readAt = new Date();
  const { rowCount } = await db
    .update(messages)
    .set({ readAt })
    .where(
      and(
        eq(messages.threadId, threadId),
        isUnreadBy(readerId),
        lte(messages.sentAt, new Date(sentAt)),
      ),
    );
  if (rowCount === 0) {
    return;
  }
  await publishToUsers(db, [readerId, sender.id], {
    type: 'message:read',
    threadId,
    readerId,
    lastSentAt: sentAt,
    readAt: readAt.toISOString(),
  });
}
