import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SIZE, SPACING } from '@/constants/theme';
import { useIsScreenActive } from '@/lib/navigation/screen-activity';
import { createThemedStyles } from '@/lib/theme';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: keyof typeof RADIUS;
  style?: StyleProp<ViewStyle>;
};

/** One placeholder block. */
export function Skeleton({
  width = '100%',
  height = SPACING.lg,
  radius = 'sm',
  style,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: RADIUS[radius] }, style]} />;
}

type SkeletonGroupProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Pulses its Skeleton children together and exposes them as one loading indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): ReactElement {
  const isScreenActive = useIsScreenActive();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // An inactive screen does not load, so its skeleton would pulse under the scorecard for a whole round.
  useEffect(() => {
    if (!isScreenActive) return undefined;
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    return () => opacity.set(1);
  }, [opacity, isScreenActive]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

type SkeletonListProps = { rowCount?: number; hasAvatar?: boolean };

/** A placeholder in the shape of ListRows. */
export function SkeletonList({ rowCount = 5, hasAvatar = false }: SkeletonListProps): ReactElement {
  const styles = useStyles();

  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatar && (
            <Skeleton width={SIZE.touchTarget} height={SIZE.touchTarget} radius="full" />
          )}
          <View style={styles.lines}>
            <Skeleton width="55%" />
            <Skeleton width="35%" height={SPACING.md} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { backgroundColor: colors.fill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: SIZE.border,
    borderBottomColor: colors.divider,
  },
  lines: { flex: 1, gap: SPACING.sm },
}));
