import type { ProfileSummary } from '@niblick/domain';

import { useBlockProfile } from '@/lib/data/social-profiles';
import { useDeviceServices } from '@/lib/device/device-services';
import { showToast } from '@/lib/toast';

/** Asks first, and resolves with true once the profile is blocked. */
export function useConfirmBlock(): (profile: ProfileSummary) => Promise<boolean> {
  const { dialogs } = useDeviceServices();
  const blockProfile = useBlockProfile();

  return async ({ id, displayName }) => {
    const isConfirmed = await dialogs.confirm({
      title: `Block ${displayName}?`,
      message:
        'You’ll stop following each other, and neither of you will see the other’s profile, shared golf, posts or messages. You can unblock them in Settings.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    const isBlocked = isConfirmed && (await blockProfile(id));
    if (isBlocked) showToast(`${displayName} is blocked`, { tone: 'success' });
    return isBlocked;
  };
}
