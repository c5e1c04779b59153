import type { Message, Page } from '@niblick/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/lib/auth/session-context';
import { useIsOffline } from '@/lib/data/connectivity';
import { getMessagesKey, markCachedMessagesRead } from '@/lib/data/message-cache';
import { type PagedQuery, usePagedQuery } from '@/lib/data/paged-query';
import { catchNotFound, refetchSocialQueries, SOCIAL_KEYS } from '@/lib/data/social-cache';
import { useOwnProfileId } from '@/lib/data/social-profiles';
import { useIsForeground } from '@/lib/use-is-foreground';

/** Newest first. */
export function useMessages(threadId: string): PagedQuery<Page<Message>> {
  const { api, queryClient, unsentText } = useSession();
  return usePagedQuery(getMessagesKey(threadId), async (cursor) => {
    const path = `/threads/${threadId}/messages`;
    const page = await catchNotFound(api.get<Page<Message>>(path, { cursor }));
    if (page === null) {
      void refetchSocialQueries(queryClient, SOCIAL_KEYS.thread);
      return { items: [], nextCursor: null };
    }
    // The server may have stored a message whose request then failed.
    unsentText.removeMessages(page.items.map(({ id }) => id));
    return page;
  });
}

/** Marks the received `messages` (newest first) as read while the user can see them. */
export function useReadMarks(messages: Message[], isScreenFocused: boolean): void {
  const { api, queryClient } = useSession();
  const readerId = useOwnProfileId();
  const isOffline = useIsOffline();
  const isForeground = useIsForeground();
  const { mutate: markRead } = useMutation({
    mutationFn: ({ id, threadId }: Message) =>
      api.post(`/threads/${threadId}/read`, { messageId: id }),
    onSuccess: (_body, { threadId, sentAt }) => {
      const readAt = new Date().toISOString();
      markCachedMessagesRead(queryClient, { threadId, readerId, lastSentAt: sentAt, readAt });
    },
  });

  const canMarkRead = isScreenFocused && isForeground && !isOffline;
  const newestUnreadMessage = messages.find(
    ({ senderId, readAt }) => senderId !== readerId && readAt === null,
  );
  useEffect(() => {
    if (canMarkRead && newestUnreadMessage) markRead(newestUnreadMessage);
  }, [canMarkRead, newestUnreadMessage, markRead]);
}
