import { isMutualFollow, type SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { ProfileMenuButton } from '@/components/social/profile/profile-menu-button';
import { AppPressable } from '@/components/ui/app-pressable';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { MAX_FONT_SCALE, SIZE, SPACING } from '@/constants/theme';
import { useStartCall } from '@/lib/calls/call-context';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

export function ThreadHeader({ profile }: { profile: SocialProfile }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const startCall = useStartCall();

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" color="text" onPress={navigation.goBack} />
      <AppPressable
        aria-label={`Profile of ${profile.displayName}`}
        onPress={() => navigation.navigate('Profile', { profileId: profile.id }, { pop: true })}
        style={styles.profile}
      >
        <ProfileAvatar profile={profile} size="sm" />
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.compact}
          style={styles.name}
        >
          {profile.displayName}
        </AppText>
      </AppPressable>
      {isMutualFollow(profile) && (
        <IconButton icon="video" label="Video call" onPress={() => startCall(profile)} />
      )}
      <ProfileMenuButton profile={profile} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  profile: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
}));
