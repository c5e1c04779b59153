import {
  getCalendarMonth,
  getDeviceDate,
  parseCalendarDate,
  toCalendarDate,
} from '@niblick/domain';
import { addMonths } from 'date-fns/addMonths';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DaySection } from '@/components/calendar/day-section';
import { MonthGrid } from '@/components/calendar/month-grid';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/theme';
import { useRoundsBetween } from '@/lib/data/rounds';
import { useSyncNow } from '@/lib/data/sync-status';
import { formatCalendarDate } from '@/lib/format/dates';
import { useAnnouncement } from '@/lib/use-announcement';
import { useNow } from '@/lib/use-now';

export function CalendarScreen(): ReactElement {
  const now = useNow();
  const syncNow = useSyncNow();
  const today = getDeviceDate(now);
  const [selectedDate, setSelectedDate] = useState(today);
  const month = getCalendarMonth(selectedDate);
  const rounds = useRoundsBetween(month.firstDate, month.lastDate);
  const monthTitle = formatCalendarDate(selectedDate, 'monthYear');
  useAnnouncement(monthTitle);

  function shiftMonth(monthOffset: number): void {
    setSelectedDate(toCalendarDate(addMonths(parseCalendarDate(selectedDate), monthOffset)));
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Calendar"
          action={<HeaderTextButton label="Today" onPress={() => setSelectedDate(today)} />}
        />
      }
      onRefresh={syncNow}
    >
      <View style={styles.monthRow}>
        <AppText role="heading" variant="metricSmall" style={styles.monthTitle}>
          {monthTitle}
        </AppText>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => shiftMonth(-1)} />
        <IconButton icon="chevron-right" label="Next month" onPress={() => shiftMonth(1)} />
      </View>
      <MonthGrid
        days={month.days}
        rounds={rounds.data ?? []}
        today={today}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      {rounds.data ? (
        <DaySection
          date={selectedDate}
          rounds={rounds.data.filter((round) => round.date === selectedDate)}
          now={now}
        />
      ) : (
        <QueryFallback queries={[rounds]} skeleton={<SkeletonList rowCount={1} />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  monthTitle: { flex: 1 },
});
