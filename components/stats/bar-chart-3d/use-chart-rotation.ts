import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '@/constants/theme';

const INITIAL_ANGLE_DEGREES = 24;
const DEGREES_PER_POINT = 0.45;
/** A drag rotates once it has moved this far sideways, and scrolls if it first moves as far vertically. */
export const DRAG_THRESHOLD = 10;

type ChartRotation = {
  /** In radians. It changes every frame, on the UI thread only. */
  yaw: DerivedValue<number>;
  /** From 0 to 359. It changes once per rotation. */
  settledDegrees: number;
  panGesture: PanGesture;
  isRotated: boolean;
  rotateBy: (degrees: number) => void;
  /** Returns to the initial angle by the shorter direction. */
  resetRotation: () => void;
};

export function useChartRotation(): ChartRotation {
  // In degrees because withDecay stops below 1 unit per second, a visible jolt in radians.
  const angle = useSharedValue(INITIAL_ANGLE_DEGREES);
  const yaw = useDerivedValue(() => (angle.get() * Math.PI) / 180);
  const [settledAngle, setSettledAngle] = useState(INITIAL_ANGLE_DEGREES);

  function reportSettledAngle(): void {
    'worklet';
    scheduleOnRN(setSettledAngle, angle.get());
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => cancelAnimation(angle))
    .onChange((event) => angle.set(angle.get() - event.changeX * DEGREES_PER_POINT))
    .onEnd((event) => {
      const velocity = -event.velocityX * DEGREES_PER_POINT;
      angle.set(withDecay({ velocity }, reportSettledAngle));
    });

  function rotateTo(degrees: number): void {
    angle.set(withTiming(degrees, { duration: MOTION.enterDurationMs }, reportSettledAngle));
  }

  function resetRotation(): void {
    const fullTurnCount = Math.round((angle.get() - INITIAL_ANGLE_DEGREES) / 360);
    rotateTo(INITIAL_ANGLE_DEGREES + fullTurnCount * 360);
  }

  const settledDegrees = ((Math.round(settledAngle) % 360) + 360) % 360;
  return {
    yaw,
    settledDegrees,
    panGesture,
    isRotated: settledDegrees !== INITIAL_ANGLE_DEGREES,
    rotateBy: (degrees) => rotateTo(angle.get() + degrees),
    resetRotation,
  };
}
