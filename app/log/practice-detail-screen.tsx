import { parseHundredths } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IssueRow } from '@/components/issues/issue-row';
import { RecordPanel } from '@/components/log/record-panel';
import { useConfirmedDeletion } from '@/components/log/use-confirmed-deletion';
import { BallBasket } from '@/components/practice/ball-basket';
import { PracticeSocialSections } from '@/components/social/publish/own-record-sections';
import { AppText } from '@/components/ui/app-text';
import { DeleteRow } from '@/components/ui/delete-row';
import { Metric, MetricRow } from '@/components/ui/metric';
import { RecordFallbackScreen } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { HeaderTextButton, StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/theme';
import { useIssues } from '@/lib/data/issues';
import { usePracticeSession } from '@/lib/data/practice';
import { useSyncNow } from '@/lib/data/sync-status';
import { deletePracticeSession } from '@/lib/db/practice-edits';
import { formatRecordDate } from '@/lib/format/dates';
import { formatCost } from '@/lib/format/practice';
import { formatInteger } from '@/lib/format/text';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function PracticeDetailScreen({
  route,
  navigation,
}: StackScreenProps<'PracticeDetail'>): ReactElement {
  const { sessionId } = route.params;
  const syncNow = useSyncNow();
  const confirmDeletion = useConfirmedDeletion();
  const sessionQuery = usePracticeSession(sessionId);
  const issues = useIssues();
  const session = sessionQuery.data;

  if (!session || !issues.data) {
    return (
      <RecordFallbackScreen title="Practice" subject="session" queries={[sessionQuery, issues]} />
    );
  }
  const linkedIssue = issues.data.find(({ issue }) => issue.id === session.issueId);

  function handleDelete(): Promise<void> {
    return confirmDeletion({
      title: 'Delete this session?',
      message: 'Its figures, notes and message board will be deleted.',
      edit: deletePracticeSession(sessionId),
    });
  }

  const editButton = (
    <HeaderTextButton
      label="Edit"
      onPress={() => navigation.navigate('PracticeForm', { sessionId })}
    />
  );
  return (
    <Screen header={<StackHeader title="Practice" action={editButton} />} onRefresh={syncNow}>
      <RecordPanel
        kicker="Practice session"
        title={formatRecordDate(session.date, 'longDate')}
        emblem={<BallBasket />}
      >
        <Metric value={session.minutes} label="Minutes" color="onBrand" />
      </RecordPanel>
      <MetricRow>
        <Metric value={formatInteger(session.balls)} label="Balls hit" size="small" />
        <Metric
          value={
            parseHundredths(session.cost) === 0
              ? 'Free'
              : formatCost(session.cost, session.currency)
          }
          label="Cost"
          size="small"
        />
      </MetricRow>
      {session.notes !== '' && (
        <>
          <SectionHeader title="Notes" />
          <AppText selectable variant="prose" style={styles.notes}>
            {session.notes}
          </AppText>
        </>
      )}
      {linkedIssue && (
        <>
          <SectionHeader title="Worked on" />
          <IssueRow summary={linkedIssue} />
        </>
      )}
      <PracticeSocialSections session={session} />
      <SectionHeader title="More" />
      <DeleteRow title="Delete session" onPress={handleDelete} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notes: { marginTop: SPACING.md } });
