import { createThreadsQuery, isMutualFollow, type ThreadFilter } from '@niblick/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FilterRow } from '@/components/social/filter-row';
import { PagedList } from '@/components/social/paged-list';
import { FindFriendButton } from '@/components/social/profile/find-friend-button';
import { ProfileRow } from '@/components/social/profile/profile-row';
import { ThreadRow } from '@/components/social/thread/thread-row';
import { Button } from '@/components/ui/button';
import { SpeechBubblesEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { useFollows } from '@/lib/data/social-profiles';
import { useThreads, useUnreadTotals } from '@/lib/data/threads';
import { formatInteger, joinDetails } from '@/lib/format/text';
import { useNow } from '@/lib/use-now';

const EMPTY_TEXTS: Record<Exclude<ThreadFilter, 'all'>, { title: string; message: string }> = {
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
      <FilterRow
        options={filterOptions}
        selectedValue={filter}
        chipRole="checkbox"
        onPress={(value) => setFilter(filter === value ? 'all' : value)}
      />
      <PagedList
        key={filter}
        query={query}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
        emptyState={
          filter === 'all' ? (
            <NoThreadsState />
          ) : (
            <EmptyState emblem={<SpeechBubblesEmblem />} {...EMPTY_TEXTS[filter]}>
              <Button
                label="Show all conversations"
                variant="secondary"
                onPress={() => setFilter('all')}
              />
            </EmptyState>
          )
        }
      />
    </>
  );
}

/** Lists the mutual followers, so that a first message is one press away. */
function NoThreadsState(): ReactElement {
  const mutualProfiles = useFollows('following').data?.items.filter(isMutualFollow) ?? [];
  const canMessage = mutualProfiles.length > 0;

  return (
    <EmptyState
      emblem={<SpeechBubblesEmblem />}
      title="No conversations yet"
      message={
        canMessage
          ? 'Pick a friend and say hello.'
          : 'Friends who follow each other can message and call.'
      }
    >
      {canMessage ? (
        <View>
          {mutualProfiles.map((profile) => (
            <ProfileRow key={profile.id} profile={profile} />
          ))}
        </View>
      ) : (
        <FindFriendButton />
      )}
    </EmptyState>
  );
}
