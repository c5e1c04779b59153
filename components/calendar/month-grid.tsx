import type { CalendarDay } from '@niblick/domain';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY_CELL_WIDTH, DayCell } from '@/components/calendar/day-cell';
import { RoundDot } from '@/components/calendar/round-dot';
import { AppText } from '@/components/ui/app-text';
import { SIZE, SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatCalendarDate } from '@/lib/format/dates';

type MonthGridProps = {
  days: CalendarDay[];
  rounds: RoundSummary[];
  today: string;
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

export function MonthGrid({
  days,
  rounds,
  today,
  selectedDate,
  onSelectDate,
}: MonthGridProps): ReactElement {
  return (
    <>
      <View aria-hidden style={[styles.grid, styles.weekdays]}>
        {days.slice(0, daysInWeek).map(({ date }) => (
          <AppText
            key={date}
            variant="label"
            color="tertiaryText"
            align="center"
            style={styles.column}
          >
            {formatCalendarDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.grid}>
        {days.map(({ date, isInMonth }) =>
          isInMonth ? (
            <DayCell
              key={date}
              date={date}
              rounds={rounds.filter((round) => round.date === date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              onPress={() => onSelectDate(date)}
            />
          ) : (
            <View key={date} style={styles.column} />
          ),
        )}
      </View>
      <View style={styles.legend}>
        <RoundDot isPlayed={false} />
        <AppText variant="detail" color="secondaryText" style={styles.legendLabel}>
          Booked
        </AppText>
        <RoundDot isPlayed />
        <AppText variant="detail" color="secondaryText">
          Played
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the page gutter, to keep each day a full touch target.
  grid: {
    width: '100%',
    minWidth: daysInWeek * SIZE.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  weekdays: { paddingVertical: SPACING.sm },
  column: { width: DAY_CELL_WIDTH },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendLabel: { marginRight: SPACING.sm },
});
