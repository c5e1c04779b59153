import { getNoise, mapRange, type Point } from '../drawing/geometry';
import { type Layer, transformLayers } from '../drawing/layer';
import { SKY } from '../drawing/palette';
import { createPath } from '../drawing/shapes';
import { animateFrames } from '../drawing/timing';
import { STAGE_CENTER } from '../storyboard';

/** Particles repeat over a square of this size, which covers the stage at any rotation. */
const FIELD_SIZE = 1100;

/** Moves `count` copies of `particle` along the heading `degrees`, at `speed` pixels per second. */
function animateParticles(particle: Layer, count: number, degrees: number, speed: number): Layer {
  return animateFrames((seconds) => {
    const particles = mapRange(count, (index) => {
      const travel =
        getNoise(index) * FIELD_SIZE + seconds * speed * (0.8 + 0.4 * getNoise(index + count));
      const at: Point = [
        (travel % FIELD_SIZE) - FIELD_SIZE / 2,
        (index / count - 0.5) * FIELD_SIZE,
      ];
      return transformLayers({ at }, particle);
    });
    return transformLayers({ at: STAGE_CENTER, degrees }, ...particles);
  });
}

/** `degrees` is the heading that the wind blows towards. */
export function animateWind(degrees: number): Layer {
  const gust = createPath('M-60 0H30a12 12 0 1 0 -11 -16M-36 12H14', {
    stroke: SKY,
    opacity: 0.35,
  });
  return animateParticles(gust, 22, degrees, 170);
}

export function animateRain(): Layer {
  return animateParticles(
    createPath('M0 0H26', { stroke: SKY, width: 2.5, opacity: 0.4 }),
    80,
    100,
    560,
  );
}
