import { formatFriendId, isMutualFollow, type SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/social/profile/follow-button';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ContourPanel } from '@/components/ui/contour-panel';
import { SPACING } from '@/constants/theme';
import { useStartCall } from '@/lib/calls/call-context';
import { useOwnProfileId, useSetFollowing } from '@/lib/data/social-profiles';
import { useOpenThread } from '@/lib/data/threads';
import { describeRelationship } from '@/lib/format/social';
import { joinDetails } from '@/lib/format/text';
import { useStackNavigation } from '@/lib/navigation/routes';

/** A longer name takes smaller type, so that its words do not break on a small phone. */
const MAX_TITLE_LENGTH = 16;

export function ProfileHeader({ profile }: { profile: SocialProfile }): ReactElement {
  const isOwn = useOwnProfileId() === profile.id;
  const relationship = isOwn ? 'This is how others see you' : describeRelationship(profile);
  const isLongName = profile.displayName.length > MAX_TITLE_LENGTH;

  return (
    <View style={styles.header}>
      <ContourPanel>
        <ProfileAvatar profile={profile} size="lg" isOnBrand />
      </ContourPanel>
      <View>
        <AppText role="heading" variant={isLongName ? 'headline' : 'title'}>
          {profile.displayName}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {joinDetails(`ID ${formatFriendId(profile.friendId)}`, relationship)}
        </AppText>
      </View>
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
});
