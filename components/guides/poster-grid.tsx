import { type GuideVideo, REVIEWED_ROUND_POINTS } from '@niblick/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PosterTile } from '@/components/guides/poster-tile';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { ScrollEdge, useScrollState } from '@/components/ui/scroll-edge';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { SPACING } from '@/constants/theme';
import { useIsOffline } from '@/lib/data/connectivity';
import { useRefreshGuides } from '@/lib/data/guides';

const COLUMN_COUNT = 2;
const SKELETON_TILE_COUNT = 6;
const SKELETON_ASPECT_RATIO = 4 / 5;
const CELL_PADDING = SPACING.md / 2;

type PosterGridProps = { guides: GuideVideo[]; onSelect: (guide: GuideVideo) => void };

/** Includes the page gutter. */
export function PosterGrid({ guides, onSelect }: PosterGridProps): ReactElement {
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(useRefreshGuides());
  const { isScrolled, onScroll } = useScrollState();

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FlashList
        data={guides}
        numColumns={COLUMN_COUNT}
        keyExtractor={(guide) => guide.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <PosterTile guide={item} onPress={() => onSelect(item)} />
          </View>
        )}
        ListHeaderComponent={
          isOffline ? (
            <Notice
              icon="wifi-off"
              message="You're offline. You can still read any guide you have opened before."
              style={styles.notice}
            />
          ) : null
        }
        ListFooterComponent={
          <AppText variant="detail" color="secondaryText" align="center" style={styles.footnote}>
            {`Every round you review earns ${REVIEWED_ROUND_POINTS} points.`}
          </AppText>
        }
        // The default would keep the offline notice above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
      />
    </>
  );
}

export function PosterGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton height="auto" radius="md" style={styles.skeletonTile} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  notice: { margin: CELL_PADDING },
  footnote: { paddingVertical: SPACING.gutter },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  skeletonCell: { width: `${100 / COLUMN_COUNT}%` },
  skeletonTile: { aspectRatio: SKELETON_ASPECT_RATIO },
});
