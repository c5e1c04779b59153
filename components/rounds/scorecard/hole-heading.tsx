import {
  calculateRoundTotals,
  getCountdownDays,
  getDisplayHoleNumber,
  getHole,
  isPlayed,
  type Round,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HoleActions } from '@/components/rounds/scorecard/hole-actions';
import { ProgressRing } from '@/components/rounds/scorecard/progress-ring';
import { useDeferredRound } from '@/components/rounds/scorecard/scorecard-round-context';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { EditRound } from '@/lib/data/editable-round';
import { formatScoreToPar } from '@/lib/format/hole';
import { useAnnouncement } from '@/lib/use-announcement';
import { useNow } from '@/lib/use-now';

function getStatusLabel(round: Round, now: Date): string {
  if (isPlayed(round)) return 'Correcting';
  return getCountdownDays(round, now) === 0 ? 'In play' : 'Scoring';
}

type HoleHeadingProps = { holeNumber: number; isCompact: boolean; editRound: EditRound };

export function HoleHeading({ holeNumber, isCompact, editRound }: HoleHeadingProps): ReactElement {
  const round = useDeferredRound();
  const hole = getHole(round, holeNumber);
  const status = getStatusLabel(round, useNow());
  const { scoreToPar, scoredHoleCount } = calculateRoundTotals(round.holes);
  const isScored = hole.strokes !== null;
  // A played round needs at least one scored hole.
  const isRequired = isPlayed(round) && scoredHoleCount === 1;
  const title = `Hole ${getDisplayHoleNumber(holeNumber, round.firstHoleNumber)}`;
  useAnnouncement(`${title}, par ${hole.par}`);

  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="label" color="tertiaryText">
          {scoredHoleCount === 0
            ? status
            : `${status} · ${formatScoreToPar(scoreToPar)} through ${scoredHoleCount}`}
        </AppText>
        <View style={isCompact && styles.compactLine}>
          <AppText role="heading" variant={isCompact ? 'metricSmall' : 'display'}>
            {title}
          </AppText>
          <HoleActions
            holeNumber={holeNumber}
            par={hole.par}
            canClear={isScored && !isRequired}
            editRound={editRound}
          />
        </View>
      </View>
      <ProgressRing
        scoredHoleCount={scoredHoleCount}
        holeCount={round.holeCount}
        isCompact={isCompact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  compactLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
});
