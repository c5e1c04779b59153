import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getErrorMessage } from '@/lib/api/api-error';
import { refetchSocialQueries } from '@/lib/data/social-cache';
import { showToast } from '@/lib/toast';

/** Refetches the social queries that are in use. Resolves at once when the device is offline. */
export function useRefreshSocial(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => refetchSocialQueries(queryClient), [queryClient]);
}

/** Runs `write`, then refetches. On failure it tells the user and resolves with false. */
export function useSocialWrite(): (write: () => Promise<void>) => Promise<boolean> {
  const refreshSocial = useRefreshSocial();
  return async (write) => {
    try {
      await write();
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), { tone: 'error' });
      return false;
    } finally {
      void refreshSocial();
    }
  };
}
