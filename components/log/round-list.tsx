import { getDisplayStage } from '@niblick/domain';
import { memo, type ReactElement } from 'react';

import { groupByMonth } from '@/components/log/group-by-month';
import { ListFallback } from '@/components/log/list-fallback';
import { LogEmptyState } from '@/components/log/log-empty-state';
import { RoundRow } from '@/components/log/round-row';
import { NewRoundButtons } from '@/components/rounds/new-round-buttons';
import { ScorecardEmblem } from '@/components/ui/emblems';
import { SectionedList } from '@/components/ui/sectioned-list';
import { usePlayedRounds, useScoringOverview, useUnfinishedRounds } from '@/lib/data/rounds';
import { useSyncNow } from '@/lib/data/sync-status';
import type { RoundSummary } from '@/lib/db/round-summary';
import { ROUND_STAGE_LABELS } from '@/lib/format/round';
import { useNow } from '@/lib/use-now';

export function RoundList(): ReactElement {
  const unfinishedRounds = useUnfinishedRounds();
  const playedRounds = usePlayedRounds();
  const bestRoundId = useScoringOverview().data?.podiumRounds[0]?.id;

  if (!unfinishedRounds.data || !playedRounds.data) {
    return <ListFallback queries={[unfinishedRounds, playedRounds]} />;
  }
  return (
    <RoundSections
      unfinishedRounds={unfinishedRounds.data}
      playedRounds={playedRounds.data}
      bestRoundId={bestRoundId}
      onEndReached={playedRounds.loadMore}
    />
  );
}

type RoundSectionsProps = {
  unfinishedRounds: RoundSummary[];
  playedRounds: RoundSummary[];
  bestRoundId: string | undefined;
  onEndReached: () => void;
};

const RoundSections = memo(function RoundSections({
  unfinishedRounds,
  playedRounds,
  bestRoundId,
  onEndReached,
}: RoundSectionsProps): ReactElement {
  const now = useNow();
  const syncNow = useSyncNow();
  const overdueRounds = unfinishedRounds.filter(
    (round) => getDisplayStage(round, now) === 'overdue',
  );
  const upcomingRounds = unfinishedRounds.filter((round) => !overdueRounds.includes(round));

  return (
    <SectionedList
      sections={[
        { title: 'Coming up', items: upcomingRounds },
        { title: ROUND_STAGE_LABELS.overdue, items: overdueRounds },
        ...groupByMonth(playedRounds),
      ]}
      getItemKey={(round) => round.id}
      renderItem={(round) => <RoundRow round={round} isBest={round.id === bestRoundId} />}
      emptyState={
        <LogEmptyState
          emblem={<ScorecardEmblem />}
          title="No rounds yet"
          message="Every round you book or play is kept here."
        >
          <NewRoundButtons />
        </LogEmptyState>
      }
      onRefresh={syncNow}
      onEndReached={onEndReached}
    />
  );
});
