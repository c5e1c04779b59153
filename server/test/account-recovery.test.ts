import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createRecoveryToken } from '../src/account/recovery';
import { findUserByEmail } from '../src/auth/service';
import { users, type UserRow } from '../src/db/schema';
import { suspendUser } from '../src/moderation/suspensions';
import { lockTable } from './faults/support';
import {
  createRequestSender,
  createTestEmail,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
} from './support';

const OTHER_PASSWORD = 'other-password';

const server = await startTestServer();

type RecoveryRequest = { email: string; recoveryToken?: string; password?: string };

function signUp({ email, recoveryToken, password = TEST_PASSWORD }: RecoveryRequest) {
  const body = { email, recoveryToken, password, displayName: 'Alex' };
  return server.request('POST', '/auth/signup', body);
}

function signIn({ email, recoveryToken, password = TEST_PASSWORD }: RecoveryRequest) {
  return server.request('POST', '/auth/signin', { email, recoveryToken, password });
}

function requestResetCode({ email, recoveryToken }: RecoveryRequest) {
  return server.request('POST', '/auth/password-reset', { email, recoveryToken });
}

async function resetPassword({ email, recoveryToken, password = OTHER_PASSWORD }: RecoveryRequest) {
  await requestResetCode({ email, recoveryToken });
  const code = /\d{6}/.exec(server.mailer.getLastMail(email)?.text ?? '')?.[0];
  return server.request('POST', '/auth/password-reset/confirm', { email, code, password });
}

async function createUserWithToken(overrides: Partial<UserRow> = {}) {
  const user = await createTestUser(server, overrides);
  const { body } = await server.request('POST', '/auth/refresh', {
    refreshToken: user.refreshToken,
  });
  return { ...user, recoveryToken: body.recoveryToken };
}

/** Leaves the database as a backup from before the account has it. */
async function removeUserRow(userId: string) {
  await server.db.delete(users).where(eq(users.id, userId));
}

/** Leaves the account as a backup from before its password reset has it. */
async function restorePassword({ id, passwordHash, passwordResetAt, tokenVersion }: UserRow) {
  await server.db
    .update(users)
    .set({ passwordHash, passwordResetAt, tokenVersion })
    .where(eq(users.id, id));
}

async function createLostUser(overrides: Partial<UserRow> = {}) {
  const user = await createUserWithToken(overrides);
  await removeUserRow(user.id);
  return user;
}

