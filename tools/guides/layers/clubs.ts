import { getControlPoint, getDistance, getHeadingDegrees } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, INK, PAPER, STEEL } from '../drawing/palette';
import { createEllipse, createPath, createRectangle } from '../drawing/shapes';
import { animateFrames, easeInOut, easeOut, fadeIn, fadeOut, getProgress } from '../drawing/timing';
import { animateRoll, type Putt } from './balls';

// Plan views have the center of the face at the origin, facing a target on the positive x axis.

function createPutterPlan(): Layer {
  return groupLayers(
    createRectangle([-19, -29, 19, 58], { fill: STEEL }, 6),
    createPath('M-16 0H-3', { stroke: INK, width: 2.5 }),
    createPath('M-6 -22V-90', { stroke: PAPER, width: 5 }),
    createPath('M-6 -90V-126', { stroke: INK, width: 10 }),
  );
}

export function createDriverPlan(): Layer {
  return groupLayers(
    createPath('M-8 -40L-14 -190', { stroke: STEEL, width: 7 }),
    createPath('M0 -44Q5 0 0 46C-40 62 -88 40 -86 4S-40 -50 0 -44Z', {
      fill: INK,
      stroke: STEEL,
      width: 2,
    }),
    createPath('M0 -42Q5 0 0 44', { stroke: PAPER, width: 5 }),
    createPath('M-26 -7L-16 0L-26 7', { stroke: BRASS }),
  );
}

/** Side view with the leading edge at the origin and the face tilted back by `loftDegrees`. */
export function createIronProfile(loftDegrees: number, color = STEEL): Layer {
  return groupLayers(
    createPath('M-14 -14L10 -420', { stroke: color, width: 10 }),
    transformLayers(
      { degrees: -loftDegrees },
      createPath('M0 0V-84H-9L-32 -22Q-22 -2 0 0Z', { fill: color, stroke: color, width: 4 }),
    ),
  );
}

/** Plan view of two shoes, `stanceWidth` apart, with the toes along the positive y axis. */
export function createShoes(stanceWidth: number, color = PAPER): Layer {
  const shoe = groupLayers(
    createPath('M-13 -34Q0 -48 13 -34L18 16Q16 46 0 46T-18 16Z', { fill: color }),
    createPath('M-7 0H7M-7 9H7M-7 18H7', { stroke: INK, width: 2.5, opacity: 0.5 }),
    createEllipse({ center: [0, -22], radii: [8, 13] }, { fill: INK, opacity: 0.6 }),
  );
  return groupLayers(
    transformLayers({ at: [-stanceWidth / 2, 0], degrees: 5 }, shoe),
    transformLayers({ at: [stanceWidth / 2, 0], degrees: -12 }, shoe),
  );
}

/** Plan view of a putter that strikes `putt` along its start line. The stroke grows with distance. */
function animatePutter({ start, from, to, bend = 0, radius = 11 }: Putt): Layer {
  const scale = radius / 11;
  const strokeLength = 12 + getDistance(from, to) / (14 * scale);
  const putter = animateFrames((seconds) => {
    const backswing = easeInOut(getProgress(seconds, start - 0.65, 0.45));
    const downswing = getProgress(seconds, start - 0.2, 0.2) ** 2;
    const followThrough = easeOut(getProgress(seconds, start, 0.3));
    return transformLayers(
      { at: [strokeLength * (downswing - backswing + 0.7 * followThrough) - 12, 0] },
      createPutterPlan(),
    );
  });
  return transformLayers(
    { at: from, scale, degrees: getHeadingDegrees(from, getControlPoint(from, to, bend)) },
    putter,
  );
}

/** Rolls each putt, with a putter that is visible until the next putt is addressed. */
export function animatePutts(putts: Putt[]): Layer {
  const putters = putts.map((putt, index) => {
    const nextStart = putts[index + 1]?.start ?? Infinity;
    return fadeIn(putt.start - 0.95, fadeOut(nextStart - 0.85, animatePutter(putt)));
  });
  return groupLayers(...putts.map(animateRoll), ...putters);
}
