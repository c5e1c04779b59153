import { randomUUID } from 'node:crypto';

import type { SharedRecordKey } from '@niblick/domain';
import { eq } from 'drizzle-orm';

import { callSessions, type CallSession } from '../../src/db/schema';
import {
  connectSocket,
  createMutualFollowers,
  createTestUser,
  followEachOther,
  type TestServer,
  type TestSocket,
  type TestUser,
} from '../support';

export const OFFER = { type: 'offer', offerNumber: 1, sdp: 'v=0' } as const;

/** Sends `call:ring` and returns the new call's ID. */
export function sendRing(socket: TestSocket, callee: { id: string }, topic?: SharedRecordKey) {
  const callId = randomUUID();
  socket.send({ type: 'call:ring', callId, calleeId: callee.id, topic });
  return callId;
}

/** Resolves once the server has handled every event that `socket` has sent. */
export async function waitUntilHandled(socket: TestSocket) {
  socket.send({ type: 'ping' });
  await socket.waitForEvent('pong');
}

/** Connects Alex to `server` and Robin to `robinServer`. They follow each other. */
export async function connectMutualFollowers(server: TestServer, robinServer = server) {
  const { alex, robin, threadId } = await createMutualFollowers(server);
  const alexSocket = await connectSocket(server, alex);
  const robinSocket = await connectSocket(robinServer, robin);
  return { alex, robin, threadId, alexSocket, robinSocket };
}

/** Connects Sam, a new mutual follower of `user`. */
export async function connectThirdUser(server: TestServer, user: TestUser) {
  const sam = await createTestUser(server, { displayName: 'Sam' });
  await followEachOther(sam, user);
  return { sam, samSocket: await connectSocket(server, sam) };
}

/** Alex calls Robin. */
export async function createRingingCall(server: TestServer, robinServer = server) {
  const participants = await connectMutualFollowers(server, robinServer);
  const callId = sendRing(participants.alexSocket, participants.robin);
  await participants.robinSocket.waitForEvent('call:ring');
  return { ...participants, callId };
}

/** Alex calls Robin, who accepts. */
export async function createActiveCall(server: TestServer, robinServer = server) {
  const call = await createRingingCall(server, robinServer);
  call.robinSocket.send({ type: 'call:accept', callId: call.callId });
  await call.robinSocket.waitForEvent('call:accept');
  await call.alexSocket.waitForEvent('call:accept');
  return call;
}

export function getSecondsAgo(seconds: number): Date {
  return new Date(Date.now() - seconds * 1000);
}

export async function updateCall(server: TestServer, callId: string, values: Partial<CallSession>) {
  await server.db.update(callSessions).set(values).where(eq(callSessions.id, callId));
}

export async function findCall(server: TestServer, callId: string) {
  const [call] = await server.db.select().from(callSessions).where(eq(callSessions.id, callId));
  return call;
}
