import type { ReactElement } from 'react';

import { ClubActions } from '@/components/clubs/club-actions';
import { ClubSummary } from '@/components/clubs/club-summary';
import { groupByMonth } from '@/components/log/group-by-month';
import { RoundRow } from '@/components/log/round-row';
import { EmptyTeeEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SectionedList } from '@/components/ui/sectioned-list';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { useClub, useClubUsage } from '@/lib/data/clubs';
import { useClubRounds } from '@/lib/data/rounds';
import { useSyncNow } from '@/lib/data/sync-status';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function ClubDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ClubDetail'>): ReactElement {
  const { clubId } = route.params;
  const syncNow = useSyncNow();
  const club = useClub(clubId);
  const usage = useClubUsage(clubId);
  const rounds = useClubRounds(clubId);

  if (!club.data || !usage.data || !rounds.data) {
    return <RecordFallbackScreen title="Club" subject="club" queries={[club, usage, rounds]} />;
  }
  const editButton = (
    <HeaderTextButton label="Edit" onPress={() => navigation.navigate('ClubForm', { clubId })} />
  );

  return (
    <Screen
      header={<StackHeader title="Club" action={editButton} />}
      footer={<ClubActions club={club.data} canDelete={usage.data.roundCount === 0} />}
      scroll={false}
      padded={false}
    >
      <SectionedList
        sections={groupByMonth(rounds.data)}
        getItemKey={(round) => round.id}
        renderItem={(round) => <RoundRow round={round} />}
        header={<ClubSummary club={club.data} usage={usage.data} />}
        emptyState={
          <EmptyState
            emblem={<EmptyTeeEmblem />}
            title="No tee shots yet"
            message={
              club.data.active
                ? 'Pick it on your scorecard to see how you score with it.'
                : 'Put it back in the bag to pick it on your scorecard.'
            }
          />
        }
        onRefresh={syncNow}
        onEndReached={rounds.loadMore}
      />
    </Screen>
  );
}
