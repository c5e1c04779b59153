import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IssueRow } from '@/components/issues/issue-row';
import { SectionHeader } from '@/components/ui/section-header';
import type { IssueSummary } from '@/lib/db/issue-queries';

/** The issues that came from a round. Renders nothing when there are none. */
export function RoundIssuesSection({
  issueSummaries,
}: {
  issueSummaries: IssueSummary[];
}): ReactElement | null {
  if (issueSummaries.length === 0) return null;

  return (
    <View>
      <SectionHeader title="Taken to practice" />
      {issueSummaries.map((summary) => (
        <IssueRow key={summary.issue.id} summary={summary} />
      ))}
    </View>
  );
}
