import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { OfflineState } from '@/components/ui/offline-state';
import { useIsOffline } from '@/lib/data/connectivity';

type GuideFallbackProps = { query: UseQueryResult; skeleton: ReactNode; offlineState?: ReactNode };

/** Shown until a guide query has data. */
export function GuideFallback({
  query,
  skeleton,
  offlineState = <OfflineState />,
}: GuideFallbackProps): ReactNode {
  const isOffline = useIsOffline();

  if (isOffline) return offlineState;
  return query.isFetching ? skeleton : <ErrorState onRetry={query.refetch} />;
}
