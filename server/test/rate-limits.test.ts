import { beforeEach, describe, expect, it } from 'vitest';

import { rateLimits } from '../src/db/schema';
import { readSettings } from '../src/settings';
import {
  createTestEmail,
  createTestUser,
  startTestServer,
  TEST_ENVIRONMENT,
  TEST_PASSWORD,
  type TestServer,
} from './support';
import { buildReviewedRoundChange, syncChanges } from './support/sync';

const CLIENT_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

const { authLimitPerAddress } = readSettings({ ...TEST_ENVIRONMENT, AUTH_LIMIT_PER_ADDRESS: '' });
const defaultServer = await startTestServer({ authLimitPerAddress });
const strictSettings = {
  ...defaultServer.settings,
  authLimitPerAccount: 1,
  authLimitPerAddress: 3,
  syncLimitPerAccount: 2,
};
const directServer = await startTestServer(strictSettings);
const proxiedServer = await startTestServer({ ...strictSettings, trustedProxyCount: 1 });

beforeEach(async () => {
  await defaultServer.db.delete(rateLimits);
});

function signIn(
  server: TestServer,
  email: string,
  forwardedFor = CLIENT_ADDRESS,
  password = TEST_PASSWORD,
) {
  return server.request(
    'POST',
    '/auth/signin',
    { email, password },
    { 'X-Forwarded-For': forwardedFor },
  );
}

function failSignIn(server: TestServer, email: string, forwardedFor = CLIENT_ADDRESS) {
  return signIn(server, email, forwardedFor, 'wrong-password');
}

describe('the limit per account', () => {
  it('returns 429 with the time to wait, even for the right password', async () => {
    const { email } = await createTestUser(directServer);
    await failSignIn(directServer, email);

    const response = await signIn(directServer, email);

    expect(response.status).toBe(429);
    expect(response.body.error.message).toBe('Too many tries. Try again in 15 minutes.');
    expect(response.headers.get('Retry-After')).toMatch(/^\d+$/);
  });

  it('does not count a successful sign-in', async () => {
    const { email } = await createTestUser(directServer);
    await signIn(directServer, email);

    expect((await signIn(directServer, email)).status).toBe(200);
  });

  it('counts a wrong password on /auth/delete-account', async () => {
    const { email } = await createTestUser(directServer);
    await directServer.request('POST', '/auth/delete-account', { email, password: 'wrong' });

    expect((await signIn(directServer, email)).status).toBe(429);
  });

  it('is shared by all instances', async () => {
    const secondInstance = await startTestServer(strictSettings);
    const { email } = await createTestUser(directServer);
    await failSignIn(directServer, email);

    expect((await signIn(secondInstance, email)).status).toBe(429);
  });

  it('lets the owner sign in while another address is blocked', async () => {
    const { email } = await createTestUser(proxiedServer);
    for (let attempt = 0; attempt < 12; attempt += 1) {
      await failSignIn(proxiedServer, email, OTHER_ADDRESS);
    }

    expect((await signIn(proxiedServer, email)).status).toBe(200);
  });

  it('stops failures that are spread over many addresses', async () => {
    const { email } = await createTestUser(proxiedServer);
    for (let host = 1; host <= 10; host += 1) {
      await failSignIn(proxiedServer, email, `198.51.100.${host}`);
    }

    expect((await signIn(proxiedServer, email)).status).toBe(429);
  });
});

