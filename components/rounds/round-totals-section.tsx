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
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { formatRecordDate } from '@/lib/format/dates';
import { formatScoredHoles } from '@/lib/format/round';
import { formatOneDecimal, joinDetails } from '@/lib/format/text';

/** The total, putts and par averages of a played round. */
export function RoundTotalsSection({ round }: { round: Round }): ReactElement {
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
      {scoredHoleCount < round.holeCount && (
        <Notice
          message={`${formatScoredHoles(scoredHoleCount, round.holeCount)} played, so it’s left out of your average and best.`}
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
  notice: { marginBottom: SPACING.sm },
});
