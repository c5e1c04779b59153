import {
  calculateRoundTotals,
  FULL_ROUND_HOLE_COUNT,
  isPlayed,
  type RatingFields,
  type Round,
  updateFields,
} from '@niblick/domain';
import type { ReactElement } from 'react';

import { confirmRoundDeletion } from '@/components/rounds/confirm-round-deletion';
import { CorrectScoreButton } from '@/components/rounds/correct-score-button';
import { RoundMainButton } from '@/components/rounds/detail/round-main-button';
import { UnfinishedRoundSection } from '@/components/rounds/detail/unfinished-round-section';
import { toRatingInput } from '@/components/rounds/form/booking-form';
import { RatingRow } from '@/components/rounds/rating-row';
import { RoundIssuesSection } from '@/components/rounds/round-issues-section';
import { RoundSkeleton } from '@/components/rounds/round-skeleton';
import { RoundTotalsSection } from '@/components/rounds/round-totals-section';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { RoundSocialSections } from '@/components/social/publish/own-record-sections';
import { DeferredContent } from '@/components/ui/deferred-content';
import { DeleteRow } from '@/components/ui/delete-row';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { type EditRound, useEditableRound } from '@/lib/data/editable-round';
import { useRoundIssues } from '@/lib/data/issues';
import { useSyncNow } from '@/lib/data/sync-status';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import type { IssueSummary } from '@/lib/db/issue-queries';
import { deleteRound } from '@/lib/db/round-edits';
import { useDeviceServices } from '@/lib/device/device-services';
import { type StackScreenProps, useStackNavigation } from '@/lib/navigation/routes';

export function RoundDetailScreen({ route }: StackScreenProps<'RoundDetail'>): ReactElement {
  const { query: roundQuery, round, editRound } = useEditableRound(route.params.roundId);
  const issuesQuery = useRoundIssues(route.params.roundId);

  if (!round || !issuesQuery.data) {
    return (
      <RecordFallbackScreen
        title="Round"
        subject="round"
        queries={[roundQuery, issuesQuery]}
        Skeleton={RoundSkeleton}
      />
    );
  }
  // A pressed reminder can change `roundId`, and the key then discards the previous round's input.
  return (
    <RoundDetail
      key={round.id}
      round={round}
      issueSummaries={issuesQuery.data}
      editRound={editRound}
    />
  );
}

type RoundDetailProps = { round: Round; issueSummaries: IssueSummary[]; editRound: EditRound };

function RoundDetail({ round, issueSummaries, editRound }: RoundDetailProps): ReactElement {
  const navigation = useStackNavigation();
  const { dialogs } = useDeviceServices();
  const applyEdit = useApplyEdit();
  const syncNow = useSyncNow();

  function handleRatingSave(rating: RatingFields): void {
    void editRound((latestRound, now) => updateFields(latestRound, rating, now));
  }

  async function handleDelete(): Promise<void> {
    const { scoredHoleCount } = calculateRoundTotals(round.holes);
    const issuePolicy = await confirmRoundDeletion(dialogs, {
      course: round.course,
      scoredHoleCount,
      issueCount: issueSummaries.length,
    });
    if (issuePolicy === null) return;
    // Leaving first keeps "no longer available" from showing during the transition.
    navigation.goBack();
    await applyEdit(deleteRound(round.id, issuePolicy));
  }

  const headerAction = isPlayed(round) ? (
    <CorrectScoreButton round={round} />
  ) : (
    <HeaderTextButton
      label="Edit"
      onPress={() => navigation.navigate('RoundForm', { mode: 'edit', roundId: round.id })}
    />
  );

  return (
    <Screen
      header={<StackHeader title="Round" action={headerAction} />}
      footer={<RoundMainButton round={round} editRound={editRound} />}
      onRefresh={syncNow}
    >
      {isPlayed(round) ? (
        <>
          <RoundTotalsSection round={round} />
          <ScorecardTable holes={round.holes} firstHoleNumber={round.firstHoleNumber} />
        </>
      ) : (
        <UnfinishedRoundSection round={round} editRound={editRound} />
      )}
      <DeferredContent>
        <RoundIssuesSection issueSummaries={issueSummaries} />
        <RoundSocialSections round={round} editRound={editRound} />
        <SectionHeader title="More" />
        {round.holeCount === FULL_ROUND_HOLE_COUNT && (
          <RatingRow values={toRatingInput(round)} onSave={handleRatingSave} />
        )}
        <DeleteRow title="Delete round" onPress={handleDelete} />
      </DeferredContent>
    </Screen>
  );
}
