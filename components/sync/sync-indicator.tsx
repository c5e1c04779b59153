import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { type ColorName, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/lib/data/connectivity';
import { useSyncStatus } from '@/lib/data/sync-status';
import { formatCount, joinDetails } from '@/lib/format/text';
import type { SyncStatus } from '@/lib/sync/sync-loop';

/** Returns null when the device has the whole log and nothing to upload. */
function describeBacklog({ pendingCount, lastSyncedAt }: SyncStatus): string | null {
  if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} saved on this phone`;
  return lastSyncedAt === null ? 'Your log hasn’t downloaded yet' : null;
}

/** One quiet line under a tab's header. It is absent while sync works, so the page does not jump. */
export function SyncIndicator(): ReactElement | null {
  const isOffline = useIsOffline();
  const backlogText = useSyncStatus(describeBacklog);
  const rejectedCount = useSyncStatus((status) => status.rejectedCount);
  const hasFailed = useSyncStatus((status) => status.failureCount > 0);

  if (isOffline) {
    return <StatusLine icon="cloud-off" text={joinDetails("You're offline", backlogText)} />;
  }
  if (rejectedCount > 0) {
    const text = `${formatCount(rejectedCount, 'change')} couldn’t sync. Settings says why.`;
    return <StatusLine icon="circle-alert" text={text} color="error" />;
  }
  if (hasFailed && backlogText !== null) {
    return <StatusLine icon="cloud-upload" text={joinDetails('Waiting to sync', backlogText)} />;
  }
  return null;
}

type StatusLineProps = { icon: IconName; text: string; color?: ColorName };

function StatusLine({ icon, text, color = 'tertiaryText' }: StatusLineProps): ReactElement {
  return (
    <View role="status" aria-live="polite" style={styles.line}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
  text: { flex: 1 },
});
