const POINT_COUNT = 24;
/** Height over width of a ring, which shows the green in perspective. */
const DEFAULT_ASPECT_RATIO = 0.48;

type Point = { x: number; y: number };

function getRingPoint(radius: number, aspectRatio: number, pointIndex: number): Point {
  const angle = (pointIndex / POINT_COUNT) * 2 * Math.PI;
  // The phase drifts with the radius, so neighbouring rings differ without crossing.
  const phase = radius / 110;
  const scale =
    1 + 0.06 * Math.sin(2 * angle + 0.4 + phase) + 0.045 * Math.sin(3 * angle - 2.2 - phase);
  return { x: Math.cos(angle) * radius * scale, y: Math.sin(angle) * radius * scale * aspectRatio };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function getMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

/** Returns the SVG path of one closed contour line of about `radius`, centred on the origin. */
export function buildContourPath(
  radius: number,
  aspectRatio: number = DEFAULT_ASPECT_RATIO,
): string {
  const getPoint = (pointIndex: number): Point => getRingPoint(radius, aspectRatio, pointIndex);

  let path = `M${formatPoint(getMidpoint(getPoint(0), getPoint(1)))}`;
  for (let pointIndex = 1; pointIndex <= POINT_COUNT; pointIndex += 1) {
    const controlPoint = getPoint(pointIndex);
    const endPoint = getMidpoint(controlPoint, getPoint(pointIndex + 1));
    path += `Q${formatPoint(controlPoint)} ${formatPoint(endPoint)}`;
  }
  return `${path}Z`;
}
