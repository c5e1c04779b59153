import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { SIZE, SPACING } from '@/constants/theme';

/** A placeholder in the shape of a score headline above two nines. */
export function RoundSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="45%" height={SPACING.md} />
      <Skeleton width="60%" height={SIZE.button} radius="md" />
      <Skeleton height={2 * SIZE.button} radius="md" />
      <Skeleton height={2 * SIZE.button} radius="md" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.md } });
