import { type ReactElement, useRef } from 'react';
import type { FlatList } from 'react-native';

import { CallIconButton } from '@/components/calls/call-buttons';
import { ProfileMenuButton } from '@/components/social/profile/profile-menu-button';
import { SocialFallbackScreen } from '@/components/social/query-states';
import { MessageList, MessagesSkeleton } from '@/components/social/thread/message-list';
import { ThreadFooter } from '@/components/social/thread/thread-footer';
import type { TimelineItem } from '@/components/social/thread/timeline';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { SIZE } from '@/constants/theme';
import { useThread } from '@/lib/data/threads';
import type { StackScreenProps } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

export function ThreadScreen({ route }: StackScreenProps<'Thread'>): ReactElement {
  const styles = useStyles();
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
  const { profile } = thread;
  return (
    <Screen
      key={thread.id}
      header={
        <StackHeader
          title={profile.displayName}
          action={
            <>
              <CallIconButton profile={profile} />
              <ProfileMenuButton profile={profile} />
            </>
          }
        />
      }
      footer={<ThreadFooter thread={thread} onSend={scrollToNewest} />}
      scroll={false}
      padded={false}
      contentStyle={styles.content}
    >
      <MessageList ref={listRef} thread={thread} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { borderTopWidth: SIZE.border, borderTopColor: colors.divider },
}));
