import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createApprovedRound,
  createPendingRound,
  createTestUser,
  createThread,
  postComment,
  postMessage,
  startTestServer,
  type TestResponse,
} from '../support';

const server = await startTestServer();

/** The caller's relationship to the owner. This is the order of every `expected` row below. */
const ROLES = [
  'owner',
  'stranger',
  'one-way follower',
  'mutual follower',
  'user the owner blocked',
  'user who blocked the owner',
  'signed-out caller',
] as const;

type Role = (typeof ROLES)[number];
type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** The owner and the viewer start as mutual followers with a thread, and then take up `role`. */
async function createFixture(role: Role) {
  const owner = await createTestUser(server);
  const viewer = await createTestUser(server);
  const threadId = await createThread(owner, viewer);
  const round = await createApprovedRound(server, owner);
  const ids = {
    owner: owner.id,
    friendId: owner.friendId,
    thread: threadId,
    round: round.id,
    pendingRound: (await createPendingRound(owner)).id,
    message: (await postMessage(owner, threadId)).body.id,
    post: (await postComment(owner, round.id)).body.id,
  };

  if (role === 'stranger') await viewer.request('DELETE', `/follows/${owner.id}`);
  if (role === 'stranger' || role === 'one-way follower') {
    await owner.request('DELETE', `/follows/${viewer.id}`);
  }
  if (role === 'user the owner blocked') await owner.request('PUT', `/blocks/${viewer.id}`);
  if (role === 'user who blocked the owner') await viewer.request('PUT', `/blocks/${owner.id}`);

  const user = role === 'owner' ? owner : viewer;
  return { ids, caller: role === 'signed-out caller' ? server : user };
}

/** Sends `route`, with each ":name" in it and in `body` replaced by that ID of `fixture`. */
function sendRequest(
  { ids, caller }: Fixture,
  route: string,
  body?: object,
): Promise<TestResponse> {
  let json = JSON.stringify({ route, body }).replace(':newId', randomUUID());
  for (const [name, id] of Object.entries(ids)) {
    json = json.replace(`:${name}`, id);
  }
  const request = JSON.parse(json);
  const [method, path] = request.route.split(' ');
  return caller.request(method, path, request.body);
}

function buildReport(targetType: string, targetId: string) {
  return { targetType, targetId, reason: 'spam' };
}

const STATUS_CASES: [route: string, expected: number[], body?: object][] = [
  ['GET /profiles/:owner', [200, 200, 200, 200, 404, 404, 401]],
  ['PUT /follows/:owner', [400, 204, 204, 204, 404, 404, 401]],
  ['DELETE /follows/:owner', [204, 204, 204, 204, 204, 204, 401]],
  ['PUT /blocks/:owner', [400, 204, 204, 204, 404, 204, 401]],
  ['DELETE /blocks/:owner', [204, 204, 204, 204, 204, 204, 401]],
  ['GET /records?ownerId=:owner', [200, 200, 200, 200, 404, 404, 401]],
  ['GET /records/round/:round', [200, 200, 200, 200, 404, 404, 401]],
  ['GET /records/round/:round/posts', [200, 200, 200, 200, 404, 404, 401]],
  ['POST /records/round/:round/posts', [201, 201, 201, 201, 404, 404, 401], { text: 'Hi' }],
  ['DELETE /records/round/:round/posts/:post', [204, 403, 403, 403, 404, 404, 401]],
  ['GET /records/round/:pendingRound', [404, 404, 404, 404, 404, 404, 401]],
  ['GET /records/round/:pendingRound/posts', [200, 404, 404, 404, 404, 404, 401]],
  ['POST /records/round/:pendingRound/posts', [201, 404, 404, 404, 404, 404, 401], { text: 'Hi' }],
  ['POST /reports', [400, 201, 201, 201, 404, 404, 401], buildReport('profile', ':owner')],
  ['POST /reports', [400, 201, 201, 201, 404, 404, 401], buildReport('post', ':post')],
  ['POST /reports', [400, 201, 201, 201, 404, 404, 401], buildReport('message', ':message')],
  ['POST /threads', [403, 403, 403, 200, 404, 404, 401], { profileId: ':owner' }],
  ['GET /threads/unread', [200, 200, 200, 200, 200, 200, 401]],
  ['GET /threads/:thread', [200, 200, 200, 200, 404, 404, 401]],
  ['GET /threads/:thread/messages', [200, 200, 200, 200, 404, 404, 401]],
  ['POST /threads/:thread/read', [204, 204, 204, 204, 404, 404, 401], { messageId: ':message' }],
  [
    'POST /threads/:thread/messages',
    [201, 403, 403, 201, 404, 404, 401],
    { id: ':newId', text: 'Hi' },
  ],
];

/** `expected` is whether the response mentions the owner, or else its status. */
const LIST_CASES: [route: string, expected: (boolean | number)[]][] = [
  ['GET /profiles?friendId=:friendId', [true, true, true, true, false, false, 401]],
  ['GET /follows?direction=following', [false, false, true, true, false, false, 401]],
  ['GET /follows?direction=followers', [false, false, false, true, false, false, 401]],
  ['GET /blocks', [false, false, false, false, false, true, 401]],
  ['GET /records', [true, true, true, true, false, false, 401]],
  ['GET /records?scope=following', [false, false, true, true, false, false, 401]],
  ['GET /threads', [true, true, true, true, false, false, 401]],
];

describe.each(ROLES)('for the %s', (role) => {
  const roleIndex = ROLES.indexOf(role);

  it.each(STATUS_CASES.map(([route, row, body]) => [route, row[roleIndex], body] as const))(
    '%s returns %i',
    async (route, expected, body) => {
      const response = await sendRequest(await createFixture(role), route, body);

      expect(response.status).toBe(expected);
    },
  );

  it.each(LIST_CASES.map(([route, row]) => [route, row[roleIndex]] as const))(
    '%s lists the owner: %s',
    async (route, expected) => {
      const fixture = await createFixture(role);

      const { status, body } = await sendRequest(fixture, route);

      const isOwnerListed = JSON.stringify(body).includes(fixture.ids.owner);
      expect(status === 200 ? isOwnerListed : status).toBe(expected);
    },
  );
});

describe('for a user outside the thread', () => {
  it.each([
    ['GET /threads/:thread', undefined],
    ['GET /threads/:thread/messages', undefined],
    ['POST /threads/:thread/messages', { id: ':newId', text: 'Hi' }],
    ['POST /threads/:thread/read', { messageId: ':message' }],
    ['POST /reports', buildReport('message', ':message')],
  ])('%s returns 404', async (route, body) => {
    const { ids } = await createFixture('mutual follower');

    const response = await sendRequest({ ids, caller: await createTestUser(server) }, route, body);

    expect(response.status).toBe(404);
  });
});

it('gives the same response for a hidden profile and a missing one', async () => {
  const fixture = await createFixture('user the owner blocked');

  const hidden = await sendRequest(fixture, 'GET /profiles/:owner');
  const missing = await sendRequest(fixture, 'GET /profiles/:newId');

  expect(hidden.body).toEqual(missing.body);
});
