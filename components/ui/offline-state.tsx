import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { StateIcon, StateLayout } from '@/components/ui/state-layout';

type OfflineStateProps = { message?: string; onRetry?: () => unknown };

export function OfflineState({
  message = 'This will load as soon as you have a signal. Your own log works as usual.',
  onRetry,
}: OfflineStateProps): ReactElement {
  return (
    <StateLayout
      illustration={<StateIcon name="wifi-off" />}
      title="You're offline"
      message={message}
    >
      {onRetry && <Button label="Try again" variant="secondary" onPress={onRetry} />}
    </StateLayout>
  );
}
