import type { FollowDirection } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { FilterRow } from '@/components/social/filter-row';
import { PagedList } from '@/components/social/paged-list';
import { FindFriendButton } from '@/components/social/profile/find-friend-button';
import { ProfileRow } from '@/components/social/profile/profile-row';
import { ShareIdButton } from '@/components/social/profile/share-id-button';
import { GolfCartEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { useFollows } from '@/lib/data/social-profiles';

const DIRECTION_OPTIONS = [
  { value: 'following', label: 'Following' },
  { value: 'followers', label: 'Followers' },
] as const;

const EMPTY_STATES: Record<FollowDirection, ReactElement> = {
  following: (
    <EmptyState
      emblem={<GolfCartEmblem />}
      title="Find your fourball"
      message="Ask a friend for their eight-character ID, then follow them."
    >
      <FindFriendButton />
    </EmptyState>
  ),
  followers: (
    <EmptyState
      emblem={<GolfCartEmblem />}
      title="No followers yet"
      message="Send your ID to the people you play with, so they can find you."
    >
      <ShareIdButton />
    </EmptyState>
  ),
};

export function FollowsTab(): ReactElement {
  const [direction, setDirection] = useState<FollowDirection>('following');
  const query = useFollows(direction);

  return (
    <>
      <FilterRow options={DIRECTION_OPTIONS} selectedValue={direction} onPress={setDirection} />
      <PagedList
        key={direction}
        query={query}
        renderItem={(profile) => <ProfileRow profile={profile} />}
        emptyState={EMPTY_STATES[direction]}
      />
    </>
  );
}
