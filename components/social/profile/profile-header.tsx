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
import { useStackNavigation } from '@/lib/navigation/routes';

export function ProfileHeader({ profile }: { profile: SocialProfile }): ReactElement {
  const isOwn = useOwnProfileId() === profile.id;
  const relationship = isOwn ? 'This is how others see you' : describeRelationship(profile);

  return (
    <View style={styles.header}>
      <ContourPanel style={styles.panel}>
        <ProfileAvatar profile={profile} size="lg" />
        <View style={styles.text}>
          <AppText variant="label" color="onBrandSecondary">
            ID · {formatFriendId(profile.friendId)}
          </AppText>
          <AppText role="heading" variant="title" color="onBrand">
            {profile.displayName}
          </AppText>
          {relationship !== undefined && (
            <AppText variant="detail" color="onBrandSecondary">
              {relationship}
            </AppText>
          )}
        </View>
      </ContourPanel>
      {!isOwn && <ProfileActions profile={profile} />}
    </View>
  );
}

function ProfileActions({ profile }: { profile: SocialProfile }): ReactElement {
  const navigation = useStackNavigation();
  const setFollowing = useSetFollowing();
  const startCall = useStartCall();
  const openThread = useOpenThread((threadId) => navigation.navigate('Thread', { threadId }));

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
  panel: { gap: SPACING.lg },
  text: { gap: SPACING.xxs, marginRight: FLAG_CLEARANCE },
});
