import { idSchema, type Reminder } from '@niblick/domain';
import { z } from 'zod';

import type { RoundSummary } from '@/lib/db/round-summary';
import type { LocalNotification } from '@/lib/device/notifications';
import { formatTeeTime } from '@/lib/format/round';

export const reminderDataSchema = z.object({ roundId: idSchema });

export function toNotification({ kind, date, round }: Reminder<RoundSummary>): LocalNotification {
  const text =
    kind === 'packing'
      ? {
          title: 'Time to pack',
          body: `${round.course} is two days away. Check your packing list.`,
        }
      : {
          title: `You tee off at ${formatTeeTime(round)}`,
          body: `Your card for ${round.course} is ready. Play well.`,
        };
  return { id: `${round.id}:${kind}`, ...text, date, data: { roundId: round.id } };
}
