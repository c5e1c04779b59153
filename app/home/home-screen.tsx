import type { ReactElement } from 'react';

import { ActiveIssuesSection } from '@/components/home/active-issues-section';
import { HomeHeader } from '@/components/home/home-header';
import { LastRoundSection } from '@/components/home/last-round-section';
import { ScheduleSection } from '@/components/home/schedule-section';
import { ScoringSection } from '@/components/home/scoring-section';
import { Welcome } from '@/components/home/welcome';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonList } from '@/components/ui/skeleton';
import { useActiveIssues } from '@/lib/data/issues';
import { useScoringOverview, useUnfinishedRounds } from '@/lib/data/rounds';
import { useIsFirstSyncRunning, useSyncNow } from '@/lib/data/sync-status';
import { useTabPreload } from '@/lib/navigation/use-tab-preload';
import { useNow } from '@/lib/use-now';

const PANEL_SKELETON_HEIGHT = 164;

export function HomeScreen(): ReactElement {
  const now = useNow();
  const syncNow = useSyncNow();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  const unfinishedRoundsQuery = useUnfinishedRounds();
  const overviewQuery = useScoringOverview();
  const activeIssuesQuery = useActiveIssues();
  const unfinishedRounds = unfinishedRoundsQuery.data;
  const overview = overviewQuery.data;
  const activeIssues = activeIssuesQuery.data;
  const hasData =
    unfinishedRounds !== undefined && overview !== undefined && activeIssues !== undefined;
  const isLogEmpty = unfinishedRounds?.length === 0 && overview?.playedRoundCount === 0;
  useTabPreload(hasData && !isFirstSyncRunning);

  if (!hasData || (isLogEmpty && isFirstSyncRunning)) {
    return (
      <Screen header={<HomeHeader now={now} isLogEmpty={isLogEmpty} />} onRefresh={syncNow}>
        <QueryFallback
          queries={[unfinishedRoundsQuery, overviewQuery, activeIssuesQuery]}
          skeleton={<HomeSkeleton />}
        />
      </Screen>
    );
  }

  const issuesSection = <ActiveIssuesSection summaries={activeIssues} />;
  return (
    <Screen header={<HomeHeader now={now} isLogEmpty={isLogEmpty} />} onRefresh={syncNow}>
      {isLogEmpty ? (
        <Welcome>{issuesSection}</Welcome>
      ) : (
        <>
          <ScheduleSection unfinishedRounds={unfinishedRounds} now={now} />
          {issuesSection}
          <ScoringSection overview={overview} />
          <LastRoundSection />
        </>
      )}
    </Screen>
  );
}

function HomeSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={PANEL_SKELETON_HEIGHT} radius="lg" />
      <SkeletonList rowCount={4} />
    </>
  );
}
