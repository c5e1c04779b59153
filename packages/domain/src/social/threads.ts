import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { z } from 'zod';
import { idSchema } from '../field-schemas';
import { timestampSchema } from '../time';
import type { Message } from './messages';
import type { SocialProfile } from './profiles';

export const createThreadRequestSchema = z.object({ profileId: idSchema });

export const threadsQuerySchema = z
  .object({
    filter: z.enum(['all', 'unread', 'awaiting_reply', 'this_week']).default('all'),
    weekStart: timestampSchema.optional(),
  })
  .refine(({ filter, weekStart }) => filter !== 'this_week' || weekStart !== undefined, {
    path: ['weekStart'],
    error: 'weekStart is required when filter is this_week',
  });

export type ThreadsQuery = z.infer<typeof threadsQuerySchema>;
export type ThreadFilter = ThreadsQuery['filter'];

export type Thread = {
  id: string;
  /** The other member. The thread is read-only unless `isMutualFollow(profile)`. */
  profile: SocialProfile;
  /** Null in a thread with no message. Such a thread is not listed. */
  lastMessage: Message | null;
  unreadCount: number;
};

export type UnreadTotals = { messageCount: number; threadCount: number };

/** Returns the query of `GET /threads`. The week starts on Monday in the device's time zone. */
export function createThreadsQuery(filter: ThreadFilter, now: Date): ThreadsQuery {
  return filter === 'this_week'
    ? { filter, weekStart: startOfISOWeek(now).toISOString() }
    : { filter };
}
