import {
  getDeviceDate,
  getWeek,
  type DailyMinutes,
  type Week,
  type WeeklyPracticeTotals,
} from '@niblick/domain';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MiniBarChart } from '@/components/stats/mini-bar-chart';
import { WeekPicker } from '@/components/stats/week-picker';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Metric, MetricRow } from '@/components/ui/metric';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonList } from '@/components/ui/skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import { usePracticeDateRange, useWeeklyPracticeTotals } from '@/lib/data/stats';
import { formatCalendarDate } from '@/lib/format/dates';
import { formatCost, formatMinutes } from '@/lib/format/practice';
import { formatCount, formatInteger } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';
import { useNow } from '@/lib/use-now';

/** Shared by the chart and the empty week, so that the page does not move as the week changes. */
const CHART_HEIGHT = 92;

export function WeeklyPracticeSection(): ReactElement {
  const currentWeek = getWeek(getDeviceDate(useNow()));
  const [selectedWeek, setSelectedWeek] = useState<Week | null>(null);
  const week = selectedWeek ?? currentWeek;
  const practiceDateRange = usePracticeDateRange();
  const totals = useWeeklyPracticeTotals(week);

  return (
    <>
      <SectionHeader
        title="Weekly practice"
        detail={
          totals.data?.sessionCount ? formatCount(totals.data.sessionCount, 'session') : undefined
        }
      />
      {practiceDateRange.data && totals.data ? (
        <>
          <WeekPicker
            week={week}
            currentWeek={currentWeek}
            practiceDateRange={practiceDateRange.data}
            onChange={setSelectedWeek}
          />
          <PracticeMetrics totals={totals.data} />
          {totals.data.sessionCount === 0 ? (
            <EmptyWeek />
          ) : (
            <DailyMinutesChart days={totals.data.days} />
          )}
        </>
      ) : (
        <QueryFallback
          queries={[practiceDateRange, totals]}
          skeleton={<SkeletonList rowCount={3} />}
        />
      )}
    </>
  );
}

const PracticeMetrics = memo(function PracticeMetrics({
  totals,
}: {
  totals: WeeklyPracticeTotals;
}): ReactElement {
  const { balls, minutes, costs } = totals;
  const hasSeveralCurrencies = costs.length > 1;
  const costMetrics = costs.map(({ cost, currency }) => (
    <Metric
      key={currency}
      label={hasSeveralCurrencies ? `Cost in ${currency}` : 'Cost'}
      value={formatCost(cost, currency)}
    />
  ));

  return (
    <>
      <MetricRow>
        <Metric label="Balls" value={formatInteger(balls)} />
        <Metric label="Minutes" value={formatInteger(minutes)} />
        {costs.length === 0 && <Metric label="Cost" value={0} />}
        {!hasSeveralCurrencies && costMetrics}
      </MetricRow>
      {hasSeveralCurrencies && <MetricRow>{costMetrics}</MetricRow>}
    </>
  );
});

const DailyMinutesChart = memo(function DailyMinutesChart({
  days,
}: {
  days: DailyMinutes[];
}): ReactElement {
  const styles = useStyles();
  const summary = days
    .filter((day) => day.minutes > 0)
    .map((day) => `${formatCalendarDate(day.date, 'weekday')} ${formatMinutes(day.minutes)}`);

  return (
    <MiniBarChart
      aria-label={`Practice by day: ${summary.join(', ')}`}
      bars={days.map(({ date, minutes }) => ({
        key: date,
        value: minutes,
        color: minutes > 0 ? 'primary' : 'divider',
        valueLabel: minutes > 0 ? `${minutes} min` : undefined,
        axisLabel: formatCalendarDate(date, 'weekday'),
      }))}
      style={styles.chart}
    />
  );
});

function EmptyWeek(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();

  return (
    <View style={[styles.chart, styles.emptyWeek]}>
      <AppText variant="detail" color="secondaryText">
        No practice logged for this week.
      </AppText>
      <Button
        variant="text"
        icon="plus"
        label="Log practice"
        onPress={() => navigation.navigate('PracticeForm', {})}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { minHeight: CHART_HEIGHT, marginTop: SPACING.lg },
  emptyWeek: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
  },
}));
