import type { Point } from './geometry';
import { type Layer, transformLayers } from './layer';

/** A time after every animation has ended. Backgrounds and posters are drawn at this time. */
export const FINAL_SECONDS = 100;

const FADE_SECONDS = 0.35;

/** Returns the elapsed fraction of the interval, clamped to [0, 1]. */
export function getProgress(seconds: number, start: number, duration: number): number {
  return Math.min(1, Math.max(0, (seconds - start) / duration));
}

/** Constant deceleration, which is also how a putt slows. */
export function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 2;
}

export function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}

/** Builds a new layer for each frame. */
export function animateFrames(createLayer: (seconds: number) => Layer): Layer {
  return (context, seconds) => createLayer(seconds)(context, seconds);
}

/** Builds a new layer for each frame from eased progress: 0 before `start`, 1 after `duration`. */
export function animateProgress(
  start: number,
  duration: number,
  createLayer: (progress: number) => Layer,
): Layer {
  return animateFrames((seconds) => createLayer(easeInOut(getProgress(seconds, start, duration))));
}

export function fadeIn(start: number, ...layers: Layer[]): Layer {
  return animateProgress(start, FADE_SECONDS, (opacity) => transformLayers({ opacity }, ...layers));
}

export function fadeOut(start: number, ...layers: Layer[]): Layer {
  return animateProgress(start, FADE_SECONDS, (progress) =>
    transformLayers({ opacity: 1 - progress }, ...layers),
  );
}

/** Scales `layers` from 0 to 1, with their origin at `at`. */
export function scaleIn(start: number, at: Point, ...layers: Layer[]): Layer {
  return animateProgress(start, FADE_SECONDS, (scale) => transformLayers({ at, scale }, ...layers));
}
