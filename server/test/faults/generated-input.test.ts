import { randomUUID } from 'node:crypto';

import {
  errorResponseSchema,
  toClubChange,
  toIssueChange,
  toPracticeChange,
  toRoundChange,
} from '@niblick/domain';
import {
  BUILD_TIMESTAMP,
  buildClub,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
} from '@niblick/domain/test/builders';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestUser, startTestServer, type TestUser } from '../support';

const SEED = 20_270_110;
const RUN_COUNT = Number(process.env.GENERATED_RUN_COUNT ?? 60);
const PLACEHOLDER = 'generated value';

const server = await startTestServer({ authLimitPerAccount: 1_000_000 });
const { email } = await createTestUser(server);

const unusualText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('', ' ', '\0', 'a\0b', '\ud800', 'a\udfff', '\\u0000', 'x'.repeat(3000)),
  fc.constantFrom('0000-01-01T00:00:00Z', '2999-12-31T23:59:59.999Z', '9999-12-31T23:59:59-23:59'),
);

/** JSON text, so that it includes values that JSON.stringify cannot write. */
const unusualJson = fc.oneof(
  fc.json(),
  unusualText.map((text) => JSON.stringify(text)),
  fc.constantFrom('1e999', '-1', '0.5', '2147483648', '9007199254740991', '1'.repeat(400)),
  fc.constantFrom('', '{', '{"__proto__":{}}', '['.repeat(20_000) + ']'.repeat(20_000)),
);

function countValues(body: unknown): number {
  let valueCount = 0;
  JSON.stringify(body, (_key, value) => {
    valueCount += 1;
    return value;
  });
  return valueCount;
}

/** Serializes `body` with `json` in place of its value at `targetIndex`, in depth-first order. */
function replaceValue(body: unknown, targetIndex: number, json: string): string {
  let index = -1;
  const text = JSON.stringify(body, (_key, value) => {
    index += 1;
    return index === targetIndex ? PLACEHOLDER : value;
  });
  return text.replace(`"${PLACEHOLDER}"`, () => json);
}

async function expectNoServerError(
  user: TestUser,
  route: string,
  body?: string,
  headers: Record<string, string> = {},
) {
  const [method, path] = route.split(' ');
  const response = await fetch(`${server.url}${path}`, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  const text = await response.text();
  expect(response.status).toBeLessThan(500);
  if (!response.ok && response.status !== 416) {
    errorResponseSchema.parse(JSON.parse(text));
  }
}

function assertProperty<Values>(property: fc.IAsyncProperty<Values>) {
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

describe('a valid body with one generated value', () => {
  const password = 'another-password';
  const recoveryToken = 'token';
  const changes = [
    toRoundChange(buildPlayedRound({ holeCount: 9, publish: true })),
    toPracticeChange(buildPracticeSession({ publish: true })),
    toClubChange(buildClub()),
    toIssueChange(buildIssue()),
    { type: 'club', id: randomUUID(), deletedAt: BUILD_TIMESTAMP },
  ];

  it.each([
    {
      route: 'POST /auth/signup',
      body: { email: 'new@niblick.test', password, displayName: 'Alex', recoveryToken },
    },
    { route: 'POST /auth/signin', body: { email, password, recoveryToken } },
    { route: 'POST /auth/refresh', body: { refreshToken: 'token' } },
    { route: 'POST /auth/signout', body: { refreshToken: 'token' } },
    { route: 'POST /auth/password-reset', body: { email, recoveryToken } },
    { route: 'POST /auth/password-reset/confirm', body: { email, code: '123456', password } },
    { route: 'POST /auth/delete-account', body: { email, password } },
    { route: 'POST /auth/deletion-status', body: { id: randomUUID(), email } },
    { route: 'POST /sync', body: { cursor: 0, accountVersion: 0, changes: [] } },
    { route: 'PATCH /me', body: { displayName: 'Alex' } },
    { route: 'DELETE /me', body: { password } },
    ...changes.map((change) => ({ route: 'POST /sync', body: { cursor: 0, changes: [change] } })),
  ])('causes no server error on $route (case %$)', async ({ route, body }) => {
    const user = await createTestUser(server);

    await assertProperty(
      fc.asyncProperty(fc.nat(countValues(body) - 1), unusualJson, (index, json) =>
        expectNoServerError(user, route, replaceValue(body, index, json)),
      ),
    );
  });
});

describe('a generated URL parameter', () => {
  const parameter = fc.oneof(
    fc.string({ unit: 'binary' }).map(encodeURIComponent),
    fc.constantFrom('%00', '%', '%ED%A0%80', '..%2F', '__proto__', 'x'.repeat(3000)),
    fc.uuid(),
  );

  it.each([
    'GET /media/:value',
    'GET /videos/:value',
    'GET /videos/:value/poster.webp',
    'GET /videos/:value/video.mp4',
    'GET /videos/plan-for-bogey/video.mp4?token=:value',
    'POST /videos/:value/unlock',
  ])('causes no server error on %s', async (route) => {
    const user = await createTestUser(server);

    await assertProperty(
      fc.asyncProperty(parameter, (value) =>
        expectNoServerError(user, route.replace(':value', value)),
      ),
    );
  });
});

describe('a generated header', async () => {
  const user = await createTestUser(server);
  const { videoUrl } = (await user.request('GET', '/videos/the-ladder-drill')).body;

  it.each([
    { name: 'Authorization', pattern: /^Bearer [\w.]*$/, route: 'GET /me' },
    { name: 'Accept-Encoding', pattern: /^(gzip|[*;,=q0-9.])*$/, route: 'GET /videos' },
    { name: 'Range', pattern: /^bytes=\d{0,25}[-,]{0,2}\d{0,25}$/, route: `GET ${videoUrl}` },
  ])('causes no server error in $name', async ({ name, pattern, route }) => {
    await assertProperty(
      fc.asyncProperty(fc.stringMatching(pattern), (value) =>
        expectNoServerError(user, route, undefined, { [name]: value }),
      ),
    );
  });
});

describe('a generated multipart body', () => {
  it('causes no server error on POST /media', async () => {
    const user = await createTestUser(server);
    const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
    const start = fc.constantFrom(
      '',
      '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\n',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n',
    );
    const end = fc.constantFrom('', '\r\n--b--\r\n');

    await assertProperty(
      fc.asyncProperty(start, unusualText, end, (...parts) =>
        expectNoServerError(user, 'POST /media', parts.join(''), headers),
      ),
    );
  });
});
