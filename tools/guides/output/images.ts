import { writeFile } from 'node:fs/promises';

import { createCanvas, Path2D } from '@napi-rs/canvas';

import type { CategoryTheme } from '../category-themes';
import type { Point } from '../drawing/geometry';
import { clipLayers, groupLayers, transformLayers } from '../drawing/layer';
import { createRectangle } from '../drawing/shapes';
import { FINAL_SECONDS } from '../drawing/timing';
import type { Storyboard } from '../storyboard';
import { type ComposedScene, FRAME_HEIGHT, FRAME_WIDTH } from './frames';

const POSTER_WIDTH = 640;
const POSTER_HEIGHT = 800;
const POSTER_QUALITY = 90;

const SHEET_COLUMN_COUNT = 3;
const SHEET_SCALE = 0.4;

export async function writePoster(
  storyboard: Storyboard,
  { posterColor }: CategoryTheme,
  outputPath: string,
): Promise<void> {
  const canvas = createCanvas(POSTER_WIDTH, POSTER_HEIGHT);

  const poster = groupLayers(
    createRectangle([0, 0, POSTER_WIDTH, POSTER_HEIGHT], { fill: posterColor }),
    ...storyboard.poster,
  );
  poster(canvas.getContext('2d'), FINAL_SECONDS);
  await writeFile(outputPath, await canvas.encode('webp', POSTER_QUALITY));
}

/** Writes one PNG with the last frame of every scene. */
export async function writeContactSheet(
  scenes: ComposedScene[],
  outputPath: string,
): Promise<void> {
  const cellWidth = FRAME_WIDTH * SHEET_SCALE;
  const cellHeight = FRAME_HEIGHT * SHEET_SCALE;
  const rowCount = Math.ceil(scenes.length / SHEET_COLUMN_COUNT);
  const sheet = createCanvas(cellWidth * SHEET_COLUMN_COUNT, cellHeight * rowCount);
  const frameOutline = new Path2D(`M0 0H${FRAME_WIDTH}V${FRAME_HEIGHT}H0Z`);
  for (const [index, scene] of scenes.entries()) {
    const at: Point = [
      (index % SHEET_COLUMN_COUNT) * cellWidth,
      Math.floor(index / SHEET_COLUMN_COUNT) * cellHeight,
    ];
    const cell = transformLayers({ at, scale: SHEET_SCALE }, clipLayers(frameOutline, scene.layer));
    cell(sheet.getContext('2d'), scene.seconds);
  }
  await writeFile(outputPath, await sheet.encode('png'));
}
