const POINT_COUNT = 24;
/** Height over width of a ring, which shows the green in perspective. */
const DEFAULT_ASPECT_RATIO = 0.48;

export type Point = { x: number; y: number };

function getRingPoint(radius: number, aspectRatio: number, pointIndex: number): Point {
  const angle = (pointIndex / POINT_COUNT) * 2 * Math.PI;
  // The phase drifts with the radius, so neighbouring rings differ without crossing.
  const phase = Math.sqrt(radius) / 10;
  const scale =
    1 + 0.06 * Math.sin(2 * angle + 0.4 + phase) + 0.045 * Math.sin(3 * angle - 2.2 - phase);
  return { x: Math.cos(angle) * radius * scale, y: Math.sin(angle) * radius * scale * aspectRatio };
}

/** Returns the control points of one contour line of about `radius`, centred on the origin. */
export function getContourPoints(radius: number, aspectRatio: number): Point[] {
  return Array.from({ length: POINT_COUNT }, (_, index) =>
    getRingPoint(radius, aspectRatio, index),
  );
}

export function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns the SVG path of a smooth closed curve through the midpoints between `controlPoints`. */
export function buildClosedCurvePath(controlPoints: Point[]): string {
  'worklet';
  let curves = '';
  let endPoint = '';
  controlPoints.forEach((point, index) => {
    const nextPoint = controlPoints[(index + 1) % controlPoints.length] ?? point;
    endPoint = formatPoint({ x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 });
    curves += `Q${formatPoint(point)} ${endPoint}`;
  });
  return `M${endPoint}${curves}Z`;
}

/** Returns the SVG path of one closed contour line of about `radius`, centred on the origin. */
export function buildContourPath(
  radius: number,
  aspectRatio: number = DEFAULT_ASPECT_RATIO,
): string {
  return buildClosedCurvePath(getContourPoints(radius, aspectRatio));
}
