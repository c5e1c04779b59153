import { CALL_CONNECT_TIMEOUT_MS, RING_TIMEOUT_MS, type CallRole } from '@niblick/domain';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '../db/client';
import { callSessions, type CallSession } from '../db/schema';
import { requireFound } from '../http/errors';
import type { Connection } from '../realtime/connection-registry';

const SEEN_AT_RENEWAL_INTERVAL_MS = 5000;

const FIELDS_BY_ROLE = {
  caller: { connectionId: 'callerConnectionId', seenAt: 'callerSeenAt' },
  callee: { connectionId: 'calleeConnectionId', seenAt: 'calleeSeenAt' },
} as const;

/** Every deadline uses the database's clock, which all instances share. */
function isOlderThan(column: Column, ageMs: number): SQL {
  return sql`${column} < now() - ${ageMs} * interval '1 millisecond'`;
}

const isOpen = isNull(callSessions.endedAt);

export const isUnanswered = sql`(${callSessions.state} = 'ringing'
  and ${isOlderThan(callSessions.createdAt, RING_TIMEOUT_MS)})`;

export const isAbandoned = sql`(${callSessions.state} = 'active'
  and (${isOlderThan(callSessions.callerSeenAt, CALL_CONNECT_TIMEOUT_MS)}
    or ${isOlderThan(callSessions.calleeSeenAt, CALL_CONNECT_TIMEOUT_MS)}))`;

export function hasParticipant(userId: string): SQL {
  return sql`(${callSessions.callerId} = ${userId} or ${callSessions.calleeId} = ${userId})`;
}

export function isParticipant(call: CallSession, userId: string): boolean {
  return call.callerId === userId || call.calleeId === userId;
}

export function getRole(call: CallSession, participantId: string): CallRole {
  return call.callerId === participantId ? 'caller' : 'callee';
}

export function getConnectionId(call: CallSession, role: CallRole): string | null {
  return call[FIELDS_BY_ROLE[role].connectionId];
}

/** Locks a call until `tx` ends. Throws a 404 ApiError unless `userId` is a participant. */
export async function lockCall(tx: Database, userId: string, callId: string): Promise<CallSession> {
  const [call] = await tx
    .select()
    .from(callSessions)
    .where(and(eq(callSessions.id, callId), hasParticipant(userId)))
    .for('update');
  return requireFound(call);
}

export function lockOpenCalls(tx: Database, condition: SQL | undefined): Promise<CallSession[]> {
  return tx
    .select()
    .from(callSessions)
    .where(and(isOpen, condition))
    .orderBy(callSessions.id)
    .for('update');
}

export async function findOpenCall(
  db: Database,
  condition: SQL | undefined,
): Promise<CallSession | undefined> {
  const [call] = await db.select().from(callSessions).where(and(isOpen, condition)).limit(1);
  return call;
}

/** Makes `connection` the socket of its user's side of `call`, and returns the updated call. */
export async function bindConnection(
  tx: Database,
  call: CallSession,
  connection: Connection,
): Promise<CallSession> {
  const fields = FIELDS_BY_ROLE[getRole(call, connection.userId)];
  const [boundCall] = await tx
    .update(callSessions)
    .set({ [fields.connectionId]: connection.id, [fields.seenAt]: sql`now()` })
    .where(eq(callSessions.id, call.id))
    .returning();
  return requireFound(boundCall);
}

export async function unbindConnection(db: Database, connectionId: string): Promise<void> {
  for (const fields of Object.values(FIELDS_BY_ROLE)) {
    await db
      .update(callSessions)
      .set({ [fields.connectionId]: null, [fields.seenAt]: sql`now()` })
      .where(and(isOpen, eq(callSessions[fields.connectionId], connectionId)));
  }
}

export async function markConnectionsSeen(db: Database, connectionIds: string[]): Promise<void> {
  if (connectionIds.length === 0) {
    return;
  }
  for (const fields of Object.values(FIELDS_BY_ROLE)) {
    const isHeld = sql`${callSessions[fields.connectionId]} = any(${sql.param(connectionIds)})`;
    const isDue = isOlderThan(callSessions[fields.seenAt], SEEN_AT_RENEWAL_INTERVAL_MS);
    await db
      .update(callSessions)
      .set({ [fields.seenAt]: sql`now()` })
      .where(and(isOpen, isHeld, isDue));
  }
}
