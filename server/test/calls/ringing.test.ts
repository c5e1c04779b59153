import { describe, expect, it } from 'vitest';

import {
  connectSocket,
  createApprovedRound,
  createPendingRound,
  startTestServer,
} from '../support';
import {
  connectMutualFollowers,
  connectThirdUser,
  createActiveCall,
  createRingingCall,
  findCall,
  sendRing,
  waitUntilHandled,
} from './support';

const server = await startTestServer();

describe('call:ring', () => {
  it('shows the callee only the public profile of the caller', async () => {
    const { alex, robin, alexSocket, robinSocket } = await connectMutualFollowers(server);

    const callId = sendRing(alexSocket, robin);

    expect(await robinSocket.waitForEvent('call:ring')).toEqual({
      type: 'call:ring',
      callId,
      caller: { id: alex.id, displayName: 'Alex', friendId: alex.friendId, avatarUrl: null },
      topic: null,
    });
  });

  it('names the shared record that the call is about', async () => {
    const { robin, alexSocket, robinSocket } = await connectMutualFollowers(server);
    const round = await createApprovedRound(server, robin, { course: 'Heron Marsh' });

    sendRing(alexSocket, robin, { type: 'round', id: round.id });

    const { topic } = await robinSocket.waitForEvent('call:ring');
    expect(topic).toMatchObject({ type: 'round', id: round.id, course: 'Heron Marsh' });
  });

  it('omits a record that is not approved', async () => {
    const { robin, alexSocket, robinSocket } = await connectMutualFollowers(server);
    const round = await createPendingRound(robin);

    sendRing(alexSocket, robin, { type: 'round', id: round.id });

    expect((await robinSocket.waitForEvent('call:ring')).topic).toBeNull();
  });

  it('omits a record that the callee does not own', async () => {
    const { alex, robin, alexSocket, robinSocket } = await connectMutualFollowers(server);
    const round = await createApprovedRound(server, alex);

    sendRing(alexSocket, robin, { type: 'round', id: round.id });

    expect((await robinSocket.waitForEvent('call:ring')).topic).toBeNull();
  });

  it.each([
    ['DELETE', '/follows', 'not_mutual_follow'],
    ['PUT', '/blocks', 'not_found'],
  ])('is refused after the callee sends %s %s', async (method, path, expectedCode) => {
    const { alex, robin, alexSocket, robinSocket } = await connectMutualFollowers(server);
    await robin.request(method, `${path}/${alex.id}`);

    sendRing(alexSocket, robin);

    expect((await alexSocket.waitForEvent('error')).code).toBe(expectedCode);
    expect(await robinSocket.getEvents('call:ring')).toEqual([]);
  });

  it('is refused when the callee is the caller', async () => {
    const { alex, alexSocket } = await connectMutualFollowers(server);

    sendRing(alexSocket, alex);

    expect((await alexSocket.waitForEvent('error')).code).toBe('not_mutual_follow');
  });

  it('is refused when the ID belongs to another call', async () => {
    const { callId } = await createRingingCall(server);
    const { robin, alexSocket } = await connectMutualFollowers(server);

    alexSocket.send({ type: 'call:ring', callId, calleeId: robin.id });

    expect((await alexSocket.waitForEvent('error')).code).toBe('conflict');
  });

  it('is refused while another device of the caller is in a call', async () => {
    const { alex } = await createActiveCall(server);
    const { sam } = await connectThirdUser(server, alex);
    const tabletSocket = await connectSocket(server, alex);

    sendRing(tabletSocket, sam);

    const { message } = await tabletSocket.waitForEvent('error');
    expect(message).toBe('You’re already on a call on another device.');
  });

  it('is refused the 21st time in five minutes', async () => {
    const { robin, alexSocket } = await connectMutualFollowers(server);

    for (let count = 0; count < 21; count += 1) {
      sendRing(alexSocket, robin);
    }

    await waitUntilHandled(alexSocket);
    expect(await alexSocket.getEvents('error')).toMatchObject([{ code: 'rate_limited' }]);
  });
});

describe('a busy callee', () => {
  it.each([
    ['ringing', createRingingCall],
    ['active', createActiveCall],
  ])('ends a new call and keeps the %s one', async (state, createCall) => {
    const { robin, callId } = await createCall(server);
    const { samSocket } = await connectThirdUser(server, robin);

    sendRing(samSocket, robin);

    expect((await samSocket.waitForEvent('call:end')).reason).toBe('busy');
    expect(await findCall(server, callId)).toMatchObject({ state });
  });

  it('gets one ring from two simultaneous callers', async () => {
    const { robin, alexSocket, robinSocket } = await connectMutualFollowers(server);
    const { samSocket } = await connectThirdUser(server, robin);

    sendRing(alexSocket, robin);
    sendRing(samSocket, robin);

    await Promise.all([alexSocket, samSocket].map(waitUntilHandled));
    expect(await robinSocket.getEvents('call:ring')).toHaveLength(1);
  });
});

describe('two users who call each other at once', () => {
  it('share one call', async () => {
    const { alex, robin, alexSocket, robinSocket } = await connectMutualFollowers(server);

    const callIds = [sendRing(alexSocket, robin), sendRing(robinSocket, alex)];

    await Promise.all([alexSocket, robinSocket].map(waitUntilHandled));
    const calls = await Promise.all(callIds.map((callId) => findCall(server, callId)));
    expect(calls.filter(Boolean)).toMatchObject([{ state: 'ringing' }]);
  });

  it('sends the earlier call to the later caller', async () => {
    const { alex, robinSocket, callId } = await createRingingCall(server);

    sendRing(robinSocket, alex);

    expect((await robinSocket.waitForEvent('call:ring')).callId).toBe(callId);
  });
});

describe('call:check', () => {
  it('rings a device that connected after the call began', async () => {
    const { robin, callId } = await createRingingCall(server);
    const tabletSocket = await connectSocket(server, robin);

    tabletSocket.send({ type: 'call:check' });

    expect((await tabletSocket.waitForEvent('call:ring')).callId).toBe(callId);
  });

  it('does not ring for a call that was answered', async () => {
    const { robin } = await createActiveCall(server);
    const tabletSocket = await connectSocket(server, robin);

    tabletSocket.send({ type: 'call:check' });

    await waitUntilHandled(tabletSocket);
    expect(await tabletSocket.getEvents('call:ring')).toEqual([]);
  });
});
