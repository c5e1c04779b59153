import type { ReactElement } from 'react';

import { UmbrellaEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';

export function OfflineState(): ReactElement {
  return (
    <EmptyState
      emblem={<UmbrellaEmblem />}
      title="You're offline"
      message="This will load as soon as you have a signal. Your own log works as usual."
    />
  );
}
