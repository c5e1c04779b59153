import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonList } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import { useIsFirstSyncRunning } from '@/lib/data/sync-status';

/** An EmptyState that waits while a new phone is still downloading the account. */
export function LogEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  if (useIsFirstSyncRunning()) {
    return <SkeletonList />;
  }
  return (
    <View style={styles.container}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: SPACING.xs } });
