import { memo, type ReactElement } from 'react';

import { IssueRow } from '@/components/issues/issue-row';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { IssueSummary } from '@/lib/db/issue-queries';
import { useStackNavigation } from '@/lib/navigation/routes';

const MAX_VISIBLE_ISSUE_COUNT = 5;

export const ActiveIssuesSection = memo(function ActiveIssuesSection({
  summaries,
}: {
  summaries: IssueSummary[];
}): ReactElement | null {
  const navigation = useStackNavigation();
  if (summaries.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Working on" />
      {summaries.slice(0, MAX_VISIBLE_ISSUE_COUNT).map((summary) => (
        <IssueRow key={summary.issue.id} summary={summary} showsDirection />
      ))}
      {summaries.length > MAX_VISIBLE_ISSUE_COUNT && (
        <ListRow
          title={`See all ${summaries.length} issues`}
          titleColor="primary"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Log', params: { recordType: 'issue' } })
          }
        />
      )}
    </>
  );
});
