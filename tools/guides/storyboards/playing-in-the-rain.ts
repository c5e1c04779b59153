import { Path2D } from '@napi-rs/canvas';

import { type Ellipse, offsetPoint, type Point, scatterPoints } from '../drawing/geometry';
import { clipLayers, transformLayers } from '../drawing/layer';
import {
  BRASS,
  CORAL,
  DARK_RUST,
  PAPER,
  PINE,
  RUST,
  SAND,
  SKY,
  STEEL,
  WATER,
} from '../drawing/palette';
import { buildIrregularPath, createArc, createPath, createRectangle } from '../drawing/shapes';
import { animateFrames, animateProgress, fadeIn, fadeOut, scaleIn } from '../drawing/timing';
import {
  animateArrow,
  animateDashedLine,
  animateMeasure,
  animatePulse,
  showLabel,
} from '../layers/annotations';
import { animateSpray, createBall, createDimpledBall } from '../layers/balls';
import { animatePutts, createShoes } from '../layers/clubs';
import { createPuttingGreen, createTurf } from '../layers/course-plan';
import { createGlove, createTowel, createUmbrella } from '../layers/equipment';
import { animateSwings } from '../layers/golfer';
import {
  BALL_Y,
  createGreenProfile,
  createLandscape,
  createTreeProfile,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag, createCup, showMarker } from '../layers/markers';
import { createResultIcon } from '../layers/tally';
import { animateRain } from '../layers/weather';
import type { Storyboard } from '../storyboard';

const PUDDLE: Ellipse = { center: [290, 350], radii: [150, 100] };
const RELIEF_POINT: Point = [320, 492];
const CUP: Point = [620, 330];

const RAIN = animateRain();
const UMBRELLA_AT: Point = [400, 250];
/** The stage minus the area that the umbrella shelters. */
const UNSHELTERED_AREA = 'M0 0H800V720H570L688 250H112L0 700Z';

