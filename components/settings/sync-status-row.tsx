import { toCalendarDate } from '@niblick/domain';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { MAX_FONT_SCALE } from '@/constants/theme';
import { useIsOffline } from '@/lib/data/connectivity';
import { useSyncNow, useSyncStatus } from '@/lib/data/sync-status';
import { formatInstant, formatRecordDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/text';
import type { SyncStatus } from '@/lib/sync/sync-loop';

function getTitle(status: SyncStatus, isOffline: boolean): string {
  if (isOffline) return "You're offline";
  if (status.failureCount > 0) return 'Waiting to sync';
  if (status.pendingCount > 0 || status.lastSyncedAt === null) return 'Syncing';
  return status.rejectedCount > 0 ? 'Partly synced' : 'Everything is synced';
}

function getSubtitle({ pendingCount, lastSyncedAt }: SyncStatus): string {
  if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} saved on this phone`;
  if (lastSyncedAt === null) return 'Not synced on this phone yet';

  const date = new Date(lastSyncedAt);
  const dayText = isToday(date) ? 'today' : formatRecordDate(toCalendarDate(date), 'dayMonth');
  return `Last synced ${dayText} at ${formatInstant(date, 'time')}`;
}

export function SyncStatusRow(): ReactElement {
  const status = useSyncStatus((currentStatus) => currentStatus);
  const isOffline = useIsOffline();
  const syncNow = useSyncNow();

  return (
    <ListRow
      title={getTitle(status, isOffline)}
      subtitle={getSubtitle(status)}
      trailing={
        <Button
          variant="text"
          label="Sync now"
          maxFontScale={MAX_FONT_SCALE.compact}
          onPress={syncNow}
        />
      }
    />
  );
}
