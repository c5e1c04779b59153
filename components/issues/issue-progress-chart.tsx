import type { IssueCategory, IssueProgress, ProgressPeriod } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MiniBarChart, type MiniBar } from '@/components/stats/mini-bar-chart';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { formatIssueMeasure } from '@/lib/format/issue-progress';
import { useTheme } from '@/lib/theme';

const MAX_BAR_HEIGHT = 84;
const MAX_BAR_WIDTH = 56;

function buildBars(category: IssueCategory, period: ProgressPeriod, color: ColorName): MiniBar[] {
  return period.measurements.map(({ round, value }) => ({
    key: round.id,
    value,
    color,
    valueLabel: formatIssueMeasure(category, value),
  }));
}

type IssueProgressChartProps = { category: IssueCategory; progress: IssueProgress };

/** One bar for each measured round, above a legend. */
export function IssueProgressChart({
  category,
  progress: { before, since },
}: IssueProgressChartProps): ReactElement {
  const bars = [
    ...buildBars(category, before, 'primaryMuted'),
    ...buildBars(category, since, 'primary'),
  ];
  const listValues = ({ measurements }: ProgressPeriod): string =>
    measurements.map(({ value }) => formatIssueMeasure(category, value)).join(', ') || 'none';

  return (
    <>
      <MiniBarChart
        bars={bars}
        aria-label={`Rounds before practice: ${listValues(before)}. Rounds since: ${listValues(since)}.`}
        maxBarHeight={MAX_BAR_HEIGHT}
        style={[styles.chart, { maxWidth: bars.length * MAX_BAR_WIDTH }]}
      />
      <View aria-hidden style={styles.legend}>
        <LegendItem label="Before practice" color="primaryMuted" />
        {since.measurements.length > 0 && <LegendItem label="Since" color="primary" />}
      </View>
    </>
  );
}

function LegendItem({ label, color }: { label: string; color: ColorName }): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: SPACING.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: SPACING.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
});
