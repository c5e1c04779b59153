import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundDot } from '@/components/calendar/round-dot';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatCalendarDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme';

/** Just under a seventh, so that rounding never wraps the last column. */
export const DAY_CELL_WIDTH = '14.28%';
const DAY_DIAMETER = 38;
const DOT_ROW_HEIGHT = 13;

type DayCellProps = {
  date: string;
  rounds: RoundSummary[];
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
};

export function DayCell({
  date,
  rounds,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const hasBookedRound = rounds.some((round) => !round.isPlayed);
  const hasPlayedRound = rounds.some((round) => round.isPlayed);
  const labelParts = [
    formatCalendarDate(date, 'longDate'),
    isToday && 'today',
    hasBookedRound && 'booked',
    hasPlayedRound && 'played',
  ];

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          hasBookedRound && styles.booked,
          hasPlayedRound && styles.played,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="listTitle"
          color={isSelected ? 'background' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
        >
          {Number(date.slice('YYYY-MM-'.length))}
        </AppText>
      </View>
      {rounds.length > 0 && (
        <View style={styles.dots}>
          {hasBookedRound && <RoundDot isPlayed={false} />}
          {hasPlayedRound && <RoundDot isPlayed />}
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { width: DAY_CELL_WIDTH, height: DAY_DIAMETER + DOT_ROW_HEIGHT, alignItems: 'center' },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.background,
  },
  booked: { backgroundColor: colors.bookedContainer },
  played: { backgroundColor: colors.primaryContainer },
  today: { borderColor: colors.text },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  dots: { height: DOT_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
}));
