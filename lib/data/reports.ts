import type { CreateReportRequest } from '@niblick/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '@/lib/auth/session-context';
import { useRefreshSocial } from '@/lib/data/social-requests';

export function useCreateReport(): UseMutationResult<unknown, Error, CreateReportRequest> {
  const { api } = useSession();
  const refreshSocial = useRefreshSocial();
  return useMutation({
    mutationFn: (request) => api.post('/reports', request),
    // The target may have been removed or hidden.
    onError: () => void refreshSocial(),
  });
}
