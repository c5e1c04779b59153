import { describe, expect, it } from 'vitest';

import { connectSocket, startTestServer } from '../support';
import {
  connectThirdUser,
  createActiveCall,
  createRingingCall,
  OFFER,
  waitUntilHandled,
} from './support';

const RELAY_SETTINGS = { turnUrls: ['turn:relay.invalid:3478'], turnSecret: 'relay-secret' };

const server = await startTestServer(RELAY_SETTINGS);

describe('call:accept', () => {
  it('gives each participant their own relay credentials', async () => {
    const { alexSocket, robinSocket, callId } = await createRingingCall(server);

    robinSocket.send({ type: 'call:accept', callId });

    const callerEvent = await alexSocket.waitForEvent('call:accept');
    const calleeEvent = await robinSocket.waitForEvent('call:accept');
    expect(callerEvent.iceConfiguration.iceServers[0]?.username).toMatch(/-caller$/);
    expect(calleeEvent.iceConfiguration.iceServers[0]?.username).toMatch(/-callee$/);
  });

  it('stops the other device of the callee from ringing', async () => {
    const { robin, robinSocket, callId } = await createRingingCall(server);
    const tabletSocket = await connectSocket(server, robin);

    robinSocket.send({ type: 'call:accept', callId });

    expect((await tabletSocket.waitForEvent('call:answered')).callId).toBe(callId);
  });

  it('connects one of two devices that accept at once', async () => {
    const { robin, robinSocket, callId } = await createRingingCall(server);
    const sockets = [robinSocket, await connectSocket(server, robin)];

    for (const socket of sockets) {
      socket.send({ type: 'call:accept', callId });
    }

    await Promise.all(sockets.map(waitUntilHandled));
    const events = await Promise.all(sockets.map((socket) => socket.getEvents('call:accept')));
    expect(events.flat()).toHaveLength(1);
  });

  it('is refused from the caller', async () => {
    const { alexSocket, callId } = await createRingingCall(server);

    alexSocket.send({ type: 'call:accept', callId });

    expect((await alexSocket.waitForEvent('error')).code).toBe('not_found');
  });

  it('gives no credentials after the caller has cancelled', async () => {
    const { alexSocket, robinSocket, callId } = await createRingingCall(server);
    alexSocket.send({ type: 'call:end', callId, reason: 'hung_up' });
    await robinSocket.waitForEvent('call:end');

    robinSocket.send({ type: 'call:accept', callId });

    await waitUntilHandled(robinSocket);
    expect(await robinSocket.getEvents('call:accept')).toEqual([]);
  });
});

describe('call:signal', () => {
  it('reaches only the device that accepted', async () => {
    const { robin, alexSocket, robinSocket, callId } = await createActiveCall(server);
    const tabletSocket = await connectSocket(server, robin);

    alexSocket.send({ type: 'call:signal', callId, signal: OFFER });

    expect((await robinSocket.waitForEvent('call:signal')).signal).toEqual(OFFER);
    expect(await tabletSocket.getEvents('call:signal')).toEqual([]);
  });

  it('is refused before the callee accepts', async () => {
    const { alexSocket, callId } = await createRingingCall(server);

    alexSocket.send({ type: 'call:signal', callId, signal: OFFER });

    expect((await alexSocket.waitForEvent('error')).code).toBe('not_found');
  });

  it('is refused from a device of a participant that is not in the call', async () => {
    const { robin, callId } = await createActiveCall(server);
    const tabletSocket = await connectSocket(server, robin);

    tabletSocket.send({ type: 'call:signal', callId, signal: OFFER });

    expect((await tabletSocket.waitForEvent('error')).code).toBe('not_found');
  });
});

describe('a user outside the call', () => {
  it.each([
    { type: 'call:accept' },
    { type: 'call:resume' },
    { type: 'call:end', reason: 'hung_up' },
    { type: 'call:signal', signal: OFFER },
  ] as const)('gets not_found for $type', async (event) => {
    const { robin, callId } = await createActiveCall(server);
    const { samSocket } = await connectThirdUser(server, robin);

    samSocket.send({ ...event, callId });

    expect((await samSocket.waitForEvent('error')).code).toBe('not_found');
  });
});

describe('participants on two instances', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.settings.databaseUrl });

  it('exchange an offer that exceeds the size of a NOTIFY payload', async () => {
    const { alexSocket, robinSocket, callId } = await createActiveCall(server, secondServer);
    const signal = { ...OFFER, sdp: 'a=rtpmap:96 VP8/90000\r\n'.repeat(1000) };

    alexSocket.send({ type: 'call:signal', callId, signal });

    expect((await robinSocket.waitForEvent('call:signal')).signal).toEqual(signal);
  });

  it('see each other hang up', async () => {
    const { alexSocket, robinSocket, callId } = await createActiveCall(server, secondServer);

    robinSocket.send({ type: 'call:end', callId, reason: 'hung_up' });

    expect((await alexSocket.waitForEvent('call:end')).reason).toBe('hung_up');
  });
});
