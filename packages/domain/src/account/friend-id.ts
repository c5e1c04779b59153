import { z } from 'zod';

/** A to Z and 2 to 9, without the look-alikes I, O, 0 and 1. */
export const FRIEND_ID_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const FRIEND_ID_LENGTH = 8;

/** Upper-cases `text` and removes its spaces, hyphens and dashes. */
export function normalizeFriendId(text: string): string {
  return text.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export const friendIdSchema = z
  .string()
  .overwrite(normalizeFriendId)
  .length(FRIEND_ID_LENGTH, `A friend ID has ${FRIEND_ID_LENGTH} characters`)
  .regex(
    new RegExp(`^[${FRIEND_ID_ALPHABET}]*$`),
    'Use only letters and digits, with no I, O, 0 or 1',
  );

/** Returns `friendId` in two groups, for example "K7RM 4XQ2". */
export function formatFriendId(friendId: string): string {
  const groupLength = FRIEND_ID_LENGTH / 2;
  return `${friendId.slice(0, groupLength)} ${friendId.slice(groupLength)}`;
}
