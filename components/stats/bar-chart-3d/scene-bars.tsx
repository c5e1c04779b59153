import { memo, type ReactElement } from 'react';

import { ScenePath } from '@/components/stats/bar-chart-3d/scene-path';
import type { SceneProps } from '@/components/stats/bar-chart-3d/types';
import type { ColorName } from '@/constants/theme';
import { isPaintOrderReversed, projectBarFaces, type BarFaces } from '@/lib/charts/bar-geometry';
import { buildPolygonPath } from '@/lib/charts/projection';
import { useTheme } from '@/lib/theme';

/** A stroke in the fill colour covers the antialiasing seam between two faces. */
const SEAM_STROKE_WIDTH = 0.5;

const FACES: { name: keyof BarFaces; color: ColorName; highlightColor: ColorName }[] = [
  { name: 'side', color: 'barSide', highlightColor: 'bestBarSide' },
  { name: 'front', color: 'barFront', highlightColor: 'bestBarFront' },
  { name: 'top', color: 'barTop', highlightColor: 'bestBarTop' },
];

/**
 * SVG paints in document order, which only a React render can change. The row is therefore mounted
 * in both orders, and the copy that does not match the camera has empty paths.
 */
export const SceneBars = memo(function SceneBars(props: SceneProps): ReactElement {
  return (
    <>
      <BarRow {...props} isReversed={false} />
      <BarRow {...props} isReversed />
    </>
  );
});

function BarRow({
  layout,
  camera,
  isReversed,
}: SceneProps & { isReversed: boolean }): ReactElement[] {
  const { colors } = useTheme();
  const bars = isReversed ? [...layout.bars].reverse() : layout.bars;

  return bars.flatMap(({ item, ...bar }) =>
    FACES.map((face) => {
      const color = colors[item.isHighlighted ? face.highlightColor : face.color];
      return (
        <ScenePath
          key={`${item.id}-${face.name}`}
          camera={camera}
          buildPath={(currentCamera) => {
            'worklet';
            if (isPaintOrderReversed(currentCamera.yaw) !== isReversed) {
              return '';
            }
            return buildPolygonPath([projectBarFaces(bar, currentCamera)[face.name]]);
          }}
          fill={color}
          stroke={color}
          strokeWidth={SEAM_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      );
    }),
  );
}
