import type { Round, TrendPoint } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartContainer } from '@/components/stats/chart-container';
import { Footnote } from '@/components/stats/footnote';
import { TrendLineChart } from '@/components/stats/trend-line-chart';
import { Metric, MetricRow } from '@/components/ui/metric';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { formatAxisDate } from '@/lib/format/stats';

const TITLE = 'Putts per round';
const CHART_HEIGHT = 156;
/** Also makes the axis span enough putts for whole-number ticks. */
const AXIS_MARGIN_PUTTS = 2;

export function PuttsSection({ points }: { points: TrendPoint<Round>[] }): ReactElement {
  const values = points.flatMap(({ round, putts, isNineHoleRound }) =>
    putts === null ? [] : { value: putts, isNineHoleRound, dateLabel: formatAxisDate(round) },
  );
  const [firstValue] = values;

  if (values.length < 2) {
    return (
      <>
        <SectionHeader title={TITLE} />
        {firstValue && (
          <MetricRow>
            <Metric value={firstValue.value} label="Putts per 18 holes" />
          </MetricRow>
        )}
        <Footnote>
          Count your putts in {firstValue ? 'one more round' : 'two rounds'} to see the trend.
        </Footnote>
      </>
    );
  }

  const puttTotals = values.map(({ value }) => value);
  const minPutts = Math.min(...puttTotals);
  const maxPutts = Math.max(...puttTotals);
  return (
    <>
      <SectionHeader
        title={TITLE}
        detail={minPutts === maxPutts ? `Steady at ${minPutts}` : `${minPutts} to ${maxPutts}`}
      />
      <ChartContainer height={CHART_HEIGHT} style={styles.chart}>
        {(width) => (
          <TrendLineChart
            values={values}
            width={width}
            height={CHART_HEIGHT}
            yDomain={[Math.max(0, minPutts - AXIS_MARGIN_PUTTS), maxPutts + AXIS_MARGIN_PUTTS]}
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={SPACING.xxl}
            formatXLabel={(_, index) => values[index]?.dateLabel ?? ''}
            accessibilityLabel={`${TITLE}, oldest first: ${puttTotals.join(', ')}`}
          />
        )}
      </ChartContainer>
      {values.some((value) => value.isNineHoleRound) && (
        <Footnote>A hollow dot is a nine-hole round, doubled.</Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs, marginBottom: -SPACING.sm },
});
