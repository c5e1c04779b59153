import type { Profile } from '@niblick/domain';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/lib/auth/session-context';
import { OWN_PROFILE_QUERY_KEY } from '@/lib/data/profile-cache';

const PROFILE_STALE_TIME_MS = 60_000;

/** The signed-in user's profile. It is available at once, also offline. */
export function useProfile(): Profile {
  const { api, initialProfile } = useSession();
  const { data } = useQuery({
    queryKey: OWN_PROFILE_QUERY_KEY,
    queryFn: () => api.get<Profile>('/me'),
    initialData: initialProfile,
    initialDataUpdatedAt: 0,
    staleTime: PROFILE_STALE_TIME_MS,
  });
  return data;
}
