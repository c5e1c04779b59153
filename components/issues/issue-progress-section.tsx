import {
  OVERCOME_ROUND_COUNT,
  type Issue,
  type IssueCategory,
  type IssueProgress,
  type ProgressPeriod,
} from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Footnote } from '@/components/stats/footnote';
import { MiniBarChart, type MiniBar } from '@/components/stats/mini-bar-chart';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { SectionHeader } from '@/components/ui/section-header';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIssueProgress } from '@/lib/data/issue-progress';
import {
  describeIssueProgress,
  formatIssueMeasure,
  ISSUE_MEASURE_LABELS,
} from '@/lib/format/issue-progress';
import { formatCount } from '@/lib/format/text';

const BAR_SPACING = 18;

type ProgressProps = { category: IssueCategory; progress: IssueProgress };

export function IssueProgressSection({ issue }: { issue: Issue }): ReactElement {
  return (
    <>
      <SectionHeader title="Is it working?" detail={ISSUE_MEASURE_LABELS[issue.category]} />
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

  return (
    <>
      {baseline !== null && (
        <View style={styles.comparison}>
          <ProgressFigures category={category} progress={progress} baseline={baseline} />
          <ProgressChart category={category} progress={progress} />
        </View>
      )}
      <Footnote>{describeIssueProgress(category, progress)}</Footnote>
      {progress.shouldSuggestOvercome && (
        <Notice
          tone="highlight"
          icon="trophy"
          message={`Your last ${OVERCOME_ROUND_COUNT} rounds all beat your earlier average. Time to mark it overcome?`}
          style={styles.suggestion}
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
        <AppText variant="metric">{beforeText}</AppText>
        {sinceText !== null && (
          <>
            <Icon name="arrow-right" size="md" color="secondaryText" />
            <AppText variant="metric" color={direction === 'better' ? 'primary' : 'text'}>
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

function buildBars({ measurements }: ProgressPeriod, color: ColorName): MiniBar[] {
  return measurements.map(({ round, value }) => ({ key: round.id, value, color }));
}

function ProgressChart({ category, progress: { before, since } }: ProgressProps): ReactElement {
  const bars = [...buildBars(before, 'primaryMuted'), ...buildBars(since, 'primary')];
  const listValues = ({ measurements }: ProgressPeriod): string =>
    measurements.map(({ value }) => formatIssueMeasure(category, value)).join(', ') || 'none';

  return (
    <MiniBarChart
      bars={bars}
      aria-label={`Rounds before practice: ${listValues(before)}. Rounds since: ${listValues(since)}.`}
      style={[styles.chart, { maxWidth: bars.length * BAR_SPACING }]}
    />
  );
}

const styles = StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    marginTop: SPACING.md,
  },
  figureColumn: { maxWidth: '65%' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  chart: { flex: 1 },
  suggestion: { marginTop: SPACING.md },
});
