import type { GuideVideo, GuideVideoDetail, Page, UnlockResponse } from '@niblick/domain';
import {
  type FetchQueryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ApiClient } from '@/lib/api/api-client';
import type { Session } from '@/lib/auth/session';
import { useSession } from '@/lib/auth/session-context';
import { OWN_PROFILE_QUERY_KEY, setCachedPoints } from '@/lib/data/profile-cache';

const CATALOGUE_QUERY_KEY = ['guides', 'catalogue'];
const CATALOGUE_STALE_TIME_MS = 60_000;
/** Offline, a request fails instead of pausing, so the player and pull to refresh stop waiting. */
const NETWORK_OPTIONS = { networkMode: 'always', refetchOnReconnect: true } as const;

export function useGuides(): UseQueryResult<GuideVideo[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: CATALOGUE_QUERY_KEY,
    queryFn: async () => (await api.get<Page<GuideVideo>>('/videos')).items,
    staleTime: CATALOGUE_STALE_TIME_MS,
    ...NETWORK_OPTIONS,
  });
}

function getDetailOptions(api: ApiClient, guideId: string): FetchQueryOptions<GuideVideoDetail> {
  return {
    queryKey: ['guides', 'detail', guideId],
    queryFn: () => api.get<GuideVideoDetail>(`/videos/${guideId}`),
    ...NETWORK_OPTIONS,
  };
}

/** The persisted cache keeps the written guide readable offline. */
export function useGuideDetail(guideId: string): UseQueryResult<GuideVideoDetail> {
  return useQuery(getDetailOptions(useSession().api, guideId));
}

/** Always asks the server, because the signature of a cached `videoUrl` may have expired. */
export async function fetchVideoPath(
  { api, queryClient }: Session,
  guideId: string,
): Promise<string> {
  const { videoUrl } = await queryClient.fetchQuery(getDetailOptions(api, guideId));
  if (videoUrl === null) {
    throw new Error(`videoUrl is null because guide ${guideId} is locked`);
  }
  return videoUrl;
}

/** Refetches the catalogue and the points balance. */
export function useRefreshGuides(): () => Promise<unknown> {
  const { queryClient } = useSession();
  return () => {
    void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
    return queryClient.invalidateQueries({ queryKey: CATALOGUE_QUERY_KEY });
  };
}

/** The mutation takes the guide's ID. */
export function useUnlockGuide(): UseMutationResult<UnlockResponse, Error, string> {
  const { api, queryClient } = useSession();
  const refreshGuides = useRefreshGuides();

  return useMutation({
    mutationFn: (guideId: string) => api.post<UnlockResponse>(`/videos/${guideId}/unlock`),
    onSuccess: ({ videoId, points }) => {
      setCachedPoints(queryClient, points);
      queryClient.setQueryData<GuideVideo[]>(CATALOGUE_QUERY_KEY, (guides) =>
        guides?.map((guide) => (guide.id === videoId ? { ...guide, isUnlocked: true } : guide)),
      );
    },
    // Another device may have spent the points, or the response to a successful unlock was lost.
    onSettled: () => void refreshGuides(),
  });
}
