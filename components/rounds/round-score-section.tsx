import {
  calculateParAverages,
  calculateParTotals,
  calculateRoundTotals,
  getRoundDate,
  PARS,
  type Round,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreHeadline } from '@/components/rounds/score-headline';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { formatRecordDate } from '@/lib/format/dates';
import { formatScoredHoles } from '@/lib/format/round';
import { formatOneDecimal, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

/** The totals and the whole card of one of the user's rounds. A hole opens on the scorecard. */
export function RoundScoreSection({ round }: { round: Round }): ReactElement {
  const navigation = useStackNavigation();
  const { totalPutts, scoredHoleCount } = calculateRoundTotals(round.holes);
  const parAverages = calculateParAverages(calculateParTotals(round.holes));
  const date = formatRecordDate(getRoundDate(round), 'shortDate');

  return (
    <View>
      <ScoreHeadline kicker={joinDetails(round.course, date)} holes={round.holes}>
        <View style={styles.metrics}>
          {totalPutts !== null && <SmallMetric label="Putts" value={String(totalPutts)} />}
          {PARS.map((par) => {
            const average = parAverages[par];
            return (
              average !== null && (
                <SmallMetric key={par} label={`Par ${par}s`} value={formatOneDecimal(average)} />
              )
            );
          })}
        </View>
      </ScoreHeadline>
      <ScorecardTable
        holes={round.holes}
        firstHoleNumber={round.firstHoleNumber}
        onHolePress={(holeNumber) =>
          navigation.navigate('Scorecard', { roundId: round.id, holeNumber })
        }
      />
      {scoredHoleCount < round.holeCount && (
        <Notice
          message={`${formatScoredHoles(scoredHoleCount, round.holeCount)} played. This round is left out of your average and best score.`}
          style={styles.notice}
        />
      )}
    </View>
  );
}

function SmallMetric({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant="listTitle">{value}</AppText>
      <AppText variant="caption" color="tertiaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  notice: { marginTop: SPACING.md },
});
