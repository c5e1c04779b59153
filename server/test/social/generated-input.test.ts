import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createModerator } from '../moderation/support';
import {
  connectSocket,
  createApprovedRound,
  createMutualFollowers,
  createPendingRound,
  openSocket,
  postComment,
  postMessage,
  postReport,
  startTestServer,
} from '../support';

const RUN_PARAMETERS = { seed: 5, numRuns: 50 };

const server = await startTestServer();
const moderator = await createModerator(server);

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '\ud800',
    '%',
    "'",
    '-1',
    '1e999',
    '__proto__',
    'a'.repeat(2001),
  ),
);
const valueArbitrary = fc.oneof(
  textArbitrary,
  fc.jsonValue(),
  fc.constantFrom(
    Number.MAX_VALUE,
    'a'.repeat(70_000),
    JSON.parse('['.repeat(500) + ']'.repeat(500)),
  ),
);

/** Usually a plausible value, so that a request with one bad field gets past the other fields. */
function mixValues<Value>(plausible: fc.Arbitrary<Value>, invalid: fc.Arbitrary<Value>) {
  return fc.oneof({ arbitrary: plausible, weight: 3 }, { arbitrary: invalid, weight: 1 });
}

function mixText(...plausibleValues: string[]) {
  return mixValues(fc.constantFrom(...plausibleValues), textArbitrary);
}

async function createFixture() {
  const { alex, robin, threadId } = await createMutualFollowers(server);
  const round = await createApprovedRound(server, robin);
  const ids: Record<string, string> = {
    ':profile': robin.id,
    ':thread': threadId,
    ':type': 'round',
    ':record': round.id,
    ':pendingRecord': (await createPendingRound(robin)).id,
    ':post': (await postComment(robin, round.id)).body.id,
    ':message': (await postMessage(robin, threadId)).body.id,
    ':report': (await postReport(alex, 'profile', robin.id)).body.id,
  };
  return { alex, ids };
}

function createPathArbitrary(template: string, ids: Record<string, string>) {
  const invalidSegment = fc.oneof(
    fc.uuid(),
    fc.constantFrom('0', '%00', '%ED%A0%80', '%', 'a'.repeat(2000)),
  );
  const segments = template.split('/').map((segment) => {
    const id = ids[segment];
    return id === undefined ? fc.constant(segment) : mixValues(fc.constant(id), invalidSegment);
  });
  return fc.tuple(...segments).map((parts) => parts.join('/'));
}

function createQueryArbitrary(ids: Record<string, string>) {
  const id = ids[':profile'] ?? '';
  const fields = {
    cursor: mixText(`0_${id}`, `9999999999999_${id}`, `99999999999999999_${id}`),
    limit: mixText('1', '100'),
    friendId: mixText('K7RM4XQ2'),
    direction: mixText('followers'),
    scope: mixText('following'),
    ownerId: mixText(id),
    filter: mixText('this_week', 'unread'),
    weekStart: mixText('2026-06-08T00:00:00Z', '0000-01-01T00:00:00+23:59'),
    notice: mixText('approved', 'constructor'),
  };
  return fc.record(fields, { requiredKeys: [] }).map((query) => new URLSearchParams(query));
}

function createBodyArbitrary(ids: Record<string, string>) {
  const idArbitrary = mixValues(fc.constantFrom(...Object.values(ids)), valueArbitrary);
  const body = fc.record({
    id: mixValues(fc.uuid(), idArbitrary),
    profileId: idArbitrary,
    messageId: idArbitrary,
    targetId: idArbitrary,
    targetType: mixText('post', 'profile', 'message'),
    reason: mixText('spam'),
    text: mixValues(textArbitrary, valueArbitrary),
    note: mixValues(textArbitrary, valueArbitrary),
  });
  return mixValues(body, valueArbitrary);
}

