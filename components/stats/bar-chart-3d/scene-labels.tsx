import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import type { SceneProps } from '@/components/stats/bar-chart-3d/types';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import {
  DEPTH_SCALE,
  getNearSigns,
  projectPoint,
  type Camera,
  type Point3D,
} from '@/lib/charts/projection';
import { createThemedStyles } from '@/lib/theme';

const LABEL_BOX = { width: 72, height: 20 };
const CHARACTER_WIDTH = 10.5;
/** Fitting a longer label, such as "110*", would fade out every label on a small phone. */
const MAX_FITTED_LABEL_LENGTH = 3;
const MIN_LABEL_SCALE = 0.78;
/** A label fades out while the row, or the room for its text, shrinks between these fractions. */
const FADE_RANGE = [0.64, 0.7];

type SceneLabelsProps = SceneProps & { selectedIndex: number };

/** The values and both axes, as native text that is positioned on the UI thread. */
export function SceneLabels({ layout, camera, selectedIndex }: SceneLabelsProps): ReactElement {
  const styles = useStyles();
  const { bars, ticks, spacing, rowLength } = layout;
  const endBars = bars.filter((_, index) => index === 0 || index === bars.length - 1);
  const labelLength = Math.max(...bars.map(({ item }) => item.valueLabel.length));
  const valueWidth = Math.min(labelLength, MAX_FITTED_LABEL_LENGTH) * CHARACTER_WIDTH;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {ticks.map(({ value, height }) => (
        <SceneLabel
          key={value}
          camera={camera}
          getPosition={(yaw) => {
            'worklet';
            return { x: -getNearSigns(yaw).z * (rowLength / 2 + SPACING.lg), y: height, z: 0 };
          }}
        >
          <AxisText>{value}</AxisText>
        </SceneLabel>
      ))}
      {endBars.map(({ item, x, width }) => (
        <SceneLabel
          key={item.id}
          camera={camera}
          getPosition={() => {
            'worklet';
            return { x, y: -width * DEPTH_SCALE - SPACING.sm, z: 0 };
          }}
        >
          <AxisText>{item.axisLabel}</AxisText>
        </SceneLabel>
      ))}
      {bars.map(({ item, x, width, height }, index) => {
        const isSelected = index === selectedIndex;
        return (
          <SceneLabel
            key={item.id}
            camera={camera}
            spacingRatio={spacing / valueWidth}
            isSelected={isSelected}
            getPosition={() => {
              'worklet';
              return { x, y: height + width * DEPTH_SCALE + LABEL_BOX.height / 2, z: 0 };
            }}
          >
            <View style={isSelected && styles.selection}>
              <AppText
                variant="numeral"
                color={isSelected ? 'background' : 'text'}
                allowFontScaling={false}
              >
                {item.valueLabel}
              </AppText>
            </View>
          </SceneLabel>
        );
      })}
    </View>
  );
}

function AxisText({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="tabLabel" color="tertiaryText" allowFontScaling={false}>
      {children}
    </AppText>
  );
}

type SceneLabelProps = {
  camera: DerivedValue<Camera>;
  /** A worklet that returns the label's centre in the scene. */
  getPosition: (yaw: number) => Point3D;
  /** The bar spacing divided by the text width. The label shrinks when the text would not fit. */
  spacingRatio?: number;
  /** A selected label never fades. */
  isSelected?: boolean;
  children: ReactNode;
};

function SceneLabel({
  camera,
  getPosition,
  spacingRatio,
  isSelected = false,
  children,
}: SceneLabelProps): ReactElement {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const currentCamera = camera.get();
    const { x, y } = projectPoint(getPosition(currentCamera.yaw), currentCamera);
    const rowScale = Math.abs(Math.cos(currentCamera.yaw));
    const fitScale = spacingRatio === undefined ? 1 : spacingRatio * rowScale;
    const scale = Math.min(1, Math.max(MIN_LABEL_SCALE, fitScale));
    return {
      opacity: isSelected
        ? 1
        : interpolate(Math.min(rowScale, fitScale), FADE_RANGE, [0, 1], 'clamp'),
      transform: [{ translateX: x }, { translateY: y }, { scale }],
    };
  });

  return (
    <Animated.View style={[styles.label, isSelected && styles.selectedLabel, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { pointerEvents: 'none' },
  label: {
    ...LABEL_BOX,
    position: 'absolute',
    left: -LABEL_BOX.width / 2,
    top: -LABEL_BOX.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedLabel: { zIndex: 1 },
  selection: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.text,
  },
}));
