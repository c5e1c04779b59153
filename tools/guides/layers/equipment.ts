import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import {
  BRASS,
  DARK_RUST,
  DARK_SAND,
  INK,
  NAVY,
  PAPER,
  PINE,
  SAND,
  SKY,
  STEEL,
  WATER,
} from '../drawing/palette';
import { createCircle, createEllipse, createPath, createRectangle } from '../drawing/shapes';

// Small items are centered on the origin and fit in a 130-pixel square.

export function createTeePeg(color = BRASS): Layer {
  return createPath('M-15 -45Q0 -39 15 -45Q5 -30 5 -18V32L0 48L-5 32V-18Q-5 -30 -15 -45Z', {
    fill: color,
  });
}

export function createGlove(): Layer {
  return groupLayers(
    createPath('M-22 0L-26 -42M-6 0L-7 -52M10 0L12 -47M24 4L31 -30M-22 26L-46 2', {
      stroke: PAPER,
      width: 15,
    }),
    createPath('M-30 -6H32L25 56H-22Z', { fill: PAPER }),
    createRectangle([-18, 30, 40, 16], { fill: BRASS }, 4),
  );
}

export function createTowel(color = SKY): Layer {
  return groupLayers(
    createRectangle([-34, -52, 68, 108], { fill: color }, 7),
    createPath('M-31 28H31M-31 40H31', { stroke: NAVY, width: 5 }),
    createCircle([0, -39], 6, { stroke: NAVY }),
  );
}

export function createBottle(): Layer {
  return groupLayers(
    createRectangle([-12, -60, 24, 20], { fill: PAPER }, 4),
    createRectangle([-24, -42, 48, 100], { fill: SKY }, 14),
    createRectangle([-24, -6, 48, 32], { fill: WATER }),
  );
}

export function createBanana(): Layer {
  return createPath('M30 -52L42 -48L38 -34C58 24 4 62 -52 40L-54 30C-6 28 24 6 26 -36Z', {
    fill: BRASS,
  });
}

export function createJacket(): Layer {
  return groupLayers(
    createPath(
      'M-16 -54H16L20 -44L44 -34L64 36L46 42L34 0V54H-34V0L-46 42L-64 36L-44 -34L-20 -44Z',
      { fill: SKY },
    ),
    createPath('M0 -52V52M-24 20L-14 32M24 20L14 32', { stroke: NAVY }),
  );
}

/** The origin is the center of the canopy's rim, which is 360 pixels wide. */
export function createUmbrella(): Layer {
  return groupLayers(
    createPath('M0 -150V190', { stroke: STEEL, width: 7 }),
    createPath('M0 190V240', { stroke: INK, width: 14 }),
    createPath('M-180 0C-160 -175 160 -175 180 0Q120 -30 66 0Q0 -30 -66 0Q-120 -30 -180 0Z', {
      fill: BRASS,
    }),
    createPath('M0 -131Q60 -100 66 0Q0 -30 -66 0Q-60 -100 0 -131Z', { fill: PAPER }),
  );
}

/** The origin is the center of the base. The opening is 270 pixels above it. */
export function createBag(): Layer {
  return groupLayers(
    createPath('M50 -225L135 0', { stroke: STEEL, width: 7 }),
    createPath('M-60 -235C-150 -220 -140 -110 -56 -90', { stroke: BRASS, width: 13 }),
    createPath('M-68 -262H68L56 -6H-56Z', { fill: SAND, stroke: SAND, width: 12 }),
    createRectangle([-78, -276, 156, 30], { fill: PINE }, 9),
    createRectangle([-63, -20, 126, 22], { fill: PINE }, 8),
    createRectangle([-40, -140, 80, 100], { fill: DARK_SAND }, 14),
    createPath('M-26 -118H26', { stroke: PINE, width: 4 }),
    createCircle([0, -195], 22, { stroke: PINE, width: 5 }),
  );
}

/** One of 14 clubs in the coordinates of createBag, from the driver (0) to the putter (13). */
export function createBaggedClub(index: number): Layer {
  const top = -440 + index * 8;
  const head =
    index < 3
      ? createEllipse(
          { center: [-15, top], radii: [25 - index * 4, 17 - index * 2] },
          { fill: INK, stroke: STEEL, width: 2 },
        )
      : createPath(`M0 ${top}l24 -13l6 14l-28 6Z`, { fill: STEEL, stroke: DARK_RUST, width: 1.5 });
  return transformLayers(
    { degrees: index * 1.8 - 12 },
    createPath(`M0 -200V${top}`, { stroke: STEEL, width: 4 }),
    head,
  );
}
