import { createCanvas, loadImage, type Canvas } from '@napi-rs/canvas';

import type { CategoryTheme } from '../category-themes';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { animateFrames, fadeIn, fadeOut, FINAL_SECONDS } from '../drawing/timing';
import { STAGE, type Storyboard } from '../storyboard';
import { createCaption, createPanel, PANEL_WIDTH } from './caption';

export const FRAME_WIDTH = 1280;
export const FRAME_HEIGHT = 720;

/** A scene with its caption panel, as one layer that covers the whole frame. */
export interface ComposedScene {
  seconds: number;
  layer: Layer;
}

/** Draws `layers` once and returns a layer that copies the resulting bitmap. */
async function rasterizeStage(layers: Layer[], seconds: number): Promise<Layer> {
  const [, , width, height] = STAGE;
  const canvas = createCanvas(width, height);
  groupLayers(...layers)(canvas.getContext('2d'), seconds);
  const image = await loadImage(await canvas.encode('png'));
  return (context) => context.drawImage(image, 0, 0);
}

/** Each scene cross-fades from the last frame of the previous scene. */
export async function composeScenes(
  { scenes }: Storyboard,
  theme: CategoryTheme,
): Promise<ComposedScene[]> {
  const composedScenes: ComposedScene[] = [];
  let previousStage = groupLayers();
  for (const [index, scene] of scenes.entries()) {
    const stage = [await rasterizeStage(scene.background, FINAL_SECONDS), ...scene.animation];
    const caption = createCaption(scene, theme);
    const layer = groupLayers(
      transformLayers({ at: [PANEL_WIDTH, 0] }, ...stage, fadeOut(0, previousStage)),
      animateFrames((seconds) =>
        createPanel(theme, scenes.length, index + seconds / scene.seconds),
      ),
      // A paused player shows the first frame, so the first caption has no fade.
      index === 0 ? caption : fadeIn(0, caption),
    );
    composedScenes.push({ seconds: scene.seconds, layer });
    previousStage = await rasterizeStage(stage, scene.seconds);
  }
  return composedScenes;
}

export function drawFrame(canvas: Canvas, scene: ComposedScene, seconds: number): void {
  const context = canvas.getContext('2d');
  context.clearRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  scene.layer(context, seconds);
}
