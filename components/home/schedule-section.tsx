import { getRoundSchedule } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InPlayPanel } from '@/components/home/in-play-panel';
import { NextRound } from '@/components/home/next-round';
import { NoBookingPanel } from '@/components/home/no-booking-panel';
import { OverdueRoundPrompt } from '@/components/home/overdue-round-prompt';
import { SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';

type ScheduleSectionProps = { unfinishedRounds: RoundSummary[]; now: Date };

export const ScheduleSection = memo(function ScheduleSection({
  unfinishedRounds,
  now,
}: ScheduleSectionProps): ReactElement {
  const { inPlayRounds, overdueRounds, nextRound } = getRoundSchedule(unfinishedRounds, now);
  // One prompt at a time keeps Home short. The Log lists every overdue round.
  const latestOverdueRound = overdueRounds.at(-1);

  return (
    <View style={styles.section}>
      {inPlayRounds.map((round) => (
        <InPlayPanel key={round.id} round={round} />
      ))}
      {latestOverdueRound && <OverdueRoundPrompt round={latestOverdueRound} />}
      {nextRound && <NextRound round={nextRound} now={now} />}
      {nextRound === null && inPlayRounds.length === 0 && <NoBookingPanel />}
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
