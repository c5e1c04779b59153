import type { ProfileSummary } from '@niblick/domain';
import type { ComponentProps, ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { useMediaUrl } from '@/lib/api/use-media-url';

type ProfileAvatarProps = { profile: ProfileSummary } & Pick<
  ComponentProps<typeof Avatar>,
  'size' | 'isOnBrand'
>;

export function ProfileAvatar({ profile, ...avatarProps }: ProfileAvatarProps): ReactElement {
  const uri = useMediaUrl(profile.avatarUrl);
  return <Avatar name={profile.displayName} uri={uri} {...avatarProps} />;
}
