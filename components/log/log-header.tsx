import type { RecordType } from '@niblick/domain';
import { memo, type ReactElement } from 'react';

import { NewRoundMenu } from '@/components/rounds/new-round-menu';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/tab-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { useRecordCounts } from '@/lib/data/record-counts';
import { formatCount } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

const TABS: { value: RecordType; label: string }[] = [
  { value: 'round', label: 'Rounds' },
  { value: 'practice', label: 'Practice' },
  { value: 'club', label: 'Clubs' },
  { value: 'issue', label: 'Issues' },
];

function describeRecordCount(recordType: RecordType, count: number): string {
  switch (recordType) {
    case 'round':
      return `${formatCount(count, 'round')} played`;
    case 'practice':
      return formatCount(count, 'practice session');
    case 'club':
      return `${formatCount(count, 'club')} in the bag`;
    case 'issue':
      return formatCount(count, 'open issue');
  }
}

type LogHeaderProps = { recordType: RecordType; onChange: (recordType: RecordType) => void };

export function LogHeader({ recordType, onChange }: LogHeaderProps): ReactElement {
  const counts = useRecordCounts().data;

  return (
    <>
      <TabHeader
        kicker={counts ? describeRecordCount(recordType, counts[recordType]) : 'Your golf'}
        title="Log"
        actions={<LogActions recordType={recordType} />}
      />
      <SyncIndicator />
      <TabStrip options={TABS} value={recordType} onChange={onChange} />
    </>
  );
}

const LogActions = memo(function LogActions({
  recordType,
}: {
  recordType: RecordType;
}): ReactElement {
  const navigation = useStackNavigation();

  return (
    <>
      <IconButton
        icon="calendar-days"
        label="Calendar"
        onPress={() => navigation.navigate('Calendar')}
      />
      {recordType === 'round' && <NewRoundMenu />}
      {recordType === 'practice' && (
        <IconButton
          icon="plus"
          label="Add practice"
          onPress={() => navigation.navigate('PracticeForm', {})}
        />
      )}
      {recordType === 'club' && (
        <IconButton
          icon="plus"
          label="Add a club"
          onPress={() => navigation.navigate('ClubForm', {})}
        />
      )}
      {recordType === 'issue' && (
        <IconButton
          icon="plus"
          label="Add an issue"
          onPress={() => navigation.navigate('IssueForm', {})}
        />
      )}
    </>
  );
});
