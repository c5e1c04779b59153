import type { ReactElement } from 'react';

import { StateIcon, StateLayout } from '@/components/ui/state-layout';

export function OfflineState(): ReactElement {
  return (
    <StateLayout
      illustration={<StateIcon name="wifi-off" />}
      title="You're offline"
      message="This will load as soon as you have a signal. Your own log works as usual."
    />
  );
}
