import type { AuthResponse, Profile, SyncRequest, SyncResponse } from '@niblick/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/api-client';
import { createAuthorizedApiClient } from '@/lib/api/authorized-api-client';
import {
  createTokenManager,
  type TokenListeners,
  type TokenManager,
} from '@/lib/auth/token-manager';
import { prefetchHomeQueries } from '@/lib/data/home';
import { updateLocalQueries } from '@/lib/data/local-query-cache';
import { setCachedPoints } from '@/lib/data/profile-cache';
import { invalidateServerQueries, openQueryCache, type QueryCache } from '@/lib/data/query-cache';
import { openUnsentTextStore, type UnsentTextStore } from '@/lib/data/unsent-text-store';
import { openLocalDatabase } from '@/lib/db/local-database';
import { createRecordStore, type RecordStore } from '@/lib/db/record-store';
import type { DatabaseFiles } from '@/lib/device/database-files';
import { createSyncLoop, type SyncLoop } from '@/lib/sync/sync-loop';

const REACHABILITY_CHECK_DELAY_MS = 2_000;

/** Everything that belongs to one signed-in account. None of it outlives the sign-in. */
export type Session = QueryCache & {
  /** The profile as of the stored credentials. `useProfile` returns the current one. */
  initialProfile: Profile;
  api: ApiClient;
  tokens: TokenManager;
  records: RecordStore;
  sync: SyncLoop;
  unsentText: UnsentTextStore;
  reachability: StoreApi<{ isServerReachable: boolean }>;
  /** Stops syncing and closes the database file. */
  close(): Promise<void>;
};

type SessionOptions = {
  credentials: AuthResponse;
  publicApi: ApiClient;
  databaseFiles: DatabaseFiles;
  tokenListeners: TokenListeners;
};

export function getDatabaseFileName(profileId: string): string {
  return `${profileId}.db`;
}

/** Opens the account's local data and starts syncing. It never waits for the network. */
export async function openSession({
  credentials,
  publicApi,
  databaseFiles,
  tokenListeners,
}: SessionOptions): Promise<Session> {
  const { profile } = credentials;
  const [database, { queryClient, eraseQueryCache }, unsentText] = await Promise.all([
    databaseFiles.open(getDatabaseFileName(profile.id)).then(openLocalDatabase),
    openQueryCache(profile.id),
    openUnsentTextStore(profile.id),
  ]);
  const records = createRecordStore(database);

  const reachability = createStore(() => ({ isServerReachable: true }));
  const tokens = createTokenManager(publicApi, credentials, tokenListeners);
  const api = createAuthorizedApiClient(publicApi, tokens, handleRequestEnd);
  const [sync] = await Promise.all([
    createSyncLoop(records, sendSyncRequest),
    prefetchHomeQueries({ records, queryClient }),
  ]);

  async function sendSyncRequest(request: SyncRequest): Promise<SyncResponse> {
    const response = await api.post<SyncResponse>('/sync', request);
    setCachedPoints(queryClient, response.points);
    return response;
  }

  function handleRequestEnd(isServerReachable: boolean): void {
    if (isServerReachable === reachability.getState().isServerReachable) {
      return;
    }
    reachability.setState({ isServerReachable });
    if (!isServerReachable) {
      // The sync loop and its retries detect the server's return. The delay keeps a route that
      // fails while sync works from being refetched in a tight loop.
      sync.scheduleSync(REACHABILITY_CHECK_DELAY_MS);
      return;
    }
    invalidateServerQueries(queryClient);
    if (!sync.status.getState().isSyncing) {
      void sync.syncNow();
    }
  }

  const unsubscribeFunctions = [
    records.subscribe(({ changes }) => updateLocalQueries(queryClient, changes)),
    onlineManager.subscribe((isOnline) => isOnline && sync.syncNow()),
    // Leaving the app syncs too, because the system may suspend it before a scheduled sync.
    focusManager.subscribe(() => sync.syncNow()),
  ];
  void sync.syncNow();

  async function closeSession(): Promise<void> {
    sync.stop();
    unsentText.close();
    for (const unsubscribe of unsubscribeFunctions) {
      unsubscribe();
    }
    await database.close();
  }

  return {
    initialProfile: profile,
    api,
    tokens,
    records,
    sync,
    unsentText,
    queryClient,
    reachability,
    eraseQueryCache,
    close: closeSession,
  };
}
