import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION, OPACITY } from '@/constants/theme';

export type AppPressableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/**
 * The base of every tappable control. Its pressed state is a static style with no animated value,
 * so it is cheap to mount in long lists.
 */
export function AppPressable({ style, ...pressableProps }: AppPressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: OPACITY.pressed },
  scaled: { transform: [{ scale: MOTION.pressedScale }] },
});
