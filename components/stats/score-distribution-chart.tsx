import { SCORE_TYPES, type ScoreCounts, type ScoreType } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MiniBarChart } from '@/components/stats/mini-bar-chart';
import { SPACING, type ColorName } from '@/constants/theme';

const SCORE_TYPE_STYLES: Record<ScoreType, { label: string; color: ColorName }> = {
  eagle: { label: 'Eagle', color: 'bestBarFront' },
  birdie: { label: 'Birdie', color: 'bestBarFront' },
  par: { label: 'Par', color: 'primary' },
  bogey: { label: 'Bogey', color: 'primaryMuted' },
  double_bogey: { label: 'Double', color: 'primaryMuted' },
  triple_bogey: { label: 'Triple+', color: 'primaryMuted' },
};

export function ScoreDistributionChart({
  distribution,
}: {
  distribution: ScoreCounts;
}): ReactElement {
  const bars = SCORE_TYPES.map((scoreType) => {
    const { label, color } = SCORE_TYPE_STYLES[scoreType];
    const holeCount = distribution[scoreType];
    return {
      key: scoreType,
      value: holeCount,
      color: holeCount > 0 ? color : 'divider',
      valueLabel: String(holeCount),
      axisLabel: label,
    };
  });
  const summary = bars.map((bar) => `${bar.axisLabel} ${bar.value}`).join(', ');

  return (
    <MiniBarChart bars={bars} aria-label={`Holes by score: ${summary}`} style={styles.chart} />
  );
}

const styles = StyleSheet.create({ chart: { marginTop: SPACING.lg } });
