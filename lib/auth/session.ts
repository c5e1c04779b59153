import type { AuthResponse, Profile, SyncRequest, SyncResponse } from '@niblick/domain';
import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/api-client';
import { createAuthorizedApiClient } from '@/lib/api/authorized-api-client';
import {
  createTokenManager,
  type TokenListeners,
  type TokenManager,
} from '@/lib/auth/token-manager';
import { updateLocalQueries } from '@/lib/data/local-query-cache';
import { setCachedPoints } from '@/lib/data/profile-cache';
import { invalidateServerQueries, openQueryCache } from '@/lib/data/query-cache';
import { openLocalDatabase } from '@/lib/db/local-database';
import { createRecordStore, type RecordStore } from '@/lib/db/record-store';
import type { DatabaseFiles } from '@/lib/device/database-files';
import { createSyncLoop, type SyncLoop } from '@/lib/sync/sync-loop';

/** Everything that belongs to one signed-in account. None of it outlives the sign-in. */
export type Session = {
  /** The profile as of the stored credentials. `useProfile` returns the current one. */
  initialProfile: Profile;
  api: ApiClient;
  tokens: TokenManager;
  records: RecordStore;
  sync: SyncLoop;
  queryClient: QueryClient;
  reachability: StoreApi<{ isServerReachable: boolean }>;
  /** Erases the cached server data from memory and from the device. */
  eraseQueryCache(): Promise<void>;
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
  const database = await openLocalDatabase(
    await databaseFiles.open(getDatabaseFileName(profile.id)),
  );
  const records = createRecordStore(database);
  const { queryClient, eraseQueryCache } = await openQueryCache(profile.id);

  const reachability = createStore(() => ({ isServerReachable: true }));
  const tokens = createTokenManager(publicApi, credentials, tokenListeners);
  const api = createAuthorizedApiClient(publicApi, tokens, handleRequestEnd);
  const sync = await createSyncLoop(records, sendSyncRequest);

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
    if (isServerReachable) {
      invalidateServerQueries(queryClient);
    }
    // While the server is unreachable, the retries of the sync loop detect its return. A running
    // attempt may already have its response, so a failure always queues another.
    if (!isServerReachable || !sync.status.getState().isSyncing) {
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
    queryClient,
    reachability,
    eraseQueryCache,
    close: closeSession,
  };
}
