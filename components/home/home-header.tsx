import type { ReactElement } from 'react';

import { NewRoundMenu } from '@/components/rounds/new-round-menu';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { AppPressable } from '@/components/ui/app-pressable';
import { Avatar } from '@/components/ui/avatar';
import { TabHeader } from '@/components/ui/tab-header';
import { useMediaUrl } from '@/lib/api/use-media-url';
import { useProfile } from '@/lib/data/profile';
import { formatInstant } from '@/lib/format/dates';
import { useStackNavigation } from '@/lib/navigation/routes';

const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

function getGreeting(now: Date): string {
  if (now.getHours() < AFTERNOON_START_HOUR) {
    return 'Morning';
  }
  return now.getHours() < EVENING_START_HOUR ? 'Hello' : 'Evening';
}

export function HomeHeader({ now, isLogEmpty }: { now: Date; isLogEmpty: boolean }): ReactElement {
  const navigation = useStackNavigation();
  const profile = useProfile();
  const avatarUrl = useMediaUrl(profile.avatarUrl);
  const [firstName] = profile.displayName.split(' ');

  return (
    <>
      <TabHeader
        kicker={formatInstant(now, 'longDate')}
        title={`${isLogEmpty ? 'Welcome' : getGreeting(now)}, ${firstName}`}
        actions={
          <>
            {!isLogEmpty && <NewRoundMenu />}
            <AppPressable aria-label="Settings" onPress={() => navigation.navigate('Settings')}>
              <Avatar name={profile.displayName} uri={avatarUrl} />
            </AppPressable>
          </>
        }
      />
      <SyncIndicator />
    </>
  );
}