describe('the limit per address', () => {
  it('returns 429 above the limit, whichever accounts were tried', async () => {
    await Promise.all([1, 2, 3].map(() => failSignIn(directServer, createTestEmail())));

    expect((await signIn(directServer, createTestEmail())).status).toBe(429);
  });

  it.each([
    { first: '2001:db8:0:1::1', second: '2001:db8:0:1:a:b:c:d', expectedStatus: 429 },
    { first: '2001:db8:0:1::1', second: '2001:db8:0:2::1', expectedStatus: 401 },
    { first: '::ffff:192.0.2.1', second: '::ffff:192.0.2.2', expectedStatus: 401 },
  ])(
    'returns $expectedStatus to $second once $first has reached it',
    async ({ first, second, expectedStatus }) => {
      await Promise.all([1, 2, 3].map(() => failSignIn(proxiedServer, createTestEmail(), first)));

      const response = await failSignIn(proxiedServer, createTestEmail(), second);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('lets 144 golfers behind one address sign in', async () => {
    const statuses = new Set<number>();

    async function signInGolfers(count: number) {
      for (let index = 0; index < count; index += 1) {
        const { email } = await createTestUser(defaultServer);
        statuses.add((await signIn(defaultServer, email)).status);
      }
    }

    await Promise.all([36, 36, 36, 36].map(signInGolfers));

    expect([...statuses]).toEqual([200]);
  });

  it('lets 144 golfers behind one address refresh their tokens', async () => {
    const statuses = new Set<number>();

    for (let index = 0; index < 144; index += 1) {
      const { refreshToken } = await createTestUser(defaultServer);
      statuses.add((await defaultServer.request('POST', '/auth/refresh', { refreshToken })).status);
    }

    expect([...statuses]).toEqual([200]);
  });
});

describe('after an address has reached its limit of refreshes', () => {
  function refreshSession(refreshToken: string, forwardedFor = CLIENT_ADDRESS) {
    const headers = { 'X-Forwarded-For': forwardedFor };
    return proxiedServer.request('POST', '/auth/refresh', { refreshToken }, headers);
  }

  beforeEach(async () => {
    await Promise.all(Array.from({ length: 15 }, () => refreshSession('unknown')));
  });

  it('returns 429 for its next refresh', async () => {
    const { refreshToken } = await createTestUser(proxiedServer);

    expect((await refreshSession(refreshToken)).status).toBe(429);
  });

  it('returns 429 for its next deletion check', async () => {
    const { id, email } = await createTestUser(proxiedServer);
    const headers = { 'X-Forwarded-For': CLIENT_ADDRESS };

    const response = await proxiedServer.request(
      'POST',
      '/auth/deletion-status',
      { id, email },
      headers,
    );

    expect(response.status).toBe(429);
  });

  it('accepts the refused token from another address', async () => {
    const { refreshToken } = await createTestUser(proxiedServer);
    await refreshSession(refreshToken);

    expect((await refreshSession(refreshToken, OTHER_ADDRESS)).status).toBe(200);
  });

  it('still lets it sign in', async () => {
    const { email } = await createTestUser(proxiedServer);

    expect((await signIn(proxiedServer, email)).status).toBe(200);
  });
});

describe('X-Forwarded-For', () => {
  it('is ignored when no proxy is trusted', async () => {
    const { email } = await createTestUser(directServer);
    await failSignIn(directServer, email, OTHER_ADDRESS);

    expect((await signIn(directServer, email, CLIENT_ADDRESS)).status).toBe(429);
  });

  it('is ignored before the entry of the trusted proxy', async () => {
    const { email } = await createTestUser(proxiedServer);
    await failSignIn(proxiedServer, email, CLIENT_ADDRESS);

    const response = await signIn(proxiedServer, email, `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`);

    expect(response.status).toBe(429);
  });
});

describe('after an account has pushed its limit of changes', () => {
  async function exhaustSyncLimit() {
    const user = await createTestUser(directServer);
    await syncChanges(user, [buildReviewedRoundChange(), buildReviewedRoundChange()]);
    return user;
  }

  it('refuses its next sync', async () => {
    const user = await exhaustSyncLimit();

    const response = await user.request('POST', '/sync', { cursor: 0, changes: [] });

    expect(response.status).toBe(429);
  });

  it('still syncs another account', async () => {
    await exhaustSyncLimit();
    const otherUser = await createTestUser(directServer);

    const response = await otherUser.request('POST', '/sync', { cursor: 0, changes: [] });

    expect(response.status).toBe(200);
  });
});
