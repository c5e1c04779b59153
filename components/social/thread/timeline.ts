import type { Message } from '@niblick/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { UnsentMessage } from '@/lib/data/unsent-text-store';

const MAX_GROUP_GAP_MINUTES = 5;

export type SentItem = {
  type: 'sent';
  message: Message;
  isFirstOfDay: boolean;
  /** The time and the read mark show once per group, under its last message. */
  isLastOfGroup: boolean;
};

export type TimelineItem = SentItem | { type: 'unsent'; message: UnsentMessage };

function isSameGroup(older: Message, newer: Message): boolean {
  return (
    older.senderId === newer.senderId &&
    older.kind === newer.kind &&
    isSameDay(older.sentAt, newer.sentAt) &&
    differenceInMinutes(newer.sentAt, older.sentAt) < MAX_GROUP_GAP_MINUTES
  );
}

/** `messages` and the result are newest first. `unsentMessages` is oldest first. */
export function buildTimeline(
  messages: Message[],
  unsentMessages: UnsentMessage[],
): TimelineItem[] {
  const items = messages.map((message, index): TimelineItem => {
    const newer = messages[index - 1];
    const older = messages[index + 1];
    return {
      type: 'sent',
      message,
      isFirstOfDay: older === undefined || !isSameDay(older.sentAt, message.sentAt),
      isLastOfGroup: newer === undefined || !isSameGroup(message, newer),
    };
  });
  for (const message of unsentMessages) {
    if (!messages.some(({ id }) => id === message.id)) {
      items.unshift({ type: 'unsent', message });
    }
  }
  return items;
}
