import type { Page } from '@niblick/domain';
import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

/** `data` is the first page, with the items of every loaded page. */
export type PagedQuery<PageType> = UseInfiniteQueryResult<PageType | undefined>;

function mergePages<PageType extends Page<unknown>>({
  pages,
}: InfiniteData<PageType>): PageType | undefined {
  const [firstPage] = pages;
  return firstPage && { ...firstPage, items: pages.flatMap((page) => page.items) };
}

export function usePagedQuery<PageType extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<PageType>,
): PagedQuery<PageType> {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  // A refetch requests every cached page in turn, so a closed list keeps only its first.
  useEffect(() => {
    return () => {
      queryClient.setQueriesData<InfiniteData<PageType>>(
        { type: 'inactive', predicate: (query) => query.queryHash === queryHash },
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
      );
    };
  }, [queryClient, queryHash]);

  return useInfiniteQuery<PageType, Error, PageType | undefined, QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}

/** Searches every cached list whose key starts with `queryKey`. */
export function findCachedItem<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  isMatch: (item: Item) => boolean,
): Item | undefined {
  const lists = queryClient.getQueriesData<InfiniteData<Page<Item>>>({ queryKey });
  const pages = lists.flatMap(([, data]) => data?.pages ?? []);
  return pages.flatMap((page) => page.items).find(isMatch);
}

/** Applies `update` to each page of every cached list whose key starts with `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>({ queryKey }, (data) => {
    if (data === undefined) return undefined;
    const pages = data.pages.map((page, index) => ({ ...page, items: update(page.items, index) }));
    return { ...data, pages };
  });
}

export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (item: Item) => Item,
): void {
  updateCachedPages<Item>(queryClient, queryKey, (items) => items.map(update));
}

export function removeCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  shouldRemove: (item: Item) => boolean,
): void {
  updateCachedPages<Item>(queryClient, queryKey, (items) =>
    items.filter((item) => !shouldRemove(item)),
  );
}
