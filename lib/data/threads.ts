import type { Page, Thread, ThreadsQuery, UnreadTotals } from '@niblick/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/lib/auth/session-context';
import { findCachedItem, type PagedQuery, usePagedQuery } from '@/lib/data/paged-query';
import { catchNotFound, evictProfile, SOCIAL_KEYS } from '@/lib/data/social-cache';
import { useSocialWrite } from '@/lib/data/social-requests';

const NO_UNREAD_TOTALS: UnreadTotals = { messageCount: 0, threadCount: 0 };

export function useThreads(threadsQuery: ThreadsQuery): PagedQuery<Page<Thread>> {
  const { api } = useSession();
  return usePagedQuery([...SOCIAL_KEYS.threads, threadsQuery], (cursor) =>
    api.get('/threads', { ...threadsQuery, cursor }),
  );
}

export function useUnreadTotals(): UnreadTotals {
  const { api } = useSession();
  const { data = NO_UNREAD_TOTALS } = useQuery({
    queryKey: SOCIAL_KEYS.unreadTotals,
    queryFn: () => api.get<UnreadTotals>('/threads/unread'),
  });
  return data;
}

export function useThread(threadId: string): UseQueryResult<Thread | null> {
  const { api, queryClient } = useSession();
  const queryKey = [...SOCIAL_KEYS.thread, threadId];
  return useQuery({
    queryKey,
    queryFn: async () => {
      const thread = await catchNotFound(api.get<Thread>(`/threads/${threadId}`));
      const cachedThread = queryClient.getQueryData<Thread | null>(queryKey);
      // A thread is hidden only when its other member is.
      if (thread === null && cachedThread) evictProfile(queryClient, cachedThread.profile.id);
      return thread;
    },
    initialData: () => findCachedItem<Thread>(queryClient, SOCIAL_KEYS.threads, threadId),
  });
}

/** Finds or creates the thread with a profile, and passes its ID to `onOpen`. */
export function useOpenThread(
  onOpen: (threadId: string) => void,
): (profileId: string) => Promise<boolean> {
  const { api, queryClient } = useSession();
  const runWrite = useSocialWrite();
  return (profileId) =>
    runWrite(async () => {
      const thread = await api.post<Thread>('/threads', { profileId });
      queryClient.setQueryData([...SOCIAL_KEYS.thread, thread.id], thread);
      onOpen(thread.id);
    });
}
