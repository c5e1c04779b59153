import type { Profile } from '@niblick/domain';

import type { UserRow } from '../db/schema';

export function getAvatarUrl(avatarId: string | null): string | null {
  return avatarId === null ? null : `/media/${avatarId}`;
}

/** Returns the owner's view of `user`. It includes the email, so never send it to anyone else. */
export function toProfile(user: UserRow): Profile {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    friendId: user.friendId,
    avatarUrl: getAvatarUrl(user.avatarId),
    points: user.points,
    createdAt: user.createdAt.toISOString(),
  };
}
