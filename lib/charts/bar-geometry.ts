import { type Camera, getNearSigns, isPointInPolygon, projectPoint } from '@/lib/charts/projection';
import type { Point } from '@/lib/contour';

/** The offset of a shadow's far end, per point of bar height. */
const SHADOW_OFFSET = { x: 0.1, z: -0.34 };

/** A bar with a square base, centred on the x axis at `x`. */
export type Bar = { x: number; width: number; height: number };

/** The three faces turned to the camera. `front` is parallel to the row, and `side` crosses it. */
export type BarFaces = { top: Point[]; front: Point[]; side: Point[] };

export function projectBarFaces({ x, width, height }: Bar, camera: Camera): BarFaces {
  'worklet';
  const nearSigns = getNearSigns(camera.yaw);
  // On each axis, 1 selects the corner nearer the camera and -1 the farther one.
  const projectCorner = (xSide: number, zSide: number, y: number): Point =>
    projectPoint(
      { x: x + (xSide * nearSigns.x * width) / 2, y, z: (zSide * nearSigns.z * width) / 2 },
      camera,
    );
  const nearTop = projectCorner(1, 1, height);
  const nearBottom = projectCorner(1, 1, 0);
  const frontTop = projectCorner(-1, 1, height);
  const sideTop = projectCorner(1, -1, height);
  return {
    top: [nearTop, frontTop, projectCorner(-1, -1, height), sideTop],
    front: [nearTop, frontTop, projectCorner(-1, 1, 0), nearBottom],
    side: [nearTop, sideTop, projectCorner(1, -1, 0), nearBottom],
  };
}

/** Returns the outline of the shadow on the ground, the bar's base included. */
export function projectBarShadow({ x, width, height }: Bar, camera: Camera): Point[] {
  'worklet';
  const halfWidth = width / 2;
  const endX = x + height * SHADOW_OFFSET.x;
  const endZ = height * SHADOW_OFFSET.z;
  return [
    { x: x - halfWidth, y: 0, z: -halfWidth },
    { x: x - halfWidth, y: 0, z: halfWidth },
    { x: x + halfWidth, y: 0, z: halfWidth },
    { x: endX + halfWidth, y: 0, z: endZ + halfWidth },
    { x: endX + halfWidth, y: 0, z: endZ - halfWidth },
    { x: endX - halfWidth, y: 0, z: endZ - halfWidth },
  ].map((corner) => projectPoint(corner, camera));
}

/** Bars are painted from far to near: by descending x when this is true, else by ascending x. */
export function isPaintOrderReversed(yaw: number): boolean {
  'worklet';
  return getNearSigns(yaw).x < 0;
}

/** Returns the index of the bar that is visible at `point`. `bars` is ordered by ascending x. */
export function findVisibleBarIndex(bars: Bar[], camera: Camera, point: Point): number | null {
  const isHitByIndex = bars.map((bar) =>
    Object.values(projectBarFaces(bar, camera)).some((face) => isPointInPolygon(point, face)),
  );
  const index = isPaintOrderReversed(camera.yaw)
    ? isHitByIndex.indexOf(true)
    : isHitByIndex.lastIndexOf(true);
  return index === -1 ? null : index;
}

/** Returns the index of the bar whose vertical axis is nearest `point`, within `maxDistance`. */
export function findNearestBarIndex(
  bars: Bar[],
  camera: Camera,
  point: Point,
  maxDistance: number,
): number | null {
  const distances = bars.map((bar) => {
    const base = projectPoint({ x: bar.x, y: 0, z: 0 }, camera);
    const verticalDistance = Math.max(0, point.y - base.y, base.y - bar.height - point.y);
    return Math.hypot(point.x - base.x, verticalDistance);
  });
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? distances.indexOf(minDistance) : null;
}
