import {
  createTeeTime,
  getCountdownDays,
  hasScoredHole,
  isPlayed,
  type Round,
  updateFields,
} from '@niblick/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import type { EditRound } from '@/lib/data/editable-round';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatTeeDateTime } from '@/lib/format/round';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useNow } from '@/lib/use-now';

type RoundMainButtonProps = { round: Round; editRound: EditRound };

/** The button that leads to the next step of `round`: its scorecard or its recap. */
export function RoundMainButton({ round, editRound }: RoundMainButtonProps): ReactElement {
  const navigation = useStackNavigation();
  const { dialogs } = useDeviceServices();
  const dayCount = getCountdownDays(round, useNow());

  function openScorecard(): void {
    navigation.navigate('Scorecard', { roundId: round.id });
  }

  function confirmEarlyStart(): Promise<boolean> {
    return dialogs.confirm({
      title: 'Playing today?',
      message: `This round is booked for ${formatTeeDateTime(round)}. Starting now moves it to today.`,
      confirmLabel: 'Start now',
    });
  }

  /** Moves the tee time first, because statistics order played rounds by it. */
  async function startEarly(): Promise<void> {
    if (await editRound((latestRound, now) => updateFields(latestRound, createTeeTime(now), now))) {
      openScorecard();
    }
  }

  if (isPlayed(round)) {
    const isReviewed = round.stage === 'reviewed';
    return (
      <Button
        label={isReviewed ? 'See recap' : 'Review round'}
        variant={isReviewed ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('Recap', { roundId: round.id })}
      />
    );
  }
  if (hasScoredHole(round.holes)) return <Button label="Resume round" onPress={openScorecard} />;
  if (dayCount < 0) return <Button label="Enter scores" onPress={openScorecard} />;
  if (dayCount === 0) return <Button label="Start round" onPress={openScorecard} />;
  return <Button label="Start round" confirmPress={confirmEarlyStart} onPress={startEarly} />;
}
