import { zodResolver } from '@hookform/resolvers/zod';
import {
  calculateStrokeLosses,
  type Club,
  type IssueFields,
  issueFormSchema,
  markRoundReviewed,
  proposeIssue,
  REVIEWED_ROUND_POINTS,
  type Round,
} from '@niblick/domain';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { IssueGuidesSection } from '@/components/guides/issue-guides-section';
import { IssueProgressRecap } from '@/components/issues/issue-progress-recap';
import { CorrectScoreButton } from '@/components/rounds/correct-score-button';
import { ActiveIssueNotice } from '@/components/rounds/recap/active-issue-notice';
import {
  IssueProposalCard,
  PROPOSED_ISSUE_TITLES,
} from '@/components/rounds/recap/issue-proposal-card';
import { StrokeLossesSection } from '@/components/rounds/recap/stroke-losses-section';
import { RoundIssuesSection } from '@/components/rounds/round-issues-section';
import { RoundSkeleton } from '@/components/rounds/round-skeleton';
import { RoundTotalsSection } from '@/components/rounds/round-totals-section';
import { ScorecardTable } from '@/components/rounds/scorecard-table';
import { DerivedStatsSections } from '@/components/stats/derived-stats-sections';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { DeferredContent } from '@/components/ui/deferred-content';
import { Notice } from '@/components/ui/notice';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { StackHeader } from '@/components/ui/stack-header';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useClubs } from '@/lib/data/clubs';
import { useIsOffline } from '@/lib/data/connectivity';
import { useIssues } from '@/lib/data/issues';
import { useRound } from '@/lib/data/rounds';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { addIssue } from '@/lib/db/issue-edits';
import type { IssueSummary } from '@/lib/db/issue-queries';
import { updateRound } from '@/lib/db/round-edits';
import { playSuccessHaptic } from '@/lib/haptics';
import { type StackScreenProps, useStackNavigation } from '@/lib/navigation/routes';
import { showToast } from '@/lib/toast';

/** In a shorter window the card follows the proposal, so that Create issue shows what it creates. */
const MIN_CARD_FIRST_WINDOW_HEIGHT = 800;

export function RecapScreen({ route }: StackScreenProps<'Recap'>): ReactElement {
  const roundQuery = useRound(route.params.roundId);
  const clubsQuery = useClubs();
  const issuesQuery = useIssues();

  if (!roundQuery.data || !clubsQuery.data || !issuesQuery.data) {
    return (
      <RecordFallbackScreen
        title="Recap"
        subject="round"
        queries={[roundQuery, clubsQuery, issuesQuery]}
        Skeleton={RoundSkeleton}
      />
    );
  }
  return (
    <Recap round={roundQuery.data} clubs={clubsQuery.data} issueSummaries={issuesQuery.data} />
  );
}

type RecapProps = { round: Round; clubs: Club[]; issueSummaries: IssueSummary[] };

function Recap({ round, clubs, issueSummaries }: RecapProps): ReactElement {
  const navigation = useStackNavigation();
  const applyEdit = useApplyEdit();
  const isOffline = useIsOffline();
  const isCardFirst = useWindowDimensions().height >= MIN_CARD_FIRST_WINDOW_HEIGHT;
  // Read once, so that the footer does not change while the screen closes after Mark reviewed.
  const [wasReviewed] = useState(round.stage === 'reviewed');
  const [isProposalClosed, setIsProposalClosed] = useState(wasReviewed);
  const [keptIssueId, setKeptIssueId] = useState<string | null>(null);

  const { category } = proposeIssue(round.holes, clubs);
  // A corrected score can change the proposal, which then replaces only the untouched fields.
  const form = useForm({
    resolver: zodResolver(issueFormSchema),
    values: { category, title: PROPOSED_ISSUE_TITLES[category] },
    resetOptions: { keepDirtyValues: true },
  });
  const roundIssues = issueSummaries.filter(
    ({ issue }) => issue.sourceRoundId === round.id || issue.id === keptIssueId,
  );
  const isProposing = roundIssues.length === 0 && !isProposalClosed;
  useDiscardGuard(form.formState.isDirty && isProposing);

  async function createRoundIssue(fields: IssueFields): Promise<void> {
    if (await applyEdit(addIssue(randomUUID(), { ...fields, sourceRoundId: round.id }))) {
      setIsProposalClosed(true);
    }
  }

  async function markReviewed(): Promise<void> {
    if (!(await applyEdit(updateRound(round.id, markRoundReviewed)))) return;
    playSuccessHaptic();
    const message = isOffline
      ? `Your ${REVIEWED_ROUND_POINTS} points arrive when you’re back online.`
      : `You earned ${REVIEWED_ROUND_POINTS} points.`;
    showToast(message, { tone: 'success', title: 'Round reviewed' });
    navigation.goBack();
  }

  function renderFooter(): ReactElement | null {
    if (isProposing) {
      return (
        <>
          <ActiveIssueNotice
            control={form.control}
            issueSummaries={issueSummaries}
            onKeepIssue={setKeptIssueId}
          />
          <ButtonRow>
            <Button label="Skip" variant="secondary" onPress={() => setIsProposalClosed(true)} />
            <Button label="Create issue" onPress={form.handleSubmit(createRoundIssue)} />
          </ButtonRow>
        </>
      );
    }
    if (!wasReviewed) {
      return (
        <>
          <Notice
            tone="highlight"
            icon="coins"
            message={`A reviewed round earns ${REVIEWED_ROUND_POINTS} points.`}
          />
          <Button label="Mark reviewed" onPress={markReviewed} />
        </>
      );
    }
    if (roundIssues.length > 0) return null;
    return (
      <Button
        label="Take an issue to practice"
        variant="secondary"
        onPress={() => setIsProposalClosed(false)}
      />
    );
  }

  const card = <ScorecardTable holes={round.holes} firstHoleNumber={round.firstHoleNumber} />;
  return (
    <Screen
      header={<StackHeader title="Recap" action={<CorrectScoreButton round={round} />} />}
      footer={renderFooter()}
    >
      <RoundTotalsSection round={round} />
      {isCardFirst && card}
      <StrokeLossesSection
        round={round}
        losses={calculateStrokeLosses(round.holes, clubs)}
        proposedCategory={category}
      />
      {isProposing && <IssueProposalCard form={form} proposedCategory={category} />}
      <RoundIssuesSection issueSummaries={roundIssues} />
      <DeferredContent>
        {!isCardFirst && (
          <>
            <SectionHeader title="Scorecard" />
            {card}
          </>
        )}
        {roundIssues[0] && <IssueGuidesSection issue={roundIssues[0].issue} />}
        <IssueProgressRecap roundId={round.id} />
        <DerivedStatsSections rounds={[round]} />
      </DeferredContent>
    </Screen>
  );
}
