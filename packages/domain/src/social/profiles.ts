import { z } from 'zod';
import type { Profile } from '../account/account-schemas';
import { friendIdSchema } from '../account/friend-id';

/** All that other users see of an account. */
export type ProfileSummary = Pick<Profile, 'id' | 'displayName' | 'friendId' | 'avatarUrl'>;

export type Relationship = {
  /** The viewer follows the profile. */
  isFollowing: boolean;
  /** The profile follows the viewer. */
  isFollower: boolean;
};

export type SocialProfile = ProfileSummary & Relationship;

export const profileSearchSchema = z.object({ friendId: friendIdSchema });

export const followsQuerySchema = z.object({
  direction: z.enum(['following', 'followers']).default('following'),
});

export type FollowDirection = z.infer<typeof followsQuerySchema>['direction'];

/** Messages and calls require a mutual follow. */
export function isMutualFollow({ isFollowing, isFollower }: Relationship): boolean {
  return isFollowing && isFollower;
}
