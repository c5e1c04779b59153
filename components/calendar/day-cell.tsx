import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundDot } from '@/components/calendar/round-dot';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/theme';
import type { RoundSummary } from '@/lib/db/round-summary';
import { formatCalendarDate } from '@/lib/format/dates';
import { createThemedStyles } from '@/lib/theme';

const DAY_DIAMETER = 38;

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
          {formatCalendarDate(date, 'day')}
        </AppText>
      </View>
      <View style={styles.dots}>
        {hasBookedRound && <RoundDot isPlayed={false} />}
        {hasPlayedRound && <RoundDot isPlayed />}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { alignItems: 'center', paddingBottom: SPACING.xxs },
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
  dots: { height: SPACING.lg, flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
}));
