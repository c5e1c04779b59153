import {
  getCallTopic,
  isMutualFollow,
  type SharedRecord,
  type SocialProfile,
} from '@niblick/domain';
import { type ReactElement, useState } from 'react';

import { AvatarPair } from '@/components/social/profile/avatar-pair';
import { FollowButton } from '@/components/social/profile/follow-button';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useStartCall } from '@/lib/calls/call-context';
import { useOwnProfileId } from '@/lib/data/social-profiles';

function describeCallRequirement(owner: SocialProfile): string {
  if (isMutualFollow(owner)) {
    return `You and ${owner.displayName} now follow each other.`;
  }
  if (owner.isFollowing) {
    return `You follow ${owner.displayName}. You can call as soon as they follow you back.`;
  }
  return owner.isFollower
    ? `${owner.displayName} already follows you. Follow back and you can call.`
    : `Follow ${owner.displayName}, and you can call once they follow you back.`;
}

/** Calls the owner of `record`. Without a mutual follow it explains why not, and offers Follow. */
export function CallAboutButton({ record }: { record: SharedRecord }): ReactElement | null {
  const startCall = useStartCall();
  const ownProfileId = useOwnProfileId();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { owner } = record;
  const canCall = isMutualFollow(owner);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  function callOwner(): void {
    closeSheet();
    startCall(owner, getCallTopic(record));
  }

  function renderSheetAction(): ReactElement {
    if (canCall) return <Button label="Call now" icon="video" onPress={callOwner} />;
    if (!owner.isFollowing) return <FollowButton profile={owner} icon="user-plus" />;
    return <Button label="Got it" variant="secondary" onPress={closeSheet} />;
  }

  if (owner.id === ownProfileId) return null;
  return (
    <>
      <Button
        label="Call about this"
        icon="video"
        variant="secondary"
        onPress={canCall ? callOwner : () => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={canCall ? 'Ready to call' : 'Follow each other to call'}
        onClose={closeSheet}
      >
        <AvatarPair profile={owner} />
        <AppText color="secondaryText" align="center">
          {describeCallRequirement(owner)}
        </AppText>
        {renderSheetAction()}
      </Sheet>
    </>
  );
}
