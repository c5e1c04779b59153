import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { StateIcon, StateLayout } from '@/components/ui/state-layout';

type ErrorStateProps = { title?: string; message?: string; onRetry: () => unknown };

export function ErrorState({
  title = 'That didn’t load',
  message = 'Nothing is lost. Give it another go.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <StateLayout illustration={<StateIcon name="circle-alert" />} title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </StateLayout>
  );
}
