import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';

import { SocialFallbackScreen } from '@/components/social/query-states';
import { MessageList, MessagesSkeleton } from '@/components/social/thread/message-list';
import { ThreadFooter } from '@/components/social/thread/thread-footer';
import { ThreadHeader } from '@/components/social/thread/thread-header';
import type { TimelineItem } from '@/components/social/thread/timeline';
import { Screen } from '@/components/ui/screen';
import { useThread } from '@/lib/data/threads';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function ThreadScreen({ route }: StackScreenProps<'Thread'>): ReactElement {
  const query = useThread(route.params.threadId);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const thread = query.data;

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  if (!thread) {
    return (
      <SocialFallbackScreen
        title="Conversation"
        subject="conversation"
        query={query}
        skeleton={<MessagesSkeleton />}
      />
    );
  }
  return (
    <Screen
      key={thread.id}
      header={<ThreadHeader profile={thread.profile} />}
      footer={<ThreadFooter thread={thread} onSend={scrollToNewest} />}
      scroll={false}
      padded={false}
    >
      <MessageList ref={listRef} thread={thread} />
    </Screen>
  );
}
