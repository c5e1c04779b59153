import type { ReactElement } from 'react';

import { groupByMonth } from '@/components/log/group-by-month';
import { ListFallback } from '@/components/log/list-fallback';
import { LogEmptyState } from '@/components/log/log-empty-state';
import { BallBasket } from '@/components/practice/ball-basket';
import { PracticeRow } from '@/components/practice/practice-row';
import { Button } from '@/components/ui/button';
import { SectionedList } from '@/components/ui/sectioned-list';
import { useIssues } from '@/lib/data/issues';
import { usePracticeSessions } from '@/lib/data/practice';
import { useSyncNow } from '@/lib/data/sync-status';
import { useStackNavigation } from '@/lib/navigation/routes';

export function PracticeList(): ReactElement {
  const navigation = useStackNavigation();
  const syncNow = useSyncNow();
  const sessions = usePracticeSessions();
  const issues = useIssues();

  if (!sessions.data || !issues.data) {
    return <ListFallback queries={[sessions, issues]} />;
  }
  const issueTitlesById = new Map<string | null, string>(
    issues.data.map(({ issue }) => [issue.id, issue.title]),
  );

  return (
    <SectionedList
      sections={groupByMonth(sessions.data)}
      getItemKey={(session) => session.id}
      renderItem={(session) => (
        <PracticeRow session={session} issueTitle={issueTitlesById.get(session.issueId)} />
      )}
      emptyState={
        <LogEmptyState
          emblem={<BallBasket />}
          title="No practice yet"
          message="Log each session, and link it to what you’re working on."
        >
          <Button
            label="Log your first session"
            onPress={() => navigation.navigate('PracticeForm', {})}
          />
        </LogEmptyState>
      }
      onRefresh={syncNow}
      onEndReached={sessions.loadMore}
    />
  );
}
