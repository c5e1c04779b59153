import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useProfile } from '@/lib/data/profile';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatInvitation } from '@/lib/format/invitation';

export function ShareIdButton(): ReactElement {
  const { sharing } = useDeviceServices();
  const invitation = formatInvitation(useProfile().friendId);

  // A returned promise would show progress for as long as the share sheet is open.
  return (
    <Button label="Share my ID" icon="share" onPress={() => void sharing.shareText(invitation)} />
  );
}
