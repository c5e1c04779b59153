import type { HandicapEstimate, Round } from '@niblick/domain';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import { BAR_CHART_3D_HEIGHT } from '@/components/stats/bar-chart-3d/bar-chart-3d';
import { DerivedStatsSections } from '@/components/stats/derived-stats-sections';
import { HandicapLink } from '@/components/stats/handicap-panel';
import { ParAveragesSection } from '@/components/stats/par-averages-section';
import { PodiumSection } from '@/components/stats/podium-section';
import { PuttsSection } from '@/components/stats/putts-section';
import { RecentRoundsSection } from '@/components/stats/recent-rounds-section';
import { WeeklyPracticeSection } from '@/components/stats/weekly-practice-section';
import { Button } from '@/components/ui/button';
import { BarChartEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonList } from '@/components/ui/skeleton';
import { TabHeader } from '@/components/ui/tab-header';
import { SPACING } from '@/constants/theme';
import { type ScoringOverview, useScoringOverview } from '@/lib/data/rounds';
import { useHandicapEstimate, useParAverages } from '@/lib/data/stats';
import { useIsFirstSyncRunning, useSyncNow } from '@/lib/data/sync-status';
import { formatLastRounds } from '@/lib/format/stats';
import { useStackNavigation } from '@/lib/navigation/routes';

export function StatsScreen(): ReactElement {
  const syncNow = useSyncNow();

  return (
    <Screen header={<TabHeader kicker="Your game" title="Stats" />} onRefresh={syncNow}>
      <StatsContent />
    </Screen>
  );
}

function StatsContent(): ReactElement {
  const navigation = useStackNavigation();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const overview = useScoringOverview();
  const parAverages = useParAverages();
  const handicap = useHandicapEstimate();
  const hasNoRounds = overview.data?.playedRoundCount === 0;

  if (
    !overview.data ||
    !parAverages.data ||
    !handicap.data ||
    (hasNoRounds && isFirstSyncRunning)
  ) {
    return (
      <QueryFallback queries={[overview, parAverages, handicap]} skeleton={<StatsSkeleton />} />
    );
  }

  if (hasNoRounds) {
    return (
      <>
        <EmptyState
          emblem={<BarChartEmblem />}
          title="No scores yet"
          message="Finish one round, and your charts and averages start here."
        >
          <Button
            label="Log a past round"
            onPress={() => navigation.navigate('RoundForm', { mode: 'past' })}
          />
        </EmptyState>
        <WeeklyPracticeSection />
      </>
    );
  }

  const { trendPoints, playedRoundCount } = overview.data;
  const parAveragesSection = (
    <ParAveragesSection parAverages={parAverages.data} roundCount={playedRoundCount} />
  );
  if (trendPoints.length === 0) {
    return (
      <>
        <Notice message="A round that ended early counts only in your par averages. Your charts start with your first complete round." />
        {parAveragesSection}
        <WeeklyPracticeSection />
      </>
    );
  }

  return (
    <>
      <RecentRoundsSection points={trendPoints} />
      {parAveragesSection}
      <LowerSections overview={overview.data} handicap={handicap.data} />
    </>
  );
}

type LowerSectionsProps = { overview: ScoringOverview; handicap: HandicapEstimate<Round> };

/** The sections that start below the visible area. They mount in a background render. */
const LowerSections = memo(function LowerSections({
  overview: { trendPoints, podiumRounds },
  handicap,
}: LowerSectionsProps): ReactElement | null {
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) {
    return null;
  }

  return (
    <>
      <PuttsSection points={trendPoints} />
      <PodiumSection rounds={podiumRounds} />
      <WeeklyPracticeSection />
      <HandicapLink estimate={handicap} />
      <DerivedStatsSections
        rounds={trendPoints.map((point) => point.round)}
        detail={formatLastRounds(trendPoints.length)}
      />
    </>
  );
});

function StatsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={BAR_CHART_3D_HEIGHT} radius="lg" style={styles.chartSkeleton} />
      <SkeletonList rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({ chartSkeleton: { marginTop: SPACING.md } });
