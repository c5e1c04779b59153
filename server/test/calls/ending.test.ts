import { describe, expect, it, vi } from 'vitest';

import { connectSocket, startTestServer, TEST_PASSWORD, type TestUser } from '../support';
import {
  connectThirdUser,
  createActiveCall,
  createRingingCall,
  findCall,
  getSecondsAgo,
  sendRing,
  updateCall,
  waitUntilHandled,
} from './support';

const server = await startTestServer();

async function getNewestThread(user: TestUser) {
  return (await user.request('GET', '/threads')).body.items[0];
}

function getMissedCallPushes(user: TestUser) {
  return server.pushGateway
    .getNotifications(user.id)
    .filter(({ body }) => body === 'Missed video call');
}

async function createTimedOutCall() {
  const call = await createRingingCall(server);
  await updateCall(server, call.callId, { createdAt: getSecondsAgo(30) });
  await call.robinSocket.waitForEvent('call:end');
  return call;
}

describe('a call that rings for 30 seconds', () => {
  it('becomes missed', async () => {
    const { alexSocket, callId } = await createTimedOutCall();

    expect((await alexSocket.waitForEvent('call:end')).reason).toBe('missed');
    expect(await findCall(server, callId)).toMatchObject({ state: 'missed' });
  });

  it('is an unread entry in the thread of the callee', async () => {
    const { robin } = await createTimedOutCall();

    expect(await getNewestThread(robin)).toMatchObject({
      unreadCount: 1,
      lastMessage: { kind: 'call', outcome: 'missed', durationSeconds: 0 },
    });
  });

  it('is announced by a push that opens the thread', async () => {
    const { robin, threadId } = await createTimedOutCall();

    await vi.waitFor(
      () =>
        expect(getMissedCallPushes(robin)).toEqual([
          { title: 'Alex', body: 'Missed video call', link: { type: 'thread', id: threadId } },
        ]),
      { timeout: 30_000 },
    );
  });
});

describe('call:end', () => {
  it('records a cancelled call as missed', async () => {
    const { robin, alexSocket, callId } = await createRingingCall(server);

    alexSocket.send({ type: 'call:end', callId, reason: 'hung_up' });

    await waitUntilHandled(alexSocket);
    expect((await getNewestThread(robin)).lastMessage.outcome).toBe('missed');
  });

  it('tells the caller of a decline', async () => {
    const { alexSocket, robinSocket, callId } = await createRingingCall(server);

    robinSocket.send({ type: 'call:end', callId, reason: 'declined' });

    expect((await alexSocket.waitForEvent('call:end')).reason).toBe('declined');
  });

  it('records a declined call as read', async () => {
    const { robin, robinSocket, callId } = await createRingingCall(server);

    robinSocket.send({ type: 'call:end', callId, reason: 'declined' });

    await waitUntilHandled(robinSocket);
    expect(await getNewestThread(robin)).toMatchObject({
      unreadCount: 0,
      lastMessage: { outcome: 'declined' },
    });
  });

  it('ignores a decline after another device has accepted', async () => {
    const { robin, callId } = await createActiveCall(server);
    const tabletSocket = await connectSocket(server, robin);

    tabletSocket.send({ type: 'call:end', callId, reason: 'declined' });

    await waitUntilHandled(tabletSocket);
    expect(await findCall(server, callId)).toMatchObject({ state: 'active' });
  });

  it('records the duration of an answered call', async () => {
    const { robin, alexSocket, callId } = await createActiveCall(server);
    await updateCall(server, callId, { acceptedAt: getSecondsAgo(600) });

    alexSocket.send({ type: 'call:end', callId, reason: 'hung_up' });

    await waitUntilHandled(alexSocket);
    const { durationSeconds } = (await getNewestThread(robin)).lastMessage;
    expect(Math.floor(durationSeconds / 60)).toBe(10);
  });

  it('records one entry when both users hang up at once', async () => {
    const { alex, alexSocket, robinSocket, threadId, callId } = await createActiveCall(server);

    alexSocket.send({ type: 'call:end', callId, reason: 'hung_up' });
    robinSocket.send({ type: 'call:end', callId, reason: 'hung_up' });

    await Promise.all([alexSocket, robinSocket].map(waitUntilHandled));
    const response = await alex.request('GET', `/threads/${threadId}/messages`);
    expect(response.body.items).toMatchObject([{ kind: 'call', outcome: 'ended' }]);
  });
});

it('leaves the time without a socket out of the duration of a failed call', async () => {
  const { robin, robinSocket, callId } = await createActiveCall(server);

  await updateCall(server, callId, {
    acceptedAt: new Date('2020-01-01T12:00:00Z'),
    callerSeenAt: new Date('2020-01-01T12:02:00Z'),
    callerConnectionId: null,
  });

  await robinSocket.waitForEvent('call:end');
  expect((await getNewestThread(robin)).lastMessage.durationSeconds).toBe(120);
});

it('announces a call to a busy user as missed', async () => {
  const { robin } = await createActiveCall(server);
  const { samSocket } = await connectThirdUser(server, robin);

  sendRing(samSocket, robin);

  await waitUntilHandled(samSocket);
  expect(getMissedCallPushes(robin)).toMatchObject([{ title: 'Sam' }]);
});

describe('the end of contact', () => {
  it.each([
    ['PUT', '/blocks'],
    ['DELETE', '/follows'],
  ])('ends the call as an ordinary hang-up after %s %s', async (method, path) => {
    const { alex, robin, alexSocket } = await createActiveCall(server);

    await robin.request(method, `${path}/${alex.id}`);

    expect((await alexSocket.waitForEvent('call:end')).reason).toBe('hung_up');
  });

  it('ends the call when a participant deletes their account', async () => {
    const { robin, alexSocket } = await createActiveCall(server);

    await robin.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect((await alexSocket.waitForEvent('call:end')).reason).toBe('hung_up');
  });

  it('sends no push about the ringing call of a blocked user', async () => {
    const { alex, robin } = await createRingingCall(server);

    await robin.request('PUT', `/blocks/${alex.id}`);

    expect(getMissedCallPushes(robin)).toEqual([]);
  });

  it('keeps the call when a participant blocks someone else', async () => {
    const { robin, callId } = await createActiveCall(server);
    const { sam } = await connectThirdUser(server, robin);

    await robin.request('PUT', `/blocks/${sam.id}`);

    expect(await findCall(server, callId)).toMatchObject({ state: 'active' });
  });
});
