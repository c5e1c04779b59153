import {
  isDeletion,
  isPlayed,
  type RecordType,
  type Round,
  type SyncChange,
} from '@niblick/domain';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { toEntity } from '@/lib/db/record-rows';

/** The first element of the key of every query that reads SQLite. */
export const LOCAL_QUERY_KEY = 'local';

/**
 * What a local query reads. The outbox changes with every edit and every sync. Played rounds do not
 * change while the golfer packs for or scores another round.
 */
export type QuerySource = RecordType | 'played_round' | 'outbox';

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

/** False only when the round is known to be unfinished both before and after `change`. */
function mayAffectPlayedRounds(queryClient: QueryClient, change: SyncChange): boolean {
  if (change.type !== 'round') return false;
  if (isDeletion(change) || isPlayed(change.record)) return true;
  const previousRound = queryClient.getQueryData<Round | null>(getRecordQueryKey(change.id));
  return !previousRound || isPlayed(previousRound);
}

/** Writes the committed `changes` into their record queries, and invalidates dependent queries. */
export function updateLocalQueries(queryClient: QueryClient, changes: SyncChange[]): void {
  const changedSources = new Set<QuerySource>(['outbox']);
  for (const change of changes) {
    changedSources.add(change.type);
    if (mayAffectPlayedRounds(queryClient, change)) changedSources.add('played_round');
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
