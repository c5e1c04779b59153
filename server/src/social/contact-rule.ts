import { isMutualFollow, type SocialProfile } from '@niblick/domain';

import type { Database } from '../db/client';
import { ApiError } from '../http/errors';
import { getVisibleProfile } from './profiles';

/** The rule for messages and calls. Throws a 404 ApiError for a hidden profile, or else a 403. */
export async function assertCanContact(
  db: Database,
  userId: string,
  otherUserId: string,
): Promise<void> {
  assertMutualFollow(await getVisibleProfile(db, userId, otherUserId));
}

/** The part of `assertCanContact` that remains once the profile is known to be visible. */
export function assertMutualFollow(profile: SocialProfile): void {
  if (!isMutualFollow(profile)) {
    throw new ApiError(
      403,
      'not_mutual_follow',
      'You can message and call once you follow each other.',
    );
  }
}
