import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { buildChanges, buildRound } from '@niblick/domain/test/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createPublicApiClient } from '@/lib/api/api-client';
import { findRecoveryToken } from '@/lib/auth/recovery-tokens';
import { createSessionManager } from '@/lib/auth/session-manager';
import { loadCredentials } from '@/lib/auth/stored-credentials';
import { getRecordQueryKey } from '@/lib/data/local-query-cache';
import { openUnsentTextStore } from '@/lib/data/unsent-text-store';
import { addClub } from '@/lib/db/club-edits';
import { listClubs } from '@/lib/db/club-queries';
import { buildErrorResponse, FakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';

let server: FakeServer;
let services;
let sessionManager;

beforeEach(async () => {
  await AsyncStorage.clear();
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

it('has read the next round for Home when a restored session opens', async () => {
  const round = buildRound({ teeTime: '2027-06-13T09:00:00.000Z' });
  const { records } = await signIn();
  await records.applyEdit(async () => buildChanges({ rounds: [round] }));
  await sessionManager.closeSession();

  await sessionManager.restoreSession();

  const { queryClient } = sessionManager.state.getState().session;
  expect(queryClient.getQueryData(getRecordQueryKey(round.id))).toMatchObject({ id: round.id });
});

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

  it('stores the new recovery token', async () => {
    const { session, newCredentials } = await signInWithExpiredToken();

    await session.api.get('/me');

    expect(await findRecoveryToken('alex@example.com')).toBe(newCredentials.recoveryToken);
  });

  it('completes the request when the recovery token cannot be stored', async () => {
    const { session } = await signInWithExpiredToken();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    expect(await session.api.get('/me')).toMatchObject({ email: 'alex@example.com' });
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

it('keeps the recovery token after a sign-out', async () => {
  const credentials = server.createAccount();

  await sessionManager.signOut(await signIn(credentials));

  expect(await findRecoveryToken('alex@example.com')).toBe(credentials.recoveryToken);
});

it('resumes a sign-in that was stored without a recovery token', async () => {
  await signIn({ ...server.createAccount(), recoveryToken: undefined });
  await sessionManager.closeSession();

  await sessionManager.restoreSession();

  expect(sessionManager.state.getState().status).toBe('signed_in');
});

it('deletes the recovery token of an erased account', async () => {
  const { initialProfile } = await signIn();

  await sessionManager.eraseAccount(initialProfile);

  expect(await AsyncStorage.getAllKeys()).not.toContain(`recovery-token:${initialProfile.id}`);
});

it('deletes the database file of an erased account', async () => {
  await sessionManager.eraseAccount((await signIn()).initialProfile);

  expect(services.databaseFiles.databasesByFileName.size).toBe(0);
});

it('deletes the cached files of an erased account', async () => {
  await sessionManager.eraseAccount((await signIn()).initialProfile);

  expect(services.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

it('deletes the database file of an erased account when the cached files cannot be deleted', async () => {
  services.deleteCachedFiles.mockRejectedValue(new Error('file is locked'));

  await sessionManager.eraseAccount((await signIn()).initialProfile);

  expect(services.databaseFiles.databasesByFileName.size).toBe(0);
});

describe('when the account may have been deleted on another device', () => {
  const DELETED_RESPONSE = { status: 200, body: { isDeleted: true } };

  async function refuseTokens(session, deletionStatusResponse) {
    server.expireAccessTokens();
    server.setRoute('POST /auth/refresh', () => buildErrorResponse(401, 'invalid_refresh_token'));
    server.setRoute('POST /auth/deletion-status', () => deletionStatusResponse);
    await session.sync.syncNow();
    await waitForDeletionCheck();
  }

  async function waitForDeletionCheck() {
    await waitFor(() => expect(server.getRequests('POST /auth/deletion-status')).toHaveLength(1));
    // The fakes use no timers, so the response is handled within this turn of the event loop.
    await setImmediate();
  }

  it('deletes the database file once the server confirms it', async () => {
    await refuseTokens(await signIn(), DELETED_RESPONSE);

    expect(services.databaseFiles.databasesByFileName.size).toBe(0);
  });

  it('erases the drafts once the server confirms it', async () => {
    const session = await signIn();
    session.unsentText.setDraft('thread', 'See you at 8:40');

    await refuseTokens(session, DELETED_RESPONSE);

    const { state } = await openUnsentTextStore(session.initialProfile.id);
    expect(state.getState().drafts).toEqual({});
  });

  it('deletes the database file of a signed-out account at the next start', async () => {
    await sessionManager.signOut(await signIn());
    server.setRoute('POST /auth/deletion-status', () => DELETED_RESPONSE);

    await sessionManager.restoreSession();
    await waitForDeletionCheck();

    expect(services.databaseFiles.databasesByFileName.size).toBe(0);
  });

  it.each([
    ['a denial', { status: 200, body: { isDeleted: false } }],
    ['the page of a captive portal', { status: 200, body: '<html></html>' }],
    ['a 401', buildErrorResponse(401, 'unauthorized')],
    ['a 404', buildErrorResponse(404, 'not_found')],
    ['a 500', buildErrorResponse(500, 'internal_error')],
  ])('keeps the database file after %s', async (_title, response) => {
    await refuseTokens(await signIn(), response);

    expect(services.databaseFiles.databasesByFileName.size).toBe(1);
  });
});
