import { formatFriendId } from '@niblick/domain';

const INVITATION_PATTERN = /friend ID is (\w{4} \w{4})\./;

export function formatInvitation(friendId: string): string {
  return `Follow me on Niblick. My friend ID is ${formatFriendId(friendId)}.`;
}

/** Returns the ID from a pasted invitation, and any other `text` unchanged. */
export function stripInvitation(text: string): string {
  return INVITATION_PATTERN.exec(text)?.[1] ?? text;
}
