import {
  areAllHolesScored,
  calculateRoundTotals,
  type SharedContent,
  type SharedPractice,
  type SharedRound,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordPanel } from '@/components/log/record-panel';
import { BallBasket } from '@/components/practice/ball-basket';
import { ScoreHeadline } from '@/components/rounds/score-headline';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { AppText } from '@/components/ui/app-text';
import { Metric } from '@/components/ui/metric';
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
      <RecordPanel
        kicker="Practice session"
        title={formatRecordDate(practice.date, 'longDate')}
        emblem={<BallBasket />}
      >
        <View style={styles.metrics}>
          <Metric value={practice.minutes} label="Minutes" color="onBrand" />
          <Metric value={formatInteger(practice.balls)} label="Balls" color="onBrand" />
        </View>
      </RecordPanel>
      {practice.notes !== '' && (
        <AppText variant="prose" style={styles.notes}>
          {practice.notes}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  notes: { marginTop: SPACING.md },
});