export const playingInTheRain: Storyboard = {
  id: 'playing-in-the-rain',
  poster: [
    ...scatterPoints({ center: [320, 270], radii: [420, 330] }, 70).map(([x, y]) =>
      createPath(`M${x} ${y}l-8 32`, { stroke: SKY, width: 4, opacity: 0.45 }),
    ),
    createPath('M130 290H570L520 560H70Z', { fill: RUST }),
    createPath('M0 520Q320 490 640 520V800H0Z', { fill: DARK_RUST }),
    transformLayers({ at: [350, 280], scale: 1.15, degrees: 8 }, createUmbrella()),
    createDimpledBall([410, 478], 34),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'First job',
      title: 'Keep the grips dry',
      body: 'Hang a towel and a spare glove from the spokes. Dry each club after use.',
      background: [createLandscape('storm')],
      animation: [
        clipLayers(new Path2D(UNSHELTERED_AREA), RAIN),
        ...[createTowel(), createGlove()].map((item, index) =>
          scaleIn(
            1.2 + index * 1.8,
            [270 + index * 260, 225],
            animateFrames((seconds) =>
              transformLayers(
                { degrees: 5 * Math.sin(seconds * 2 + index) },
                createPath('M0 0V60', { stroke: STEEL }),
                transformLayers({ at: [0, 125], scale: 1.4 }, item),
              ),
            ),
          ),
        ),
        transformLayers({ at: UMBRELLA_AT, scale: 1.6 }, createUmbrella()),
        showLabel(1.6, 'Dry towel', [260, 480], PAPER),
        showLabel(3.4, 'Spare glove', [535, 480], PAPER),
      ],
    },
    {
      seconds: 10,
      kicker: 'A longer course',
      title: 'Take one more club',
      body: 'You lose some carry and most of the roll. Club up and swing three-quarters.',
      background: [createLandscape('storm'), createGreenProfile(580, 790)],
      animation: [
        RAIN,
        animateFlag([720, GROUND_Y], 120),
        animateSwings({ at: [135, GROUND_Y], scale: 0.65 }, [
          {
            start: 1.6,
            to: [500, BALL_Y],
            height: 320,
            color: CORAL,
            label: '7-iron',
            duration: 2.2,
          },
          {
            start: 5.8,
            backswing: 118,
            to: [685, BALL_Y],
            height: 270,
            roll: 6,
            color: BRASS,
            label: '6-iron',
            duration: 2.2,
          },
        ]),
        animateSpray(3.8, [495, GROUND_Y], SKY, 50),
        animateSpray(8, [680, GROUND_Y], SKY, 50),
      ],
    },
    {
      seconds: 9,
      kicker: 'On the green',
      title: 'Firmer, with less break',
      body: 'Your dry-day putt stays high and stops short. Make a longer stroke.',
      background: [createPuttingGreen([380, 120]), createCup(CUP)],
      animation: [
        RAIN,
        animatePutts([
          {
            start: 1.3,
            from: [140, 450],
            to: [490, 262],
            bend: -75,
            duration: 2.2,
            color: CORAL,
            label: 'Dry read',
          },
          { start: 5, from: [140, 450], to: CUP, bend: -60, duration: 2, isHoled: true },
        ]),
        showLabel(6.4, 'Wet read', [420, 420]),
        animatePulse(6.9, CUP),
      ],
    },
    {
      seconds: 11,
      kicker: 'Temporary water',
      title: 'A puddle is a free drop',
      body: 'Find the nearest spot clear for ball and feet, no nearer the hole. Drop within a club-length.',
      background: [
        createTurf(),
        createPath(buildIrregularPath(PUDDLE, 0.3), {
          fill: WATER,
          stroke: SKY,
          width: 2,
          opacity: 0.85,
        }),
      ],
      animation: [
        animatePulse(0, [230, 330], SKY),
        animatePulse(0.6, [300, 300], SKY),
        animateArrow({ start: 0.3, from: [400, 190], to: [400, 90], color: PAPER }),
        showLabel(0.5, 'To the hole', [400, 50], PAPER),
        fadeOut(6.4, createBall([320, 410], 13)),
        animateDashedLine({ start: 1.6, from: [320, 425], to: RELIEF_POINT }),
        showMarker(2.4, RELIEF_POINT),
        scaleIn(
          2.6,
          offsetPoint(RELIEF_POINT, -120, 15),
          transformLayers({ degrees: -90, scale: 0.55 }, createShoes(110)),
        ),
        showLabel(2.8, 'Nearest relief', [510, 452]),
        fadeIn(
          4.4,
          animateProgress(4.4, 1.2, (progress) =>
            createArc(RELIEF_POINT, 150 * progress, [0, 180], { fill: BRASS, opacity: 0.28 }),
          ),
        ),
        animateMeasure({ start: 4.6, from: RELIEF_POINT, to: offsetPoint(RELIEF_POINT, 150, 0) }),
        showLabel(5.4, 'One club-length', [625, 570]),
        fadeIn(
          7,
          animateProgress(7.4, 0.6, (progress) =>
            createBall(offsetPoint(RELIEF_POINT, 45, 70), 28 - 15 * progress),
          ),
        ),
        animatePulse(8, offsetPoint(RELIEF_POINT, 45, 70)),
      ],
    },
    {
      seconds: 8,
      kicker: 'Soft ground',
      title: 'Grip down, ball first',
      body: 'Wet turf grabs a heavy strike. Stay in balance and clip it cleanly.',
      background: [createLandscape('storm')],
      animation: [
        animateSwings(
          { at: [300, GROUND_Y], scale: 1.25 },
          [1.8, 5.4].map((start) => ({
            start,
            backswing: 115,
            to: [1400, BALL_Y],
            height: 360,
            duration: 2.2,
          })),
        ),
        animateSpray(1.85, [325, GROUND_Y], SKY),
        animateSpray(5.45, [325, GROUND_Y], SKY),
        RAIN,
      ],
    },
    {
      seconds: 8,
      kicker: 'Above all',
      title: 'Thunder means stop',
      body: 'Go to a building or a hard-topped car. Never shelter under a tree.',
      background: [
        createLandscape('storm'),
        createTreeProfile([170, GROUND_Y], 0.8),
        createRectangle([490, 420, 240, 140], { fill: SAND }),
        createPath('M465 422L610 320L755 422Z', { fill: RUST }),
        createRectangle([585, 475, 50, 85], { fill: PINE }),
        createRectangle([515, 460, 46, 46], { fill: BRASS, stroke: RUST }),
        createRectangle([660, 460, 46, 46], { fill: BRASS, stroke: RUST }),
      ],
      animation: [
        RAIN,
        scaleIn(
          0.8,
          [270, 20],
          createPath('M0 0L-62 112H-22L-70 215L34 82H-8L44 0Z', { fill: BRASS }),
        ),
        scaleIn(2.2, [170, 635], transformLayers({ scale: 1.7 }, createResultIcon(false))),
        animateArrow({ start: 3.4, from: [250, 635], to: [535, 635] }),
        scaleIn(4.4, [610, 635], transformLayers({ scale: 1.7 }, createResultIcon(true))),
      ],
    },
  ],
};
