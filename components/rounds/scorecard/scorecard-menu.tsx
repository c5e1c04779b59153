import { areAllHolesScored, calculateRoundTotals, hasScoredHole, isPlayed } from '@niblick/domain';
import type { ReactElement } from 'react';

import { useDeferredRound } from '@/components/rounds/scorecard/scorecard-round-context';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatCount } from '@/lib/format/text';
import { setIsCountingPutts } from '@/lib/scorecard-settings';

type ScorecardMenuProps = {
  visible: boolean;
  isCountingPutts: boolean;
  onEditBooking: () => void;
  onFinish: () => Promise<void>;
  onClose: () => void;
};

export function ScorecardMenu({
  visible,
  isCountingPutts,
  onEditBooking,
  onFinish,
  onClose,
}: ScorecardMenuProps): ReactElement {
  const round = useDeferredRound();
  const { dialogs } = useDeviceServices();

  async function endRoundEarly(): Promise<void> {
    const { scoredHoleCount } = calculateRoundTotals(round.holes);
    const isConfirmed = await dialogs.confirm({
      title: `End after ${formatCount(scoredHoleCount, 'hole')}?`,
      message:
        'Your scores are kept, but the round won’t count towards your average or best score.',
      confirmLabel: 'End round',
      cancelLabel: 'Keep playing',
    });
    if (isConfirmed) await onFinish();
  }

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
        onPress: () => void endRoundEarly(),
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
