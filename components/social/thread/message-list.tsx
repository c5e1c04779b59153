import type { Thread } from '@niblick/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { loadNextPage, NextPageButton } from '@/components/social/paged-list';
import { AvatarPair } from '@/components/social/profile/avatar-pair';
import { SocialFallback, StaleDataNotice } from '@/components/social/query-states';
import { ContentMenu, useContentMenu } from '@/components/social/safety/content-menu';
import { SentMessageRow } from '@/components/social/thread/sent-message-row';
import { buildTimeline, type TimelineItem } from '@/components/social/thread/timeline';
import { UnsentMessageRow } from '@/components/social/thread/unsent-message-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StateLayout } from '@/components/ui/state-layout';
import { SIZE, SPACING } from '@/constants/theme';
import { useMessages, useReadMarks } from '@/lib/data/messages';
import { useUnsentMessages } from '@/lib/data/unsent-messages';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useNow } from '@/lib/use-now';

/** A new message scrolls into view unless the user is further than this into the history. */
const AUTOSCROLL_DISTANCE = 120;

type MessageListProps = { thread: Thread; ref: Ref<FlatList<TimelineItem>> };

export function MessageList({ thread, ref }: MessageListProps): ReactElement {
  const navigation = useStackNavigation();
  const query = useMessages(thread.id);
  const unsentMessages = useUnsentMessages(thread.id);
  const menu = useContentMenu();
  const now = useNow();
  const messages = query.data?.items ?? [];
  const items = buildTimeline(messages, unsentMessages);
  const hasWholeHistory = query.data !== undefined && !query.hasNextPage;
  useReadMarks(messages, useIsFocused());

  function renderItem(item: TimelineItem): ReactElement {
    return item.type === 'sent' ? (
      <SentMessageRow {...item} now={now} profile={thread.profile} onMenuOpen={menu.open} />
    ) : (
      <UnsentMessageRow message={item.message} thread={thread} onMenuOpen={menu.open} />
    );
  }

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.gutter, styles.fill]}>
        {query.data ? (
          <StateLayout
            illustration={<AvatarPair profile={thread.profile} />}
            title="Say hello"
            message={`This is the start of your conversation with ${thread.profile.displayName}.`}
          />
        ) : (
          <SocialFallback query={query} skeleton={<MessagesSkeleton />} />
        )}
      </ScrollView>
    );
  }

  // An inverted list keeps the newest message above the keyboard. FlashList 2.0 cannot be inverted.
  return (
    <>
      <View style={styles.gutter}>
        <StaleDataNotice query={query} />
      </View>
      <FlatList
        ref={ref}
        inverted
        data={items}
        keyExtractor={(item) => item.message.id}
        renderItem={({ item }) => renderItem(item)}
        ListFooterComponent={
          hasWholeHistory ? (
            <AvatarPair profile={thread.profile} />
          ) : (
            <NextPageButton query={query} label="Show earlier messages" />
          )
        }
        ListFooterComponentStyle={styles.historyStart}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_DISTANCE,
        }}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.gutter, styles.fill]}
      />
      <ContentMenu menu={menu} onBlocked={() => navigation.popTo('Tabs')} />
    </>
  );
}

export function MessagesSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.fill, styles.skeleton]}>
      <Skeleton width="60%" height={SIZE.touchTarget} radius="lg" />
      <Skeleton width="45%" height={SIZE.touchTarget} radius="lg" style={styles.ownSkeleton} />
      <Skeleton width="70%" height={SIZE.touchTarget} radius="lg" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.gutter },
  fill: { flexGrow: 1 },
  historyStart: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  skeleton: { justifyContent: 'flex-end', gap: SPACING.md, paddingBottom: SPACING.lg },
  ownSkeleton: { alignSelf: 'flex-end' },
});
