import type { FeedScope } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { FeedRow, FeedSkeleton } from '@/components/social/feed/feed-row';
import { FilterRow } from '@/components/social/filter-row';
import { PagedList } from '@/components/social/paged-list';
import { FindFriendButton } from '@/components/social/profile/find-friend-button';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { useFeed } from '@/lib/data/shared-records';
import { useStackNavigation } from '@/lib/navigation/routes';

export function FeedTab(): ReactElement {
  const [scope, setScope] = useState<FeedScope>('everyone');
  const query = useFeed({ scope });

  return (
    <>
      <FilterRow>
        <Chip
          label="Everyone"
          selected={scope === 'everyone'}
          onPress={() => setScope('everyone')}
        />
        <Chip
          label="Following"
          selected={scope === 'following'}
          onPress={() => setScope('following')}
        />
      </FilterRow>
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
        title="Nothing from friends yet"
        message="Rounds and practice from golfers you follow will appear here."
      >
        <FindFriendButton />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      title="Nothing shared yet"
      message="Be first on the tee: open a round in your log and publish it."
    >
      <Button label="Open my log" onPress={() => navigation.navigate('Tabs', { screen: 'Log' })} />
    </EmptyState>
  );
}
