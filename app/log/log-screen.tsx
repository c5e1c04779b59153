import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ClubList } from '@/components/log/club-list';
import { IssueList } from '@/components/log/issue-list';
import { LogHeader } from '@/components/log/log-header';
import { PracticeList } from '@/components/log/practice-list';
import { RoundList } from '@/components/log/round-list';
import { Screen } from '@/components/ui/screen';
import type { TabParamList } from '@/lib/navigation/routes';

export function LogScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Log'>): ReactElement {
  const recordType = route.params?.recordType ?? 'round';
  const header = (
    <LogHeader
      recordType={recordType}
      onChange={(value) => navigation.setParams({ recordType: value })}
    />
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