it.each([
  ['GET', '/profiles'],
  ['GET', '/profiles/:profile'],
  ['GET', '/follows'],
  ['PUT', '/follows/:profile'],
  ['DELETE', '/follows/:profile'],
  ['GET', '/blocks'],
  ['PUT', '/blocks/:profile'],
  ['DELETE', '/blocks/:profile'],
  ['GET', '/records'],
  ['GET', '/records/:type/:record'],
  ['GET', '/records/:type/:record/posts'],
  ['POST', '/records/:type/:record/posts'],
  ['DELETE', '/records/:type/:record/posts/:post'],
  ['POST', '/reports'],
  ['GET', '/threads'],
  ['POST', '/threads'],
  ['GET', '/threads/:thread'],
  ['GET', '/threads/:thread/messages'],
  ['POST', '/threads/:thread/messages'],
  ['POST', '/threads/:thread/read'],
])('%s %s answers generated input with a success or a client error', async (method, template) => {
  const { alex, ids } = await createFixture();
  const requestArbitrary = fc.record({
    path: createPathArbitrary(template, ids),
    query: createQueryArbitrary(ids),
    body: method === 'POST' ? createBodyArbitrary(ids) : fc.constant(undefined),
  });

  const property = fc.asyncProperty(requestArbitrary, async ({ path, query, body }) => {
    const response = await alex.request(method, `${path}?${query}`, body);

    expect(response.status).toBeLessThan(500);
    expect(Boolean(response.body.error?.message)).toBe(response.status >= 400);
  });
  await fc.assert(property, RUN_PARAMETERS);
});

it.each([
  ['GET', ''],
  ['POST', '/sign-in'],
  ['GET', '/records/:pendingRecord'],
  ['POST', '/records/:pendingRecord/approve'],
  ['POST', '/records/:pendingRecord/reject'],
  ['GET', '/reports'],
  ['GET', '/reports/:report/avatar'],
  ['POST', '/reports/:report/dismiss'],
  ['POST', '/reports/:report/resolve'],
  ['GET', '/suspended'],
  ['POST', '/suspended/:profile/reinstate'],
  ['GET', '/history'],
])('%s /moderation%s answers generated input with no server error', async (method, template) => {
  const { ids } = await createFixture();
  const fieldNames = fc.constantFrom('email', 'password', 'contentHash', 'reason', 'hide_post');
  const requestArbitrary = fc.record({
    path: createPathArbitrary(template, ids),
    query: createQueryArbitrary(ids),
    fields: fc.dictionary(
      fieldNames,
      fc.oneof(textArbitrary, fc.constantFrom('on', 'a@niblick.test')),
    ),
  });

  const property = fc.asyncProperty(requestArbitrary, async ({ path, query, fields }) => {
    const response = await (method === 'GET'
      ? moderator.getPage(`${path}?${query}`)
      : moderator.submitForm(path, fields));

    expect(response.status).toBeLessThan(500);
  });
  await fc.assert(property, RUN_PARAMETERS);
});

const frameArbitrary = fc.oneof(
  textArbitrary,
  fc.uint8Array(),
  fc.constant('['.repeat(60_000) + ']'.repeat(60_000)),
  fc
    .record({ type: mixText('auth', 'message:new'), token: valueArbitrary })
    .map((event) => JSON.stringify(event)),
);

it('answers each generated frame on an authenticated socket with a client error', async () => {
  const socket = await connectSocket(server, moderator.user);

  const property = fc.asyncProperty(frameArbitrary, async (frame) => {
    socket.webSocket.send(frame);

    expect((await socket.waitForEvent('error')).code).toBeOneOf([
      'invalid_request',
      'unauthorized',
    ]);
  });
  await fc.assert(property, RUN_PARAMETERS);
});

it('closes a socket that starts with a generated frame', async () => {
  const property = fc.asyncProperty(frameArbitrary, async (frame) => {
    const socket = await openSocket(server);

    socket.webSocket.send(frame);

    expect(await socket.closed).toBe(4401);
  });
  await fc.assert(property, RUN_PARAMETERS);
});
