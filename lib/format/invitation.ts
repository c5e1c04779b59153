import { formatFriendId } from '@niblick/domain';

export function formatInvitation(friendId: string): string {
  return `Follow me on Niblick. My friend ID is ${formatFriendId(friendId)}.`;
}
