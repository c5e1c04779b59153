import { offsetPoint, type Point } from '../drawing/geometry';
import { groupLayers, transformLayers } from '../drawing/layer';
import { CORAL, DARK_PINE, FRINGE, MINT, PAPER } from '../drawing/palette';
import { createEllipse, createPath } from '../drawing/shapes';
import { fadeOut, scaleIn } from '../drawing/timing';
import {
  animateDashedLine,
  animateMeasure,
  animatePulse,
  animateZone,
  showLabel,
} from '../layers/annotations';
import { createBall, createDimpledBall, type Putt } from '../layers/balls';
import { animatePutts } from '../layers/clubs';
import { createContours, createPuttingGreen, createTurf } from '../layers/course-plan';
import { createTeePeg } from '../layers/equipment';
import { createCup, showMarker } from '../layers/markers';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const BALL: Point = [170, 400];
const CUP: Point = [700, 400];
const BALL_RADIUS = 20;
const LEFT_TEE: Point = [370, 356];
const RIGHT_TEE: Point = [370, 444];

function buildCleanPutt(start: number): Putt {
  return { start, from: BALL, to: CUP, radius: BALL_RADIUS, duration: 1.5, isHoled: true };
}

/** A putt that stops against the inner side of `tee`. */
function buildBlockedPutt(start: number, tee: Point): Putt {
  const to = offsetPoint(tee, -22, 20 * Math.sign(BALL[1] - tee[1]));
  return {
    start,
    end: start + 1,
    from: BALL,
    to,
    radius: BALL_RADIUS,
    duration: 0.4,
    color: CORAL,
  };
}

const GREEN = groupLayers(
  createTurf(),
  createContours([640, 60], 12, PAPER, 0.08),
  createCup(CUP, 44),
);
const GATE = groupLayers(showMarker(2.6, LEFT_TEE, 10), showMarker(3.1, RIGHT_TEE, 10));
const RESULTS = [true, true, false, true, true];

export const theGateDrill: Storyboard = {
  id: 'the-gate-drill',
  poster: [
    createPath('M270 130Q340 60 410 130L520 490Q535 560 340 560T160 490Z', { fill: FRINGE }),
    createEllipse(
      { center: [340, 130], radii: [52, 22] },
      { fill: DARK_PINE, stroke: MINT, width: 4 },
    ),
    createPath('M340 400V170', { stroke: PAPER, width: 5, dash: [6, 16] }),
    transformLayers({ at: [250, 310], scale: 1.4 }, createTeePeg()),
    transformLayers({ at: [430, 310], scale: 1.4 }, createTeePeg()),
    createDimpledBall([340, 450], 60),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'Start line',
      title: 'The ball obeys the face',
      body: 'From six feet, a face two degrees off is enough to miss the hole.',
      background: [GREEN],
      animation: [
        animateDashedLine({ start: 0.2, from: BALL, to: CUP }),
        animatePutts([
          { start: 1.6, from: BALL, to: [760, 478], radius: BALL_RADIUS, color: CORAL },
          buildCleanPutt(5),
        ]),
        showLabel(3, 'Face open', [560, 520], CORAL),
        showLabel(6, 'Face square', [480, 345]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step one',
      title: 'Build the gate',
      body: 'Two tees, a foot ahead, with a finger of daylight each side of the ball.',
      background: [GREEN],
      animation: [
        fadeOut(5.4, createBall(BALL, BALL_RADIUS)),
        animateMeasure({ start: 0.6, from: [170, 520], to: [370, 520] }),
        showLabel(1.2, '12 inches', [270, 565]),
        fadeOut(4.4, scaleIn(1.9, [370, 400], createBall([0, 0], BALL_RADIUS))),
        GATE,
        showLabel(3.4, 'Ball + two fingers', [420, 295]),
        animatePutts([buildCleanPutt(5.9)]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step two',
      title: 'Let the tees tell you',
      body: 'The tee that you clip is the way your face was pointing at impact.',
      background: [GREEN, GATE],
      animation: [
        animatePutts([
          { ...buildBlockedPutt(1.2, LEFT_TEE), end: 3.2 },
          { ...buildBlockedPutt(4, RIGHT_TEE), end: 6 },
          buildCleanPutt(6.8),
        ]),
        fadeOut(2.8, animatePulse(1.55, LEFT_TEE, CORAL)),
        showLabel(2, 'Face left', [390, 285], CORAL),
        fadeOut(5.6, animatePulse(4.35, RIGHT_TEE, CORAL)),
        showLabel(4.8, 'Face right', [390, 515], CORAL),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step three',
      title: 'Add a gate for the putter',
      body: 'Tees at the heel and toe train a centred strike, so the face stays square.',
      background: [GREEN, GATE],
      animation: [
        showMarker(0.6, [150, 328], 10),
        showLabel(0.6, 'Heel', [255, 300]),
        showMarker(1.2, [150, 472], 10),
        showLabel(1.2, 'Toe', [245, 500]),
        animatePutts([2.6, 4.3, 6].map(buildCleanPutt)),
      ],
    },
    {
      seconds: 9,
      kicker: 'Your target',
      title: 'Count the clean ones',
      body: 'Putt in sets of ten. At nine out of ten, narrow the gate.',
      background: [GREEN, GATE],
      animation: [
        animatePutts(
          RESULTS.map((isClean, index) =>
            isClean
              ? buildCleanPutt(1.1 + index * 1.5)
              : buildBlockedPutt(1.1 + index * 1.5, RIGHT_TEE),
          ),
        ),
        animateTally({ start: 1.6, interval: 1.5, results: RESULTS }),
      ],
    },
    {
      seconds: 8,
      kicker: 'On the course',
      title: 'Roll it over a spot',
      body: 'Find a mark a foot along your line. Every putt starts straight.',
      background: [createPuttingGreen([330, 140]), createCup([620, 300])],
      animation: [
        animateZone(0.8, { center: [222, 445], radii: [24, 24] }),
        showLabel(1.2, 'Your spot', [345, 470]),
        animatePutts([
          {
            start: 3.2,
            from: [160, 510],
            to: [620, 300],
            bend: -130,
            duration: 2.8,
            isHoled: true,
          },
        ]),
        animatePulse(5.9, [620, 300]),
      ],
    },
  ],
};
