import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';

import { createCanvas } from '@napi-rs/canvas';

import { type ComposedScene, drawFrame, FRAME_HEIGHT, FRAME_WIDTH } from './frames';

const FRAMES_PER_SECOND = 30;

const INPUT_OPTIONS = `-f rawvideo -pix_fmt rgba -s ${FRAME_WIDTH}x${FRAME_HEIGHT} -r ${FRAMES_PER_SECOND} -i -`;
// Players assume BT.709 for 720p, while ffmpeg converts with BT.601 unless told otherwise.
const COLOR_OPTIONS =
  '-vf scale=out_color_matrix=bt709 -pix_fmt yuv420p -colorspace bt709 -color_primaries bt709 -color_trc bt709';
const CODEC_OPTIONS =
  '-c:v libx264 -preset veryfast -crf 23 -g 240 -threads 1 -movflags +faststart';

function* generateFrames(scenes: ComposedScene[]): Generator<Buffer> {
  const canvas = createCanvas(FRAME_WIDTH, FRAME_HEIGHT);
  for (const scene of scenes) {
    for (let index = 0; index < scene.seconds * FRAMES_PER_SECOND; index += 1) {
      drawFrame(canvas, scene, index / FRAMES_PER_SECOND);
      yield canvas.data();
    }
  }
}

export async function writeVideo(scenes: ComposedScene[], outputPath: string): Promise<void> {
  const options = `-y -loglevel error ${INPUT_OPTIONS} ${COLOR_OPTIONS} ${CODEC_OPTIONS}`;
  const ffmpeg = spawn('ffmpeg', [...options.split(' '), outputPath], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  await Promise.all([once(ffmpeg, 'close'), pipeline(generateFrames(scenes), ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) {
    throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode} for ${outputPath}`);
  }
}
