import type { Path2D } from '@napi-rs/canvas';

import {
  type Ellipse,
  getNoise,
  getPolarPoint,
  mapRange,
  offsetPoint,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { clipLayers, groupLayers, type Layer, transformLayers } from '../drawing/layer';
import {
  DARK_PINE,
  DARK_SAND,
  FRINGE,
  LIGHT_TURF,
  PAPER,
  PINE,
  SAND,
  SKY,
  TURF,
  WATER,
} from '../drawing/palette';
import {
  buildIrregularPath,
  buildSmoothPath,
  createArc,
  createCircle,
  createPath,
  createRectangle,
} from '../drawing/shapes';
import { STAGE, STAGE_CENTER } from '../storyboard';

/** A cross-section of a fairway that runs up the stage. */
export type FairwaySection = readonly [centerX: number, y: number, halfWidth: number];

interface HoleLayout {
  tee?: Point;
  fairway: FairwaySection[];
  green?: Ellipse;
  bunkers?: Ellipse[];
  ponds?: Ellipse[];
  treeAreas?: Ellipse[];
}

const AREA_PER_TREE = 520;

function createMowingStripes(degrees: number, width: number): Layer {
  const stripes = mapRange(Math.ceil(600 / width), (index) =>
    createRectangle([-600 + 2 * index * width, -600, width, 1200], { fill: PAPER, opacity: 0.04 }),
  );
  return transformLayers({ at: STAGE_CENTER, degrees }, ...stripes);
}

export function createContours(center: Point, count: number, color = PAPER, opacity = 0.14): Layer {
  const outline = buildIrregularPath({ center: [0, 0], radii: [46, 33] }, 0.3);
  const rings = mapRange(count, (index) => {
    const scale = 1 + index * 0.62 + index ** 2 * 0.05;
    return transformLayers(
      { at: center, scale, degrees: index * 3 - 20 },
      createPath(outline, { stroke: color, width: 2 / scale, opacity }),
    );
  });
  return groupLayers(...rings);
}

function createMownArea(
  outline: Path2D,
  color: string,
  fringeWidth: number,
  ...details: Layer[]
): Layer {
  return groupLayers(
    createPath(outline, { stroke: FRINGE, width: 2 * fringeWidth }),
    createPath(outline, { fill: color }),
    clipLayers(outline, ...details),
  );
}

function createBunker(area: Ellipse): Layer {
  return createPath(buildIrregularPath(area, 0.5), { fill: SAND, stroke: DARK_SAND, width: 5 });
}

function createPond(area: Ellipse): Layer {
  const outline = buildIrregularPath(area, 0.25);
  const ripples = scatterPoints(area, 9).map(([x, y]) =>
    createPath(`M${x - 14} ${y}q7 -7 14 0t14 0`, { stroke: SKY, width: 2, opacity: 0.4 }),
  );
  return groupLayers(
    createPath(outline, { fill: WATER, stroke: DARK_PINE, width: 5 }),
    clipLayers(outline, ...ripples),
  );
}

export function createTreeCrown(center: Point, radius: number): Layer {
  const lobes = mapRange(7, (index) =>
    getPolarPoint(center, radius * 0.55, index * 51 + center[0]),
  );
  return groupLayers(
    ...lobes.map((lobe) =>
      createCircle(offsetPoint(lobe, radius * 0.2, radius * 0.25), radius * 0.52, {
        fill: DARK_PINE,
      }),
    ),
    ...[center, ...lobes].map((lobe) => createCircle(lobe, radius * 0.48, { fill: FRINGE })),
    createCircle(offsetPoint(center, -radius * 0.18, -radius * 0.2), radius * 0.45, {
      fill: TURF,
      opacity: 0.6,
    }),
  );
}

function createTrees(area: Ellipse): Layer {
  const treeCount = Math.ceil((area.radii[0] * area.radii[1]) / AREA_PER_TREE);
  return groupLayers(
    ...scatterPoints(area, treeCount).map((center, index) =>
      createTreeCrown(center, 21 + 10 * getNoise(index)),
    ),
  );
}

export function buildFairwayPath(sections: FairwaySection[]): Path2D {
  const leftEdge = sections.map(([x, y, halfWidth]): Point => [x - halfWidth, y]);
  const rightEdge = sections.map(([x, y, halfWidth]): Point => [x + halfWidth, y]);
  return buildSmoothPath([...leftEdge, ...rightEdge.reverse()]);
}

export function createHole({
  tee,
  fairway,
  green,
  bunkers = [],
  ponds = [],
  treeAreas = [],
}: HoleLayout): Layer {
  const layers = [
    createRectangle(STAGE, { fill: PINE }),
    createContours([120, 160], 14, PAPER, 0.05),
    createMownArea(buildFairwayPath(fairway), TURF, 14, createMowingStripes(60, 26)),
    ...ponds.map(createPond),
  ];
  if (green) {
    layers.push(
      createMownArea(
        buildIrregularPath(green, 0.12),
        LIGHT_TURF,
        9,
        createContours(offsetPoint(green.center, -40, -20), 7),
      ),
    );
  }
  if (tee) {
    layers.push(
      createRectangle(
        [tee[0] - 42, tee[1] - 20, 84, 44],
        { fill: TURF, stroke: FRINGE, width: 6 },
        10,
      ),
    );
  }
  return groupLayers(...layers, ...bunkers.map(createBunker), ...treeAreas.map(createTrees));
}

/** A green that fills the stage. Its contour lines are centered on `highPoint`. */
export function createPuttingGreen(highPoint: Point): Layer {
  const outline = buildSmoothPath([
    [20, 420],
    [110, 150],
    [380, 30],
    [740, 70],
    [790, 360],
    [620, 620],
    [330, 700],
    [70, 660],
  ]);
  return groupLayers(
    createRectangle(STAGE, { fill: PINE }),
    createMownArea(outline, TURF, 24, createMowingStripes(-24, 44), createContours(highPoint, 13)),
    createBunker({ center: [770, 700], radii: [130, 75] }),
  );
}

/** Mown grass that fills the stage, for close-ups. */
export function createTurf(): Layer {
  return groupLayers(createRectangle(STAGE, { fill: FRINGE }), createMowingStripes(-24, 100));
}

export const RANGE_TEE: Point = [400, 655];

export function createRange(): Layer {
  return groupLayers(
    createRectangle(STAGE, { fill: PINE }),
    createMownArea(
      buildFairwayPath([
        [400, 900, 150],
        [400, 600, 230],
        [400, 100, 370],
        [400, -300, 400],
      ]),
      TURF,
      16,
      createMowingStripes(90, 44),
    ),
    ...mapRange(5, (index) =>
      createArc(RANGE_TEE, 150 + index * 110, [-128, -52], {
        stroke: PAPER,
        width: 2,
        opacity: 0.2,
      }),
    ),
    createTrees({ center: [40, 590], radii: [70, 150] }),
    createTrees({ center: [760, 590], radii: [70, 150] }),
    createRectangle([345, 625, 110, 70], { fill: DARK_PINE, stroke: FRINGE, width: 4 }, 8),
  );
}
