import { type Point } from '../drawing/geometry';
import { type Layer, transformLayers } from '../drawing/layer';
import { BRASS, DARK_PINE, MINT, PAPER } from '../drawing/palette';
import { createCircle, createEllipse, createPath } from '../drawing/shapes';
import { animateFrames, scaleIn } from '../drawing/timing';
import { createBall } from './balls';

const MAX_FLAG_SCALE = 1.4;

export function createCup(center: Point, radius = 19): Layer {
  return createCircle(center, radius, { fill: DARK_PINE, stroke: MINT, width: 3 });
}

/** A tee peg or coin pushed into the ground, seen from above. */
export function showMarker(start: number, center: Point, radius = 9): Layer {
  return scaleIn(start, center, createBall([0, 0], radius, BRASS));
}

export function animateFlag(base: Point, height = 64, color = BRASS, poleColor = PAPER): Layer {
  const scale = Math.min(height / 100, MAX_FLAG_SCALE);
  const poleLength = height / scale;
  return animateFrames((seconds) => {
    const wave = 4 * Math.sin(seconds * 4 + base[0]);
    return transformLayers(
      { at: base, scale },
      createEllipse({ center: [0, 0], radii: [11, 4] }, { fill: DARK_PINE }),
      transformLayers(
        { at: [0, -poleLength] },
        createPath(`M0 0Q22 ${4 + wave} 48 ${17 - wave}Q22 ${26 + wave} 0 34Z`, { fill: color }),
      ),
      createPath(`M0 0V${-poleLength}`, { stroke: poleColor, width: 4 }),
    );
  });
}
