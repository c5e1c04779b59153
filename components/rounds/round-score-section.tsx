import {
  calculateParAverages,
  calculateParTotals,
  calculateRoundTotals,
  getRoundDate,
  type HoleResult,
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
import { formatCount, formatOneDecimal, joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

/** Returns, for example, "Par 3s 3.3 · 4s 5.0 · 5s 6.3". A line never breaks inside a pair. */
function formatParAverages(holes: HoleResult[]): string {
  const averages = calculateParAverages(calculateParTotals(holes));
  const parts: string[] = [];
  for (const par of PARS) {
    const average = averages[par];
    if (average !== null) parts.push(`${par}s\u00A0${formatOneDecimal(average)}`);
  }
  return `Par ${joinDetails(...parts)}`;
}

/** The totals and the whole card of one of the user's rounds. A hole opens on the scorecard. */
export function RoundScoreSection({ round }: { round: Round }): ReactElement {
  const navigation = useStackNavigation();
  const { totalPutts, scoredHoleCount } = calculateRoundTotals(round.holes);
  const date = formatRecordDate(getRoundDate(round), 'shortDate');

  return (
    <View>
      <ScoreHeadline kicker={joinDetails(round.course, date)} holes={round.holes}>
        {totalPutts !== null && (
          <AppText variant="detail" color="secondaryText">
            {formatCount(totalPutts, 'putt')}
          </AppText>
        )}
        <AppText variant="detail" color="secondaryText" align="right">
          {formatParAverages(round.holes)}
        </AppText>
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
          message={`${scoredHoleCount} of ${round.holeCount} holes played. This round is left out of your average and best score.`}
          style={styles.notice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.md } });
