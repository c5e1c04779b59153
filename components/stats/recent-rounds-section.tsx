import { getPodiumRounds, type Round, type TrendPoint } from '@niblick/domain';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RoundRow } from '@/components/log/round-row';
import { BAR_CHART_3D_HEIGHT, BarChart3D } from '@/components/stats/bar-chart-3d/bar-chart-3d';
import type { BarItem } from '@/components/stats/bar-chart-3d/types';
import { ChartContainer } from '@/components/stats/chart-container';
import { Footnote } from '@/components/stats/footnote';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/theme';
import { summarizeRound } from '@/lib/db/round-summary';
import { formatAxisDate, formatLastRounds } from '@/lib/format/stats';
import { playLightHaptic } from '@/lib/haptics';

function buildBarItems(points: TrendPoint<Round>[]): BarItem[] {
  const [bestRound] = getPodiumRounds(points.map((point) => point.round));
  return points.map(({ round, strokes, isNineHoleRound }) => ({
    id: round.id,
    value: strokes,
    valueLabel: isNineHoleRound ? `${strokes}*` : String(strokes),
    axisLabel: formatAxisDate(round),
    isHighlighted: points.length > 1 && round.id === bestRound?.id,
  }));
}

/** The 3D bars of `points`, above the selected round. The latest round is selected at first. */
export const RecentRoundsSection = memo(function RecentRoundsSection({
  points,
}: {
  points: TrendPoint<Round>[];
}): ReactElement | null {
  const items = useMemo(() => buildBarItems(points), [points]);
  const [selectedRoundId, setSelectedRoundId] = useState<string>();
  const selectedPoint = points.find(({ round }) => round.id === selectedRoundId) ?? points.at(-1);
  if (selectedPoint === undefined) {
    return null;
  }

  function handleSelect(index: number): void {
    playLightHaptic();
    setSelectedRoundId(items[index]?.id);
  }

  return (
    <>
      <SectionHeader
        title={formatLastRounds(points.length)}
        detail={points.length > 1 ? 'Drag to turn, tap a bar' : 'Drag to turn'}
        style={styles.header}
      />
      <ChartContainer height={BAR_CHART_3D_HEIGHT} style={styles.chart}>
        {(width) => (
          <BarChart3D
            items={items}
            width={width}
            selectedIndex={points.indexOf(selectedPoint)}
            onSelect={handleSelect}
            aria-label={`Strokes per round, oldest first: ${items.map((item) => item.valueLabel).join(', ')}`}
          />
        )}
      </ChartContainer>
      <RoundRow round={summarizeRound(selectedPoint.round)} />
      {points.some((point) => point.isNineHoleRound) && (
        <Footnote>* Nine-hole rounds are doubled.</Footnote>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: { marginTop: 0 },
  chart: { marginHorizontal: -SPACING.gutter },
});
