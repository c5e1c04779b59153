import { QueryClient } from '@tanstack/react-query';

import { evictProfile, SOCIAL_KEYS } from '@/lib/data/social-cache';
import {
  buildMessage,
  buildPost,
  buildSharedPractice,
  buildThread,
  MUTUAL_PROFILE,
  THREAD_ID,
} from '@/test/social';

const OTHER_PROFILE = { ...MUTUAL_PROFILE, id: 'other' };

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function buildListData(items: object[]) {
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

describe('evictProfile', () => {
  it.each([
    ['follows', MUTUAL_PROFILE, OTHER_PROFILE],
    ['search', MUTUAL_PROFILE, OTHER_PROFILE],
    ['posts', buildPost(), buildPost({ author: OTHER_PROFILE })],
    ['feeds', buildSharedPractice(), { ...buildSharedPractice(), owner: OTHER_PROFILE }],
    ['threads', buildThread(), buildThread({ profile: OTHER_PROFILE })],
  ] as const)('removes only that profile’s item from %s', (name, evictedItem, otherItem) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(SOCIAL_KEYS[name], buildListData([evictedItem, otherItem]));

    evictProfile(queryClient, MUTUAL_PROFILE.id);

    expect(queryClient.getQueryData(SOCIAL_KEYS[name])).toEqual(buildListData([otherItem]));
  });

  it.each([
    ['profile', MUTUAL_PROFILE],
    ['record', buildSharedPractice()],
    ['thread', buildThread()],
  ] as const)('sets the cached %s to null', (name, item) => {
    const queryClient = createQueryClient();
    const queryKey = [...SOCIAL_KEYS[name], item.id];
    queryClient.setQueryData(queryKey, item);

    evictProfile(queryClient, MUTUAL_PROFILE.id);

    expect(queryClient.getQueryData(queryKey)).toBeNull();
  });

  it('deletes the messages of the thread', () => {
    const queryClient = createQueryClient();
    const messagesKey = [...SOCIAL_KEYS.messages, THREAD_ID];
    queryClient.setQueryData([...SOCIAL_KEYS.thread, THREAD_ID], buildThread());
    queryClient.setQueryData(messagesKey, buildListData([buildMessage()]));

    evictProfile(queryClient, MUTUAL_PROFILE.id);

    expect(queryClient.getQueryData(messagesKey)).toBeUndefined();
  });
});
