import { toCalendarDate } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IssueGuidesSection } from '@/components/guides/issue-guides-section';
import { IssueActions } from '@/components/issues/issue-actions';
import { IssuePracticeSection } from '@/components/issues/issue-practice-section';
import { IssueProgressSection } from '@/components/issues/issue-progress-section';
import { IssueStageBar } from '@/components/issues/issue-stage-bar';
import { RecordTitle } from '@/components/log/record-title';
import { RoundRow } from '@/components/log/round-row';
import { useConfirmedDeletion } from '@/components/log/use-confirmed-deletion';
import { DeferredContent } from '@/components/ui/deferred-content';
import { DeleteRow } from '@/components/ui/delete-row';
import { Notice } from '@/components/ui/notice';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/theme';
import { useIssue, useIssueSourceRound } from '@/lib/data/issues';
import { useIssuePracticeSessions } from '@/lib/data/practice';
import { useSyncNow } from '@/lib/data/sync-status';
import { deleteIssue } from '@/lib/db/issue-edits';
import { formatRecordDate } from '@/lib/format/dates';
import { ISSUE_CATEGORY_LABELS } from '@/lib/format/issue';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function IssueDetailScreen({
  route,
  navigation,
}: StackScreenProps<'IssueDetail'>): ReactElement {
  const { issueId } = route.params;
  const syncNow = useSyncNow();
  const confirmDeletion = useConfirmedDeletion();
  const issueQuery = useIssue(issueId);
  const sessions = useIssuePracticeSessions(issueId);
  const sourceRound = useIssueSourceRound(issueId).data;
  const issue = issueQuery.data;

  if (!issue || !sessions.data) {
    return <RecordFallbackScreen title="Issue" subject="issue" queries={[issueQuery, sessions]} />;
  }

  function handleDelete(): Promise<void> {
    return confirmDeletion({
      title: 'Delete this issue?',
      message:
        'The issue and its progress will be deleted. Its practice sessions stay in your log.',
      edit: deleteIssue(issueId),
    });
  }

  const editButton = (
    <HeaderTextButton label="Edit" onPress={() => navigation.navigate('IssueForm', { issueId })} />
  );
  return (
    <Screen
      header={<StackHeader title="Issue" action={editButton} />}
      footer={<IssueActions issue={issue} sessionCount={sessions.data.length} />}
      onRefresh={syncNow}
    >
      <RecordTitle kicker={ISSUE_CATEGORY_LABELS[issue.category]} title={issue.title} />
      <IssueStageBar currentStage={issue.stage} />
      {issue.overcomeAt !== null && (
        <Notice
          tone="highlight"
          icon="trophy"
          message={`You beat this on ${formatRecordDate(toCalendarDate(new Date(issue.overcomeAt)), 'longDate')}.`}
          style={styles.notice}
        />
      )}
      <IssueProgressSection issue={issue} />
      {sourceRound && (
        <>
          <SectionHeader title="Came from" />
          <RoundRow round={sourceRound} />
        </>
      )}
      <DeferredContent>
        <IssuePracticeSection sessions={sessions.data} />
        <IssueGuidesSection issue={issue} />
        <SectionHeader title="More" />
        <DeleteRow title="Delete issue" onPress={handleDelete} />
      </DeferredContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.lg } });
