import { PARS, type ParAverages } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { ChartContainer } from '@/components/stats/chart-container';
import { useChartTheme } from '@/components/stats/use-chart-theme';
import { Metric, MetricRow } from '@/components/ui/metric';
import { SectionHeader } from '@/components/ui/section-header';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatSignedDecimal } from '@/lib/format/stats';
import { formatCount, formatOneDecimal } from '@/lib/format/text';

const AXIS_HEIGHT = 54;
const ROW_HEIGHT = 22;
/** Leaves room for the value label beyond the longest bar. */
const AXIS_EXTENT_FACTOR = 1.2;

type ParAveragesSectionProps = { parAverages: ParAverages; roundCount: number };

/** The average strokes on each par, and a chart of how far each is from par. */
export const ParAveragesSection = memo(function ParAveragesSection({
  parAverages,
  roundCount,
}: ParAveragesSectionProps): ReactElement {
  const theme = useChartTheme();
  const rows = PARS.flatMap((par) => {
    const average = parAverages[par];
    // Rounding first keeps the bar consistent with the displayed average.
    return average === null
      ? []
      : { label: `Par ${par}`, scoreToPar: Math.round(average * 10) / 10 - par };
  });
  const extents = rows.map((row) => row.scoreToPar * AXIS_EXTENT_FACTOR);
  const summary = rows
    .map((row) => `${row.label} ${formatSignedDecimal(row.scoreToPar)}`)
    .join(', ');
  const height = AXIS_HEIGHT + rows.length * ROW_HEIGHT;

  return (
    <>
      <SectionHeader title="Average by par" detail={formatCount(roundCount, 'round')} />
      <MetricRow>
        {PARS.map((par) => {
          const average = parAverages[par];
          return (
            <Metric
              key={par}
              label={`Par ${par}s`}
              value={average === null ? null : formatOneDecimal(average)}
            />
          );
        })}
      </MetricRow>
      <ChartContainer height={height} style={styles.chart}>
        {(width) => (
          <BarChart
            data={rows}
            xKey="label"
            yKey="scoreToPar"
            width={width}
            height={height}
            theme={theme}
            orientation="horizontal"
            yDomain={[Math.min(0, ...extents), Math.max(1, ...extents)]}
            yTickCount={3}
            barRadius={RADIUS.sm}
            barWidthRatio={0.55}
            showValuesOnTopOfBars
            formatYLabel={(value) => (value === 0 ? 'Par' : formatSignedDecimal(value))}
            accessibilityLabel={`Average strokes against par: ${summary}`}
          />
        )}
      </ChartContainer>
    </>
  );
});

const styles = StyleSheet.create({
  chart: { marginLeft: -SPACING.md, marginBottom: -SPACING.sm },
});
