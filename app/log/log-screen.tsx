import type { RecordType } from '@niblick/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ClubList } from '@/components/log/club-list';
import { IssueList } from '@/components/log/issue-list';
import { PracticeList } from '@/components/log/practice-list';
import { RoundList } from '@/components/log/round-list';
import { NewRoundMenu } from '@/components/rounds/new-round-menu';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/tab-header';
import { TabStrip } from '@/components/ui/tab-strip';
import { useRecordCounts } from '@/lib/data/record-counts';
import { formatCount } from '@/lib/format/text';
import { type TabParamList, useStackNavigation } from '@/lib/navigation/routes';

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

export function LogScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Log'>): ReactElement {
  const recordType = route.params?.recordType ?? 'round';
  const counts = useRecordCounts().data;

  const header = (
    <>
      <TabHeader
        kicker={counts ? describeRecordCount(recordType, counts[recordType]) : 'Your golf'}
        title="Log"
        actions={<LogActions recordType={recordType} />}
      />
      <SyncIndicator />
      <TabStrip
        options={TABS}
        value={recordType}
        onChange={(value) => navigation.setParams({ recordType: value })}
      />
    </>
  );

  return (
    <Screen header={header} scroll={false} padded={false}>
      {recordType === 'round' && <RoundList />}
      {recordType === 'practice' && <PracticeList />}
      {recordType === 'club' && <ClubList />}
      {recordType === 'issue' && <IssueList />}
    </Screen>
  );
}

function LogActions({ recordType }: { recordType: RecordType }): ReactElement {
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
}
