import { GUIDE_COST_POINTS, REVIEWED_ROUND_POINTS } from '@niblick/domain';
import type { ReactElement } from 'react';

import { ExportRow } from '@/components/settings/export-row';
import { FriendIdCard } from '@/components/settings/friend-id-card';
import { ProfileSummary } from '@/components/settings/profile-summary';
import { RejectedChanges } from '@/components/settings/rejected-changes';
import { RemindersRow } from '@/components/settings/reminders-row';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { SyncStatusRow } from '@/components/settings/sync-status-row';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { StackHeader } from '@/components/ui/stack-header';
import { useProfile } from '@/lib/data/profile';
import { formatInteger } from '@/lib/format/text';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { friendId, points } = useProfile();

  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ProfileSummary />
      <FriendIdCard friendId={friendId} />
      <ListRow
        title="Points"
        subtitle={`Review a round to earn ${REVIEWED_ROUND_POINTS}. A guide costs ${GUIDE_COST_POINTS}.`}
        trailing={
          <AppText variant="metricSmall" color="highlight">
            {formatInteger(points)}
          </AppText>
        }
        divider={false}
      />
      <RejectedChanges />

      <SectionHeader title="Your log" />
      <SyncStatusRow />
      <RemindersRow />
      <ExportRow title="Export" />

      <SectionHeader title="Your account" />
      <ListRow title="Blocked golfers" onPress={() => navigation.navigate('BlockedProfiles')} />
      <SignOutRow />
      <ListRow
        title="Delete account"
        titleColor="error"
        divider={false}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
