import { countDaysUntil } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundRow } from '@/components/log/round-row';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatCalendarDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

function describeDayOffset(dayOffset: number): string {
  if (dayOffset === 0) {
    return 'Today';
  }
  const days = formatCount(Math.abs(dayOffset), 'day');
  return dayOffset > 0 ? `In ${days}` : `${days} ago`;
}

type DaySectionProps = { date: string; rounds: RoundSummary[]; now: Date };

/** The rounds of one day. A day to come can be booked, a past day logged, and today both. */
export function DaySection({ date, rounds, now }: DaySectionProps): ReactElement {
  const navigation = useStackNavigation();
  const dayOffset = countDaysUntil(date, now);
  const roundText = rounds.length === 0 ? 'a round' : 'another round';

  return (
    <>
      <SectionHeader
        title={formatCalendarDate(date, 'longDate')}
        detail={describeDayOffset(dayOffset)}
      />
      {rounds.map((round) => (
        <RoundRow key={round.id} round={round} showsDate={false} />
      ))}
      <View style={styles.actions}>
        {rounds.length === 0 && <AppText color="secondaryText">No rounds on this day.</AppText>}
        <ButtonRow>
          {dayOffset >= 0 && (
            <Button
              label={`Book ${roundText}`}
              variant={rounds.length === 0 ? 'primary' : 'secondary'}
              onPress={() => navigation.navigate('RoundForm', { mode: 'book', date })}
            />
          )}
          {dayOffset <= 0 && (
            <Button
              label={`Log ${roundText}`}
              variant="secondary"
              onPress={() => navigation.navigate('RoundForm', { mode: 'past', date })}
            />
          )}
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.md, marginTop: SPACING.lg } });
