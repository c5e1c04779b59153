import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { computeSha256 } from '../src/auth/hashing';
import { createSession } from '../src/auth/sessions';
import { refreshTokens, sessions } from '../src/db/schema';
import { createRequestSender, createTestUser, startTestServer } from './support';

const server = await startTestServer();

function refreshSession(refreshToken: string) {
  return server.request('POST', '/auth/refresh', { refreshToken });
}

async function getSuccessor(refreshToken: string): Promise<string> {
  return (await refreshSession(refreshToken)).body.refreshToken;
}

async function setTokenExpiry(refreshToken: string, expiresAt: Date) {
  await server.db
    .update(refreshTokens)
    .set({ expiresAt })
    .where(eq(refreshTokens.hash, computeSha256(refreshToken)));
}

function signOut(refreshToken: string) {
  return server.request('POST', '/auth/signout', { refreshToken });
}

describe('POST /auth/refresh', () => {
  it('returns a working access token', async () => {
    const user = await createTestUser(server);

    const { body } = await refreshSession(user.refreshToken);

    const profile = await createRequestSender(server.url, body.accessToken)('GET', '/me');
    expect(profile.body.id).toBe(user.id);
  });

  it('keeps the session when a response is lost and the request is repeated', async () => {
    const user = await createTestUser(server);
    await refreshSession(user.refreshToken);

    const successor = await getSuccessor(user.refreshToken);

    expect((await refreshSession(successor)).status).toBe(200);
  });

  it('accepts parallel requests with one token', async () => {
    const { refreshToken } = await createTestUser(server);

    const responses = await Promise.all([
      refreshSession(refreshToken),
      refreshSession(refreshToken),
    ]);

    expect(responses.map((response) => response.status)).toEqual([200, 200]);
  });

  it('refuses a token whose successor has been used', async () => {
    const user = await createTestUser(server);
    await refreshSession(await getSuccessor(user.refreshToken));

    const response = await refreshSession(user.refreshToken);

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('invalid_refresh_token');
  });

  it('revokes the session when a superseded token is reused', async () => {
    const user = await createTestUser(server);
    const latestToken = await getSuccessor(await getSuccessor(user.refreshToken));

    await refreshSession(user.refreshToken);

    expect((await refreshSession(latestToken)).status).toBe(401);
  });

  it('lets only one of two successors continue the session', async () => {
    const user = await createTestUser(server);
    const first = await getSuccessor(user.refreshToken);
    const second = await getSuccessor(user.refreshToken);

    await refreshSession(first);

    expect((await refreshSession(second)).status).toBe(401);
  });

  it('refuses an expired token', async () => {
    const user = await createTestUser(server);
    await setTokenExpiry(user.refreshToken, new Date(0));

    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });

  it('refuses the token of a suspended account', async () => {
    const user = await createTestUser(server, { suspendedAt: new Date() });

    expect((await refreshSession(user.refreshToken)).status).toBe(401);
  });

  it('stores no token in plain text', async () => {
    const user = await createTestUser(server);

    const rows = await server.db.select().from(refreshTokens);

    expect(JSON.stringify(rows)).not.toContain(user.refreshToken);
  });
});

describe('a new session', () => {
  it.each([
    { tokenState: 'expired', expiresAt: new Date(0), expectedCount: 1 },
    { tokenState: 'valid', expiresAt: new Date('2999-01-01'), expectedCount: 2 },
  ])(
    'leaves $expectedCount in total beside an old one whose token is $tokenState',
    async ({ expiresAt, expectedCount }) => {
      const user = await createTestUser(server);
      const isOwnSession = eq(sessions.userId, user.id);
      await server.db
        .update(sessions)
        .set({ createdAt: new Date(0) })
        .where(isOwnSession);
      await setTokenExpiry(user.refreshToken, expiresAt);

      await createSession(server.pool, user);

      expect(await server.db.$count(sessions, isOwnSession)).toBe(expectedCount);
    },
  );
});

describe('POST /auth/signout', () => {
  it('revokes every token of the session', async () => {
    const user = await createTestUser(server);
    const successor = await getSuccessor(user.refreshToken);

    await signOut(user.refreshToken);

    expect((await refreshSession(successor)).status).toBe(401);
  });

  it('leaves another device signed in', async () => {
    const user = await createTestUser(server);
    const otherDevice = await createSession(server.pool, user);

    await signOut(user.refreshToken);

    expect((await refreshSession(otherDevice.refreshToken)).status).toBe(200);
  });

  it('returns 204 for an unknown token', async () => {
    expect((await signOut('unknown')).status).toBe(204);
  });
});
