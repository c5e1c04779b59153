import { Path2D } from '@napi-rs/canvas';

import {
  type Box,
  convertToRadians,
  type Ellipse,
  getNoise,
  getPolarPoint,
  interpolatePoint,
  mapRange,
  offsetPoint,
  type Point,
} from './geometry';
import { type Layer, transformLayers } from './layer';

export interface Style {
  fill?: string;
  stroke?: string;
  width?: number;
  dash?: number[];
  opacity?: number;
}

/** `source` is a path object or SVG path data. */
export function createPath(source: Path2D | string, style: Style): Layer {
  const path = typeof source === 'string' ? new Path2D(source) : source;
  const { fill, stroke, width = 3, dash = [], opacity = 1 } = style;
  return transformLayers({ opacity }, (context) => {
    if (fill) {
      context.fillStyle = fill;
      context.fill(path);
    }
    if (stroke) {
      context.strokeStyle = stroke;
      context.lineWidth = width;
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.setLineDash(dash);
      context.stroke(path);
    }
  });
}

export function createEllipse({ center, radii }: Ellipse, style: Style): Layer {
  const path = new Path2D();
  path.ellipse(...center, ...radii, 0, 0, 2 * Math.PI);
  return createPath(path, style);
}

export function createCircle(center: Point, radius: number, style: Style): Layer {
  return createEllipse({ center, radii: [radius, radius] }, style);
}

export function createArc(
  center: Point,
  radius: number,
  [startDegrees, endDegrees]: [number, number],
  style: Style,
): Layer {
  const path = new Path2D();
  path.arc(...center, radius, convertToRadians(startDegrees), convertToRadians(endDegrees));
  return createPath(path, style);
}

export function createRectangle(box: Box, style: Style, cornerRadius = 0): Layer {
  const path = new Path2D();
  path.roundRect(...box, cornerRadius);
  return createPath(path, style);
}

export function createPolyline(points: Point[], style: Style): Layer {
  return createPath(
    `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`,
    style,
  );
}

/** Returns a closed quadratic B-spline with `points` as its control polygon. */
export function buildSmoothPath(points: Point[]): Path2D {
  const path = new Path2D();
  points.forEach((point, index) => {
    if (index === 0) {
      path.moveTo(...interpolatePoint(points.at(-1) ?? point, point, 0.5));
    }
    const next = points[(index + 1) % points.length] ?? point;
    path.quadraticCurveTo(...point, ...interpolatePoint(point, next, 0.5));
  });
  path.closePath();
  return path;
}

/** Returns an irregular outline close to the ellipse. Equal ellipses give equal outlines. */
export function buildIrregularPath({ center, radii }: Ellipse, variation = 0.2): Path2D {
  const points = mapRange(9, (index) => {
    const radius = 1.06 + variation * (getNoise(center[0] + center[1] + index) - 0.5);
    const [x, y] = getPolarPoint([0, 0], radius, index * 40);
    return offsetPoint(center, x * radii[0], y * radii[1]);
  });
  return buildSmoothPath(points);
}

export function createVerticalGradient(box: Box, topColor: string, bottomColor: string): Layer {
  const [, top, , height] = box;
  return (context) => {
    const gradient = context.createLinearGradient(0, top, 0, top + height);
    gradient.addColorStop(0, topColor);
    gradient.addColorStop(1, bottomColor);
    context.fillStyle = gradient;
    context.fillRect(...box);
  };
}
