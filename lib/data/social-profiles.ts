import type { FollowDirection, Page, ProfileSummary, SocialProfile } from '@niblick/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Session } from '@/lib/auth/session';
import { useSession } from '@/lib/auth/session-context';
import {
  findCachedItem,
  type PagedQuery,
  removeCachedItems,
  usePagedQuery,
} from '@/lib/data/paged-query';
import {
  catchNotFound,
  evictProfile,
  setCachedProfile,
  SOCIAL_KEYS,
} from '@/lib/data/social-cache';
import { useSocialWrite } from '@/lib/data/social-requests';

export function useOwnProfileId(): string {
  return useSession().initialProfile.id;
}

/** Resolves with null for a hidden or missing profile, and evicts it from the cache. */
export async function fetchSocialProfile(
  { api, queryClient }: Session,
  profileId: string,
): Promise<SocialProfile | null> {
  const profile = await catchNotFound(api.get<SocialProfile>(`/profiles/${profileId}`));
  if (profile === null) evictProfile(queryClient, profileId);
  return profile;
}

export function useSocialProfile(profileId: string): UseQueryResult<SocialProfile | null> {
  const session = useSession();
  return useQuery({
    queryKey: [...SOCIAL_KEYS.profile, profileId],
    queryFn: () => fetchSocialProfile(session, profileId),
    initialData: () =>
      findCachedItem<SocialProfile>(
        session.queryClient,
        SOCIAL_KEYS.follows,
        ({ id }) => id === profileId,
      ),
  });
}

export function useProfileSearch(friendId: string): PagedQuery<Page<SocialProfile>> {
  const { api } = useSession();
  return usePagedQuery([...SOCIAL_KEYS.search, friendId], () => api.get('/profiles', { friendId }));
}

export function useFollows(direction: FollowDirection): PagedQuery<Page<SocialProfile>> {
  const { api } = useSession();
  return usePagedQuery([...SOCIAL_KEYS.follows, direction], (cursor) =>
    api.get('/follows', { direction, cursor }),
  );
}

export function useBlockedProfiles(): PagedQuery<Page<ProfileSummary>> {
  const { api } = useSession();
  return usePagedQuery(SOCIAL_KEYS.blocks, (cursor) => api.get('/blocks', { cursor }));
}

export function useSetFollowing(): (
  profile: SocialProfile,
  isFollowing: boolean,
) => Promise<boolean> {
  const { api, queryClient } = useSession();
  const runWrite = useSocialWrite();
  return (profile, isFollowing) =>
    runWrite(async () => {
      await api.request({ method: isFollowing ? 'PUT' : 'DELETE', url: `/follows/${profile.id}` });
      setCachedProfile(queryClient, { ...profile, isFollowing });
    });
}

export function useBlockProfile(): (profileId: string) => Promise<boolean> {
  const { api, queryClient } = useSession();
  const runWrite = useSocialWrite();
  return (profileId) =>
    runWrite(async () => {
      await api.put(`/blocks/${profileId}`);
      evictProfile(queryClient, profileId);
    });
}

export function useUnblockProfile(): (profileId: string) => Promise<boolean> {
  const { api, queryClient } = useSession();
  const runWrite = useSocialWrite();
  return (profileId) =>
    runWrite(async () => {
      await api.delete(`/blocks/${profileId}`);
      removeCachedItems<ProfileSummary>(
        queryClient,
        SOCIAL_KEYS.blocks,
        ({ id }) => id === profileId,
      );
    });
}
