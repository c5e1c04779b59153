import type { SendMessageRequest } from '@niblick/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** A `queued` message is sent automatically. A `failed` one was refused, and waits for the user. */
export type UnsentMessage = SendMessageRequest & { threadId: string; status: 'queued' | 'failed' };

type UnsentText = {
  /** Keyed by the ID of a thread or a record. */
  drafts: Record<string, string | undefined>;
  /** Oldest first. */
  messages: UnsentMessage[];
};

export type UnsentTextStore = {
  state: StoreApi<UnsentText>;
  setDraft(subjectId: string, text: string): void;
  /** Replaces the thread's draft with a queued message. Resolves with whether it was written. */
  queueDraft(threadId: string): Promise<boolean>;
  setMessageStatus(messageId: string, status: UnsentMessage['status']): void;
  removeMessages(messageIds: string[]): void;
  /** Stops writing, so that a request that ends later cannot bring erased text back. */
  close(): void;
};

function getStorageKey(profileId: string): string {
  return `unsent-text:${profileId}`;
}

export function eraseUnsentText(profileId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(profileId));
}

/**
 * Opens the account's drafts and unconfirmed messages. They exist only on this device, so unlike
 * the query cache they are written at every change, never expire and survive a sign-out.
 */
export async function openUnsentTextStore(profileId: string): Promise<UnsentTextStore> {
  let isOpen = true;
  const state = createStore(
    persist((): UnsentText => ({ drafts: {}, messages: [] }), {
      name: getStorageKey(profileId),
      storage: createJSONStorage(() => ({
        ...AsyncStorage,
        setItem: (key, json) => (isOpen ? AsyncStorage.setItem(key, json) : undefined),
      })),
      skipHydration: true,
    }),
  );
  await state.persist.rehydrate();

  /** After a failed write, `changes` stay in memory and are part of the next write. */
  async function saveChanges(changes: Partial<UnsentText>): Promise<boolean> {
    try {
      await state.setState(changes);
      return true;
    } catch {
      return false;
    }
  }

  return {
    state,

    setDraft(subjectId, text) {
      const { drafts } = state.getState();
      void saveChanges({ drafts: { ...drafts, [subjectId]: text || undefined } });
    },

    async queueDraft(threadId) {
      const { drafts, messages } = state.getState();
      const { [threadId]: draft, ...otherDrafts } = drafts;
      // A second press of Send finds that the first has taken the draft.
      if (draft === undefined) return true;
      return saveChanges({
        drafts: otherDrafts,
        messages: [
          ...messages,
          { id: randomUUID(), threadId, text: draft.trim(), status: 'queued' },
        ],
      });
    },

    setMessageStatus(messageId, status) {
      const { messages } = state.getState();
      void saveChanges({
        messages: messages.map((message) =>
          message.id === messageId ? { ...message, status } : message,
        ),
      });
    },

    removeMessages(messageIds) {
      const { messages } = state.getState();
      const otherMessages = messages.filter(({ id }) => !messageIds.includes(id));
      if (otherMessages.length < messages.length) void saveChanges({ messages: otherMessages });
    },

    close() {
      isOpen = false;
    },
  };
}
