import type { TrendPoint } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TrendLineChart } from '@/components/stats/trend-line-chart';
import { SPACING } from '@/constants/theme';

const CHART_HEIGHT = 76;
/** Keeps some shaded area under the lowest score. */
const BASELINE_MARGIN_STROKES = 2;
/** The chart's fixed padding. It extends into the page gutter, so that the line aligns with the text. */
const CHART_PADDING = { left: SPACING.sm, right: SPACING.md };

/** The scores of `points` as a line across the page, without axes. Renders nothing for fewer than two. */
export function ScoreSparkline({ points }: { points: TrendPoint<unknown>[] }): ReactElement | null {
  const insets = useSafeAreaInsets();
  // Measuring the width would cost a second render at start-up.
  const pageWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACING.gutter;
  if (points.length < 2) {
    return null;
  }
  const scores = points.map((point) => point.strokes);

  return (
    <View style={styles.container}>
      <TrendLineChart
        values={points.map(({ strokes, isNineHoleRound }) => ({ value: strokes, isNineHoleRound }))}
        width={CHART_PADDING.left + pageWidth + CHART_PADDING.right}
        height={CHART_HEIGHT}
        yDomain={[Math.min(...scores) - BASELINE_MARGIN_STROKES, Math.max(...scores)]}
        labelStrategy="hide"
        formatYLabel={() => ''}
        accessibilityLabel={`Your last ${points.length} scores, oldest first: ${scores.join(', ')}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    height: CHART_HEIGHT,
    marginLeft: -CHART_PADDING.left,
    marginRight: -CHART_PADDING.right,
  },
});
