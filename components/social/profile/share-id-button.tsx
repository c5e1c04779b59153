import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useProfile } from '@/lib/data/profile';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatInvitation } from '@/lib/format/invitation';

export function ShareIdButton(): ReactElement {
  const { sharing } = useDeviceServices();
  const invitation = formatInvitation(useProfile().friendId);

  return <Button label="Share my ID" icon="share" onPress={() => sharing.shareText(invitation)} />;
}
