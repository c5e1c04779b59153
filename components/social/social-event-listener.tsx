import { isPublishableChange, type SyncChange } from '@niblick/domain';
import { useEffect } from 'react';

import { useSession } from '@/lib/auth/session-context';
import { evictRecords } from '@/lib/data/social-cache';
import { useMessageSender } from '@/lib/data/unsent-messages';
import { applyServerEvent } from '@/lib/realtime/apply-server-event';
import { useServerEvents } from '@/lib/realtime/realtime-context';
import { showNotification } from '@/lib/realtime/show-notification';

function isApproved(change: SyncChange): boolean {
  return isPublishableChange(change) && change.record.reviewStatus === 'approved';
}

/** Keeps the cached social data current, shows pushes and sends queued messages. */
export function SocialEventListener(): null {
  const session = useSession();
  useMessageSender();

  useServerEvents((event) => {
    if (event.type === 'notification') showNotification(event);
    else applyServerEvent(session, event);
  });

  // An own record leaves the cached feeds once a sync shows it unpublished, edited or deleted.
  useEffect(() => {
    return session.records.subscribe(({ source, changes }) => {
      if (source === 'device' || changes.length === 0) return;
      const hiddenIds = changes.filter((change) => !isApproved(change)).map(({ id }) => id);
      evictRecords(session.queryClient, ({ id }) => hiddenIds.includes(id));
    });
  }, [session]);

  return null;
}
