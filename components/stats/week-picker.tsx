import { getWeek, type Week } from '@niblick/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { usePracticeWeeks } from '@/lib/data/stats';
import type { PracticeDateRange } from '@/lib/db/stats-queries';
import { formatWeek } from '@/lib/format/stats';
import { formatCount } from '@/lib/format/text';

const PAGE_SIZE = 26;

function getWeekName(week: Week, currentWeek: Week): string {
  return week.startDate === currentWeek.startDate ? 'This week' : formatWeek(week);
}

type WeekListProps = { week: Week; currentWeek: Week; onChange: (week: Week) => void };

type WeekPickerProps = WeekListProps & { practiceDateRange: PracticeDateRange };

/** Steps through the weeks from the first session to now, or jumps to a week that has practice. */
export function WeekPicker({
  week,
  currentWeek,
  practiceDateRange: { firstDate, lastDate },
  onChange,
}: WeekPickerProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const boundaryDates = [firstDate, lastDate, currentWeek.startDate].filter(
    (date) => date !== null,
  );
  const weekName = getWeekName(week, currentWeek);

  function handleChoose(chosenWeek: Week): void {
    onChange(chosenWeek);
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.picker}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        disabled={!boundaryDates.some((date) => date < week.startDate)}
        onPress={() => onChange(getWeek(week.startDate, -1))}
      />
      <Button
        variant="text"
        label={weekName}
        aria-label={`${weekName}, choose a week`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetVisible(true)}
        style={styles.weekButton}
      />
      <IconButton
        icon="chevron-right"
        label="Next week"
        disabled={!boundaryDates.some((date) => date > week.endDate)}
        onPress={() => onChange(getWeek(week.startDate, 1))}
      />
      <Sheet
        visible={isSheetVisible}
        title="Choose a week"
        onClose={() => setIsSheetVisible(false)}
      >
        <WeekList week={week} currentWeek={currentWeek} onChange={handleChoose} />
      </Sheet>
    </View>
  );
}

/** Its query groups every session, so it runs only while the sheet is open. */
function WeekList({ week, currentWeek, onChange }: WeekListProps): ReactElement {
  const practiceWeeks = usePracticeWeeks();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  if (!practiceWeeks.data) {
    return <QueryFallback queries={[practiceWeeks]} skeleton={<SkeletonList rowCount={3} />} />;
  }
  const sessionCounts = new Map(
    practiceWeeks.data.map((item) => [item.startDate, item.sessionCount]),
  );
  const startDates = [...new Set([currentWeek.startDate, ...sessionCounts.keys()])]
    .sort()
    .reverse();

  return (
    <>
      <View>
        {startDates.slice(0, rowCount).map((startDate, index) => (
          <ListRow
            key={startDate}
            title={getWeekName(getWeek(startDate), currentWeek)}
            subtitle={formatCount(sessionCounts.get(startDate) ?? 0, 'session')}
            trailing={startDate === week.startDate ? <Icon name="check" color="primary" /> : null}
            divider={index < startDates.length - 1}
            onPress={() => onChange(getWeek(startDate))}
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
    </>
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
