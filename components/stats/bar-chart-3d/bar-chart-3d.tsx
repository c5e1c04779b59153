import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { SceneBackground } from '@/components/stats/bar-chart-3d/scene-background';
import { SceneBars } from '@/components/stats/bar-chart-3d/scene-bars';
import { SceneLabels } from '@/components/stats/bar-chart-3d/scene-labels';
import type { BarItem } from '@/components/stats/bar-chart-3d/types';
import {
  DRAG_THRESHOLD,
  useChartRotation,
} from '@/components/stats/bar-chart-3d/use-chart-rotation';
import { IconButton } from '@/components/ui/icon-button';
import { SIZE, SPACING } from '@/constants/theme';
import { findNearestBarIndex, findVisibleBarIndex } from '@/lib/charts/bar-geometry';
import { calculateBarLayout } from '@/lib/charts/bar-layout';
import type { Point } from '@/lib/contour';

export const BAR_CHART_3D_HEIGHT = 244;
const ORIGIN_Y = 178;
const MAX_BAR_HEIGHT = 124;
/** A wider scene would not fit BAR_CHART_3D_HEIGHT when it is seen end-on. */
const MAX_SCENE_WIDTH = 390;
const ROW_LENGTH_FRACTION = 0.77;
const GROUND_RADIUS_FRACTION = 0.445;
const ROTATION_STEP_DEGREES = 30;

type BarChart3DProps = {
  /** At least one. Memoize the array: a new one rebuilds the scene. */
  items: BarItem[];
  width: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
  'aria-label': string;
};

/** A row of 3D bars. A horizontal drag rotates it, and a tap selects a bar. */
export function BarChart3D({
  items,
  width,
  selectedIndex,
  onSelect,
  'aria-label': accessibleName,
}: BarChart3DProps): ReactElement {
  const sceneWidth = Math.min(width, MAX_SCENE_WIDTH);
  const maxRowLength = sceneWidth * ROW_LENGTH_FRACTION;
  const layout = useMemo(
    () => calculateBarLayout(items, { maxRowLength, maxHeight: MAX_BAR_HEIGHT }),
    [items, maxRowLength],
  );
  const { yaw, settledDegrees, panGesture, isRotated, rotateBy, resetRotation } =
    useChartRotation();
  const camera = useDerivedValue(() => ({ origin: { x: width / 2, y: ORIGIN_Y }, yaw: yaw.get() }));

  function handleTap(point: Point): void {
    const currentCamera = camera.get();
    const index =
      findVisibleBarIndex(layout.bars, currentCamera, point) ??
      findNearestBarIndex(layout.bars, currentCamera, point, SIZE.touchTarget);
    if (index !== null) {
      onSelect(index);
    }
  }

  const tapGesture = Gesture.Tap().maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(handleTap);
  const actions = [
    { name: 'increment', label: 'Turn left', run: () => rotateBy(ROTATION_STEP_DEGREES) },
    { name: 'decrement', label: 'Turn right', run: () => rotateBy(-ROTATION_STEP_DEGREES) },
    {
      name: 'selectPrevious',
      label: 'Previous bar',
      run: () => onSelect(Math.max(0, selectedIndex - 1)),
    },
    {
      name: 'selectNext',
      label: 'Next bar',
      run: () => onSelect(Math.min(items.length - 1, selectedIndex + 1)),
    },
  ];

  return (
    <>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)} touchAction="pan-y">
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={accessibleName}
          aria-valuemin={0}
          aria-valuemax={359}
          aria-valuenow={settledDegrees}
          aria-valuetext={`Turned ${settledDegrees} degrees`}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
        >
          <Svg aria-hidden width={width} height={BAR_CHART_3D_HEIGHT}>
            <SceneBackground
              layout={layout}
              camera={camera}
              groundRadius={sceneWidth * GROUND_RADIUS_FRACTION}
            />
            <SceneBars layout={layout} camera={camera} />
          </Svg>
          <SceneLabels layout={layout} camera={camera} selectedIndex={selectedIndex} />
        </View>
      </GestureDetector>
      {isRotated && (
        <IconButton
          icon="rotate-ccw"
          label="Turn the chart back"
          onPress={resetRotation}
          style={styles.resetButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: 0, right: SPACING.sm },
});
