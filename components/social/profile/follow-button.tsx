import type { SocialProfile } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useSetFollowing } from '@/lib/data/social-profiles';

type FollowButtonProps = { profile: SocialProfile } & Pick<ButtonProps, 'icon' | 'style'>;

export function FollowButton({ profile, ...buttonProps }: FollowButtonProps): ReactElement {
  const setFollowing = useSetFollowing();
  const label = profile.isFollower ? 'Follow back' : 'Follow';

  return (
    <Button
      label={label}
      aria-label={`${label} ${profile.displayName}`}
      onPress={() => setFollowing(profile, true)}
      {...buttonProps}
    />
  );
}
