import type { Page } from '@niblick/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SocialFallback, StaleDataNotice } from '@/components/social/query-states';
import { Button } from '@/components/ui/button';
import { ScrollEdge, useScrollState } from '@/components/ui/scroll-edge';
import { SkeletonList } from '@/components/ui/skeleton';
import { useRefreshControl } from '@/components/ui/use-refresh-control';
import { SPACING } from '@/constants/theme';
import { useIsOffline } from '@/lib/data/connectivity';
import type { PagedQuery } from '@/lib/data/paged-query';
import { useRefreshSocial } from '@/lib/data/social-requests';

/** For a list's `onEndReached`. After a failure, only NextPageButton tries again. */
export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}

type NextPageButtonProps = { query: PagedQuery<unknown>; label: string };

export function NextPageButton({ query, label }: NextPageButtonProps): ReactElement | null {
  const isOffline = useIsOffline();

  if (!query.hasNextPage || isOffline) return null;
  return (
    <Button
      label={label}
      variant="text"
      loading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}

type PagedListProps<Item> = {
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  skeleton?: ReactNode;
};

/** A list from the server, with its loading, offline and error states. It includes the page gutter. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton = <SkeletonList hasAvatar />,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(useRefreshSocial());
  const items = query.data?.items;
  const { isScrolled, onScroll } = useScrollState();

  return (
    <>
      <ScrollEdge isVisible={isScrolled} />
      <FlashList
        data={items ?? []}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={
          <>
            {header}
            {items && <StaleDataNotice query={query} />}
          </>
        }
        ListEmptyComponent={
          items ? emptyState : <SocialFallback query={query} skeleton={skeleton} />
        }
        ListFooterComponent={<NextPageButton query={query} label="Show more" />}
        onEndReached={() => loadNextPage(query)}
        // The default would keep a new first item above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={onScroll}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
});
