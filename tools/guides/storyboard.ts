import type { Box, Point } from './drawing/geometry';
import type { Layer } from './drawing/layer';

/** The area right of the caption panel. Scene coordinates are relative to it. */
export const STAGE: Box = [0, 0, 800, 720];
export const STAGE_CENTER: Point = [400, 360];

export interface Scene {
  seconds: number;
  kicker: string;
  title: string;
  body: string;
  /** Drawn once per scene, with every animation at its end state. */
  background: Layer[];
  /** Drawn for every frame, in order. */
  animation: Layer[];
}

export interface Storyboard {
  /** The guide's ID in catalogue.json. */
  id: string;
  /** Artwork for a 640×800 canvas. A badge covers the top left 250×130, and y > 576 is one color. */
  poster: Layer[];
  scenes: Scene[];
}

export function getDurationSeconds({ scenes }: Storyboard): number {
  return scenes.reduce((total, scene) => total + scene.seconds, 0);
}
