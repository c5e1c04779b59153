import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Camera } from '@/lib/charts/projection';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type ScenePathProps = PathProps & {
  camera: DerivedValue<Camera>;
  /** A worklet that returns the SVG path data. */
  buildPath: (camera: Camera) => string;
};

/**
 * A shape that follows `camera` on the UI thread. It animates `d`, which reaches the native view
 * unchanged; Polygon's `points` are converted during a React render, so they would not update.
 */
export function ScenePath({ camera, buildPath, ...pathProps }: ScenePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: buildPath(camera.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}
