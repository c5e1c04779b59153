import { getNoise, mapRange, type Point } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { DARK_RUST, NAVY, PAPER, PINE, TURF } from '../drawing/palette';
import {
  createEllipse,
  createPath,
  createRectangle,
  createVerticalGradient,
} from '../drawing/shapes';
import { STAGE } from '../storyboard';
import { createContours, createTreeCrown } from './course-plan';

/** The y coordinate of level ground in a side view. */
export const GROUND_Y = 560;
/** The y coordinate of the center of a ball at rest on level ground. */
export const BALL_Y = GROUND_Y - 9;

const SKY_COLORS = {
  day: { top: '#0E3F45', bottom: '#3E8478', hills: '#1D5F52' },
  dusk: { top: NAVY, bottom: '#52779B', hills: '#2A4C62' },
  dawn: { top: DARK_RUST, bottom: '#C27A48', hills: '#6D3D27' },
  storm: { top: '#222C35', bottom: '#5A6C76', hills: '#34494E' },
};

type SkyName = keyof typeof SKY_COLORS;

function createCloud(at: Point, scale: number): Layer {
  const outline =
    'M-70 0a20 20 0 0 1 14 -34a34 34 0 0 1 62 -14a26 26 0 0 1 42 14a18 18 0 0 1 14 34Z';
  return transformLayers({ at, scale }, createPath(outline, { fill: PAPER, opacity: 0.06 }));
}

export function createSky(name: SkyName): Layer {
  const { top, bottom, hills } = SKY_COLORS[name];
  const trees = mapRange(30, (index) =>
    createEllipse(
      { center: [index * 28, 548], radii: [22, 22 + 34 * getNoise(index)] },
      { fill: hills },
    ),
  );
  return groupLayers(
    createVerticalGradient([0, 0, 800, GROUND_Y], top, bottom),
    createCloud([170, 170], 1.2),
    createCloud([650, 250], 0.9),
    createPath('M0 470Q150 400 330 462T800 430V720H0Z', { fill: hills, opacity: 0.45 }),
    ...trees,
    createRectangle([0, 545, 800, 175], { fill: hills }),
  );
}

/** Fills the area below `surface`, which is SVG path data from x=0 to x=800. */
export function createGround(surface: string): Layer {
  return groupLayers(
    createPath(`${surface}V720H0Z`, { fill: TURF }),
    transformLayers({ at: [0, 14] }, createPath(`${surface}V720H0Z`, { fill: PINE })),
  );
}

export function createLandscape(name: SkyName): Layer {
  return groupLayers(createSky(name), createGround(`M0 ${GROUND_Y}H800`));
}

export function createGreenProfile(left: number, right: number): Layer {
  return createRectangle([left, GROUND_Y - 1, right - left, 16], { fill: '#6CC08E' }, 8);
}

/** A pond or bunker cut into level ground. */
export function createHazardProfile(left: number, right: number, color: string): Layer {
  const bottom = GROUND_Y + 48;
  return createPath(
    `M${left} ${GROUND_Y}C${left + 10} ${bottom} ${right - 10} ${bottom} ${right} ${GROUND_Y}Z`,
    { fill: color },
  );
}

export function createTreeProfile(base: Point, scale = 1): Layer {
  return transformLayers(
    { at: base, scale },
    createPath('M-15 0Q-6 -100 -10 -230H10Q6 -100 15 0Z', { fill: DARK_RUST }),
    createPath('M0 -130L-64 -200M0 -150L60 -210', { stroke: DARK_RUST, width: 10 }),
    createTreeCrown([-72, -230], 72),
    createTreeCrown([72, -236], 72),
    createTreeCrown([0, -305], 92),
  );
}

/** A plain background with contour lines, for charts and diagrams. */
export function createBackdrop(color: string): Layer {
  return groupLayers(
    createRectangle(STAGE, { fill: color }),
    createContours([680, 90], 15, PAPER, 0.06),
  );
}