describe('an account that a restore has lost', () => {
  it.each([
    ['a sign-up', signUp],
    ['a sign-in', signIn],
    ['a password reset', resetPassword],
  ])('returns with its IDs after %s', async (_title, sendRequest) => {
    const user = await createLostUser();

    const { body } = await sendRequest(user);

    expect(body.profile).toMatchObject({ id: user.id, friendId: user.friendId });
  });

  it('returns with the token of its first sign-up', async () => {
    const email = createTestEmail();
    const { profile, recoveryToken } = (await signUp({ email })).body;
    await removeUserRow(profile.id);

    const { body } = await signUp({ email, recoveryToken });

    expect(body.profile.id).toBe(profile.id);
  });

  it('refuses a sign-up with another password', async () => {
    const user = await createLostUser();

    const response = await signUp({ ...user, password: OTHER_PASSWORD });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'email_taken' } } });
  });

  it('refuses a sign-in with another password', async () => {
    const user = await createLostUser();

    expect((await signIn({ ...user, password: OTHER_PASSWORD })).status).toBe(401);
  });

  it('keeps its password after a sign-up with another one', async () => {
    const user = await createLostUser();
    await signUp({ ...user, password: OTHER_PASSWORD });

    expect((await signIn(user)).body.profile.id).toBe(user.id);
  });

  it('accepts a sign-in after a sign-up whose response was lost', async () => {
    const user = await createLostUser();
    await signUp(user);

    expect((await signIn(user)).body.profile.id).toBe(user.id);
  });

  it('accepts concurrent sign-ins', async () => {
    const user = await createLostUser();
    const lock = await lockTable(server, 'users');
    const responses = Promise.all([signIn(user), signIn(user)]);
    await lock.waitForBlockedWrites(2);

    await lock.release();

    expect(await responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  });

  it('returns when another account has taken its friend ID', async () => {
    const user = await createLostUser();
    await createTestUser(server, { friendId: user.friendId });

    const { body } = await signIn(user);

    expect(body.profile.id).toBe(user.id);
  });

  it('keeps an access token revoked that a password reset revoked', async () => {
    const user = await createUserWithToken();
    const { recoveryToken } = (await resetPassword(user)).body;
    await removeUserRow(user.id);

    await signIn({ email: user.email, recoveryToken, password: OTHER_PASSWORD });

    expect((await user.request('GET', '/me')).status).toBe(401);
  });

  it('returns without the moderator role', async () => {
    const user = await createLostUser({ role: 'moderator' });

    await signIn(user);

    expect(await findUserByEmail(server.db, user.email)).toMatchObject({ role: 'golfer' });
  });

  it('gives its ID to nobody who registers its email without the token', async () => {
    const user = await createLostUser();

    const { body } = await signUp({ email: user.email });

    expect(body.profile.id).not.toBe(user.id);
  });

  it('returns once the account that took its email is deleted', async () => {
    const user = await createLostUser();
    const otherUser = await createTestUser(server, { email: user.email });
    await otherUser.request('DELETE', '/me', { password: TEST_PASSWORD });

    expect((await signUp(user)).body.profile.id).toBe(user.id);
  });
});

describe.each([
  ['the account', (user: UserRow) => removeUserRow(user.id)],
  ['only the reset', restorePassword],
])('a password reset, after a restore has lost %s', (_title, restoreBackup) => {
  /** Returns the credentials from before and after the reset, and a sign-in with the old ones. */
  async function signInWithOldPassword() {
    const user = await createUserWithToken();
    const { recoveryToken } = (await resetPassword(user)).body;
    await restoreBackup(user);
    return {
      oldCredentials: { email: user.email, recoveryToken: user.recoveryToken },
      newCredentials: { email: user.email, recoveryToken, password: OTHER_PASSWORD },
      oldSession: (await signIn(user)).body,
    };
  }

  it('accepts the new password', async () => {
    const { newCredentials } = await signInWithOldPassword();

    expect((await signIn(newCredentials)).status).toBe(200);
  });

  it('refuses the old password once the new token has been sent', async () => {
    const { oldCredentials, newCredentials } = await signInWithOldPassword();

    await signIn(newCredentials);

    expect((await signIn(oldCredentials)).status).toBe(401);
  });

  it('revokes an access token of the old password', async () => {
    const { newCredentials, oldSession } = await signInWithOldPassword();
    const sendRequest = createRequestSender(server.url, oldSession.accessToken);

    await signIn(newCredentials);

    expect((await sendRequest('GET', '/me')).status).toBe(401);
  });

  it('revokes a refresh token of the old password', async () => {
    const { newCredentials, oldSession } = await signInWithOldPassword();

    await signIn(newCredentials);

    expect((await server.request('POST', '/auth/refresh', oldSession)).status).toBe(401);
  });

  it('is repeated only once', async () => {
    const { newCredentials } = await signInWithOldPassword();
    const { refreshToken } = (await signIn(newCredentials)).body;

    await signIn(newCredentials);

    expect((await server.request('POST', '/auth/refresh', { refreshToken })).status).toBe(200);
  });

  it('does not replace the password of a later reset', async () => {
    const { oldCredentials, newCredentials } = await signInWithOldPassword();
    await resetPassword({ ...oldCredentials, password: 'latest-password' });

    expect((await signIn(newCredentials)).status).toBe(401);
  });

  it('does not lift a suspension', async () => {
    const { newCredentials, oldSession } = await signInWithOldPassword();
    await suspendUser(server.db, oldSession.profile.id);

    expect((await signIn(newCredentials)).status).toBe(403);
  });

  it('does not bring back the account once it is deleted', async () => {
    const { oldCredentials, newCredentials } = await signInWithOldPassword();
    await server.request('POST', '/auth/delete-account', {
      email: oldCredentials.email,
      password: TEST_PASSWORD,
    });

    expect((await signIn(newCredentials)).status).toBe(401);
  });
});

