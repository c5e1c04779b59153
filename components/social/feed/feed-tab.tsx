import type { FeedScope } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { FeedRow, FeedSkeleton } from '@/components/social/feed/feed-row';
import { FilterRow } from '@/components/social/filter-row';
import { PagedList } from '@/components/social/paged-list';
import { FindFriendButton } from '@/components/social/profile/find-friend-button';
import { Button } from '@/components/ui/button';
import { NoticeBoardEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { useFeed } from '@/lib/data/shared-records';
import { useStackNavigation } from '@/lib/navigation/routes';

const SCOPE_OPTIONS = [
  { value: 'everyone', label: 'Everyone' },
  { value: 'following', label: 'Following' },
] as const;

export function FeedTab(): ReactElement {
  const [scope, setScope] = useState<FeedScope>('everyone');
  const query = useFeed({ scope });

  return (
    <>
      <FilterRow options={SCOPE_OPTIONS} selectedValue={scope} onPress={setScope} />
      <PagedList
        key={scope}
        query={query}
        renderItem={(record) => <FeedRow record={record} />}
        emptyState={<EmptyFeed scope={scope} />}
        skeleton={<FeedSkeleton />}
      />
    </>
  );
}

function EmptyFeed({ scope }: { scope: FeedScope }): ReactElement {
  const navigation = useStackNavigation();

  if (scope === 'following') {
    return (
      <EmptyState
        emblem={<NoticeBoardEmblem />}
        title="No cards in yet"
        message="Rounds and practice from golfers you follow will appear here."
      >
        <FindFriendButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      emblem={<NoticeBoardEmblem />}
      title="Nothing shared yet"
      message="Be first on the tee: open a round in your log and publish it."
    >
      <Button label="Open my log" onPress={() => navigation.navigate('Tabs', { screen: 'Log' })} />
    </EmptyState>
  );
}
