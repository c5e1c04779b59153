import { getCountdownDays, getDisplayStage } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundPanel } from '@/components/home/round-panel';
import { PackingList } from '@/components/rounds/packing-list';
import { Button } from '@/components/ui/button';
import { useEditableRound } from '@/lib/data/editable-round';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatCountdown, formatTeeDateTime, ROUND_STAGE_LABELS } from '@/lib/format/round';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

/** The countdown to `round`, above its packing list. */
export function NextRound({ round, now }: { round: RoundSummary; now: Date }): ReactElement {
  const navigation = useStackNavigation();
  const { round: editableRound, editRound } = useEditableRound(round.id);
  const dayCount = getCountdownDays(round, now);

  return (
    <View>
      <RoundPanel
        round={round}
        kicker={joinDetails('Next round', ROUND_STAGE_LABELS[getDisplayStage(round, now)])}
        headline={formatCountdown(dayCount)}
        detail={joinDetails(formatTeeDateTime(round), formatCount(round.holeCount, 'hole'))}
        action={
          dayCount === 0 && (
            <Button
              label="Start round"
              variant="onBrand"
              onPress={() => navigation.navigate('Scorecard', { roundId: round.id })}
            />
          )
        }
      />
      {editableRound && <PackingList items={editableRound.packing} editRound={editRound} />}
    </View>
  );
}
