import {
  areAllHolesScored,
  calculateRoundTotals,
  type SharedContent,
  type SharedPractice,
  type SharedRound,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreHeadline } from '@/components/rounds/score-headline';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { AppText } from '@/components/ui/app-text';
import { Metric, MetricRow } from '@/components/ui/metric';
import { SPACING } from '@/constants/theme';
import { formatRecordDate } from '@/lib/format/dates';
import { formatCount, formatInteger, joinDetails } from '@/lib/format/text';

/** All that other users see of a round or a practice session. */
export function SharedContentView({ shared }: { shared: SharedContent }): ReactElement {
  return shared.type === 'round' ? (
    <SharedRoundView round={shared.content} />
  ) : (
    <SharedPracticeView practice={shared.content} />
  );
}

function SharedRoundView({ round }: { round: SharedRound }): ReactElement {
  const { course, date, holes, firstHoleNumber } = round;
  const { totalPutts, scoredHoleCount } = calculateRoundTotals(holes);

  return (
    <View>
      <ScoreHeadline
        kicker={joinDetails(course, formatRecordDate(date, 'shortDate'))}
        holes={holes}
      >
        <AppText variant="detail" color="secondaryText" align="right">
          {joinDetails(
            !areAllHolesScored(holes) && formatCount(scoredHoleCount, 'hole'),
            totalPutts !== null && formatCount(totalPutts, 'putt'),
          )}
        </AppText>
      </ScoreHeadline>
      <ScorecardTable holes={holes} firstHoleNumber={firstHoleNumber} />
    </View>
  );
}

function SharedPracticeView({ practice }: { practice: SharedPractice }): ReactElement {
  return (
    <View>
      <AppText variant="label" color="tertiaryText">
        {joinDetails('Practice', formatRecordDate(practice.date, 'shortDate'))}
      </AppText>
      <MetricRow>
        <Metric value={practice.minutes} label="Minutes" />
        <Metric value={formatInteger(practice.balls)} label="Balls" />
      </MetricRow>
      {practice.notes !== '' && <AppText style={styles.notes}>{practice.notes}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: SPACING.lg } });
