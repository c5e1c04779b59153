import { formatFriendId, type SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FollowButton } from '@/components/social/profile/follow-button';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { ListRow } from '@/components/ui/list-row';
import { SIZE, SPACING } from '@/constants/theme';
import { useOwnProfileId } from '@/lib/data/social-profiles';
import { describeRelationship } from '@/lib/format/social';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

/** Opens the profile, and offers Follow while the user does not follow it. */
export function ProfileRow({ profile }: { profile: SocialProfile }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const isOwn = useOwnProfileId() === profile.id;
  const canFollow = !isOwn && !profile.isFollowing;
  const relationship = isOwn ? 'This is you' : describeRelationship(profile);

  // The button is beside the ListRow, because a screen reader cannot reach a nested control.
  return (
    <View style={styles.row}>
      <View style={styles.profile}>
        <ListRow
          title={profile.displayName}
          subtitle={relationship ?? formatFriendId(profile.friendId)}
          leading={<ProfileAvatar profile={profile} />}
          trailing={canFollow ? null : undefined}
          divider={false}
          onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
        />
      </View>
      {canFollow && <FollowButton key={profile.id} profile={profile} style={styles.button} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  profile: { flex: 1 },
  button: { minHeight: SIZE.touchTarget, maxWidth: '45%', paddingHorizontal: SPACING.md },
}));
