import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionLabel } from '@/components/issues/issue-progress-direction';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useActiveIssueResults, type ActiveIssueResult } from '@/lib/data/issue-progress';
import {
  describeMeasuredRounds,
  formatIssueMeasure,
  ISSUE_MEASURE_LABELS,
} from '@/lib/format/issue-progress';
import { joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

/** How each active issue went in one round. Renders nothing without an active issue. */
export function IssueProgressRecap({ roundId }: { roundId: string }): ReactElement | null {
  const { data: results = [] } = useActiveIssueResults(roundId);
  if (results.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="What you’re working on" detail="This round" />
      {results.map((result) => (
        <IssueResultRow key={result.issue.id} result={result} />
      ))}
    </>
  );
}

function IssueResultRow({ result }: { result: ActiveIssueResult }): ReactElement {
  const navigation = useStackNavigation();
  const { issue, value, baseline, direction } = result;
  const handlePress = (): void => navigation.navigate('IssueDetail', { issueId: issue.id });

  if (value === null) {
    const subtitle = `Needs ${describeMeasuredRounds(issue.category, 'a complete round')}`;
    return <ListRow title={issue.title} subtitle={subtitle} onPress={handlePress} />;
  }

  return (
    <ListRow
      title={issue.title}
      subtitle={joinDetails(
        ISSUE_MEASURE_LABELS[issue.category],
        baseline !== null && `was ${formatIssueMeasure(issue.category, baseline)}`,
      )}
      trailing={
        <View style={styles.result}>
          <AppText variant="metricSmall">{formatIssueMeasure(issue.category, value)}</AppText>
          {direction !== null && <DirectionLabel direction={direction} />}
        </View>
      }
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({ result: { alignItems: 'flex-end' } });
