import { areAllHolesScored, hasScoredHole, isPlayed, type Round } from '@niblick/domain';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { setIsCountingPutts } from '@/lib/scorecard-settings';

type ScorecardMenuProps = {
  visible: boolean;
  round: Round;
  isCountingPutts: boolean;
  onEditBooking: () => void;
  onEndEarly: () => void;
  onClose: () => void;
};

export function ScorecardMenu({
  visible,
  round,
  isCountingPutts,
  onEditBooking,
  onEndEarly,
  onClose,
}: ScorecardMenuProps): ReactElement {
  const actions: SheetAction[] = [];
  if (!isPlayed(round)) {
    actions.push({
      label: 'Edit round',
      description: 'Course, tee time and number of holes',
      onPress: onEditBooking,
    });
    if (hasScoredHole(round.holes) && !areAllHolesScored(round.holes)) {
      actions.push({
        label: 'End early',
        description: 'Rain or darkness? Keep the holes you played',
        onPress: onEndEarly,
      });
    }
  }

  return (
    <ActionSheet visible={visible} title="Round options" actions={actions} onClose={onClose}>
      <SwitchRow
        label="Count putts"
        description="Turn off to enter strokes only"
        value={isCountingPutts}
        onChange={setIsCountingPutts}
        divider={actions.length > 0}
      />
    </ActionSheet>
  );
}
