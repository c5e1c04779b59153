import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { signAccessToken } from '../src/auth/access-token';
import { findUserByEmail } from '../src/auth/service';
import { createTokenSigner } from '../src/auth/token-signer';
import { users } from '../src/db/schema';
import {
  createRequestSender,
  createTestEmail,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
} from './support';

const server = await startTestServer();

function signUp(overrides: object = {}) {
  const defaults = { email: createTestEmail(), password: TEST_PASSWORD, displayName: 'Alex' };
  return server.request('POST', '/auth/signup', { ...defaults, ...overrides });
}

function signIn(email: string, password = TEST_PASSWORD) {
  return server.request('POST', '/auth/signin', { email, password });
}

function getProfile(accessToken?: string) {
  return createRequestSender(server.url, accessToken)('GET', '/me');
}

describe('POST /auth/signup', () => {
  it('creates a profile with 250 points', async () => {
    const response = await signUp({ displayName: '  Alex ' });

    expect(response.status).toBe(201);
    expect(response.body.profile).toMatchObject({ displayName: 'Alex', points: 250 });
  });

  it('gives an eight-character friend ID without look-alike characters', async () => {
    const response = await signUp();

    expect(response.body.profile.friendId).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
  });

  it('returns an access token for the new profile', async () => {
    const { body } = await signUp();

    const response = await getProfile(body.accessToken);

    expect(response.body).toEqual(body.profile);
  });

  it('stores the password as an Argon2id hash', async () => {
    const { body } = await signUp();

    const user = await findUserByEmail(server.db, body.profile.email);

    expect(user?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('ignores points and role in the request', async () => {
    const { body } = await signUp({ points: 9999, role: 'moderator' });

    const user = await findUserByEmail(server.db, body.profile.email);

    expect(user).toMatchObject({ points: 250, role: 'golfer' });
  });

  it('returns 409 for a taken email in another case', async () => {
    await signUp({ email: 'taken@niblick.test' });

    const response = await signUp({ email: ' Taken@Niblick.test ' });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  it('creates one account from parallel sign-ups with one email', async () => {
    const email = createTestEmail();

    const responses = await Promise.all([signUp({ email }), signUp({ email }), signUp({ email })]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it.each([
    [{ email: 'alex' }, 'email: Enter an email address like name@example.com'],
    [{ password: '1234567' }, 'password: Use at least 8 characters'],
    [{ password: 'x'.repeat(129) }, 'password: Use 128 characters or fewer'],
    [{ displayName: '  ' }, 'displayName: Enter your name'],
  ])('returns 400 that names the field for %o', async (overrides, expectedMessage) => {
    const response = await signUp(overrides);

    expect(response).toMatchObject({ status: 400, body: { error: { message: expectedMessage } } });
  });
});

describe('POST /auth/signin', () => {
  it('ignores the case and outer spaces of the email', async () => {
    const user = await createTestUser(server, { email: 'sam@niblick.test' });

    const response = await signIn(' SAM@niblick.test ');

    expect(response.body.profile.id).toBe(user.id);
  });

  it('accepts either Unicode encoding of an accented password', async () => {
    const { body } = await signUp({ password: 'caf\u00e9 au lait' });

    const response = await signIn(body.profile.email, 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });

  it('returns 401 for a wrong password', async () => {
    const user = await createTestUser(server);

    const response = await signIn(user.email, 'wrong-password');

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('invalid_credentials');
  });

  it('returns the same 401 for an unknown email', async () => {
    const response = await signIn(createTestEmail());

    expect(response.status).toBe(401);
    expect(response.body.error.code).toBe('invalid_credentials');
  });

  it('returns 403 for a suspended account', async () => {
    const user = await createTestUser(server, { suspendedAt: new Date() });

    const response = await signIn(user.email);

    expect(response).toMatchObject({ status: 403, body: { error: { code: 'account_suspended' } } });
  });
});

describe('access tokens', () => {
  it.each([undefined, 'not-a-token'])('returns 401 for the token %s', async (token) => {
    const response = await getProfile(token);

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'unauthorized' } } });
  });

  it('refuses an expired token', async () => {
    const user = await createTestUser(server);
    const token = await signAccessToken(server.tokenSigner, user, -1);

    expect((await getProfile(token)).status).toBe(401);
  });

  it('refuses a token signed with another secret', async () => {
    const user = await createTestUser(server);
    const token = await signAccessToken(await createTokenSigner('x'.repeat(32)), user);

    expect((await getProfile(token)).status).toBe(401);
  });

  it('refuses a token for another audience', async () => {
    const user = await createTestUser(server);
    const claims = { audience: 'guide-video', subject: user.id, ttlSeconds: 60 };

    expect((await getProfile(await server.tokenSigner.sign(claims))).status).toBe(401);
  });

  it('refuses the token of an account suspended after sign-in', async () => {
    const user = await createTestUser(server);
    await server.db.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, user.id));

    expect((await getProfile(user.accessToken)).status).toBe(401);
  });
});

describe('authentication on POST /sync', () => {
  const body = { cursor: 0, changes: [] };

  it('returns 401 with no token', async () => {
    expect((await server.request('POST', '/sync', body)).status).toBe(401);
  });

  it('returns 401 for a suspended account', async () => {
    const user = await createTestUser(server, { suspendedAt: new Date() });

    expect((await user.request('POST', '/sync', body)).status).toBe(401);
  });

  it('returns 401 for a deleted account', async () => {
    const user = await createTestUser(server);
    await user.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect((await user.request('POST', '/sync', body)).status).toBe(401);
  });
});
