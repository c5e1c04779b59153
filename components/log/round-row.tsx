import { FULL_ROUND_HOLE_COUNT, getDisplayStage } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateBlock } from '@/components/log/date-block';
import { RoundStageBadge } from '@/components/rounds/round-stage-badge';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatScoreToPar } from '@/lib/format/hole';
import { formatScoredHoles, formatTeeTime } from '@/lib/format/round';
import { formatCount, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useNow } from '@/lib/use-now';

const SCORE_TO_PAR_MIN_WIDTH = 26;

function describeUnfinishedRound(round: RoundSummary): string {
  if (round.scoredHoleCount > 0) {
    return joinDetails(
      formatTeeTime(round),
      formatScoredHoles(round.scoredHoleCount, round.holeCount),
    );
  }
  return joinDetails(
    formatTeeTime(round),
    formatCount(round.holeCount, 'hole'),
    round.packedItemCount > 0 && `${round.packedItemCount} of ${round.packItemCount} packed`,
  );
}

function describePlayedRound(round: RoundSummary, isBest: boolean): string {
  return joinDetails(
    round.scoredHoleCount < FULL_ROUND_HOLE_COUNT && formatCount(round.scoredHoleCount, 'hole'),
    round.totalPutts === null ? 'Putts not counted' : formatCount(round.totalPutts, 'putt'),
    round.stage === 'played' && 'Ready to review',
    isBest && 'Your best',
    round.publish && round.reviewStatus === 'approved' && 'Shared',
  );
}

type RoundRowProps = { round: RoundSummary; isBest?: boolean; showsDate?: boolean };

export const RoundRow = memo(function RoundRow({
  round,
  isBest = false,
  showsDate = true,
}: RoundRowProps): ReactElement {
  const navigation = useStackNavigation();

  return (
    <ListRow
      leading={showsDate && <DateBlock calendarDate={round.date} />}
      title={round.course}
      subtitle={
        round.isPlayed ? describePlayedRound(round, isBest) : describeUnfinishedRound(round)
      }
      trailing={round.isPlayed ? <RoundScore round={round} /> : <CurrentStageBadge round={round} />}
      onPress={() => navigation.navigate('RoundDetail', { roundId: round.id })}
    />
  );
});

function CurrentStageBadge({ round }: { round: RoundSummary }): ReactElement {
  return <RoundStageBadge stage={getDisplayStage(round, useNow())} />;
}

function RoundScore({ round }: { round: RoundSummary }): ReactElement {
  return (
    <View style={styles.score}>
      <AppText variant="metricSmall">{round.totalStrokes}</AppText>
      <AppText variant="detail" color="secondaryText" style={styles.scoreToPar}>
        {formatScoreToPar(round.scoreToPar)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  score: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  scoreToPar: { minWidth: SCORE_TO_PAR_MIN_WIDTH },
});
