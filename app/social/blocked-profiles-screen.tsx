import { formatFriendId, type ProfileSummary } from '@niblick/domain';
import type { ReactElement } from 'react';

import { PagedList } from '@/components/social/paged-list';
import { ProfileAvatar } from '@/components/social/profile/profile-avatar';
import { Button } from '@/components/ui/button';
import { BoundaryFenceEmblem } from '@/components/ui/emblems';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useBlockedProfiles, useUnblockProfile } from '@/lib/data/social-profiles';
import { useDeviceServices } from '@/lib/device/device-services';

export function BlockedProfilesScreen(): ReactElement {
  const query = useBlockedProfiles();
  const hasProfiles = Boolean(query.data?.items.length);

  return (
    <Screen header={<StackHeader title="Blocked golfers" />} scroll={false} padded={false}>
      <PagedList
        query={query}
        header={
          hasProfiles && (
            <Notice
              icon="shield"
              message="You and these golfers can’t see, message or call each other. They aren’t told that you blocked them."
            />
          )
        }
        renderItem={(profile) => <BlockedProfileRow profile={profile} />}
        emptyState={
          <EmptyState
            emblem={<BoundaryFenceEmblem />}
            title="You haven’t blocked anyone"
            message="You can block a golfer from their profile, or from any of their posts or messages."
          />
        }
      />
    </Screen>
  );
}

function BlockedProfileRow({ profile }: { profile: ProfileSummary }): ReactElement {
  const { dialogs } = useDeviceServices();
  const unblockProfile = useUnblockProfile();

  function confirmUnblock(): Promise<boolean> {
    return dialogs.confirm({
      title: `Unblock ${profile.displayName}?`,
      message:
        'You’ll see each other’s profile, shared golf and posts again. To message or call, you’ll need to follow each other.',
      confirmLabel: 'Unblock',
    });
  }

  return (
    <ListRow
      title={profile.displayName}
      subtitle={formatFriendId(profile.friendId)}
      leading={<ProfileAvatar profile={profile} />}
      trailing={
        <Button
          key={profile.id}
          label="Unblock"
          aria-label={`Unblock ${profile.displayName}`}
          variant="text"
          confirmPress={confirmUnblock}
          onPress={() => unblockProfile(profile.id)}
        />
      }
    />
  );
}
