export type Point = readonly [x: number, y: number];
export type Radii = readonly [x: number, y: number];
export type Box = readonly [x: number, y: number, width: number, height: number];

/** Maps progress in [0, 1] to a point. */
export type Curve = (progress: number) => Point;

export interface Ellipse {
  center: Point;
  radii: Radii;
}

export const GOLDEN_ANGLE_DEGREES = 137.508;
const CURVE_SEGMENT_COUNT = 40;
/** Past the midpoint, because a ball curves most late in its travel. */
const CONTROL_POINT_PROGRESS = 0.6;

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function interpolateNumber(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

export function interpolatePoint(from: Point, to: Point, progress: number): Point {
  return [interpolateNumber(from[0], to[0], progress), interpolateNumber(from[1], to[1], progress)];
}

export function offsetPoint([x, y]: Point, deltaX: number, deltaY: number): Point {
  return [x + deltaX, y + deltaY];
}

/** `degrees` is 0 along the positive x axis and increases clockwise on screen. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = convertToRadians(degrees);
  return offsetPoint(center, radius * Math.cos(radians), radius * Math.sin(radians));
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getHeadingDegrees(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** Returns the control point of a quadratic curve, `bend` pixels right of the direction of travel. */
export function getControlPoint(from: Point, to: Point, bend: number): Point {
  return getPolarPoint(
    interpolatePoint(from, to, CONTROL_POINT_PROGRESS),
    bend,
    getHeadingDegrees(from, to) + 90,
  );
}

/** A positive `bend` starts right of the straight line and turns left. */
export function createCurve(from: Point, to: Point, bend: number): Curve {
  const control = getControlPoint(from, to, bend);
  return (progress) =>
    interpolatePoint(
      interpolatePoint(from, control, progress),
      interpolatePoint(control, to, progress),
      progress,
    );
}

/** Returns the `bend` for which a curve from `from` to `to` starts towards `aim`. */
export function getBendForAim(from: Point, to: Point, aim: Point): number {
  const degrees = getHeadingDegrees(from, aim) - getHeadingDegrees(from, to);
  return CONTROL_POINT_PROGRESS * getDistance(from, to) * Math.tan(convertToRadians(degrees));
}

export function sampleCurve(curve: Curve, endProgress = 1): Point[] {
  return mapRange(CURVE_SEGMENT_COUNT + 1, (index) =>
    curve((endProgress * index) / CURVE_SEGMENT_COUNT),
  );
}

/** Returns a deterministic pseudo-random value in [0, 1), so that renders are reproducible. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** Returns `count` separated points inside the ellipse, in a deterministic shuffled order. */
export function scatterPoints({ center, radii }: Ellipse, count: number): Point[] {
  const indexes = mapRange(count, (index) => index).sort((a, b) => getNoise(a) - getNoise(b));
  return indexes.map((index) => {
    const radius = 0.92 * Math.sqrt((index + 0.4) / count);
    const [x, y] = getPolarPoint(
      [0, 0],
      radius,
      index * GOLDEN_ANGLE_DEGREES + getNoise(index) * 18,
    );
    return offsetPoint(center, x * radii[0], y * radii[1]);
  });
}

export function isInsideEllipse([x, y]: Point, { center, radii }: Ellipse): boolean {
  return Math.hypot((x - center[0]) / radii[0], (y - center[1]) / radii[1]) <= 1;
}
