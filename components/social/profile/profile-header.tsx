import { formatFriendId, isMutualFollow, type SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/social/profile/follow-button';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ContourPanel, FLAG_CLEARANCE } from '@/components/ui/contour-panel';
import { SPACING } from '@/constants/theme';
import { useStartCall } from '@/lib/calls/call-context';
import { useOwnProfileId, useSetFollowing } from '@/lib/data/social-profiles';
import { useOpenThread } from '@/lib/data/threads';
import { describeRelationship } from '@/lib/format/social';

/** From the bottom of the panel's content to the top of its flag, which the name stays above. */
const FLAG_HEIGHT = 102;

export function ProfileHeader({ profile }: { profile: SocialProfile }): ReactElement {
  const isOwn = useOwnProfileId() === profile.id;
  const relationship = isOwn ? 'This is how others see you' : describeRelationship(profile);

  return (
    <View style={styles.header}>
      <ContourPanel>
        <View style={styles.identity}>
          <ProfileAvatar profile={profile} size="lg" isOnBrand />
          <AppText role="heading" variant="headline" color="onBrand" style={styles.name}>
            {profile.displayName}
          </AppText>
        </View>
        <View style={styles.details}>
          <AppText variant="label" color="flag">
            ID {formatFriendId(profile.friendId)}
          </AppText>
          <AppText variant="listTitle" color="onBrand">
            {relationship ?? 'Not following yet'}
          </AppText>
        </View>
      </ContourPanel>
      {!isOwn && <ProfileActions profile={profile} />}
    </View>
  );
}

function ProfileActions({ profile }: { profile: SocialProfile }): ReactElement {
  const setFollowing = useSetFollowing();
  const startCall = useStartCall();
  const openThread = useOpenThread();

  if (isMutualFollow(profile)) {
    return (
      <ButtonRow>
        <Button label="Message" icon="message-circle" onPress={() => openThread(profile.id)} />
        <Button
          label="Video call"
          icon="video"
          variant="secondary"
          onPress={() => startCall(profile)}
        />
      </ButtonRow>
    );
  }
  return (
    <>
      {profile.isFollowing ? (
        <Button
          label="Unfollow"
          icon="user-minus"
          variant="secondary"
          onPress={() => setFollowing(profile, false)}
        />
      ) : (
        <FollowButton profile={profile} icon="user-plus" />
      )}
      <AppText variant="detail" color="secondaryText" align="center">
        {profile.isFollowing
          ? 'You can message and call once they follow you back.'
          : 'You can message and call once you follow each other.'}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  // A name that does not fit beside the avatar moves below it.
  identity: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  name: { maxWidth: '100%' },
  details: {
    minHeight: FLAG_HEIGHT,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    marginRight: FLAG_CLEARANCE,
  },
});
