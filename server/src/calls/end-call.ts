import { randomUUID } from 'node:crypto';

import type { CallEndReason, CallOutcome, ClientEventOf } from '@niblick/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';

import { lockUsers } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { callSessions, type CallSession } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { requireFound } from '../http/errors';
import { insertCallEntry } from '../messages/service';
import type { Connection } from '../realtime/connection-registry';
import { publishToUsers } from '../realtime/publish';
import { getDisplayName } from '../social/profiles';
import { findOpenCall, hasParticipant, lockCall, lockOpenCalls } from './call-queries';

export interface ClosedCall {
  call: CallSession;
  outcome: CallOutcome;
  threadId: string;
}

function getOutcome(call: CallSession, reason: CallEndReason): CallOutcome {
  if (call.state === 'active') {
    return 'ended';
  }
  return reason === 'declined' ? 'declined' : 'missed';
}

/** A failure is detected late, so a failed call lasts until both sides were last seen. */
function getDurationSeconds(reason: CallEndReason): SQL<number> {
  const { acceptedAt, callerSeenAt, calleeSeenAt } = callSessions;
  const endTime = reason === 'failed' ? sql`least(${callerSeenAt}, ${calleeSeenAt})` : sql`now()`;
  // `greatest` ignores the null of a call that was never accepted.
  return sql<number>`greatest(0, extract(epoch from ${endTime} - ${acceptedAt}))::int`;
}

/** Ends an open `call` that `tx` has locked, tells both users and adds it to their thread. */
export async function closeCall(
  tx: Database,
  call: CallSession,
  reason: CallEndReason,
): Promise<ClosedCall> {
  const { id, callerId, calleeId } = call;
  const outcome = getOutcome(call, reason);
  const [row] = await tx
    .update(callSessions)
    .set({
      state: outcome === 'missed' ? 'missed' : 'ended',
      endReason: reason,
      endedAt: sql`now()`,
    })
    .where(eq(callSessions.id, id))
    .returning({ durationSeconds: getDurationSeconds(reason) });
  const { durationSeconds } = requireFound(row);
  await publishToUsers(tx, [callerId, calleeId], { type: 'call:end', callId: id, reason });
  // The client chose the call's ID, so that ID may already belong to a message.
  const entry = { id: randomUUID(), callerId, calleeId, outcome, durationSeconds };
  const threadId = await insertCallEntry(tx, entry);
  return { call, outcome, threadId };
}

async function closeOpenCalls(
  tx: Database,
  condition: SQL | undefined,
  reason: CallEndReason,
): Promise<ClosedCall[]> {
  const closedCalls: ClosedCall[] = [];
  for (const call of await lockOpenCalls(tx, condition)) {
    closedCalls.push(await closeCall(tx, call, reason));
  }
  return closedCalls;
}

/** A push cannot be rolled back, so this runs after the transaction that closed the calls. */
export async function announceMissedCalls(
  { db, pushGateway }: Dependencies,
  closedCalls: ClosedCall[],
): Promise<void> {
  for (const { call, threadId } of closedCalls.filter(({ outcome }) => outcome === 'missed')) {
    const displayName = await getDisplayName(db, call.callerId);
    await pushGateway.send(call.calleeId, displayName, 'Missed video call', {
      type: 'thread',
      id: threadId,
    });
  }
}

/** Ends a call for one of its participants. Does nothing if the call has already ended. */
export async function endCall(
  dependencies: Dependencies,
  { userId }: Connection,
  { callId, reason }: ClientEventOf<'call:end'>,
): Promise<void> {
  const closedCalls = await runTransaction(dependencies.pool, async (tx) => {
    const call = await lockCall(tx, userId, callId);
    // A decline from one device must not end a call that another device has just answered.
    const canDecline = call.state === 'ringing' && call.calleeId === userId;
    if (call.endedAt !== null || (reason === 'declined' && !canDecline)) {
      return [];
    }
    return [await closeCall(tx, call, reason)];
  });
  await announceMissedCalls(dependencies, closedCalls);
}

export async function endExpiredCalls(
  dependencies: Dependencies,
  isExpired: SQL,
  reason: CallEndReason,
): Promise<void> {
  const { db, pool } = dependencies;
  if (await findOpenCall(db, isExpired)) {
    const closedCalls = await runTransaction(pool, (tx) => closeOpenCalls(tx, isExpired, reason));
    await announceMissedCalls(dependencies, closedCalls);
  }
}

/**
 * Ends the call of `userId` with `otherUserId`, or with anyone if that is null. The reason is an
 * ordinary hang-up and no push is sent, so that nothing reveals a block.
 */
export async function endCallsBetween(
  { pool }: Dependencies,
  userId: string,
  otherUserId: string | null,
): Promise<void> {
  const userIds = otherUserId === null ? [userId] : [userId, otherUserId];
  await runTransaction(pool, async (tx) => {
    // Waits for a concurrent `call:ring` that passed its contact check before the change.
    await lockUsers(tx, userIds);
    await closeOpenCalls(tx, and(...userIds.map(hasParticipant)), 'hung_up');
  });
}
