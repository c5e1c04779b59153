import { memo, type ReactElement } from 'react';

import { ScenePath } from '@/components/stats/bar-chart-3d/scene-path';
import type { SceneProps } from '@/components/stats/bar-chart-3d/types';
import type { ColorName } from '@/constants/theme';
import {
  type Bar,
  type BarFaces,
  isPaintOrderReversed,
  projectBarFaces,
} from '@/lib/charts/bar-geometry';
import { buildPolygonPath } from '@/lib/charts/projection';
import { useTheme } from '@/lib/theme';

/** A stroke in the fill colour covers the antialiasing seam between two faces. */
const SEAM_STROKE_WIDTH = 0.5;

const FACES: { name: keyof BarFaces; color: ColorName; highlightColor: ColorName }[] = [
  { name: 'side', color: 'barSide', highlightColor: 'bestBarSide' },
  { name: 'front', color: 'barFront', highlightColor: 'bestBarFront' },
  { name: 'top', color: 'barTop', highlightColor: 'bestBarTop' },
];

/** One position in the paint order, and the bar that it draws in each direction. */
type Layer = { ascendingBar?: Bar; descendingBar?: Bar; isHighlighted: boolean };

/** A layer has one colour, so a position whose two bars differ in colour gets two layers. */
function buildLayers(bars: SceneProps['layout']['bars']): Layer[] {
  const layers: Layer[] = [];
  for (const [index, ascendingBar] of bars.entries()) {
    const descendingBar = bars.at(-1 - index);
    const { isHighlighted } = ascendingBar.item;
    if (descendingBar?.item.isHighlighted === isHighlighted) {
      layers.push({ ascendingBar, descendingBar, isHighlighted });
    } else {
      layers.push(
        { ascendingBar, isHighlighted },
        { descendingBar, isHighlighted: !isHighlighted },
      );
    }
  }
  return layers;
}

/**
 * SVG paints in document order, which only a React render can change. The paths therefore stay in
 * place, and draw the bars from the other end when the camera passes the end of the row.
 */
export const SceneBars = memo(function SceneBars({ layout, camera }: SceneProps): ReactElement[] {
  return buildLayers(layout.bars).map((layer, index) => (
    <BarLayer key={index} {...layer} camera={camera} />
  ));
});

function BarLayer({
  ascendingBar,
  descendingBar,
  isHighlighted,
  camera,
}: Layer & Pick<SceneProps, 'camera'>): ReactElement[] {
  const { colors } = useTheme();

  return FACES.map((face) => {
    const color = colors[isHighlighted ? face.highlightColor : face.color];
    return (
      <ScenePath
        key={face.name}
        camera={camera}
        buildPath={(currentCamera) => {
          'worklet';
          const bar = isPaintOrderReversed(currentCamera.yaw) ? descendingBar : ascendingBar;
          return bar ? buildPolygonPath([projectBarFaces(bar, currentCamera)[face.name]]) : '';
        }}
        fill={color}
        stroke={color}
        strokeWidth={SEAM_STROKE_WIDTH}
        strokeLinejoin="round"
      />
    );
  });
}
