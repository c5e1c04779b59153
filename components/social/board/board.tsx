import type { BoardPost, SharedRecordKey } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostRow } from '@/components/social/board/post-row';
import { NextPageButton } from '@/components/social/paged-list';
import { StaleDataNotice } from '@/components/social/query-states';
import { ContentMenu, useContentMenu } from '@/components/social/safety/content-menu';
import type { SheetAction } from '@/components/ui/action-sheet';
import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { useBoard, useRemovePost } from '@/lib/data/board-posts';
import { useOwnProfileId } from '@/lib/data/social-profiles';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatCount } from '@/lib/format/text';
import { useNow } from '@/lib/use-now';

type BoardProps = { recordKey: SharedRecordKey; emptyMessage: string };

/** A record's posts, oldest first. */
export function Board({ recordKey, emptyMessage }: BoardProps): ReactElement {
  const { dialogs } = useDeviceServices();
  const ownProfileId = useOwnProfileId();
  const query = useBoard(recordKey);
  const removePost = useRemovePost(recordKey);
  const menu = useContentMenu();
  const now = useNow();
  const { items = [], postCount = 0 } = query.data ?? {};
  const posts = [...items].reverse();

  async function confirmRemoval(post: BoardPost): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this post?',
      message: 'It will be taken off the board for everyone.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removePost(post.id);
  }

  function openPostMenu(post: BoardPost): void {
    const { id, author, text, canRemove } = post;
    const removeAction: SheetAction = {
      label: 'Remove post',
      icon: 'trash',
      destructive: true,
      onPress: () => void confirmRemoval(post),
    };
    menu.open({
      title: author.id === ownProfileId ? 'Your post' : `Post by ${author.displayName}`,
      target: { type: 'post', id, author, text },
      actions: canRemove ? [removeAction] : [],
    });
  }

  return (
    <View>
      <SectionHeader
        title="Message board"
        detail={posts.length > 0 ? formatCount(postCount, 'post') : undefined}
      />
      <StaleDataNotice query={query} />
      {query.isLoading && <SkeletonList rowCount={1} />}
      <NextPageButton query={query} label="Show earlier posts" />
      {posts.map((post) => (
        <PostRow key={post.id} post={post} now={now} onMenuPress={() => openPostMenu(post)} />
      ))}
      {query.data && posts.length === 0 && (
        <AppText variant="detail" color="secondaryText" style={styles.emptyMessage}>
          {emptyMessage}
        </AppText>
      )}
      <ContentMenu menu={menu} />
    </View>
  );
}

const styles = StyleSheet.create({ emptyMessage: { paddingTop: SPACING.md } });
