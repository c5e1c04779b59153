import { convertToRadians, getPolarPoint, mapRange, type Point } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, FRINGE, INK, PAPER, SKY, STEEL } from '../drawing/palette';
import { createCircle, createPath } from '../drawing/shapes';
import { animateFrames, animateProgress, fadeOut, getProgress } from '../drawing/timing';
import { animateArrow, animatePulse, showLabel } from '../layers/annotations';
import { animateRoll, createBall, type Putt } from '../layers/balls';
import { animatePutts } from '../layers/clubs';
import { createContours, createTurf } from '../layers/course-plan';
import { createCup, showMarker } from '../layers/markers';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const CUP: Point = [400, 385];
const RADIUS = 205;
const POSITION_COUNT = 8;

/** Index 0 is six o'clock. The green falls towards the bottom of the stage. */
function buildPutt(index: number, start: number, radius = RADIUS): Putt {
  const degrees = 90 + index * 45;
  const bend = 34 * Math.cos(convertToRadians(degrees));
  return {
    start,
    from: getPolarPoint(CUP, radius, degrees),
    to: CUP,
    bend,
    duration: 1.1,
    isHoled: true,
  };
}

/** Plays `putts` in order. Positions that have no putt keep their ball. */
function animatePuttSequence(putts: Putt[]): Layer {
  const unplayedBalls = mapRange(POSITION_COUNT, (index) =>
    fadeOut((putts[index]?.start ?? Infinity) - 0.5, createBall(buildPutt(index, 0).from)),
  );
  return groupLayers(...unplayedBalls, animatePutts(putts));
}

function animateTees(radius: number): Layer {
  return groupLayers(
    ...mapRange(POSITION_COUNT, (index) =>
      showMarker(1 + index * 0.65, getPolarPoint(CUP, radius, 99 + index * 45), 7),
    ),
  );
}

const GREEN = groupLayers(
  createTurf(),
  createContours([400, -160], 16),
  createCircle(CUP, RADIUS, { fill: PAPER, opacity: 0.05 }),
  createCup(CUP, 27),
);
const TEES = animateTees(RADIUS);
const POSTER_CUP: Point = [340, 325];

export const aroundTheClock: Storyboard = {
  id: 'around-the-clock',
  poster: [
    createCircle(POSTER_CUP, 180, { fill: FRINGE }),
    ...mapRange(POSITION_COUNT, (index) =>
      animateRoll({
        start: 0,
        from: POSTER_CUP,
        to: getPolarPoint(POSTER_CUP, 180, index * 45),
        bend: 26,
        radius: 20,
        color: index === 7 ? BRASS : PAPER,
      }),
    ),
    createCup(POSTER_CUP, 36),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'Short putts',
      title: 'Around the clock',
      body: 'On a gentle slope, set eight tees a putter’s length from the cup.',
      background: [GREEN],
      animation: [
        TEES,
        animateFrames((seconds) =>
          transformLayers(
            { at: CUP, degrees: 99 + 315 * getProgress(seconds, 1, 4.55) },
            createPath('M34 0H150M34 0V24', { stroke: STEEL, width: 7 }),
            createPath('M140 0H188', { stroke: INK, width: 12 }),
          ),
        ),
        showLabel(5.8, '3 ft', [520, 430]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The read',
      title: 'Every putt is different',
      body: 'Straight from above and below. From the sides, aim inside the high edge.',
      background: [GREEN, TEES],
      animation: [
        animateArrow({ start: 0.3, from: [95, 95], to: [95, 210], color: SKY }),
        showLabel(0.3, 'Slope', [95, 60], SKY),
        animatePutts(mapRange(4, (index) => buildPutt(index * 2, 1.4 + index * 1.8))),
        showLabel(1.4, 'Uphill', [400, 655]),
        showLabel(3.2, 'Breaks right', [150, 450]),
        showLabel(5, 'Downhill', [400, 110]),
        showLabel(6.8, 'Breaks left', [670, 325]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The pace',
      title: 'Roll it a foot past',
      body: 'Too soft and it wanders. Too firm and it lips out. Find the pace between.',
      background: [createTurf(), ...[180, 380, 580].map((y) => createCup([520, y], 27))],
      animation: [
        animatePutts([
          { start: 1, from: [130, 180], to: [478, 212], bend: -28, color: CORAL },
          { start: 3.4, from: [130, 380], to: [745, 338], bend: 8, duration: 1.2, color: CORAL },
          { start: 5.8, from: [130, 580], to: [520, 580], bend: -22, duration: 1.2, isHoled: true },
        ]),
        showLabel(2.4, 'Too soft', [320, 125], CORAL),
        showLabel(4.4, 'Too firm', [320, 320], CORAL),
        showLabel(7, 'Just right', [320, 520]),
        animatePulse(7, [520, 580]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The rule',
      title: 'Miss one and start again',
      body: 'Begin with the uphill putt and work clockwise. A lip-out is a miss.',
      background: [GREEN, TEES],
      animation: [
        animatePuttSequence([
          ...mapRange(3, (index) => buildPutt(index, 1.2 + index * 1.4)),
          { ...buildPutt(3, 5.4), to: [385, 455], isHoled: false, color: CORAL },
        ]),
        animateTally({ start: 2.3, interval: 1.4, results: [true, true, true, false] }),
      ],
    },
    {
      seconds: 11,
      kicker: 'The pressure',
      title: 'Hole all eight in a row',
      body: 'The last one will feel different. Breathe out and keep the same routine.',
      background: [GREEN, TEES],
      animation: [
        animatePuttSequence(mapRange(POSITION_COUNT, (index) => buildPutt(index, 1 + index * 1.1))),
        animateTally({ start: 2.1, interval: 1.1, results: mapRange(POSITION_COUNT, () => true) }),
        animatePulse(9.8, CUP),
      ],
    },
    {
      seconds: 7,
      kicker: 'Next time',
      title: 'Step back to four feet',
      body: 'Log your longest run, and where on the clock each miss came from.',
      background: [GREEN],
      animation: [
        animateProgress(0.5, 1.5, (progress) =>
          groupLayers(
            ...mapRange(POSITION_COUNT, (index) =>
              createBall(getPolarPoint(CUP, RADIUS + 68 * progress, 99 + index * 45), 7, BRASS),
            ),
            createCircle(CUP, RADIUS + 68 * progress, { stroke: BRASS, dash: [4, 14] }),
          ),
        ),
        showLabel(2, '4 ft', [680, 170]),
        animatePutts(mapRange(3, (index) => buildPutt(index, 2.8 + index * 1.3, RADIUS + 68))),
      ],
    },
  ],
};
