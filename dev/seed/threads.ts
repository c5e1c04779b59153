import { randomUUID } from 'node:crypto';

import type { CallOutcome } from '@niblick/domain';
import { subMinutes } from 'date-fns';
import { eq } from 'drizzle-orm';

import { runTransaction } from '../../server/src/db/client';
import { messages } from '../../server/src/db/schema';
import type { Dependencies } from '../../server/src/dependencies';
import { appendMessage } from '../../server/src/messages/message-queries';
import { upsertThread } from '../../server/src/messages/threads';
import type { SeedUserIds, SeedUserName } from './social';

const MINUTES_PER_DAY = 24 * 60;
const MESSAGE_INTERVAL_MINUTES = 3;

interface SeedMessage {
  sender: SeedUserName;
  text?: string;
  callOutcome?: CallOutcome;
  callDurationSeconds?: number;
}

/** Consecutive messages between Alex and `member`. */
interface SeedExchange {
  member: SeedUserName;
  minutesAgo: number;
  isUnread?: boolean;
  messages: SeedMessage[];
}

/** Invented conversations, oldest first. */
const EXCHANGES: SeedExchange[] = [
  {
    member: 'dana',
    minutesAgo: 14 * MINUTES_PER_DAY,
    messages: [
      { sender: 'dana', text: '85! You’re buying the coffee next time.' },
      { sender: 'alex', text: 'Thanks for the game' },
    ],
  },
  {
    member: 'kit',
    minutesAgo: 8 * MINUTES_PER_DAY,
    messages: [
      { sender: 'alex', text: 'Any cure for three-putts? Heron Marsh is next.' },
      { sender: 'kit', callOutcome: 'ended', callDurationSeconds: 412 },
      { sender: 'kit', text: 'Try the ladder drill before you go' },
    ],
  },
  {
    member: 'jo',
    minutesAgo: 2 * MINUTES_PER_DAY,
    messages: [
      { sender: 'jo', text: 'Heron Marsh has 8:40 or 11:10 left. Which do you fancy?' },
      { sender: 'alex', text: '8:40 works for me' },
    ],
  },
  {
    member: 'robin',
    minutesAgo: MINUTES_PER_DAY + 90,
    messages: [
      { sender: 'robin', text: 'How were the greens at Heron Marsh?' },
      { sender: 'alex', text: 'Quick! Anything above the hole ran six feet past.' },
      { sender: 'alex', text: 'Only two three-putts, though. The practice is paying off.' },
      { sender: 'robin', callOutcome: 'ended', callDurationSeconds: 154 },
      { sender: 'alex', text: 'The card’s up if you want a look ⛳' },
    ],
  },
  {
    member: 'sam',
    minutesAgo: 95,
    isUnread: true,
    messages: [{ sender: 'sam', callOutcome: 'missed' }],
  },
  {
    member: 'robin',
    minutesAgo: 26,
    isUnread: true,
    messages: [
      { sender: 'robin', text: 'Just seen it. 88!' },
      { sender: 'robin', text: 'That birdie on the 18th! What club?' },
    ],
  },
];

export function seedThreads({ pool }: Dependencies, userIds: SeedUserIds): Promise<void> {
  return runTransaction(pool, async (tx) => {
    for (const exchange of EXCHANGES) {
      const memberId = userIds[exchange.member];
      const threadId = await upsertThread(tx, userIds.alex, memberId);

      for (const [index, { sender, ...content }] of exchange.messages.entries()) {
        const id = randomUUID();
        const recipientId = sender === 'alex' ? memberId : userIds.alex;
        const sentAt = subMinutes(
          new Date(),
          exchange.minutesAgo - index * MESSAGE_INTERVAL_MINUTES,
        );
        await appendMessage(
          tx,
          { ...content, id, threadId, senderId: userIds[sender], recipientId },
          sentAt,
        );
        if (!exchange.isUnread) {
          await tx.update(messages).set({ readAt: sentAt }).where(eq(messages.id, id));
        }
      }
    }
  });
}
