import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { useProfile } from '@/lib/data/profile';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatInvitation } from '@/lib/format/invitation';

export function ShareIdButton(props: Pick<ButtonProps, 'variant' | 'style'>): ReactElement {
  const { sharing } = useDeviceServices();
  const invitation = formatInvitation(useProfile().friendId);

  return (
    <Button
      label="Share my ID"
      icon="share"
      onPress={() => sharing.shareText(invitation)}
      {...props}
    />
  );
}
