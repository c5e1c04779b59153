import type { BoardPost, SharedRecord, SocialProfile, Thread } from '@niblick/domain';
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/api-error';
import { removeCachedItems, updateCachedItems } from '@/lib/data/paged-query';

/** Key prefixes. A singular name caches one item by ID, and null once it is hidden or missing. */
export const SOCIAL_KEYS = {
  all: ['social'],
  profile: ['social', 'profile'],
  search: ['social', 'search'],
  follows: ['social', 'follows'],
  blocks: ['social', 'blocks'],
  record: ['social', 'record'],
  feeds: ['social', 'feeds'],
  posts: ['social', 'posts'],
  thread: ['social', 'thread'],
  threads: ['social', 'threads'],
  unreadTotals: ['social', 'unread-totals'],
  messages: ['social', 'messages'],
};

/** Cancels first, because a request that is in flight may have been answered before the change. */
export async function refetchSocialQueries(
  queryClient: QueryClient,
  queryKey: QueryKey = SOCIAL_KEYS.all,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Resolves with null on a 404. A failed query would keep showing its cached data. */
export async function catchNotFound<Body>(request: Promise<Body>): Promise<Body | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

export function setCachedProfile(queryClient: QueryClient, profile: SocialProfile): void {
  queryClient.setQueryData([...SOCIAL_KEYS.profile, profile.id], profile);
  for (const queryKey of [SOCIAL_KEYS.follows, SOCIAL_KEYS.search]) {
    updateCachedItems<SocialProfile>(queryClient, queryKey, (item) =>
      item.id === profile.id ? profile : item,
    );
  }
}

export function evictRecords(
  queryClient: QueryClient,
  shouldEvict: (record: SharedRecord) => boolean,
): void {
  removeCachedItems(queryClient, SOCIAL_KEYS.feeds, shouldEvict);
  const records = queryClient.getQueriesData<SharedRecord | null>({ queryKey: SOCIAL_KEYS.record });
  for (const [queryKey, record] of records) {
    if (record && shouldEvict(record)) {
      queryClient.setQueryData(queryKey, null);
    }
  }
}

function evictThreads(queryClient: QueryClient, shouldEvict: (thread: Thread) => boolean): void {
  removeCachedItems(queryClient, SOCIAL_KEYS.threads, shouldEvict);
  const threads = queryClient.getQueriesData<Thread | null>({ queryKey: SOCIAL_KEYS.thread });
  for (const [queryKey, thread] of threads) {
    if (thread && shouldEvict(thread)) {
      queryClient.setQueryData(queryKey, null);
      queryClient.removeQueries({ queryKey: [...SOCIAL_KEYS.messages, thread.id] });
    }
  }
}

/** Removes the profile and its records, posts and thread, so that none shows even when offline. */
export function evictProfile(queryClient: QueryClient, profileId: string): void {
  queryClient.setQueryData([...SOCIAL_KEYS.profile, profileId], null);
  for (const queryKey of [SOCIAL_KEYS.follows, SOCIAL_KEYS.search]) {
    removeCachedItems<SocialProfile>(queryClient, queryKey, ({ id }) => id === profileId);
  }
  removeCachedItems<BoardPost>(
    queryClient,
    SOCIAL_KEYS.posts,
    ({ author }) => author.id === profileId,
  );
  evictRecords(queryClient, ({ owner }) => owner.id === profileId);
  evictThreads(queryClient, ({ profile }) => profile.id === profileId);
}
