import { randomUUID } from 'node:crypto';

import { toRoundChange, type AccountKey } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import {
  createTestEmail,
  createTestUser,
  findTablesContaining,
  startTestServer,
  TEST_PASSWORD,
  type TestUser,
} from './support';
import { uploadAvatar } from './support/media';
import { syncChanges } from './support/sync';

const server = await startTestServer();

function deleteAccount(user: TestUser, password = TEST_PASSWORD) {
  return user.request('DELETE', '/me', { password });
}

describe('GET /me', () => {
  it('returns the profile and no other column', async () => {
    const fields = { email: 'alex@niblick.test', displayName: 'Alex', friendId: 'K7RM4XQ2' };
    const createdAt = '2026-06-01T09:00:00.000Z';
    const user = await createTestUser(server, { ...fields, createdAt: new Date(createdAt) });

    const { body } = await user.request('GET', '/me');

    expect(body).toEqual({ ...fields, id: user.id, avatarUrl: null, points: 250, createdAt });
  });
});

describe('PATCH /me', () => {
  it('saves a trimmed name', async () => {
    const user = await createTestUser(server);

    await user.request('PATCH', '/me', { displayName: ' Zoë ' });

    expect((await user.request('GET', '/me')).body.displayName).toBe('Zoë');
  });

  it('ignores points in the request', async () => {
    const user = await createTestUser(server);

    const response = await user.request('PATCH', '/me', { displayName: 'Alex', points: 9999 });

    expect(response.body.points).toBe(250);
  });

  it('returns 400 for a blank name', async () => {
    const user = await createTestUser(server);

    expect((await user.request('PATCH', '/me', { displayName: ' ' })).status).toBe(400);
  });
});

describe('DELETE /me', () => {
  it('keeps the account when the password is wrong', async () => {
    const user = await createTestUser(server);

    const response = await deleteAccount(user, 'wrong-password');

    expect(response.body.error.code).toBe('invalid_credentials');
    expect((await user.request('GET', '/me')).status).toBe(200);
  });

  it('leaves no row that refers to the user', async () => {
    const user = await createTestUser(server);
    await syncChanges(user, [toRoundChange(buildPlayedRound({ stage: 'reviewed' }))]);
    await uploadAvatar(user);
    await user.request('POST', '/videos/plan-for-bogey/unlock');
    await server.request('POST', '/auth/password-reset', { email: user.email });
    expect(await findTablesContaining(server, user.id)).toHaveLength(7);

    await deleteAccount(user);

    expect(await findTablesContaining(server, user.id)).toEqual([]);
  });

  it('invalidates the access token', async () => {
    const user = await createTestUser(server);

    await deleteAccount(user);

    expect((await user.request('GET', '/videos')).status).toBe(401);
  });

  it('invalidates the refresh token', async () => {
    const user = await createTestUser(server);

    await deleteAccount(user);

    const { refreshToken } = user;
    expect((await server.request('POST', '/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('frees the email for a new account', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);
    const request = { email: user.email, password: TEST_PASSWORD, displayName: 'Alex' };

    expect((await server.request('POST', '/auth/signup', request)).status).toBe(201);
  });
});

describe('POST /auth/delete-account', () => {
  it('deletes a suspended account', async () => {
    const { id, email } = await createTestUser(server, { suspendedAt: new Date() });

    await server.request('POST', '/auth/delete-account', { email, password: TEST_PASSWORD });

    expect(await findTablesContaining(server, id)).toEqual([]);
  });

  it('keeps the account when the password is wrong', async () => {
    const { id, email } = await createTestUser(server, { suspendedAt: new Date() });

    await server.request('POST', '/auth/delete-account', { email, password: 'wrong-password' });

    expect(await findTablesContaining(server, id)).toContain('users');
  });
});

describe('POST /auth/deletion-status', () => {
  async function getDeletionStatus({ id, email }: AccountKey) {
    return (await server.request('POST', '/auth/deletion-status', { id, email })).body;
  }

  it('confirms a deletion', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);

    expect(await getDeletionStatus(user)).toEqual({ isDeleted: true });
  });

  it('confirms none for a suspended account', async () => {
    const user = await createTestUser(server, { suspendedAt: new Date() });

    expect(await getDeletionStatus(user)).toEqual({ isDeleted: false });
  });

  it('confirms none for an account that the database never had', async () => {
    const account = { id: randomUUID(), email: createTestEmail() };

    expect(await getDeletionStatus(account)).toEqual({ isDeleted: false });
  });

  it('confirms none to a caller who knows only the ID', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);

    const status = await getDeletionStatus({ id: user.id, email: createTestEmail() });

    expect(status).toEqual({ isDeleted: false });
  });
});
