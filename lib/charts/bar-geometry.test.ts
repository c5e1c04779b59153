import { findNearestBarIndex, findVisibleBarIndex, type Bar } from '@/lib/charts/bar-geometry';
import { DEPTH_SCALE, type Camera } from '@/lib/charts/projection';
import type { Point } from '@/lib/contour';

const BARS: Bar[] = [
  { x: -45, width: 20, height: 60 },
  { x: -15, width: 20, height: 100 },
  { x: 15, width: 20, height: 30 },
  { x: 45, width: 20, height: 80 },
];

function buildCamera(degrees: number): Camera {
  return { origin: { x: 0, y: 0 }, yaw: (degrees * Math.PI) / 180 };
}

/** Returns the depths between which `start + depth × slope` lies from `min` to `max`. */
function getDepthInterval(start: number, slope: number, min: number, max: number) {
  const depths = [(min - start) / slope, (max - start) / slope];
  return { far: Math.min(...depths), near: Math.max(...depths) };
}

/** A reference that uses neither faces nor paint order: it intersects the view ray with each box. */
function castRay({ x, y }: Point, { yaw }: Camera): number | null {
  const hitDepths = BARS.map((bar) => {
    const halfWidth = bar.width / 2;
    const intervals = [
      getDepthInterval(x * Math.cos(yaw), Math.sin(yaw), bar.x - halfWidth, bar.x + halfWidth),
      getDepthInterval(-y, DEPTH_SCALE, 0, bar.height),
      getDepthInterval(-x * Math.sin(yaw), Math.cos(yaw), -halfWidth, halfWidth),
    ];
    const far = Math.max(...intervals.map((interval) => interval.far));
    const near = Math.min(...intervals.map((interval) => interval.near));
    return near > far ? near : -Infinity;
  });
  const nearestDepth = Math.max(...hitDepths);
  return nearestDepth === -Infinity ? null : hitDepths.indexOf(nearestDepth);
}

/** Returns points over the whole scene. The fractions keep them off the edges of the faces. */
function buildSampleGrid(): Point[] {
  const points: Point[] = [];
  for (let x = -60.137; x < 60; x += 9) {
    for (let y = -120.171; y < 25; y += 11) {
      points.push({ x, y });
    }
  }
  return points;
}

describe('findVisibleBarIndex', () => {
  it('agrees with ray casting through a full rotation', () => {
    const points = buildSampleGrid();
    const angles = Array.from({ length: 72 }, (_, index) => index * 5 - 180);

    const mismatchedAngles = angles.filter((degrees) => {
      const camera = buildCamera(degrees);
      return points.some(
        (point) => findVisibleBarIndex(BARS, camera, point) !== castRay(point, camera),
      );
    });

    expect(mismatchedAngles).toEqual([]);
  });

  it.each([
    ['the first bar on the left from the front', 0, { x: -45, y: -20 }, 0],
    ['the last bar on the left from behind', 180, { x: -45, y: -20 }, 3],
    ['the last bar when it covers the others', 90, { x: 0, y: -20 }, 3],
    ['the first bar when it covers the others', 270, { x: 0, y: -20 }, 0],
    ['a tall bar above the nearer ones', 90, { x: 0, y: -95 }, 1],
    ['null between two bars', 0, { x: 0, y: -20 }, null],
  ])('returns %s', (_name, degrees, point, expectedIndex) => {
    expect(findVisibleBarIndex(BARS, buildCamera(degrees), point)).toBe(expectedIndex);
  });
});

describe('findNearestBarIndex', () => {
  it.each([
    ['the nearer bar from a gap', { x: 2, y: -20 }, 2],
    ['the bar under a value label', { x: 45, y: -95 }, 3],
    ['null beyond maxDistance', { x: 45, y: -110 }, null],
  ])('returns %s', (_name, point, expectedIndex) => {
    expect(findNearestBarIndex(BARS, buildCamera(0), point, 22)).toBe(expectedIndex);
  });
});