describe('a recovery token', () => {
  it.each([
    ['a sign-in', signIn],
    ['a request for a reset code', requestResetCode],
  ])('does not re-create a deleted account at %s', async (_title, sendRequest) => {
    const user = await createUserWithToken();
    await user.request('DELETE', '/me', { password: TEST_PASSWORD });

    await sendRequest(user);

    expect(await findUserByEmail(server.db, user.email)).toBeUndefined();
  });

  it('does not set the password of another account that has its email', async () => {
    const user = await createUserWithToken();
    const { recoveryToken } = (await resetPassword(user)).body;
    await removeUserRow(user.id);
    await createTestUser(server, { email: user.email });

    const response = await signIn({ email: user.email, recoveryToken, password: OTHER_PASSWORD });

    expect(response.status).toBe(401);
  });

  it('does not undo a later reset when the clock has gone back between the two', async () => {
    const user = await createUserWithToken({ passwordResetAt: new Date(Date.now() + 60_000) });
    await resetPassword(user);

    expect((await signIn(user)).status).toBe(401);
  });

  it('keeps the time of its reset in the account that it re-creates', async () => {
    const user = await createUserWithToken();
    const firstReset = await resetPassword(user);
    const secondReset = await resetPassword({ ...user, password: 'latest-password' });
    await removeUserRow(user.id);
    await signIn({ ...user, recoveryToken: secondReset.body.recoveryToken });

    const { recoveryToken } = firstReset.body;
    const response = await signIn({ ...user, recoveryToken, password: OTHER_PASSWORD });

    expect(response.status).toBe(401);
  });

  it('does not re-create a deleted account', async () => {
    const user = await createUserWithToken();
    await user.request('DELETE', '/me', { password: TEST_PASSWORD });

    const { body } = await signUp(user);

    expect(body.profile.id).not.toBe(user.id);
  });

  it('does not bring back the old password of an account that exists', async () => {
    const user = await createUserWithToken();
    await resetPassword(user);

    expect((await signUp(user)).status).toBe(409);
  });

  it('is ignored above the sign-in limit', async () => {
    const user = await createLostUser();
    for (let attempt = 0; attempt < server.settings.authLimitPerAccount; attempt += 1) {
      await signIn({ email: user.email });
    }

    await signIn(user);

    expect(await findUserByEmail(server.db, user.email)).toBeUndefined();
  });

  it('is ignored with another email', async () => {
    const user = await createLostUser();

    await signUp({ ...user, email: createTestEmail() });

    expect(await findUserByEmail(server.db, user.email)).toBeUndefined();
  });

  it('is ignored if it was encrypted with another secret', async () => {
    const user = await createLostUser();
    const recoveryToken = await createRecoveryToken('another-secret', user);

    const { body } = await signUp({ ...user, recoveryToken });

    expect(body.profile.id).not.toBe(user.id);
  });

  it.each(['', 'not-a-token', 'a.b.c.d.e'])('is ignored if it is "%s"', async (recoveryToken) => {
    expect((await signUp({ email: createTestEmail(), recoveryToken })).status).toBe(201);
  });

  it('is accepted with the longest email and name', async () => {
    const email = createTestEmail().padStart(254, 'a');
    const user = await createLostUser({ email, displayName: '⛳'.repeat(40) });

    expect((await signIn(user)).status).toBe(200);
  });
});
