import type { Message, ServerEventOf, Thread } from '@niblick/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { updateCachedItems, updateCachedPages } from '@/lib/data/paged-query';
import { refetchSocialQueries, SOCIAL_KEYS } from '@/lib/data/social-cache';

export function getMessagesKey(threadId: string): QueryKey {
  return [...SOCIAL_KEYS.messages, threadId];
}

function refetchAfterMessageChange(queryClient: QueryClient, threadId: string): void {
  void refetchSocialQueries(queryClient, SOCIAL_KEYS.threads);
  void refetchSocialQueries(queryClient, SOCIAL_KEYS.unreadTotals);
  // A response that is in flight would overwrite the change.
  const queryKey = getMessagesKey(threadId);
  if (queryClient.isFetching({ queryKey }) > 0) {
    void refetchSocialQueries(queryClient, queryKey);
  }
}

/** Idempotent, because an own message arrives both as a response and as an event. */
export function addCachedMessage(queryClient: QueryClient, message: Message): void {
  const { threadId } = message;
  updateCachedPages<Message>(queryClient, getMessagesKey(threadId), (messages, pageIndex) => {
    if (pageIndex > 0 || messages.some(({ id }) => id === message.id)) return messages;
    return [message, ...messages].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt));
  });
  refetchAfterMessageChange(queryClient, threadId);
}

export function markCachedMessagesRead(
  queryClient: QueryClient,
  { threadId, readerId, lastSentAt, readAt }: Omit<ServerEventOf<'message:read'>, 'type'>,
): void {
  updateCachedItems<Message>(queryClient, getMessagesKey(threadId), (message) => {
    const isRead = message.senderId !== readerId && message.sentAt <= lastSentAt;
    return isRead && message.readAt === null ? { ...message, readAt } : message;
  });
  refetchAfterMessageChange(queryClient, threadId);
}

export function hideCachedMessage(
  queryClient: QueryClient,
  { threadId, messageId }: ServerEventOf<'message:hidden'>,
): void {
  function hideIfTarget(message: Message): Message {
    const isTarget = message.id === messageId && message.kind === 'text';
    return isTarget ? { ...message, text: '', hidden: true } : message;
  }

  updateCachedItems(queryClient, getMessagesKey(threadId), hideIfTarget);
  updateCachedItems<Thread>(queryClient, SOCIAL_KEYS.threads, (thread) => ({
    ...thread,
    lastMessage: thread.lastMessage && hideIfTarget(thread.lastMessage),
  }));
  refetchAfterMessageChange(queryClient, threadId);
}
