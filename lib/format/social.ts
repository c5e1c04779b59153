import {
  type CallMessage,
  isMutualFollow,
  type Message,
  type Relationship,
  type SharedRecordType,
} from '@niblick/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { daysInWeek, secondsInMinute } from 'date-fns/constants';

import { formatInstant } from '@/lib/format/dates';
import { formatMinutes } from '@/lib/format/practice';
import { joinDetails } from '@/lib/format/text';

export const HIDDEN_MESSAGE_TEXT = 'Removed by a moderator';

export const SHARED_RECORD_NOUNS: Record<SharedRecordType, string> = {
  round: 'round',
  practice: 'session',
};

/** Returns "9:12" today, "Fri" within the last week, and otherwise "2 Jan" or "2 Jan 2026". */
export function formatActivityTime(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) return formatInstant(timestamp, 'time');
  if (dayCount < daysInWeek) return formatInstant(timestamp, 'weekday');
  return formatInstant(timestamp, isSameYear(timestamp, now) ? 'dayMonth' : 'dayMonthYear');
}

/** Returns "Today", "Yesterday", "Friday 8 January" or "8 Jan 2026". */
export function formatDayLabel(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatInstant(timestamp, isSameYear(timestamp, now) ? 'longDate' : 'dayMonthYear');
}

/** Returns undefined when neither follows the other. */
export function describeRelationship(relationship: Relationship): string | undefined {
  if (isMutualFollow(relationship)) return 'You follow each other';
  if (relationship.isFollower) return 'Follows you';
  return relationship.isFollowing ? 'You follow them' : undefined;
}

export function formatCallLength(seconds: number): string {
  return seconds < secondsInMinute
    ? `${seconds} sec`
    : formatMinutes(Math.round(seconds / secondsInMinute));
}

export function describeCall({ outcome, durationSeconds }: CallMessage, isCaller: boolean): string {
  switch (outcome) {
    case 'missed':
      return isCaller ? joinDetails('Video call', 'No answer') : 'Missed video call';
    case 'declined':
      return joinDetails('Video call', 'Declined');
    case 'ended':
      return joinDetails('Video call', formatCallLength(durationSeconds));
  }
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Returns a message on one line, as the list of threads shows it. */
export function formatMessagePreview(message: Message, isOwn: boolean): string {
  if (message.kind === 'call') return describeCall(message, isOwn);
  if (message.hidden) return HIDDEN_MESSAGE_TEXT;
  const text = collapseWhitespace(message.text);
  return isOwn ? `You: ${text}` : text;
}
