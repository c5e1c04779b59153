import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { connectSocket, startTestServer, type TestSocket } from '../support';
import {
  createActiveCall,
  createRingingCall,
  findCall,
  getSecondsAgo,
  OFFER,
  sendRing,
  updateCall,
  waitUntilHandled,
} from './support';

const WAIT_OPTIONS = { timeout: 30_000 };

const server = await startTestServer();

async function dropCallerSocket(socket: TestSocket, callId: string) {
  socket.webSocket.terminate();
  await vi.waitUntil(
    async () => (await findCall(server, callId))?.callerConnectionId === null,
    WAIT_OPTIONS,
  );
}

describe('call:resume', () => {
  it('starts a new negotiation on both sides', async () => {
    const { alexSocket, robinSocket, callId } = await createActiveCall(server);

    robinSocket.send({ type: 'call:resume', callId });

    expect((await alexSocket.waitForEvent('call:accept')).callId).toBe(callId);
    expect((await robinSocket.waitForEvent('call:accept')).callId).toBe(callId);
  });

  it('moves the signals of a dropped socket to the new one', async () => {
    const { alex, alexSocket, robinSocket, callId } = await createActiveCall(server);
    await dropCallerSocket(alexSocket, callId);
    const newSocket = await connectSocket(server, alex);

    newSocket.send({ type: 'call:resume', callId });
    await waitUntilHandled(newSocket);
    robinSocket.send({ type: 'call:signal', callId, signal: OFFER });

    expect((await newSocket.waitForEvent('call:signal')).signal).toEqual(OFFER);
  });

  it('delivers an accept that the dropped socket missed', async () => {
    const { alex, alexSocket, robinSocket, callId } = await createRingingCall(server);
    await dropCallerSocket(alexSocket, callId);
    robinSocket.send({ type: 'call:accept', callId });
    await waitUntilHandled(robinSocket);
    const newSocket = await connectSocket(server, alex);

    newSocket.send({ type: 'call:resume', callId });

    expect((await newSocket.waitForEvent('call:accept')).callId).toBe(callId);
  });

  it('delivers an end that the dropped socket missed', async () => {
    const { alex, alexSocket, robinSocket, callId } = await createRingingCall(server);
    await dropCallerSocket(alexSocket, callId);
    robinSocket.send({ type: 'call:end', callId, reason: 'declined' });
    await robinSocket.waitForEvent('call:end');
    const newSocket = await connectSocket(server, alex);

    newSocket.send({ type: 'call:resume', callId });

    expect((await newSocket.waitForEvent('call:end')).reason).toBe('declined');
  });

  it('is refused from a callee who has not accepted', async () => {
    const { robinSocket, callId } = await createRingingCall(server);

    robinSocket.send({ type: 'call:resume', callId });

    expect((await robinSocket.waitForEvent('error')).code).toBe('not_found');
  });
});

describe('a crash', () => {
  it('of the app lets its user call again at once', async () => {
    const { alex, robin, alexSocket, robinSocket, callId } = await createActiveCall(server);
    await dropCallerSocket(alexSocket, callId);

    const newCallId = sendRing(await connectSocket(server, alex), robin);

    expect((await robinSocket.waitForEvent('call:ring')).callId).toBe(newCallId);
  });

  it('of the app fails the call after 30 seconds', async () => {
    const { alexSocket, robinSocket, callId } = await createActiveCall(server);
    await dropCallerSocket(alexSocket, callId);

    await updateCall(server, callId, { callerSeenAt: getSecondsAgo(30) });

    expect((await robinSocket.waitForEvent('call:end')).reason).toBe('failed');
  });

  it('of the instance that held a socket fails the call after 30 seconds', async () => {
    const { alexSocket, callId } = await createActiveCall(server);

    await updateCall(server, callId, {
      calleeConnectionId: randomUUID(),
      calleeSeenAt: getSecondsAgo(30),
    });

    expect((await alexSocket.waitForEvent('call:end')).reason).toBe('failed');
  });
});

it('keeps a call alive while its sockets are open', async () => {
  const { callId } = await createActiveCall(server);
  const staleTime = getSecondsAgo(10);

  await updateCall(server, callId, { callerSeenAt: staleTime, calleeSeenAt: staleTime });

  await vi.waitFor(async () => {
    const call = await findCall(server, callId);
    expect([call?.callerSeenAt, call?.calleeSeenAt]).not.toContainEqual(staleTime);
  }, WAIT_OPTIONS);
});

describe('after a server restart', () => {
  it('a ringing call still becomes missed', async () => {
    const oldServer = await startTestServer();
    const { alex, callId } = await createRingingCall(oldServer);
    await oldServer.close();
    const newServer = await startTestServer({ databaseUrl: oldServer.settings.databaseUrl });
    const newSocket = await connectSocket(newServer, alex);

    await updateCall(newServer, callId, { createdAt: getSecondsAgo(30) });

    expect((await newSocket.waitForEvent('call:end')).reason).toBe('missed');
  });

  it('an active call resumes', async () => {
    const oldServer = await startTestServer();
    const { alex, callId } = await createActiveCall(oldServer);
    await oldServer.close();
    const newServer = await startTestServer({ databaseUrl: oldServer.settings.databaseUrl });
    const newSocket = await connectSocket(newServer, alex);

    newSocket.send({ type: 'call:resume', callId });

    expect((await newSocket.waitForEvent('call:accept')).callId).toBe(callId);
  });
});
