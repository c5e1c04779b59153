import {
  type FetchQueryOptions,
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Session } from '@/lib/auth/session';
import { useSession } from '@/lib/auth/session-context';
import { getRecordQueryKey, LOCAL_QUERY_KEY, type QuerySource } from '@/lib/data/local-query-cache';
import type { Database, RowRange } from '@/lib/db/local-database';
import type { RecordStore } from '@/lib/db/record-store';
import { useIsScreenActive } from '@/lib/navigation/screen-activity';

const PAGE_SIZE = 60;

export type LiveQueryOptions<Data> = {
  key: unknown[];
  sources: QuerySource[];
  read: (db: Database) => Promise<Data>;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
};

type LiveListOptions<Item> = {
  key: unknown[];
  sources: QuerySource[];
  read: (db: Database, range: RowRange) => Promise<Item[]>;
};

export type LiveList<Item> = Pick<
  UseInfiniteQueryResult<Item[]>,
  'data' | 'isError' | 'refetch'
> & { loadMore: () => Promise<void> };

export type LocalQueryContext = Pick<Session, 'records' | 'queryClient'>;

function getLiveFetchOptions<Data>(
  records: RecordStore,
  { key, sources, read }: LiveQueryOptions<Data>,
): FetchQueryOptions<Data> {
  return {
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => records.read(read),
    meta: { sources },
  };
}

/** Reads SQLite, and again when one of `sources` has changed and the screen is active. */
export function useLiveQuery<Data>(options: LiveQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({
    ...getLiveFetchOptions(useSession().records, options),
    subscribed: useIsScreenActive(),
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Caches and returns the data of `useLiveQuery(options)`, or undefined if the read fails. */
export function prefetchLiveQuery<Data>(
  { records, queryClient }: LocalQueryContext,
  options: LiveQueryOptions<Data>,
): Promise<Data | undefined> {
  return queryClient.fetchQuery(getLiveFetchOptions(records, options)).catch(() => undefined);
}

function flattenPages<Item>(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** A paged `useLiveQuery`, whose data is the items of all loaded pages. */
export function useLiveList<Item>({ key, sources, read }: LiveListOptions<Item>): LiveList<Item> {
  const { records } = useSession();
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) =>
      records.read((db) => read(db, { limit: PAGE_SIZE, offset: pageParam })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? null : pages.length * PAGE_SIZE,
    select: flattenPages,
    meta: { sources },
    subscribed: useIsScreenActive(),
  });

  const loadMore = useCallback(async () => {
    // Fetching the next page would otherwise cancel a refetch, and leave the loaded pages stale.
    await fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage]);

  return { data, isError, refetch, loadMore };
}

type FindRecord<Entity> = (db: Database, recordId: string) => Promise<Entity | null>;

function getRecordFetchOptions<Entity>(
  records: RecordStore,
  recordId: string | null,
  findRecord: FindRecord<Entity>,
): FetchQueryOptions<Entity | null> {
  return {
    queryKey: getRecordQueryKey(recordId),
    queryFn: () => (recordId === null ? null : records.read((db) => findRecord(db, recordId))),
  };
}

/** One record, which is never stale. The data is null when `recordId` is null or was deleted. */
export function useRecordQuery<Entity>(
  recordId: string | null,
  findRecord: FindRecord<Entity>,
): UseQueryResult<Entity | null> {
  return useQuery({
    ...getRecordFetchOptions(useSession().records, recordId, findRecord),
    subscribed: useIsScreenActive(),
  });
}

/** Caches the data of `useRecordQuery(recordId, findRecord)`. Never rejects. */
export function prefetchRecordQuery<Entity>(
  { records, queryClient }: LocalQueryContext,
  recordId: string,
  findRecord: FindRecord<Entity>,
): Promise<void> {
  return queryClient.prefetchQuery(getRecordFetchOptions(records, recordId, findRecord));
}

/** Reads SQLite once per mount, for values that must not change under the user, such as form defaults. */
export function useSnapshotQuery<Data>(
  key: unknown[],
  read: (db: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const { records } = useSession();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => records.read(read),
    gcTime: 0,
  });
}
