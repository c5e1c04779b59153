import type { Page, Thread, ThreadsQuery, UnreadTotals } from '@niblick/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/lib/auth/session-context';
import { findCachedItem, type PagedQuery, usePagedQuery } from '@/lib/data/paged-query';
import { catchNotFound, evictProfile, SOCIAL_KEYS } from '@/lib/data/social-cache';
import { useSocialWrite } from '@/lib/data/social-requests';
import { useStackNavigation } from '@/lib/navigation/routes';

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
    initialData: () =>
      findCachedItem<Thread>(queryClient, SOCIAL_KEYS.threads, ({ id }) => id === threadId),
  });
}

/** Shows the thread with a profile. One that is not cached is found or created by the server. */
export function useOpenThread(): (profileId: string) => Promise<void> {
  const { api, queryClient } = useSession();
  const navigation = useStackNavigation();
  const runWrite = useSocialWrite();

  function showThread(thread: Thread): void {
    // The user may have left the screen during the request.
    if (navigation.isFocused())
      navigation.navigate('Thread', { threadId: thread.id }, { pop: true });
  }

  return async (profileId) => {
    const cachedThread = findCachedItem<Thread>(
      queryClient,
      SOCIAL_KEYS.threads,
      ({ profile }) => profile.id === profileId,
    );
    if (cachedThread) return showThread(cachedThread);
    await runWrite(async () => {
      const thread = await api.post<Thread>('/threads', { profileId });
      queryClient.setQueryData([...SOCIAL_KEYS.thread, thread.id], thread);
      showThread(thread);
    });
  };
}
