import {
  type Ellipse,
  getPolarPoint,
  interpolatePoint,
  isInsideEllipse,
  mapRange,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, PAPER, SKY, TURF } from '../drawing/palette';
import { createCircle, createEllipse, createPath } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, fadeIn, getProgress, scaleIn } from '../drawing/timing';
import { animateArrow, animateZone, showLabel } from '../layers/annotations';
import { createBall, type Putt } from '../layers/balls';
import { animatePutts } from '../layers/clubs';
import { createPuttingGreen } from '../layers/course-plan';
import { animatePuttingStrokes } from '../layers/golfer';
import {
  BALL_Y,
  createGreenProfile,
  createGround,
  createLandscape,
  createSky,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag, createCup } from '../layers/markers';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const BALL: Point = [130, 540];
const CUP: Point = [590, 240];
const TARGET: Ellipse = { center: CUP, radii: [58, 58] };

const GREEN = groupLayers(createPuttingGreen([270, 170]), createCup(CUP, 14));
const TARGET_ZONE = animateZone(0.4, TARGET);
const GAME_PUTTS: Putt[] = [
  { start: 1.2, from: [560, 520], to: [612, 262], bend: -40, radius: 9 },
  { start: 3.2, from: [190, 250], to: [690, 290], bend: -50, radius: 9, color: CORAL },
  { start: 5.2, from: BALL, to: [562, 228], bend: -110, radius: 9 },
];

/** Side view: the y coordinate of a green that rises to the right. */
function getSurfaceY(x: number): number {
  return 570 - x * 0.1;
}

export const lagItClose: Storyboard = {
  id: 'lag-it-close',
  poster: [
    ...[290, 220, 150].map((radius) =>
      createCircle([440, 220], radius, { fill: TURF, opacity: 0.24 }),
    ),
    createCircle([440, 220], 92, { stroke: BRASS, width: 6, dash: [10, 16] }),
    createCup([440, 220], 22),
    createPath('M70 540Q150 250 392 246', { stroke: PAPER, width: 6, opacity: 0.7 }),
    createBall([392, 246], 17),
    animateFlag([440, 222], 160),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'Long putts',
      title: 'Aim for a tap-in',
      body: 'From 40 feet, picture a three-foot circle. Anywhere inside is a win.',
      background: [GREEN],
      animation: [
        TARGET_ZONE,
        showLabel(0.8, '3 ft', [590, 150]),
        animatePutts(
          scatterPoints(TARGET, 3).map((to, index) => ({
            start: 1.6 + index * 1.6,
            from: BALL,
            to,
            bend: -100,
            duration: 2.6,
            radius: 9,
          })),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step one',
      title: 'Pace it out',
      body: 'Walk beside your line and count. A long pace is about three feet.',
      background: [GREEN, createBall(BALL, 9)],
      animation: [
        animateFlag(CUP, 110),
        ...mapRange(13, (index) =>
          scaleIn(
            0.6 + index * 0.42,
            getPolarPoint(
              interpolatePoint(BALL, CUP, (index + 1) / 13),
              index % 2 === 0 ? 46 : 70,
              57,
            ),
            transformLayers(
              { degrees: -33 },
              createEllipse({ center: [0, 0], radii: [15, 7] }, { fill: PAPER, opacity: 0.7 }),
            ),
          ),
        ),
        fadeIn(
          1,
          animateFrames((seconds) =>
            createText(
              `${Math.max(2, Math.ceil(13 * getProgress(seconds, 0.6, 5.46)))} paces`,
              [310, 260],
              { size: 60 },
            ),
          ),
        ),
        showLabel(6.2, 'About 40 ft', [480, 510]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step two',
      title: 'Look from the side',
      body: 'Uphill, putt to an imaginary cup beyond the real one. Downhill, short of it.',
      background: [createSky('day'), createGround(`M0 ${getSurfaceY(0)}L800 ${getSurfaceY(800)}`)],
      animation: [
        animateFlag([560, getSurfaceY(560)], 340),
        fadeIn(1.8, transformLayers({ opacity: 0.4 }, animateFlag([690, getSurfaceY(690)], 340))),
        animateArrow({ start: 1, from: [560, 560], to: [690, 547] }),
        showLabel(2, 'Putt to here', [660, 610]),
        animatePuttingStrokes({ at: [120, getSurfaceY(120)], scale: 1.1, degrees: -4 }, [
          { start: 4.4, backswing: 24, to: [538, getSurfaceY(538) - 9], duration: 3 },
        ]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Die it in from the high side',
      body: 'A low putt turns away as it slows. A high one turns towards the hole.',
      background: [GREEN],
      animation: [
        TARGET_ZONE,
        animateArrow({ start: 0.4, from: [260, 165], to: [305, 230], color: SKY }),
        showLabel(0.4, 'Slope', [300, 130], SKY),
        animatePutts([
          {
            start: 1.6,
            from: BALL,
            to: [625, 400],
            bend: -95,
            duration: 2.6,
            radius: 9,
            color: CORAL,
          },
          { start: 5.2, from: BALL, to: [562, 232], bend: -125, duration: 2.8, radius: 9 },
        ]),
        showLabel(4, 'Low', [610, 445], CORAL),
        showLabel(7.6, 'High', [470, 195]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The stroke',
      title: 'Let it swing',
      body: 'A short jab is a guess. Stand tall and give it a long, unhurried stroke.',
      background: [createLandscape('day'), createGreenProfile(-10, 810)],
      animation: [
        animateFlag([690, GROUND_Y], 340),
        animatePuttingStrokes({ at: [160, GROUND_Y], scale: 1.3 }, [
          {
            start: 1.4,
            backswing: 6,
            finish: 4,
            to: [450, BALL_Y],
            duration: 1.4,
            color: CORAL,
            label: 'Jab',
          },
          { start: 4.4, backswing: 27, to: [668, BALL_Y], duration: 2.6 },
        ]),
        showLabel(6.8, 'Tap-in', [670, 615]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The game',
      title: 'Nine putts, none alike',
      body: 'Mix 20, 30 and 40 feet. Score one for each in the circle. Seven is very good.',
      background: [GREEN],
      animation: [
        TARGET_ZONE,
        animatePutts(GAME_PUTTS),
        showLabel(1, '20 ft', [560, 570]),
        showLabel(3, '30 ft', [190, 305]),
        showLabel(5, '40 ft', [190, 595]),
        animateTally({
          start: 3,
          interval: 2,
          results: GAME_PUTTS.map((putt) => isInsideEllipse(putt.to, TARGET)),
        }),
      ],
    },
  ],
};
