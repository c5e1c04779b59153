import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useAccountActions } from '@/lib/data/account';
import { useSyncStatus } from '@/lib/data/sync-status';
import { useDeviceServices } from '@/lib/device/device-services';
import { formatCount } from '@/lib/format/text';

function getConfirmationMessage(unsyncedCount: number): string {
  if (unsyncedCount === 0) return 'Your log is synced, and will be here when you sign back in.';
  return `We’ll keep ${formatCount(unsyncedCount, 'unsynced change')} on this phone, ready to upload when you sign in here again.`;
}

export function SignOutRow(): ReactElement {
  const { dialogs } = useDeviceServices();
  const { signOut } = useAccountActions();
  const unsyncedCount = useSyncStatus((status) => status.pendingCount + status.rejectedCount);

  async function confirmSignOut(): Promise<void> {
    const message = getConfirmationMessage(unsyncedCount);
    if (await dialogs.confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' })) {
      await signOut();
    }
  }

  return (
    <ListRow
      title="Sign out"
      trailing={<Icon name="log-out" size="md" color="secondaryText" />}
      onPress={confirmSignOut}
    />
  );
}
