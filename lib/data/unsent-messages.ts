import { type Message, type SendMessageRequest, sendMessageRequestSchema } from '@niblick/domain';
import {
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import { ApiError, getErrorMessage } from '@/lib/api/api-error';
import { useSession } from '@/lib/auth/session-context';
import {
  addCachedMessage,
  addUnsentMessage,
  getUnsentMessagesKey,
  removeUnsentMessages,
} from '@/lib/data/message-cache';
import { refetchSocialQueries } from '@/lib/data/social-cache';
import { showToast } from '@/lib/toast';

export type UnsentMessage = SendMessageRequest & { status: 'sending' | 'failed' };

/** Sends one message at a time, so that the server stores them in the order they were written. */
const sendMutex = new Mutex();

/** The messages that the server has not confirmed, oldest first. */
export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const queryKey = getUnsentMessagesKey(threadId);
  const { data: requests = [] } = useQuery<SendMessageRequest[]>({ queryKey, queryFn: skipToken });
  const sendingIds = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => sendMessageRequestSchema.parse(mutation.state.variables).id,
  });
  return requests.map((request) => ({
    ...request,
    status: sendingIds.includes(request.id) ? 'sending' : 'failed',
  }));
}

/** Shows the message at once. A retry passes the same `id`, so the server stores it only once. */
export function useSendMessage(threadId: string): (request: SendMessageRequest) => void {
  const { api, queryClient } = useSession();
  const { mutate } = useMutation({
    mutationKey: getUnsentMessagesKey(threadId),
    mutationFn: (request: SendMessageRequest) =>
      sendMutex.runExclusive(() => api.post<Message>(`/threads/${threadId}/messages`, request)),
    onMutate: (request) => addUnsentMessage(queryClient, threadId, request),
    onSuccess: (message) => addCachedMessage(queryClient, message),
    onError: (error) => {
      if (error instanceof ApiError) {
        showToast(getErrorMessage(error), { tone: 'error' });
        void refetchSocialQueries(queryClient);
      }
    },
  });
  return mutate;
}

export function useDiscardUnsentMessage(threadId: string): (messageId: string) => void {
  const queryClient = useQueryClient();
  return (messageId) => removeUnsentMessages(queryClient, threadId, [messageId]);
}
