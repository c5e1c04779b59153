import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScoreSparkline } from '@/components/stats/score-sparkline';
import { AppText } from '@/components/ui/app-text';
import { Metric, MetricRow } from '@/components/ui/metric';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import type { ScoringOverview } from '@/lib/data/rounds';
import { formatLastRounds } from '@/lib/format/stats';
import { formatOneDecimal } from '@/lib/format/text';

function getFootnote({ stats, trendPoints }: ScoringOverview): string | null {
  if (stats.roundCount === 0) {
    return 'Finish a round and your figures start here.';
  }
  return trendPoints.some((point) => point.isNineHoleRound)
    ? '* Nine-hole rounds are doubled, and left out of Best.'
    : null;
}

export const ScoringSection = memo(function ScoringSection({
  overview,
}: {
  overview: ScoringOverview;
}): ReactElement {
  const { stats, trendPoints } = overview;
  const nineHoleMark = stats.includesNineHoleRound ? '*' : '';
  const footnote = getFootnote(overview);

  return (
    <>
      <SectionHeader
        title="Form"
        detail={trendPoints.length > 1 ? formatLastRounds(trendPoints.length) : undefined}
      />
      <MetricRow>
        <Metric
          value={
            stats.averageScore === null
              ? null
              : `${formatOneDecimal(stats.averageScore)}${nineHoleMark}`
          }
          label={stats.roundCount <= 1 ? 'Average' : `${stats.roundCount}-round avg`}
        />
        <Metric
          value={stats.averagePutts === null ? null : formatOneDecimal(stats.averagePutts)}
          label="Avg putts"
        />
        <Metric value={stats.bestScore} label="Best" />
      </MetricRow>
      <ScoreSparkline points={trendPoints} />
      {footnote !== null && (
        <AppText variant="detail" color="tertiaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({ footnote: { marginTop: SPACING.sm } });
