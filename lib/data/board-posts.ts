import type { BoardPage, BoardPost, CreatePostRequest, SharedRecordKey } from '@niblick/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/lib/auth/session-context';
import {
  type PagedQuery,
  removeCachedItems,
  updateCachedPages,
  usePagedQuery,
} from '@/lib/data/paged-query';
import { catchNotFound, evictRecords, SOCIAL_KEYS } from '@/lib/data/social-cache';
import { useRefreshSocial, useSocialWrite } from '@/lib/data/social-requests';
import { hasOutboxEntry } from '@/lib/db/outbox';

const EMPTY_BOARD: BoardPage = { items: [], nextCursor: null, postCount: 0 };

function getPostsPath({ type, id }: SharedRecordKey): string {
  return `/records/${type}/${id}/posts`;
}

export function useBoard(recordKey: SharedRecordKey): PagedQuery<BoardPage> {
  const { api, queryClient } = useSession();
  return usePagedQuery([...SOCIAL_KEYS.posts, recordKey.id], async (cursor) => {
    const page = await catchNotFound(api.get<BoardPage>(getPostsPath(recordKey), { cursor }));
    if (page !== null) return page;
    // The record is hidden, or it is the user's own and has not synced yet.
    evictRecords(queryClient, ({ id }) => id === recordKey.id);
    return EMPTY_BOARD;
  });
}

export function useCreatePost(
  recordKey: SharedRecordKey,
): UseMutationResult<BoardPost, Error, CreatePostRequest> {
  const { api, queryClient, records, sync, unsentText } = useSession();
  const refreshSocial = useRefreshSocial();
  return useMutation({
    mutationFn: async (request) => {
      if (await records.read((db) => hasOutboxEntry(db, recordKey.id))) {
        await sync.syncNow();
      }
      return api.post<BoardPost>(getPostsPath(recordKey), request);
    },
    onSuccess: (post) => {
      // This runs even if the user left the screen during the request.
      unsentText.setDraft(recordKey.id, '');
      const queryKey = [...SOCIAL_KEYS.posts, recordKey.id];
      updateCachedPages<BoardPost>(queryClient, queryKey, (posts, pageIndex) => {
        const otherPosts = posts.filter(({ id }) => id !== post.id);
        return pageIndex === 0 ? [post, ...otherPosts] : otherPosts;
      });
    },
    onSettled: () => void refreshSocial(),
  });
}

export function useRemovePost(recordKey: SharedRecordKey): (postId: string) => Promise<boolean> {
  const { api, queryClient } = useSession();
  const runWrite = useSocialWrite();
  return (postId) =>
    runWrite(async () => {
      await catchNotFound(api.delete(`${getPostsPath(recordKey)}/${postId}`));
      removeCachedItems<BoardPost>(queryClient, SOCIAL_KEYS.posts, ({ id }) => id === postId);
    });
}
