import type { TrendPoint } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartContainer } from '@/components/stats/chart-container';
import { TrendLineChart } from '@/components/stats/trend-line-chart';
import { SPACING } from '@/constants/theme';

const CHART_HEIGHT = 76;
/** Keeps some shaded area under the lowest score. */
const BASELINE_MARGIN_STROKES = 2;

/** The scores of `points` as a small line without axes. Renders nothing for fewer than two. */
export function ScoreSparkline({ points }: { points: TrendPoint<unknown>[] }): ReactElement | null {
  if (points.length < 2) {
    return null;
  }
  const scores = points.map((point) => point.strokes);

  return (
    <ChartContainer height={CHART_HEIGHT} style={styles.container}>
      {(width) => (
        <TrendLineChart
          values={points.map(({ strokes, isNineHoleRound }) => ({
            value: strokes,
            isNineHoleRound,
          }))}
          width={width}
          height={CHART_HEIGHT}
          yDomain={[Math.min(...scores) - BASELINE_MARGIN_STROKES, Math.max(...scores)]}
          labelStrategy="hide"
          formatYLabel={() => ''}
          accessibilityLabel={`Your last ${points.length} scores, oldest first: ${scores.join(', ')}`}
        />
      )}
    </ChartContainer>
  );
}

const styles = StyleSheet.create({
  // Offsets the chart's fixed padding, so that the line aligns with the page gutter.
  container: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
