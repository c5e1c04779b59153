import type { Club } from '@niblick/domain';
import type { ReactElement } from 'react';

import { ClubHead } from '@/components/clubs/club-artwork';
import { groupByMonth } from '@/components/log/group-by-month';
import { RecordPanel } from '@/components/log/record-panel';
import { RoundRow } from '@/components/log/round-row';
import { useConfirmedDeletion } from '@/components/log/use-confirmed-deletion';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Metric, MetricRow } from '@/components/ui/metric';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SectionedList } from '@/components/ui/sectioned-list';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { StateIcon, StateLayout } from '@/components/ui/state-layout';
import { useClub, useClubsWithRoundCounts } from '@/lib/data/clubs';
import { useClubRounds } from '@/lib/data/rounds';
import { useSyncNow } from '@/lib/data/sync-status';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { deleteClub, updateClub } from '@/lib/db/club-edits';
import { CLUB_TYPE_LABELS, formatLoft } from '@/lib/format/club';
import { formatRecordDate } from '@/lib/format/dates';
import { formatCount, joinDetails } from '@/lib/format/text';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function ClubDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ClubDetail'>): ReactElement {
  const { clubId } = route.params;
  const syncNow = useSyncNow();
  const clubQuery = useClub(clubId);
  const clubs = useClubsWithRoundCounts();
  const rounds = useClubRounds(clubId);
  const club = clubQuery.data;

  if (!club || !clubs.data || !rounds.data) {
    return (
      <RecordFallbackScreen title="Club" subject="club" queries={[clubQuery, clubs, rounds]} />
    );
  }
  const roundCount = clubs.data.find(({ id }) => id === clubId)?.roundCount ?? 0;
  const editButton = (
    <HeaderTextButton label="Edit" onPress={() => navigation.navigate('ClubForm', { clubId })} />
  );

  return (
    <Screen
      header={<StackHeader title="Club" action={editButton} />}
      footer={<ClubActions club={club} canDelete={roundCount === 0} />}
      scroll={false}
      padded={false}
    >
      <SectionedList
        sections={groupByMonth(rounds.data)}
        getItemKey={(round) => round.id}
        renderItem={(round) => <RoundRow round={round} />}
        header={
          <ClubSummary club={club} roundCount={roundCount} lastUsedDate={rounds.data[0]?.date} />
        }
        emptyState={
          <StateLayout
            illustration={<StateIcon name="flag-triangle-right" />}
            title="No tee shots yet"
            message="Pick this club off the tee on your scorecard, and the round will be listed here."
          />
        }
        onRefresh={syncNow}
        onEndReached={rounds.loadMore}
      />
    </Screen>
  );
}

type ClubSummaryProps = { club: Club; roundCount: number; lastUsedDate?: string };

function ClubSummary({ club, roundCount, lastUsedDate }: ClubSummaryProps): ReactElement {
  const loftText = club.loft === null ? null : formatLoft(club.loft);
  const lastUsedText = lastUsedDate ? formatRecordDate(lastUsedDate, 'dayMonth') : null;

  return (
    <>
      <RecordPanel
        kicker={joinDetails(CLUB_TYPE_LABELS[club.type], club.active ? 'In the bag' : 'Retired')}
        title={club.name}
        emblem={<ClubHead type={club.type} color="onBrand" faceColor="brand" />}
      >
        <Metric value={loftText} label="Loft" color="onBrand" />
      </RecordPanel>
      <MetricRow>
        <Metric value={formatCount(roundCount, 'round')} label="Used off the tee" size="small" />
        <Metric value={lastUsedText} label="Last used" size="small" />
      </MetricRow>
    </>
  );
}

function ClubActions({ club, canDelete }: { club: Club; canDelete: boolean }): ReactElement {
  const applyEdit = useApplyEdit();
  const confirmDeletion = useConfirmedDeletion();

  function handleDelete(): void {
    void confirmDeletion({
      title: 'Delete this club?',
      message: `${club.name} will be removed from your clubs.`,
      edit: deleteClub(club.id),
    });
  }

  return (
    <ButtonRow>
      {canDelete && <Button label="Delete" variant="destructive" onPress={handleDelete} />}
      <Button
        label={club.active ? 'Retire club' : 'Put back in the bag'}
        variant="secondary"
        onPress={() => applyEdit(updateClub(club.id, { active: !club.active }))}
      />
    </ButtonRow>
  );
}
