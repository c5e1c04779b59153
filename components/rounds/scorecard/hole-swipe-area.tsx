import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '@/constants/theme';
import { getPageDelta, PAGE_CHANGE_DISTANCE } from '@/lib/swipe';

const ACTIVATION_DISTANCE = 20;
/** The fraction of the drag that the page follows when there is no hole on that side. */
const EDGE_DRAG_FACTOR = 0.2;

type HoleSwipeAreaProps = {
  holeNumber: number;
  holeCount: number;
  onSelect: (holeNumber: number) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Selects the next hole on a swipe to the left, and the previous one on a swipe to the right. */
export function HoleSwipeArea({
  holeNumber,
  holeCount,
  onSelect,
  style,
  children,
}: HoleSwipeAreaProps): ReactElement {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => {
          const isAtEdge = holeNumber === (translationX < 0 ? holeCount : 1);
          translateX.set(isAtEdge ? translationX * EDGE_DRAG_FACTOR : translationX);
        })
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const pageDelta = getPageDelta(translationX, velocityX);
          const targetHoleNumber = holeNumber + pageDelta;
          const hasTargetHole = targetHoleNumber >= 1 && targetHoleNumber <= holeCount;
          const returnToCenter = withTiming(0, { duration: MOTION.enterDurationMs });

          if (!isCompleted || !hasTargetHole || pageDelta === 0) {
            translateX.set(returnToCenter);
            return;
          }
          const jumpToFarSide = withTiming(pageDelta * PAGE_CHANGE_DISTANCE, { duration: 0 });
          translateX.set(withSequence(jumpToFarSide, returnToCenter));
          scheduleOnRN(onSelect, targetHoleNumber);
        }),
    [holeNumber, holeCount, onSelect, translateX],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
