import { memo, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { StackHeader } from '@/components/ui/stack-header';

export type ScorecardSheetName = 'card' | 'menu';

type ScorecardHeaderProps = { course: string; onOpenSheet: (name: ScorecardSheetName) => void };

export const ScorecardHeader = memo(function ScorecardHeader({
  course,
  onOpenSheet,
}: ScorecardHeaderProps): ReactElement {
  return (
    <StackHeader
      title={course}
      leading="close"
      action={
        <>
          <IconButton icon="grid-3x3" label="Whole card" onPress={() => onOpenSheet('card')} />
          <IconButton icon="ellipsis" label="Round options" onPress={() => onOpenSheet('menu')} />
        </>
      }
    />
  );
});
