import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { createPublicApiClient } from '@/lib/api/api-client';
import { createSessionManager } from '@/lib/auth/session-manager';
import { loadCredentials } from '@/lib/auth/stored-credentials';
import { addClub } from '@/lib/db/club-edits';
import { listClubs } from '@/lib/db/club-queries';
import { buildErrorResponse, FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';

let server: FakeServer;
let services;
let sessionManager;

beforeEach(() => {
  server = new FakeServer();
  services = createFakeServices();
  sessionManager = createSessionManager(createPublicApiClient(services.apiUrl), services);
});

afterEach(() => sessionManager.closeSession());

async function signIn(credentials = server.createAccount()) {
  await sessionManager.startSession(credentials);
  const { session } = sessionManager.state.getState();
  await session.sync.syncNow();
  return session;
}

function getUploadedChanges() {
  return server.getRequests('POST /sync').flatMap((request) => request.body.changes);
}

describe('when the access token has expired', () => {
  async function signInWithExpiredToken() {
    const session = await signIn();
    server.expireAccessTokens();
    const newCredentials = server.issueTokens(session.initialProfile);
    server.setRoute('POST /auth/refresh', () => ({ status: 200, body: newCredentials }));
    return { session, newCredentials };
  }

  it('refreshes once for concurrent requests', async () => {
    const { session } = await signInWithExpiredToken();

    await Promise.all([session.api.get('/me'), session.api.get('/me'), session.api.get('/me')]);

    expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  });

  it('stores the new tokens', async () => {
    const { session, newCredentials } = await signInWithExpiredToken();

    await session.api.get('/me');

    expect(await loadCredentials(services.secureStore)).toEqual(newCredentials);
  });

  it('signs out when the refresh token is refused', async () => {
    const { session } = await signInWithExpiredToken();
    server.setRoute('POST /auth/refresh', () => buildErrorResponse(401, 'invalid_refresh_token'));

    await session.sync.syncNow();

    await waitFor(() => expect(sessionManager.state.getState().status).toBe('signed_out'));
  });

  it.each([429, 500, 503])('stays signed in when the refresh fails with %i', async (status) => {
    const { session } = await signInWithExpiredToken();
    server.setRoute('POST /auth/refresh', () => buildErrorResponse(status, 'unavailable'));

    await session.sync.syncNow();
    await sessionManager.closeSession();

    expect(await loadCredentials(services.secureStore)).not.toBeNull();
  });

  it('does not store tokens that arrive after a sign-out', async () => {
    const { session, newCredentials } = await signInWithExpiredToken();
    server.setRoute('POST /auth/refresh', async () => {
      await sessionManager.signOut(session);
      return { status: 200, body: newCredentials };
    });

    await session.api.get('/me');

    expect(await loadCredentials(services.secureStore)).toBeNull();
  });
});

it('finds the server again when a request fails at the end of a sync', async () => {
  const session = await signIn();
  const { applySyncResponse } = session.records;
  jest.spyOn(session.records, 'applySyncResponse').mockImplementationOnce(async (...parameters) => {
    server.isReachable = false;
    await expect(session.api.get('/me')).rejects.toThrow('Network Error');
    server.isReachable = true;
    await applySyncResponse(...parameters);
  });

  await session.sync.syncNow();

  await waitFor(() => expect(session.reachability.getState().isServerReachable).toBe(true));
});

describe('after a sign-out with a queued change', () => {
  async function signOutWithQueuedClub() {
    const session = await signIn();
    server.isReachable = false;
    await session.records.applyEdit(
      addClub(randomUUID(), { name: 'Driver', type: 'driver', loft: null }),
    );
    await sessionManager.signOut(session);
    server.isReachable = true;
    return session.initialProfile;
  }

  it('shows another account none of it', async () => {
    await signOutWithQueuedClub();

    const otherSession = await signIn();

    expect(await otherSession.records.read(listClubs)).toEqual([]);
  });

  it('uploads none of it as another account', async () => {
    await signOutWithQueuedClub();

    await signIn();

    expect(getUploadedChanges()).toEqual([]);
  });

  it('uploads it when its account signs in again', async () => {
    const profile = await signOutWithQueuedClub();

    await signIn(server.issueTokens(profile));

    expect(getUploadedChanges()).toMatchObject([{ record: { name: 'Driver' } }]);
  });
});

it('deletes the database file of an erased account', async () => {
  await sessionManager.eraseAccount(await signIn());

  expect(services.databaseFiles.databasesByFileName.size).toBe(0);
});

it('deletes the cached files of an erased account', async () => {
  await sessionManager.eraseAccount(await signIn());

  expect(services.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

it('deletes the database file of an erased account when the cached files cannot be deleted', async () => {
  services.deleteCachedFiles.mockRejectedValue(new Error('file is locked'));

  await sessionManager.eraseAccount(await signIn());

  expect(services.databaseFiles.databasesByFileName.size).toBe(0);
});
