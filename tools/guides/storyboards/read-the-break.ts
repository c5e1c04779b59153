import {
  convertToRadians,
  getPolarPoint,
  interpolatePoint,
  mapRange,
  offsetPoint,
  type Point,
} from '../drawing/geometry';
import { groupLayers, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, DARK_PINE, PAPER, SAGE, SKY } from '../drawing/palette';
import { createCircle, createEllipse, createPath, createVerticalGradient } from '../drawing/shapes';
import { animateFrames, animateProgress, fadeOut, scaleIn } from '../drawing/timing';
import { animateDashedLine, animatePulse, showLabel } from '../layers/annotations';
import { createBall, type Putt } from '../layers/balls';
import { animatePutts } from '../layers/clubs';
import { createContours, createTurf } from '../layers/course-plan';
import { createCup, showMarker } from '../layers/markers';
import { STAGE, type Storyboard } from '../storyboard';

const CUP: Point = [400, 360];
const SIDE_BALL: Point = [110, 450];
const SIDE_CUP: Point = [650, 450];
const AIM_POINT: Point = [650, 200];

/** The green falls towards the bottom of the stage. */
function buildPutt(degrees: number, start: number): Putt {
  const bend = 85 * Math.cos(convertToRadians(degrees));
  return { start, from: getPolarPoint(CUP, 265, degrees), to: CUP, bend, isHoled: true };
}

const SLOPE = groupLayers(
  createTurf(),
  createContours([380, -220], 17),
  createVerticalGradient(STAGE, `${PAPER}14`, `${DARK_PINE}88`),
);
const SLOPE_ARROWS = animateFrames((seconds) =>
  groupLayers(
    ...mapRange(30, (index) => {
      const y = ((Math.floor(index / 6) * 160 + (index % 2) * 80 + seconds * 36) % 800) - 40;
      return createPath(`M${55 + (index % 6) * 134} ${y}l10 10l10 -10`, {
        stroke: SKY,
        opacity: 0.35,
      });
    }),
  ),
);
const FALL_LINE = groupLayers(
  animateDashedLine({ start: 5, from: [400, 40], to: [400, 690] }),
  showLabel(5.6, 'Fall line', [485, 60]),
);

