import { getDeviceClockTime, getDeviceDate } from '@niblick/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { NewRoundMenu } from '@/components/rounds/new-round-menu';
import { SyncIndicator } from '@/components/sync/sync-indicator';
import { AppPressable } from '@/components/ui/app-pressable';
import { Avatar } from '@/components/ui/avatar';
import { TabHeader } from '@/components/ui/tab-header';
import { SIZE, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useMediaUrl } from '@/lib/api/use-media-url';
import { useProfile } from '@/lib/data/profile';
import { formatCalendarDate } from '@/lib/format/dates';
import { useStackNavigation } from '@/lib/navigation/routes';

const AFTERNOON_START_TIME = '12:00';
const EVENING_START_TIME = '18:00';
const TITLE_CHARACTER_WIDTH = TYPOGRAPHY.title.fontSize / 2;
const RESERVED_HEADER_WIDTH = 2 * (SPACING.gutter + SIZE.touchTarget + SPACING.xs);

function getGreeting(now: Date): string {
  const clockTime = getDeviceClockTime(now);
  if (clockTime < AFTERNOON_START_TIME) {
    return 'Morning';
  }
  return clockTime < EVENING_START_TIME ? 'Hello' : 'Evening';
}

/** Leaves the name out when it would be cut short beside the header's buttons. */
function useTitle(greeting: string, displayName: string): string {
  const { width, fontScale } = useWindowDimensions();
  const [firstName] = displayName.split(' ');
  const title = `${greeting}, ${firstName}`;
  const titleWidth = title.length * TITLE_CHARACTER_WIDTH * fontScale;
  return titleWidth <= width - RESERVED_HEADER_WIDTH ? title : greeting;
}

export const HomeHeader = memo(function HomeHeader({
  now,
  isLogEmpty,
}: {
  now: Date;
  isLogEmpty: boolean;
}): ReactElement {
  const navigation = useStackNavigation();
  const profile = useProfile();
  const avatarUrl = useMediaUrl(profile.avatarUrl);
  const title = useTitle(isLogEmpty ? 'Welcome' : getGreeting(now), profile.displayName);

  return (
    <>
      <TabHeader
        kicker={formatCalendarDate(getDeviceDate(now), 'longDate')}
        title={title}
        actions={
          <>
            {!isLogEmpty && <NewRoundMenu />}
            <AppPressable
              aria-label="Settings"
              onPress={() => navigation.navigate('Settings')}
              style={styles.avatar}
            >
              <Avatar name={profile.displayName} uri={avatarUrl} />
            </AppPressable>
          </>
        }
      />
      <SyncIndicator />
    </>
  );
});

const styles = StyleSheet.create({ avatar: { marginRight: SPACING.md } });
