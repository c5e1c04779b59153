import {
  isActiveIssue,
  OVERCOME_ROUND_COUNT,
  type Issue,
  type IssueCategory,
  type IssueProgress,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IssueProgressChart } from '@/components/issues/issue-progress-chart';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { useIssueProgress } from '@/lib/data/issue-progress';
import {
  describeIssueProgress,
  describeOvercomeIssue,
  formatIssueMeasure,
  ISSUE_MEASURE_LABELS,
} from '@/lib/format/issue-progress';
import { formatCount } from '@/lib/format/text';

type ProgressProps = { category: IssueCategory; progress: IssueProgress };

export function IssueProgressSection({ issue }: { issue: Issue }): ReactElement {
  return (
    <>
      <SectionHeader
        title={isActiveIssue(issue) ? 'Is it working?' : 'Did it work?'}
        detail={ISSUE_MEASURE_LABELS[issue.category]}
      />
      {/* The key discards the previous figures when the measure changes. */}
      <ProgressContent key={issue.category} issue={issue} />
    </>
  );
}

function ProgressContent({ issue }: { issue: Issue }): ReactElement {
  const progressQuery = useIssueProgress(issue);
  const progress = progressQuery.data;
  if (!progress) {
    return <QueryFallback queries={[progressQuery]} skeleton={<SkeletonList rowCount={1} />} />;
  }
  const { category } = issue;
  const baseline = progress.before.average;
  const summary = isActiveIssue(issue)
    ? describeIssueProgress(category, progress)
    : describeOvercomeIssue(progress);

  if (baseline === null) {
    return <Notice icon="chart-column" message={summary} style={styles.notice} />;
  }
  return (
    <>
      <ProgressFigures category={category} progress={progress} baseline={baseline} />
      <IssueProgressChart category={category} progress={progress} />
      <AppText variant="prose" style={styles.summary}>
        {summary}
      </AppText>
      {progress.shouldSuggestOvercome && (
        <Notice
          tone="highlight"
          icon="trophy"
          message={`Your last ${OVERCOME_ROUND_COUNT} rounds all beat your earlier average. Time to mark it overcome?`}
          style={styles.notice}
        />
      )}
    </>
  );
}

/** The average since practice appears only once there are enough rounds for a direction. */
function ProgressFigures({
  category,
  progress,
  baseline,
}: ProgressProps & { baseline: number }): ReactElement {
  const { before, since, practice, direction } = progress;
  const beforeText = formatIssueMeasure(category, baseline);
  const sinceText =
    direction === null || since.average === null
      ? null
      : formatIssueMeasure(category, since.average);
  const beforeCountText = formatCount(before.measurements.length, 'round');

  return (
    <View style={styles.figureColumn}>
      <View
        accessible
        role="group"
        aria-label={
          sinceText === null
            ? `${beforeText} before practice`
            : `${beforeText} before practice, ${sinceText} since`
        }
        style={styles.figures}
      >
        <AppText variant="display">{beforeText}</AppText>
        {sinceText !== null && (
          <>
            <Icon name="arrow-right" color="secondaryText" />
            <AppText variant="display" color={direction === 'better' ? 'primary' : 'text'}>
              {sinceText}
            </AppText>
          </>
        )}
      </View>
      <AppText variant="detail" color="secondaryText">
        {practice.sessionCount === 0
          ? `Over ${beforeCountText}`
          : `${beforeCountText} before, ${since.measurements.length} since`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figureColumn: { marginTop: SPACING.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  summary: { marginTop: SPACING.md },
  notice: { marginTop: SPACING.md },
});
