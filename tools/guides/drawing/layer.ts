import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';

import { convertToRadians, type Point } from './geometry';

/** Draws one element as it appears `seconds` after the start of its scene. */
export type Layer = (context: SKRSContext2D, seconds: number) => void;

interface Transform {
  at?: Point;
  degrees?: number;
  scale?: number;
  opacity?: number;
}

export function groupLayers(...layers: Layer[]): Layer {
  return (context, seconds) => {
    for (const layer of layers) {
      layer(context, seconds);
    }
  };
}

/** Moves the origin of `layers` to `at`, then rotates and scales them about it. */
export function transformLayers(
  { at = [0, 0], degrees = 0, scale = 1, opacity = 1 }: Transform,
  ...layers: Layer[]
): Layer {
  return (context, seconds) => {
    if (opacity <= 0 || scale <= 0) {
      return;
    }
    context.save();
    context.translate(...at);
    context.rotate(convertToRadians(degrees));
    context.scale(scale, scale);
    context.globalAlpha *= opacity;
    groupLayers(...layers)(context, seconds);
    context.restore();
  };
}

export function clipLayers(path: Path2D, ...layers: Layer[]): Layer {
  return (context, seconds) => {
    context.save();
    context.clip(path);
    groupLayers(...layers)(context, seconds);
    context.restore();
  };
}

/** Reflects `layers` in the vertical line at `axisX`. */
export function mirrorLayers(axisX: number, ...layers: Layer[]): Layer {
  return (context, seconds) => {
    context.save();
    context.translate(2 * axisX, 0);
    context.scale(-1, 1);
    groupLayers(...layers)(context, seconds);
    context.restore();
  };
}
