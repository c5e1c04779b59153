import type { Message } from '@niblick/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage, NetworkError } from '@/lib/api/api-error';
import { useSession } from '@/lib/auth/session-context';
import { useIsOffline } from '@/lib/data/connectivity';
import { useDraft } from '@/lib/data/drafts';
import { addCachedMessage } from '@/lib/data/message-cache';
import { refetchSocialQueries } from '@/lib/data/social-cache';
import type { UnsentMessage } from '@/lib/data/unsent-text-store';
import { hideToast, showToast } from '@/lib/toast';

const WRITE_FAILED_MESSAGE = 'Your phone couldn’t save that. Keep Niblick open until it’s sent.';

/** The messages that the server has not confirmed, oldest first. */
export function useUnsentMessages(threadId: string): UnsentMessage[] {
  const messages = useStore(useSession().unsentText.state, (state) => state.messages);
  return messages.filter((message) => message.threadId === threadId);
}

type MessageDraft = { text: string; setText(text: string): void; queueMessage(): Promise<void> };

/** After `queueMessage`, `text` is cleared only once the message is written to the device. */
export function useMessageDraft(threadId: string): MessageDraft {
  const { unsentText } = useSession();
  const [draft, setDraft] = useDraft(threadId);
  const [pendingText, setPendingText] = useState('');

  async function queueMessage(): Promise<void> {
    setPendingText(draft);
    const isWritten = await unsentText.queueDraft(threadId);
    setPendingText('');
    if (!isWritten) showToast(WRITE_FAILED_MESSAGE, { tone: 'error' });
  }

  return { text: draft || pendingText, setText: setDraft, queueMessage };
}

type UnsentMessageActions = { retryMessage(): void; discardMessage(): void };

export function useUnsentMessageActions(messageId: string): UnsentMessageActions {
  const { unsentText } = useSession();

  function retryMessage(): void {
    // The previous attempt's error toast would contradict the message's new status.
    hideToast();
    unsentText.setMessageStatus(messageId, 'queued');
  }

  return { retryMessage, discardMessage: () => unsentText.removeMessages([messageId]) };
}

/**
 * Sends the queued messages one at a time, so that the server stores them in order. Every attempt
 * has the message's `id`, so the server stores it once. Mount it once per session.
 */
export function useMessageSender(): void {
  const { api, queryClient, unsentText } = useSession();
  const isOffline = useIsOffline();
  const nextMessage = useStore(unsentText.state, ({ messages }) =>
    messages.find(({ status }) => status === 'queued'),
  );
  const { mutate: sendMessage } = useMutation({
    mutationFn: ({ threadId, id, text }: UnsentMessage) =>
      api.post<Message>(`/threads/${threadId}/messages`, { id, text }),
    onSuccess: (message) => {
      addCachedMessage(queryClient, message);
      unsentText.removeMessages([message.id]);
    },
    onError: (error, { id }) => {
      // A NetworkError sets `isOffline`, and the effect sends the message again when that ends.
      if (error instanceof NetworkError) return;
      unsentText.setMessageStatus(id, 'failed');
      showToast(getErrorMessage(error), { tone: 'error', title: 'Message not sent' });
      void refetchSocialQueries(queryClient);
    },
  });

  useEffect(() => {
    if (nextMessage && !isOffline) sendMessage(nextMessage);
  }, [nextMessage, isOffline, sendMessage]);
}
