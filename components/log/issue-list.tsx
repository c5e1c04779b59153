import { isActiveIssue } from '@niblick/domain';
import type { ReactElement } from 'react';

import { IssueRow } from '@/components/issues/issue-row';
import { ListFallback } from '@/components/log/list-fallback';
import { LogEmptyState } from '@/components/log/log-empty-state';
import { Button } from '@/components/ui/button';
import { MagnifierEmblem } from '@/components/ui/emblems';
import { SectionedList } from '@/components/ui/sectioned-list';
import { useIssues } from '@/lib/data/issues';
import { useSyncNow } from '@/lib/data/sync-status';
import { useStackNavigation } from '@/lib/navigation/routes';

export function IssueList(): ReactElement {
  const navigation = useStackNavigation();
  const syncNow = useSyncNow();
  const issues = useIssues();

  if (!issues.data) {
    return <ListFallback queries={[issues]} />;
  }
  return (
    <SectionedList
      sections={[
        { title: 'Working on', items: issues.data.filter(({ issue }) => isActiveIssue(issue)) },
        { title: 'Beaten', items: issues.data.filter(({ issue }) => !isActiveIssue(issue)) },
      ]}
      getItemKey={({ issue }) => issue.id}
      renderItem={(summary) => <IssueRow summary={summary} />}
      emptyState={
        <LogEmptyState
          emblem={<MagnifierEmblem />}
          title="No issues yet"
          message="After a round, the recap turns what cost you the most strokes into something to practise."
        >
          <Button label="Add one yourself" onPress={() => navigation.navigate('IssueForm', {})} />
        </LogEmptyState>
      }
      onRefresh={syncNow}
    />
  );
}
