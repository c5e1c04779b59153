import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '@/lib/api/api-error';
import { isLocalQuery, LOCAL_QUERY_KEY } from '@/lib/data/local-query-cache';

const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read a stored value over 2 MB, and a character takes up to 3 bytes. */
const MAX_CACHE_CHARACTER_COUNT = 600_000;
const MAX_RETRY_COUNT = 2;

export type QueryCache = {
  queryClient: QueryClient;
  /** Erases the cached data from memory and from the device, and stops storing it. */
  eraseQueryCache(): Promise<void>;
};

/** A NetworkError is not retried here: every server query is refetched when the server is back. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return error instanceof ApiError && error.status >= 500 && failureCount < MAX_RETRY_COUNT;
}

function shouldPersistQuery(query: Query): boolean {
  return !isLocalQuery(query) && Date.now() - query.state.dataUpdatedAt < MAX_CACHE_AGE_MS;
}

/** Leaves out the largest queries until the cache fits. */
function serializeCache(client: PersistedClient): string {
  const sizedQueries = client.clientState.queries
    .map((query) => ({ query, characterCount: JSON.stringify(query).length }))
    .sort((first, second) => first.characterCount - second.characterCount);
  const queries = [];
  let totalCharacterCount = 0;
  for (const { query, characterCount } of sizedQueries) {
    totalCharacterCount += characterCount;
    if (totalCharacterCount <= MAX_CACHE_CHARACTER_COUNT) {
      queries.push(query);
    }
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Creates the account's query client, with the server data that was cached on the device. */
export async function openQueryCache(profileId: string): Promise<QueryCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: shouldRetryQuery },
      // An action that needs the server fails at once when offline, instead of waiting unseen.
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([LOCAL_QUERY_KEY], { networkMode: 'always', staleTime: Infinity });

  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `query-cache:${profileId}`,
    serialize: serializeCache,
  });
  // The library discards an unreadable cache before it rethrows, and the data is fetched again.
  await persistQueryClientRestore({ queryClient, persister, maxAge: MAX_CACHE_AGE_MS }).catch(
    () => undefined,
  );
  const dehydrateOptions = { shouldDehydrateQuery: shouldPersistQuery };
  // The library's own subscription would store the whole cache again after each tap on the scorecard.
  const stopPersisting = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if ((type === 'updated' || type === 'removed') && !isLocalQuery(query)) {
      void persistQueryClientSave({ queryClient, persister, dehydrateOptions });
    }
  });

  async function eraseQueryCache(): Promise<void> {
    stopPersisting();
    queryClient.removeQueries();
    await persister.removeClient();
  }

  return { queryClient, eraseQueryCache };
}

export function invalidateServerQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries(
    { predicate: (query) => !isLocalQuery(query) },
    { cancelRefetch: false },
  );
}
