import { isDeletion, type RecordChange, type RecordType, type SyncChange } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useRejectedChanges, useRetryRejectedChanges } from '@/lib/data/sync-status';
import { formatRecordDate } from '@/lib/format/dates';
import { useStackNavigation } from '@/lib/navigation/routes';

const DELETION_TITLES: Record<RecordType, string> = {
  round: 'A deleted round',
  practice: 'A deleted practice session',
  club: 'A deleted club',
  issue: 'A deleted issue',
};

function getChangeTitle(change: SyncChange): string {
  if (isDeletion(change)) return DELETION_TITLES[change.type];
  switch (change.type) {
    case 'round':
      return `Round at ${change.record.course}`;
    case 'practice':
      return `Practice on ${formatRecordDate(change.record.date, 'dayMonth')}`;
    case 'club':
      return change.record.name;
    case 'issue':
      return change.record.title;
  }
}

/** The changes that the server refused, each with its reason. Editing a record queues it again. */
export function RejectedChanges(): ReactElement | null {
  const navigation = useStackNavigation();
  const { data: entries = [] } = useRejectedChanges();
  const retryChanges = useRetryRejectedChanges();

  function openRecord({ type, id }: RecordChange): void {
    switch (type) {
      case 'round':
        return navigation.navigate('RoundDetail', { roundId: id });
      case 'practice':
        return navigation.navigate('PracticeDetail', { sessionId: id });
      case 'club':
        return navigation.navigate('ClubDetail', { clubId: id });
      case 'issue':
        return navigation.navigate('IssueDetail', { issueId: id });
    }
  }

  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title="Only on this phone"
        action={<Button variant="text" label="Try again" onPress={retryChanges} />}
      />
      {entries.map(({ change, rejectionMessage }) => (
        <ListRow
          key={change.id}
          title={getChangeTitle(change)}
          subtitle={rejectionMessage}
          leading={<Icon name="circle-alert" color="error" />}
          onPress={isDeletion(change) ? undefined : () => openRecord(change)}
        />
      ))}
    </>
  );
}
