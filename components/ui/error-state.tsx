import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { BunkerEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';

type ErrorStateProps = { title?: string; message?: string; onRetry: () => unknown };

export function ErrorState({
  title = 'That didn’t load',
  message = 'Nothing is lost. Give it another go.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState emblem={<BunkerEmblem />} title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
