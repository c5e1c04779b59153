import { isDeletion, type RecordType, type SyncChange } from '@niblick/domain';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { toEntity } from '@/lib/db/record-rows';

/** The first element of the key of every query that reads SQLite. */
export const LOCAL_QUERY_KEY = 'local';

/** What a local query reads. The outbox changes with every edit and every sync. */
export type QuerySource = RecordType | 'outbox';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { sources?: QuerySource[] };
  }
}

export function isLocalQuery(query: Query): boolean {
  return query.queryKey[0] === LOCAL_QUERY_KEY;
}

export function getRecordQueryKey(recordId: string | null): QueryKey {
  return [LOCAL_QUERY_KEY, 'record', recordId];
}

/** Writes the committed `changes` into their record queries, and invalidates dependent queries. */
export function updateLocalQueries(queryClient: QueryClient, changes: SyncChange[]): void {
  const changedSources = new Set<QuerySource>(['outbox']);
  for (const change of changes) {
    changedSources.add(change.type);
    const queryKey = getRecordQueryKey(change.id);
    if (queryClient.getQueryState(queryKey) !== undefined) {
      queryClient.setQueryData(queryKey, isDeletion(change) ? null : toEntity<object>(change));
    }
  }
  void queryClient.invalidateQueries({
    predicate: (query) =>
      query.meta?.sources?.some((source) => changedSources.has(source)) ?? false,
  });
}
