import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScrollEdge, useScrollState } from '@/components/ui/scroll-edge';
import { SectionHeader } from '@/components/ui/section-header';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { SPACING } from '@/constants/theme';

export type ListSection<Item> = { title: string; detail?: string; items: Item[] };

type ListEntry<Item> =
  | { kind: 'header'; key: string; section: ListSection<Item> }
  | { kind: 'item'; key: string; item: Item };

type SectionedListProps<Item> = {
  /** Titles are unique. A section without items is left out. */
  sections: ListSection<Item>[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement | null;
  emptyState?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEndReached?: () => void;
};

function flattenSections<Item>(
  sections: ListSection<Item>[],
  getItemKey: (item: Item) => string,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const section of sections.filter(({ items }) => items.length > 0)) {
    entries.push({ kind: 'header', key: section.title, section });
    for (const item of section.items) {
      entries.push({ kind: 'item', key: getItemKey(item), item });
    }
  }
  return entries;
}

/** A recycling list of sections, for a Screen with `scroll` and `padded` off. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderItem,
  header,
  emptyState,
  onRefresh,
  onEndReached,
}: SectionedListProps<Item>): ReactElement {
  const { isScrolled, onScroll } = useScrollState();

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FlashList
        data={flattenSections(sections, getItemKey)}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={({ item: entry }) =>
          entry.kind === 'header' ? (
            <SectionHeader title={entry.section.title} detail={entry.section.detail} />
          ) : (
            renderItem(entry.item)
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={useRefreshControl(onRefresh)}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        // Otherwise a row that is added at the top appears above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        onScroll={onScroll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
});
