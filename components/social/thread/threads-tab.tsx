import { createThreadsQuery, type ThreadFilter } from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { FilterRow } from '@/components/social/filter-row';
import { PagedList } from '@/components/social/paged-list';
import { FindFriendButton } from '@/components/social/profile/find-friend-button';
import { ThreadRow } from '@/components/social/thread/thread-row';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { useThreads, useUnreadTotals } from '@/lib/data/threads';
import { formatInteger, joinDetails } from '@/lib/format/text';
import { useNow } from '@/lib/use-now';

const EMPTY_TEXTS: Record<ThreadFilter, { title: string; message: string }> = {
  all: {
    title: 'No conversations yet',
    message: 'Friends who follow each other can message and call.',
  },
  unread: { title: 'All caught up', message: 'You’ve read every message.' },
  awaiting_reply: {
    title: 'Nobody’s waiting on you',
    message: 'You had the last word in every conversation.',
  },
  this_week: { title: 'A quiet week', message: 'No messages have come in since Monday.' },
};

export function ThreadsTab(): ReactElement {
  const [filter, setFilter] = useState<ThreadFilter>('all');
  const now = useNow();
  const query = useThreads(createThreadsQuery(filter, now));
  const { threadCount } = useUnreadTotals();
  const filterOptions: { value: ThreadFilter; label: string }[] = [
    {
      value: 'unread',
      label: joinDetails('Unread', threadCount > 0 && formatInteger(threadCount)),
    },
    { value: 'awaiting_reply', label: 'Awaiting reply' },
    { value: 'this_week', label: 'This week' },
  ];

  return (
    <>
      <FilterRow>
        {filterOptions.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            selected={filter === value}
            onPress={() => setFilter(filter === value ? 'all' : value)}
          />
        ))}
      </FilterRow>
      <PagedList
        key={filter}
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
        emptyState={
          <EmptyState {...EMPTY_TEXTS[filter]}>
            {filter === 'all' ? (
              <FindFriendButton />
            ) : (
              <Button
                label="Show all conversations"
                variant="secondary"
                onPress={() => setFilter('all')}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}
