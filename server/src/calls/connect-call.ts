import type { ClientEventOf } from '@niblick/domain';
import { and, eq, or, sql } from 'drizzle-orm';

import { runTransaction, type Database } from '../db/client';
import { callSessions, type CallSession } from '../db/schema';
import type { Dependencies } from '../dependencies';
import { createNotFoundError, requireFound } from '../http/errors';
import type { Connection } from '../realtime/connection-registry';
import { publishToConnection, publishToUsers } from '../realtime/publish';
import type { Settings } from '../settings';
import { bindConnection, findOpenCall, getConnectionId, lockCall } from './call-queries';
import { createIceConfiguration } from './ice-configuration';

/** Gives each of the call's two sockets new relay credentials, which starts a negotiation. */
async function publishAccept(tx: Database, settings: Settings, call: CallSession): Promise<void> {
  for (const role of ['callee', 'caller'] as const) {
    const connectionId = getConnectionId(call, role);
    if (connectionId !== null) {
      await publishToConnection(tx, connectionId, {
        type: 'call:accept',
        callId: call.id,
        iceConfiguration: createIceConfiguration(settings, `${call.roomName}-${role}`, new Date()),
      });
    }
  }
}

export function acceptCall(
  { pool, settings }: Dependencies,
  connection: Connection,
  callId: string,
): Promise<void> {
  return runTransaction(pool, async (tx) => {
    const call = await lockCall(tx, connection.userId, callId);
    if (call.calleeId !== connection.userId) {
      throw createNotFoundError();
    }
    if (call.endReason !== null) {
      connection.send({ type: 'call:end', callId, reason: call.endReason });
      return;
    }
    if (call.state === 'ringing') {
      await tx
        .update(callSessions)
        .set({ state: 'active', acceptedAt: sql`now()` })
        .where(eq(callSessions.id, callId));
      await publishAccept(tx, settings, await bindConnection(tx, call, connection));
    }
    await publishToUsers(tx, [call.calleeId], { type: 'call:answered', callId });
  });
}

export function resumeCall(
  { pool, settings }: Dependencies,
  connection: Connection,
  callId: string,
): Promise<void> {
  return runTransaction(pool, async (tx) => {
    const call = await lockCall(tx, connection.userId, callId);
    if (call.endReason !== null) {
      connection.send({ type: 'call:end', callId, reason: call.endReason });
    } else if (call.state === 'active') {
      await publishAccept(tx, settings, await bindConnection(tx, call, connection));
    } else if (call.callerId === connection.userId) {
      await bindConnection(tx, call, connection);
    } else {
      throw createNotFoundError();
    }
  });
}

/** Forwards a signal from one socket of an active call to the other. */
export async function relaySignal(
  db: Database,
  connection: Connection,
  event: ClientEventOf<'call:signal'>,
): Promise<void> {
  const isActiveCall = and(eq(callSessions.id, event.callId), eq(callSessions.state, 'active'));
  const isBound = or(
    eq(callSessions.callerConnectionId, connection.id),
    eq(callSessions.calleeConnectionId, connection.id),
  );
  const call = requireFound(await findOpenCall(db, and(isActiveCall, isBound)));
  const peerRole = call.callerId === connection.userId ? 'callee' : 'caller';
  const peerConnectionId = getConnectionId(call, peerRole);
  // A peer with no socket misses the signal, and negotiates again when it resumes.
  if (peerConnectionId !== null) {
    await publishToConnection(db, peerConnectionId, event);
  }
}
