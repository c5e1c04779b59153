import {
  createCurve,
  type Curve,
  getBendForAim,
  getNoise,
  getPolarPoint,
  GOLDEN_ANGLE_DEGREES,
  interpolatePoint,
  mapRange,
  offsetPoint,
  type Point,
  sampleCurve,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { CORAL, DIVIDER, INK, PAPER } from '../drawing/palette';
import { createCircle, createPolyline } from '../drawing/shapes';
import { animateFrames, easeOut, fadeIn, fadeOut, getProgress } from '../drawing/timing';
import { showLabel } from './annotations';

export interface Shot {
  /** The time of impact, in seconds. */
  start: number;
  from: Point;
  to: Point;
  duration?: number;
  /** See createCurve. */
  bend?: number;
  color?: string;
  radius?: number;
  /** Shown above the ball once it stops. */
  label?: string;
}

export interface Putt extends Shot {
  isHoled?: boolean;
  /** The time at which the ball is removed, in seconds. Its trail stays. */
  end?: number;
}

export interface Flight extends Omit<Shot, 'bend'> {
  /** The apex, in pixels above the line between `from` and the landing point `to`. */
  height: number;
  /** Horizontal travel after landing, in pixels. */
  roll?: number;
}

interface ShotPattern {
  start: number;
  from: Point;
  targets: Point[];
  interval?: number;
  /** If set, every shot starts towards this point and curves to its target. */
  aim?: Point;
  isMiss?: (target: Point) => boolean;
}

/** How long a ball is visible before impact. */
const ADDRESS_SECONDS = 1;
const DIMPLE_COUNT = 60;

export function createBall(center: Point, radius = 11, color = PAPER): Layer {
  return groupLayers(
    createCircle(offsetPoint(center, radius * 0.16, radius * 0.22), radius, {
      fill: INK,
      opacity: 0.3,
    }),
    createCircle(center, radius, { fill: color }),
  );
}

export function createDimpledBall(center: Point, radius: number): Layer {
  const dimples = mapRange(DIMPLE_COUNT, (index) =>
    getPolarPoint(
      center,
      0.9 * radius * Math.sqrt((index + 0.5) / DIMPLE_COUNT),
      index * GOLDEN_ANGLE_DEGREES,
    ),
  );
  return groupLayers(
    createBall(center, radius),
    ...dimples.map((dimple) => createCircle(dimple, radius * 0.06, { fill: DIVIDER })),
  );
}

function createTrail(curve: Curve, progress: number, color: string, opacity = 0.55): Layer {
  return createPolyline(sampleCurve(curve, progress), { stroke: color, width: 3.5, opacity });
}

/** Plan view of a rolling ball. */
export function animateRoll(putt: Putt): Layer {
  const {
    start,
    from,
    to,
    duration = 1.8,
    bend = 0,
    color = PAPER,
    radius = 11,
    label = '',
  } = putt;
  const curve = createCurve(from, to, bend);
  const ball = animateFrames((seconds) => {
    const progress = easeOut(getProgress(seconds, start, duration));
    const drop = putt.isHoled ? getProgress(seconds, start + duration * 0.85, 0.25) : 0;
    return groupLayers(
      createTrail(curve, progress, color, 0.4),
      fadeOut(
        putt.end ?? Infinity,
        transformLayers(
          { at: curve(progress), scale: 1 - drop },
          createBall([0, 0], radius, color),
        ),
      ),
    );
  });
  return fadeIn(
    start - ADDRESS_SECONDS,
    ball,
    showLabel(start + duration, label, offsetPoint(to, 0, -36), color),
  );
}

/** Plan view of an airborne ball, which grows and separates from its shadow near the apex. */
export function animateShot(shot: Shot, trailOpacity = 0.75): Layer {
  const { start, from, to, duration = 1.5, bend = 0, color = PAPER, radius = 9, label = '' } = shot;
  const curve = createCurve(from, to, bend);
  const ball = animateFrames((seconds) => {
    const progress = easeOut(getProgress(seconds, start, duration));
    const altitude = Math.sin(Math.PI * progress);
    return groupLayers(
      createTrail(curve, progress, color, trailOpacity),
      createCircle(offsetPoint(curve(progress), 22 * altitude, 26 * altitude), radius, {
        fill: INK,
        opacity: 0.25,
      }),
      createBall(curve(progress), radius * (1 + 0.6 * altitude), color),
    );
  });
  return fadeIn(
    start - 0.4,
    ball,
    showLabel(start + duration, label, offsetPoint(to, 0, -34), color),
  );
}

export function animateShotPattern({
  start,
  from,
  targets,
  interval = 0.4,
  aim,
  isMiss,
}: ShotPattern): Layer {
  const shots = targets.map((to, index) =>
    animateShot(
      {
        start: start + index * interval,
        from,
        to,
        bend: getBendForAim(from, to, aim ?? to),
        color: isMiss?.(to) ? CORAL : PAPER,
      },
      0.18,
    ),
  );
  return groupLayers(...shots);
}

/** Side view of a ball's flight, bounces and roll. */
export function animateFlight(flight: Flight): Layer {
  const {
    start,
    from,
    to,
    height,
    roll = 0,
    duration = 1.8,
    color = PAPER,
    radius = 9,
    label = '',
  } = flight;
  // Drag reduces horizontal speed, so the descent is steeper than the launch.
  const curve: Curve = (progress) =>
    offsetPoint(
      interpolatePoint(from, to, progress * (1.45 - 0.45 * progress)),
      0,
      -4 * height * progress * (1 - progress),
    );
  const rollSeconds = 0.5 + Math.abs(roll) / 220;
  const bounceHeight = Math.min(height * 0.12, Math.abs(roll) * 0.5);
  const ball = animateFrames((seconds) => {
    const progress = getProgress(seconds, start, duration);
    const rollProgress = getProgress(seconds, start + duration, rollSeconds);
    const bounce =
      bounceHeight * Math.abs(Math.sin(3 * Math.PI * rollProgress)) * (1 - rollProgress) ** 3;
    return groupLayers(
      createTrail(curve, progress, color, 0.7),
      createPolyline([to, offsetPoint(to, roll * easeOut(rollProgress), 0)], {
        stroke: color,
        dash: [1, 9],
        opacity: rollProgress > 0 ? 0.8 : 0,
      }),
      createBall(
        offsetPoint(curve(progress), roll * easeOut(rollProgress), -bounce),
        radius,
        color,
      ),
    );
  });
  return fadeIn(
    start - ADDRESS_SECONDS,
    ball,
    showLabel(start + duration + rollSeconds / 2, label, offsetPoint(to, roll, 48), color),
  );
}

/** Side view of sand or turf thrown forward from `origin`. */
export function animateSpray(start: number, origin: Point, color: string, size = 120): Layer {
  return animateFrames((seconds) => {
    const progress = getProgress(seconds, start, 1.3);
    const particles = mapRange(progress > 0 ? 46 : 0, (index) => {
      const distance = size * (0.4 + getNoise(index)) * easeOut(progress);
      const position = getPolarPoint(origin, distance, -20 - 55 * getNoise(index + 50));
      const radius = 2 + (size / 50) * getNoise(index + 100);
      return createCircle(offsetPoint(position, 0, size * 0.5 * progress ** 2), radius, {
        fill: color,
        opacity: 1 - progress ** 2,
      });
    });
    return groupLayers(...particles);
  });
}
