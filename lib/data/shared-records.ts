import type { FeedQuery, Page, SharedRecord, SharedRecordKey } from '@niblick/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/lib/auth/session-context';
import { findCachedItem, type PagedQuery, usePagedQuery } from '@/lib/data/paged-query';
import { catchNotFound, evictRecords, SOCIAL_KEYS } from '@/lib/data/social-cache';

export function useFeed(feedQuery: FeedQuery): PagedQuery<Page<SharedRecord>> {
  const { api } = useSession();
  return usePagedQuery([...SOCIAL_KEYS.feeds, feedQuery], (cursor) =>
    api.get('/records', { ...feedQuery, cursor }),
  );
}

export function useSharedRecord({
  type,
  id,
}: SharedRecordKey): UseQueryResult<SharedRecord | null> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: [...SOCIAL_KEYS.record, id],
    queryFn: async () => {
      const record = await catchNotFound(api.get<SharedRecord>(`/records/${type}/${id}`));
      if (record === null) evictRecords(queryClient, (cachedRecord) => cachedRecord.id === id);
      return record;
    },
    initialData: () =>
      findCachedItem<SharedRecord>(queryClient, SOCIAL_KEYS.feeds, (record) => record.id === id),
  });
}
