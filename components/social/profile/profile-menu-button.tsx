import type { SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';

import { ContentMenu, useContentMenu } from '@/components/social/safety/content-menu';
import type { SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useOwnProfileId, useSetFollowing } from '@/lib/data/social-profiles';
import { useStackNavigation } from '@/lib/navigation/routes';

/** The header menu of a screen that belongs to another user. Blocking them leaves the screen. */
export function ProfileMenuButton({ profile }: { profile: SocialProfile }): ReactElement | null {
  const navigation = useStackNavigation();
  const ownProfileId = useOwnProfileId();
  const setFollowing = useSetFollowing();
  const menu = useContentMenu();

  function openMenu(): void {
    const actions: SheetAction[] = [];
    if (profile.isFollowing) {
      actions.push({
        label: 'Unfollow',
        description: profile.isFollower
          ? 'You won’t be able to message or call each other'
          : undefined,
        icon: 'user-minus',
        onPress: () => void setFollowing(profile, false),
      });
    }
    menu.open({
      title: profile.displayName,
      target: { type: 'profile', id: profile.id, author: profile },
      actions,
    });
  }

  if (profile.id === ownProfileId) return null;
  return (
    <>
      <IconButton icon="ellipsis" label="More options" onPress={openMenu} />
      <ContentMenu menu={menu} onBlocked={() => navigation.popTo('Tabs')} />
    </>
  );
}
