import {
  getCallTopic,
  type CallTopic,
  type ClientEventOf,
  type ServerEventOf,
} from '@niblick/domain';
import { and, eq, or } from 'drizzle-orm';

import { getUser, lockUsers } from '../account/service';
import { runTransaction, type Database } from '../db/client';
import { callSessions, type CallSession } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import type { Connection } from '../realtime/connection-registry';
import { publishToConnection, publishToUsers } from '../realtime/publish';
import { assertCanContact } from '../social/contact-rule';
import { toProfileSummary } from '../social/profiles';
import { findSharedRecord } from '../social/shared-records';
import {
  findOpenCall,
  getConnectionId,
  getRole,
  hasParticipant,
  isParticipant,
  lockOpenCalls,
} from './call-queries';
import { announceMissedCalls, closeCall, type ClosedCall } from './end-call';

/** Returns null unless the record is the callee's and is shared with the caller. */
async function findTopic(db: Database, call: CallSession): Promise<CallTopic | null> {
  if (call.aboutRecordType === null || call.aboutRecordId === null) {
    return null;
  }
  const record = await findSharedRecord(
    db,
    call.callerId,
    call.aboutRecordType,
    call.aboutRecordId,
  );
  return record?.owner.id === call.calleeId ? getCallTopic(record) : null;
}

async function createRingEvent(
  db: Database,
  call: CallSession,
): Promise<ServerEventOf<'call:ring'>> {
  const caller = toProfileSummary(await getUser(db, call.callerId));
  return { type: 'call:ring', callId: call.id, caller, topic: await findTopic(db, call) };
}

async function insertCall(
  tx: Database,
  connection: Connection,
  { callId, calleeId, topic }: ClientEventOf<'call:ring'>,
): Promise<CallSession> {
  const [call] = await tx
    .insert(callSessions)
    .values({
      id: callId,
      callerId: connection.userId,
      callerConnectionId: connection.id,
      calleeId,
      aboutRecordId: topic?.id,
      aboutRecordType: topic?.type,
    })
    .onConflictDoNothing()
    .returning();
  if (!call) {
    throw new ApiError(409, 'conflict', 'We couldn’t start that call. Try again.');
  }
  return call;
}

/**
 * Closes an open call of a user who is placing a new one, for example after the app crashed.
 * Throws a 409 ApiError if another of the user's devices is in that call.
 */
function closeSupersededCall(
  tx: Database,
  call: CallSession,
  connection: Connection,
): Promise<ClosedCall> {
  const role = getRole(call, connection.userId);
  const connectionId = getConnectionId(call, role);
  if (connectionId !== null && connectionId !== connection.id) {
    throw new ApiError(409, 'conflict', 'You’re already on a call on another device.');
  }
  return closeCall(tx, call, role === 'callee' && call.state === 'ringing' ? 'busy' : 'failed');
}

export async function ringCall(
  dependencies: Dependencies,
  connection: Connection,
  event: ClientEventOf<'call:ring'>,
): Promise<void> {
  const { userId: callerId } = connection;
  const { calleeId } = event;
  const closedCalls: ClosedCall[] = [];

  await runTransaction(dependencies.pool, async (tx) => {
    await lockUsers(tx, [callerId, calleeId]);
    await assertCanContact(tx, callerId, calleeId);
    const openCalls = await lockOpenCalls(
      tx,
      or(hasParticipant(callerId), hasParticipant(calleeId)),
    );
    const ownCall = openCalls.find((call) => isParticipant(call, callerId));
    const isCalleeBusy = openCalls.some((call) => call !== ownCall);

    // Both users called at once. The earlier call stands, and this device answers it.
    if (ownCall?.state === 'ringing' && ownCall.callerId === calleeId) {
      await publishToConnection(tx, connection.id, await createRingEvent(tx, ownCall));
      return;
    }
    if (ownCall) {
      closedCalls.push(await closeSupersededCall(tx, ownCall, connection));
    }
    const call = await insertCall(tx, connection, event);
    if (isCalleeBusy) {
      closedCalls.push(await closeCall(tx, call, 'busy'));
    } else {
      await publishToUsers(tx, [calleeId], await createRingEvent(tx, call));
    }
  });
  await announceMissedCalls(dependencies, closedCalls);
}

/** Sends `connection` the call that is ringing for its user, if there is one. */
export async function replayRing(
  { db, pool }: Dependencies,
  connection: Connection,
): Promise<void> {
  const isRinging = and(
    eq(callSessions.calleeId, connection.userId),
    eq(callSessions.state, 'ringing'),
  );
  if (!(await findOpenCall(db, isRinging))) {
    return;
  }
  // The lock orders this event before the `call:end` of a concurrent cancellation.
  await runTransaction(pool, async (tx) => {
    for (const call of await lockOpenCalls(tx, isRinging)) {
      await publishToConnection(tx, connection.id, await createRingEvent(tx, call));
    }
  });
}
