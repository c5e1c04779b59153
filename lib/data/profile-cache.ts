import type { Profile } from '@niblick/domain';
import type { QueryClient } from '@tanstack/react-query';

export const OWN_PROFILE_QUERY_KEY = ['me'];

export function setCachedPoints(queryClient: QueryClient, points: number): void {
  const profile = queryClient.getQueryData<Profile>(OWN_PROFILE_QUERY_KEY);
  if (profile !== undefined && profile.points !== points) {
    queryClient.setQueryData(OWN_PROFILE_QUERY_KEY, { ...profile, points });
  }
}
