import type { ProfileSummary } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { FlagEmblem } from '@/components/ui/emblems';
import { GreenIllustration } from '@/components/ui/green-illustration';
import { COMPACT_WINDOW_HEIGHT, RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useProfile } from '@/lib/data/profile';
import { createThemedStyles } from '@/lib/theme';

/** The user and `profile`, as two ball markers on a green. */
export function AvatarPair({ profile }: { profile: ProfileSummary }): ReactElement {
  const styles = useStyles();
  const ownProfile = useProfile();
  // In a shorter window, GreenIllustration is too small for two avatars of the regular size.
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <View style={styles.illustration}>
      <GreenIllustration emblem={<FlagEmblem hasBall={false} />} />
      <View style={[StyleSheet.absoluteFill, styles.avatars, isCompact && styles.compact]}>
        {[ownProfile, profile].map((member) => (
          <View key={member.id} style={styles.ring}>
            <ProfileAvatar profile={member} size={isCompact ? 'sm' : 'md'} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { alignSelf: 'stretch' },
  avatars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxxl,
    paddingTop: SPACING.gutter,
  },
  compact: { gap: SPACING.gutter },
  ring: {
    padding: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: SIZE.border,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
}));
