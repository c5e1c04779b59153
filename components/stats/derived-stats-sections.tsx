import {
  calculateDerivedStats,
  calculateScoreDistribution,
  type DerivedStats,
  type Round,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Footnote } from '@/components/stats/footnote';
import { ScoreDistributionChart } from '@/components/stats/score-distribution-chart';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { formatPercentage } from '@/lib/format/stats';
import { formatCount, formatOneDecimal } from '@/lib/format/text';

type DerivedStatsSectionsProps = {
  rounds: Round[];
  /** Names `rounds`, such as "Last 10 rounds". */
  detail?: string;
};

/** Greens in regulation, scrambling, three-putts and the spread of scores over `rounds`. */
export function DerivedStatsSections({ rounds, detail }: DerivedStatsSectionsProps): ReactElement {
  const holes = rounds.flatMap((round) => round.holes);
  const stats = calculateDerivedStats(holes);

  return (
    <>
      <SectionHeader title="Around the green" detail={detail} />
      <DerivedMetrics stats={stats} isSingleRound={rounds.length === 1} />
      <SectionHeader title="Spread of scores" detail={detail} />
      <ScoreDistributionChart distribution={calculateScoreDistribution(holes)} />
    </>
  );
}

function DerivedMetrics({
  stats,
  isSingleRound,
}: {
  stats: DerivedStats;
  isSingleRound: boolean;
}): ReactElement {
  const { greenInRegulationPercentage, scramblingPercentage, threePuttsPer18Holes } = stats;
  if (greenInRegulationPercentage === null || threePuttsPer18Holes === null) {
    return (
      <Footnote>Count your putts to see greens in regulation, scrambling and three-putts.</Footnote>
    );
  }

  return (
    <>
      <FigureRow
        title="Greens in regulation"
        subtitle={`${stats.greenInRegulationCount} of ${stats.holeCount} reached with two putts left for par`}
        value={formatPercentage(greenInRegulationPercentage)}
      />
      <FigureRow
        title="Scrambling"
        subtitle={
          scramblingPercentage === null
            ? 'No greens missed'
            : `Par saved on ${stats.scrambleCount} of ${formatCount(stats.missedGreenCount, 'missed green')}`
        }
        value={scramblingPercentage === null ? '–' : formatPercentage(scramblingPercentage)}
      />
      <FigureRow
        title={isSingleRound ? 'Three-putts' : 'Three-putts per 18'}
        subtitle={`Three or more on ${stats.threePuttCount} of ${formatCount(stats.holeCount, 'green')}`}
        value={
          isSingleRound ? String(stats.threePuttCount) : formatOneDecimal(threePuttsPer18Holes)
        }
      />
    </>
  );
}

type FigureRowProps = { title: string; subtitle: string; value: string };

function FigureRow({ title, subtitle, value }: FigureRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${title}: ${value}. ${subtitle}`}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={<AppText variant="metricSmall">{value}</AppText>}
      />
    </View>
  );
}
