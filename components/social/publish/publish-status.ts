import type { Publication } from '@niblick/domain';

import type { BadgeTone } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';

type PublishStatus = { message: string; tone: BadgeTone; icon: IconName };
type SyncState = { isOffline: boolean; hasUnsyncedChange: boolean };

function createOfflineStatus(consequence: string): PublishStatus {
  return { tone: 'highlight', icon: 'wifi-off', message: `You're offline. ${consequence}` };
}

/** Returns null for a private record. `reviewStatus` is the server's, and lags behind `publish`. */
export function getPublishStatus(
  { publish, reviewStatus, reviewReason }: Publication,
  { isOffline, hasUnsyncedChange }: SyncState,
): PublishStatus | null {
  if (!publish) {
    const isStillSubmitted = reviewStatus === 'approved' || reviewStatus === 'pending';
    if (!isStillSubmitted) return null;
    if (isOffline) return createOfflineStatus('It will be hidden as soon as you reconnect.');
    return { tone: 'neutral', icon: 'eye-off', message: 'Hiding it from other golfers…' };
  }
  if (reviewStatus === 'none') {
    if (isOffline) return createOfflineStatus('It will be sent for review when you reconnect.');
    return { tone: 'neutral', icon: 'cloud-upload', message: 'Sending it for review…' };
  }
  if (isOffline && hasUnsyncedChange) {
    return createOfflineStatus(
      'A change that others would see goes for review when you reconnect.',
    );
  }
  switch (reviewStatus) {
    case 'pending':
      return {
        tone: 'highlight',
        icon: 'hourglass',
        message: 'Waiting for review. Other golfers will see it once a moderator approves it.',
      };
    case 'approved':
      return {
        tone: 'primary',
        icon: 'globe',
        message: 'Published. If you change what others see, it goes back for review.',
      };
    case 'rejected':
      return {
        tone: 'error',
        icon: 'circle-alert',
        message: `Not approved: ${reviewReason}\nTo try again, edit it, or switch publishing off and on.`,
      };
  }
}
