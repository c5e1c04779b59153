import {
  createCurve,
  type Curve,
  type Ellipse,
  getHeadingDegrees,
  type Point,
  sampleCurve,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, DARK_PINE } from '../drawing/palette';
import { createCircle, createEllipse, createPath, createPolyline } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, animateProgress, easeOut, fadeIn, scaleIn } from '../drawing/timing';

interface Segment {
  start: number;
  from: Point;
  to: Point;
  bend?: number;
  color?: string;
}

const DRAW_SECONDS = 0.9;
const DASH = [10, 12];

export function showLabel(start: number, text: string, at: Point, color = BRASS): Layer {
  return animateProgress(start, 0.4, (progress) =>
    transformLayers(
      { at: [0, 12 * (1 - progress)], opacity: progress },
      createText(text, at, { color, outlineColor: `${DARK_PINE}99` }),
    ),
  );
}

function animateSegment(
  { start, from, to, bend = 0 }: Segment,
  createLayer: (curve: Curve, progress: number) => Layer,
): Layer {
  const curve = createCurve(from, to, bend);
  return fadeIn(
    start,
    animateProgress(start, DRAW_SECONDS, (progress) => createLayer(curve, progress)),
  );
}

/** Positions `marker` on `curve`, with its x axis along the tangent. */
function alignToCurve(curve: Curve, progress: number, marker: Layer): Layer {
  const degrees = getHeadingDegrees(curve(progress - 0.01), curve(progress));
  return transformLayers({ at: curve(progress), degrees }, marker);
}

export function animateDashedLine(segment: Segment): Layer {
  const style = { stroke: segment.color ?? BRASS, width: 4, dash: DASH };
  return animateSegment(segment, (curve, progress) =>
    createPolyline(sampleCurve(curve, progress), style),
  );
}

export function animateArrow(segment: Segment): Layer {
  const style = { stroke: segment.color ?? BRASS, width: 6 };
  const head = createPath('M-16 -13L0 0L-16 13', style);
  return animateSegment(segment, (curve, progress) =>
    groupLayers(
      createPolyline(sampleCurve(curve, progress), style),
      alignToCurve(curve, progress, head),
    ),
  );
}

export function animateMeasure(segment: Segment): Layer {
  const style = { stroke: segment.color ?? BRASS, width: 4 };
  const tick = createPath('M0 -11V11', style);
  return animateSegment(segment, (curve, progress) =>
    groupLayers(
      createPolyline(sampleCurve(curve, progress), style),
      alignToCurve(curve, 0, tick),
      alignToCurve(curve, progress, tick),
    ),
  );
}

/** A tinted ellipse that grows from its center, with a dashed outline that keeps rotating. */
export function animateZone(start: number, { center, radii }: Ellipse, color = BRASS): Layer {
  const ellipse: Ellipse = { center: [0, 0], radii };
  const outline = createEllipse(ellipse, { stroke: color, width: 4, dash: DASH });
  return scaleIn(
    start,
    center,
    createEllipse(ellipse, { fill: color, opacity: 0.16 }),
    (context, seconds) => {
      context.lineDashOffset = -14 * seconds;
      outline(context, seconds);
    },
  );
}

/** A repeating ring that expands from `center`. */
export function animatePulse(start: number, center: Point, color = BRASS): Layer {
  const periodSeconds = 1.4;
  const ring = animateFrames((seconds) => {
    const phase = (Math.max(0, seconds - start) / periodSeconds) % 1;
    return createCircle(center, 14 + 32 * easeOut(phase), {
      stroke: color,
      width: 4,
      opacity: 1 - phase,
    });
  });
  return fadeIn(start, ring);
}
