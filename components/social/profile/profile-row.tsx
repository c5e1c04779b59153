import { formatFriendId, isMutualFollow, type SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FollowButton } from '@/components/social/profile/follow-button';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useOwnProfileId } from '@/lib/data/social-profiles';
import { useOpenThread } from '@/lib/data/threads';
import { describeRelationship } from '@/lib/format/social';
import { useStackNavigation } from '@/lib/navigation/routes';
import { createThemedStyles } from '@/lib/theme';

/** Opens the profile, and offers Follow or, to a mutual follower, Message. */
export function ProfileRow({ profile }: { profile: SocialProfile }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const openThread = useOpenThread();
  const isOwn = useOwnProfileId() === profile.id;
  const canFollow = !isOwn && !profile.isFollowing;
  const canMessage = isMutualFollow(profile);
  const relationship = isOwn ? 'This is you' : describeRelationship(profile);

  // The button is beside the ListRow, because a screen reader cannot reach a nested control.
  return (
    <View style={styles.row}>
      <View style={styles.profile}>
        <ListRow
          title={profile.displayName}
          subtitle={relationship ?? formatFriendId(profile.friendId)}
          leading={<ProfileAvatar profile={profile} />}
          trailing={canFollow || canMessage ? null : undefined}
          divider={false}
          onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
        />
      </View>
      {canFollow && <FollowButton key={profile.id} profile={profile} style={styles.button} />}
      {canMessage && (
        <IconButton
          icon="message-circle"
          label={`Message ${profile.displayName}`}
          onPress={() => void openThread(profile.id)}
          style={styles.messageButton}
        />
      )}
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
  messageButton: { borderRadius: RADIUS.full, backgroundColor: colors.fill },
}));
