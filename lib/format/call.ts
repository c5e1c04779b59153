import type { Call, CallTopic } from '@niblick/domain';
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { formatRecordDate } from '@/lib/format/dates';
import { formatCallLength } from '@/lib/format/social';
import { joinDetails } from '@/lib/format/text';

/** Returns "0:07", "12:30" or "1:02:03". */
export function formatElapsedTime(elapsedMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(elapsedMs / 1000));
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = String(Math.floor((totalSeconds % secondsInHour) / secondsInMinute));
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns "Heron Marsh · 2 Jan" or "Practice · 2 Jan". */
export function formatCallTopic({ course, date }: CallTopic): string {
  return joinDetails(course ?? 'Practice', formatRecordDate(date, 'dayMonth'));
}

export function describeCallEnd(call: Call): { title: string; message?: string } {
  const { connectedAt, endedAt } = call;
  const duration =
    connectedAt === undefined || endedAt === undefined
      ? undefined
      : formatCallLength(differenceInSeconds(endedAt, connectedAt));

  switch (call.endReason) {
    case 'declined':
      return { title: 'Call declined', message: 'They can’t talk right now.' };
    case 'busy':
      return { title: 'On another call', message: 'They’ll see that you called.' };
    case 'missed':
      return call.role === 'caller'
        ? { title: 'No answer', message: 'They’ll see that you called.' }
        : { title: 'Missed call', message: 'It stopped ringing before you joined.' };
    case 'failed':
      return duration === undefined
        ? { title: 'Call failed', message: 'We couldn’t connect you. Check your signal.' }
        : { title: 'Call dropped', message: `The signal was lost after ${duration}.` };
    case 'offline':
      return { title: "You're offline", message: 'Call again when you have a signal.' };
    case 'media_unavailable':
      return {
        title: 'Your camera didn’t start',
        message: 'Close any other app that is using the camera or microphone.',
      };
    case 'refused':
      return { title: 'Can’t call right now', message: call.refusalMessage };
    default:
      return { title: 'Call ended', message: duration && `You talked for ${duration}.` };
  }
}
