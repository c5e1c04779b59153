import type { Point } from '../drawing/geometry';
import { groupLayers, type Layer } from '../drawing/layer';
import { BRASS, CORAL, DARK_PINE, SAGE } from '../drawing/palette';
import { createCircle, createPath, createRectangle } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, scaleIn } from '../drawing/timing';
import { animateShotPattern } from './balls';

interface Tally {
  start: number;
  interval: number;
  results: boolean[];
  top?: number;
}

export function createResultIcon(isSuccess: boolean): Layer {
  return groupLayers(
    createCircle([0, 0], 19, { fill: isSuccess ? BRASS : CORAL }),
    createPath(isSuccess ? 'M-8 1L-2 7L9 -6' : 'M-7 -7L7 7M7 -7L-7 7', {
      stroke: DARK_PINE,
      width: 4,
    }),
  );
}

/** A row of ticks and crosses with a running count of successes. */
export function animateTally({ start, interval, results, top = 24 }: Tally): Layer {
  const width = results.length * 46 + 190;
  const left = 400 - width / 2;
  const icons = results.map((isSuccess, index) => {
    const center: Point = [left + 40 + index * 46, top + 36];
    return groupLayers(
      createCircle(center, 17, { stroke: SAGE, width: 2, opacity: 0.6 }),
      scaleIn(start + index * interval, center, createResultIcon(isSuccess)),
    );
  });
  const count = animateFrames((seconds) => {
    const successes = results.filter(
      (isSuccess, index) => isSuccess && seconds >= start + index * interval,
    );
    return createText(`${successes.length} of ${results.length}`, [left + width - 26, top + 36], {
      align: 'right',
    });
  });
  return groupLayers(
    createRectangle([left, top, width, 72], { fill: DARK_PINE, opacity: 0.92 }, 36),
    ...icons,
    count,
  );
}

/** Plan view of a scored drill: the tally records each shot as it lands. */
export function animateScoredShots(
  from: Point,
  targets: Point[],
  isMiss: (target: Point) => boolean,
  aim?: Point,
): Layer {
  const interval = 5.5 / targets.length;
  return groupLayers(
    animateShotPattern({ start: 0.8, interval, from, targets, isMiss, aim }),
    animateTally({ start: 2.2, interval, results: targets.map((target) => !isMiss(target)) }),
  );
}
