import { memo, type ReactElement } from 'react';

import { ScenePath } from '@/components/stats/bar-chart-3d/scene-path';
import type { SceneProps } from '@/components/stats/bar-chart-3d/types';
import { projectBarShadow } from '@/lib/charts/bar-geometry';
import { buildPolygonPath, projectPoint } from '@/lib/charts/projection';
import { buildClosedCurvePath, getContourPoints } from '@/lib/contour';
import { useTheme } from '@/lib/theme';

const SHADOW_OPACITY = { light: 0.13, dark: 0.5 };

/** From the outside in. `scale` is a fraction of the ground's radius. */
const GROUND_RINGS = [
  { scale: 1, aspectRatio: 0.86, strokeOpacity: 0.14, isFilled: false },
  { scale: 0.95, aspectRatio: 0.76, strokeOpacity: 0.22, isFilled: true },
  { scale: 0.76, aspectRatio: 0.72, strokeOpacity: 0.2, isFilled: false },
  { scale: 0.55, aspectRatio: 0.68, strokeOpacity: 0.2, isFilled: false },
];

/** Everything behind the bars: a contoured green, the shadows on it, and the grid lines. */
export const SceneBackground = memo(function SceneBackground({
  layout: { bars, ticks, rowLength },
  camera,
  groundRadius,
}: SceneProps & { groundRadius: number }): ReactElement {
  const { colors, isDark } = useTheme();

  return (
    <>
      {GROUND_RINGS.map(({ scale, aspectRatio, strokeOpacity, isFilled }) => {
        const ring = getContourPoints(groundRadius * scale, aspectRatio);
        return (
          <ScenePath
            key={scale}
            camera={camera}
            buildPath={(currentCamera) => {
              'worklet';
              return buildClosedCurvePath(
                ring.map(({ x, y }) => projectPoint({ x, y: 0, z: y }, currentCamera)),
              );
            }}
            fill={isFilled ? colors.primaryContainer : 'none'}
            stroke={colors.primary}
            strokeOpacity={strokeOpacity}
          />
        );
      })}
      <ScenePath
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          return buildPolygonPath(bars.map((bar) => projectBarShadow(bar, currentCamera)));
        }}
        fill={colors.media}
        fillOpacity={isDark ? SHADOW_OPACITY.dark : SHADOW_OPACITY.light}
      />
      <ScenePath
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          const gridLines = ticks
            .slice(1)
            .map(({ height }) => [
              projectPoint({ x: -rowLength / 2, y: height, z: 0 }, currentCamera),
              projectPoint({ x: rowLength / 2, y: height, z: 0 }, currentCamera),
            ]);
          return buildPolygonPath(gridLines);
        }}
        fill="none"
        stroke={colors.divider}
      />
    </>
  );
});
