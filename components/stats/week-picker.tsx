import { getWeek, type Week } from '@niblick/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import type { PracticeWeek } from '@/lib/db/stats-queries';
import { formatWeek } from '@/lib/format/stats';
import { formatCount } from '@/lib/format/text';

const PAGE_SIZE = 26;

type WeekPickerProps = {
  week: Week;
  currentWeek: Week;
  practiceWeeks: PracticeWeek[];
  onChange: (week: Week) => void;
};

/** Steps through the weeks from the first session to now, or jumps to a week that has practice. */
export function WeekPicker({
  week,
  currentWeek,
  practiceWeeks,
  onChange,
}: WeekPickerProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const sessionCounts = new Map(practiceWeeks.map((item) => [item.startDate, item.sessionCount]));
  const startDates = [...new Set([currentWeek.startDate, ...sessionCounts.keys()])]
    .sort()
    .reverse();
  const getWeekName = ({ startDate, endDate }: Week): string =>
    startDate === currentWeek.startDate ? 'This week' : formatWeek({ startDate, endDate });

  function handleChoose(startDate: string): void {
    onChange(getWeek(startDate));
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        disabled={!startDates.some((startDate) => startDate < week.startDate)}
        onPress={() => onChange(getWeek(week.startDate, -1))}
      />
      <Button
        variant="text"
        label={getWeekName(week)}
        aria-label={`${getWeekName(week)}, choose a week`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={styles.weekButton}
      />
      <IconButton
        icon="chevron-right"
        label="Next week"
        disabled={!startDates.some((startDate) => startDate > week.startDate)}
        onPress={() => onChange(getWeek(week.startDate, 1))}
      />
      <Sheet
        visible={isSheetVisible}
        title="Choose a week"
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          {startDates.slice(0, rowCount).map((startDate) => (
            <ListRow
              key={startDate}
              title={getWeekName(getWeek(startDate))}
              subtitle={formatCount(sessionCounts.get(startDate) ?? 0, 'session')}
              trailing={startDate === week.startDate ? <Icon name="check" color="primary" /> : null}
              onPress={() => handleChoose(startDate)}
            />
          ))}
        </View>
        {startDates.length > rowCount && (
          <Button
            variant="text"
            label="Show earlier weeks"
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    marginHorizontal: -SPACING.md,
  },
  weekButton: { flex: 1, paddingHorizontal: 0 },
});
