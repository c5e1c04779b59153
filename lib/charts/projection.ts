// Orthographic projection for a camera that orbits the vertical axis. In the scene, x runs along the
// row of bars, y is up, and z points at the camera when `yaw` is 0. Lengths are in screen points.
//
// A worklet captures the functions that it calls when it is created, so a callee is declared first.

import { formatPoint, type Point } from '@/lib/contour';

/** The sine of the camera's elevation: the screen distance covered by one point of depth. */
export const DEPTH_SCALE = 0.34;

export type Point3D = Point & { z: number };

/** `origin` is the screen position of the scene's origin, and `yaw` is in radians. */
export type Camera = { origin: Point; yaw: number };

export function projectPoint({ x, y, z }: Point3D, { origin, yaw }: Camera): Point {
  'worklet';
  const depth = x * Math.sin(yaw) + z * Math.cos(yaw);
  return {
    x: origin.x + x * Math.cos(yaw) - z * Math.sin(yaw),
    y: origin.y + depth * DEPTH_SCALE - y,
  };
}

/** Returns, for the x and z axes, 1 when the positive end is nearer the camera and -1 otherwise. */
export function getNearSigns(yaw: number): { x: number; z: number } {
  'worklet';
  return { x: Math.sin(yaw) >= 0 ? 1 : -1, z: Math.cos(yaw) >= 0 ? 1 : -1 };
}

/** Returns one SVG path that holds every polygon. */
export function buildPolygonPath(polygons: Point[][]): string {
  'worklet';
  return polygons.map((polygon) => `M${polygon.map(formatPoint).join('L')}Z`).join('');
}

/** Applies the even-odd rule to a ray from `point` along positive x. */
export function isPointInPolygon(point: Point, polygon: Point[]): boolean {
  const crossedEdges = polygon.filter((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    if (point.y < Math.min(start.y, end.y) || point.y >= Math.max(start.y, end.y)) {
      return false;
    }
    const edgeX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    return point.x < edgeX;
  });
  return crossedEdges.length % 2 === 1;
}
