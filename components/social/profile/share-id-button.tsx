import { formatFriendId } from '@niblick/domain';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useProfile } from '@/lib/data/profile';
import { useDeviceServices } from '@/lib/device/device-services';

export function ShareIdButton(props: Pick<ButtonProps, 'variant' | 'style'>): ReactElement {
  const { sharing } = useDeviceServices();
  const invitation = `Follow me on Niblick. My friend ID is ${formatFriendId(useProfile().friendId)}.`;

  return (
    <Button
      label="Share my ID"
      icon="share"
      onPress={() => sharing.shareText(invitation)}
      {...props}
    />
  );
}