export const readTheBreak: Storyboard = {
  id: 'read-the-break',
  poster: [
    ...mapRange(8, (index) =>
      createPath(`M0 ${70 + index * 62}q170 -70 330 -10t330 -50`, {
        stroke: PAPER,
        width: 2,
        opacity: 0.18,
      }),
    ),
    createPath('M110 470L400 130', { stroke: BRASS, width: 5, dash: [8, 16] }),
    createCircle([400, 130], 11, { fill: BRASS }),
    createPath('M110 470Q350 190 520 370', { stroke: PAPER, width: 8 }),
    createCup([525, 376], 34),
    createBall([110, 470], 24),
  ],
  scenes: [
    {
      seconds: 7,
      kicker: 'Green reading',
      title: 'Which way is downhill?',
      body: 'Aim straight across a slope and the ball slides away below the hole.',
      background: [SLOPE, createCup(SIDE_CUP, 22)],
      animation: [
        SLOPE_ARROWS,
        showLabel(0.3, 'High', [400, 60], SKY),
        showLabel(0.3, 'Low', [400, 670], SKY),
        animateDashedLine({ start: 0.8, from: SIDE_BALL, to: SIDE_CUP }),
        animatePutts([
          { start: 2.6, from: SIDE_BALL, to: [640, 610], bend: -100, duration: 3, color: CORAL },
        ]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step one',
      title: 'Find the fall line',
      body: 'Circle the hole. Where down turns into up, the putt is straight.',
      background: [SLOPE, createCup(CUP, 22)],
      animation: [
        SLOPE_ARROWS,
        ...mapRange(16, (index) =>
          fadeOut(
            2.6 + index * 0.28,
            scaleIn(
              0.4 + index * 0.28,
              getPolarPoint(CUP, index % 2 === 0 ? 185 : 215, index * 15 - 20),
              transformLayers(
                { degrees: index * 15 - 20 },
                createEllipse({ center: [0, 0], radii: [9, 19] }, { fill: PAPER, opacity: 0.75 }),
              ),
            ),
          ),
        ),
        showLabel(1, 'Down', [690, 440], SKY),
        showLabel(3.4, 'Up', [125, 440], SKY),
        FALL_LINE,
        animatePutts([buildPutt(90, 6.6)]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step two',
      title: 'Now every putt has a side',
      body: 'The more directly you putt across the slope, the more it breaks.',
      background: [SLOPE, FALL_LINE, createCup(CUP, 22)],
      animation: [
        SLOPE_ARROWS,
        animatePutts(
          [65, 35, 0, 115, 145, 180].map((degrees, index) => buildPutt(degrees, 1 + index * 1.15)),
        ),
        showLabel(3.6, 'Right to left', [630, 250], PAPER),
        showLabel(7, 'Left to right', [240, 190], PAPER),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Pace picks the line',
      body: 'A firm putt breaks less, a dying putt more. Read for a foot past the cup.',
      background: [SLOPE, createCup(SIDE_CUP, 22)],
      animation: [
        SLOPE_ARROWS,
        animatePutts([
          { start: 1, from: SIDE_BALL, to: SIDE_CUP, bend: -50, duration: 1.1, isHoled: true },
          { start: 3, from: SIDE_BALL, to: SIDE_CUP, bend: -300, duration: 2.6, isHoled: true },
          { start: 6.2, from: SIDE_BALL, to: SIDE_CUP, bend: -150, color: BRASS, isHoled: true },
        ]),
        showLabel(2, 'Firm', [400, 465], PAPER),
        showLabel(5, 'Dying', [410, 262], PAPER),
        showLabel(7.4, 'A foot past', [405, 348]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step four',
      title: 'Start it above the curve',
      body: 'The ball falls from the first inch. Putt straight at a spot and let it turn.',
      background: [SLOPE, createCup(SIDE_CUP, 22)],
      animation: [
        SLOPE_ARROWS,
        animateDashedLine({ start: 0.5, from: SIDE_BALL, to: SIDE_CUP, bend: -150, color: SAGE }),
        showLabel(1.4, 'Top of the curve', [400, 450], PAPER),
        animateDashedLine({ start: 2.4, from: SIDE_BALL, to: AIM_POINT }),
        showMarker(3.2, AIM_POINT),
        animatePulse(3.2, AIM_POINT),
        showLabel(3.3, 'Aim here', [650, 130]),
        animatePutts([
          { start: 5, from: SIDE_BALL, to: SIDE_CUP, bend: -150, duration: 2.2, isHoled: true },
        ]),
      ],
    },
    {
      seconds: 10,
      kicker: 'The drill',
      title: 'Call it with a tee',
      body: 'Mark your read, then test it. Missed low? Move the tee up. Try eight spots.',
      background: [SLOPE, createCup(SIDE_CUP, 22)],
      animation: [
        SLOPE_ARROWS,
        animateProgress(4.4, 1.2, (progress) => {
          const tee = interpolatePoint([650, 330], AIM_POINT, progress);
          return groupLayers(
            animateDashedLine({ start: 0.3, from: SIDE_BALL, to: tee }),
            showMarker(0.8, tee),
            showLabel(0.8, 'Your read', offsetPoint(tee, 0, -46)),
          );
        }),
        animatePutts([
          { start: 2, from: SIDE_BALL, to: [660, 545], bend: -135, duration: 2.2, color: CORAL },
          { start: 6.8, from: SIDE_BALL, to: SIDE_CUP, bend: -150, duration: 2.2, isHoled: true },
        ]),
        showLabel(4, 'Too low', [660, 592], CORAL),
        animatePulse(8.9, SIDE_CUP),
      ],
    },
  ],
};
