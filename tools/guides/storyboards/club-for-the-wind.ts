import { Path2D } from '@napi-rs/canvas';

import { type Curve, type Point, sampleCurve } from '../drawing/geometry';
import { clipLayers, groupLayers, mirrorLayers } from '../drawing/layer';
import { BRASS, CORAL, DARK_PINE, FRINGE, NAVY, PAPER, SKY } from '../drawing/palette';
import { createEllipse, createPath, createPolyline } from '../drawing/shapes';
import { animateFrames, getProgress } from '../drawing/timing';
import { animateDashedLine, animatePulse, showLabel } from '../layers/annotations';
import { animateShot, createBall } from '../layers/balls';
import { animateBars } from '../layers/charts';
import { createHole } from '../layers/course-plan';
import { animateGolfer, animateSwings, type Golfer } from '../layers/golfer';
import {
  BALL_Y,
  createBackdrop,
  createGreenProfile,
  createLandscape,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import { animateWind } from '../layers/weather';
import type { Storyboard } from '../storyboard';

const GOLFER: Golfer = { at: [130, GROUND_Y], scale: 0.62 };
const SKY_AREA = new Path2D(`M0 0H800V${GROUND_Y}H0Z`);
const PLAN_BALL: Point = [420, 680];

const HOLE_PROFILE = groupLayers(createLandscape('dusk'), createGreenProfile(570, 790));
const HEADWIND = groupLayers(
  clipLayers(SKY_AREA, animateWind(180)),
  mirrorLayers(700, animateFlag([700, GROUND_Y], 120)),
);

export const clubForTheWind: Storyboard = {
  id: 'club-for-the-wind',
  poster: [
    createPath('M0 500Q300 440 640 490V800H0Z', { fill: FRINGE }),
    createPath('M40 230H250a38 38 0 1 0 -36 -50M90 295H330M30 360H260a34 34 0 1 1 -32 46', {
      stroke: SKY,
      width: 9,
    }),
    createPath('M436 130Q490 120 520 160T612 196Q550 232 500 226T408 246Z', { fill: BRASS }),
    createEllipse({ center: [385, 490], radii: [30, 9] }, { fill: DARK_PINE }),
    createPath('M385 490Q385 290 436 130', { stroke: PAPER, width: 9 }),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'Into the wind',
      title: 'Harder goes higher',
      body: 'More speed means more spin. The ball climbs, stalls and drops short.',
      background: [HOLE_PROFILE],
      animation: [
        HEADWIND,
        animateGolfer(GOLFER, [{ start: 1.8 }]),
        animateFrames((seconds) => {
          const curve: Curve = (progress) => [
            141 + 880 * progress - 530 * progress ** 2,
            BALL_Y - 450 * Math.sin(Math.PI * progress) ** 1.3,
          ];
          const progress = getProgress(seconds, 1.8, 3.6);
          return groupLayers(
            createPolyline(sampleCurve(curve, progress), { stroke: CORAL, width: 4 }),
            createBall(curve(progress), 9, CORAL),
          );
        }),
        showLabel(5.4, 'Hard 7-iron', [470, 605], CORAL),
      ],
    },
    {
      seconds: 9,
      kicker: 'A rule of thumb',
      title: 'It hurts more than it helps',
      body: 'Add 1% for each mph against you. Take off half that downwind.',
      background: [createBackdrop(NAVY)],
      animation: [
        animateBars('What 150 yards plays like', [
          { label: '20 against', value: 180, color: CORAL },
          { label: '10 against', value: 165, color: CORAL },
          { label: 'Calm', value: 150 },
          { label: '10 behind', value: 143, color: SKY },
          { label: '20 behind', value: 135, color: SKY },
        ]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The answer',
      title: 'More club, less swing',
      body: 'Grip down, move the ball back a touch and make a shorter swing.',
      background: [HOLE_PROFILE],
      animation: [
        HEADWIND,
        animateSwings(GOLFER, [
          {
            start: 1.6,
            backswing: 112,
            finish: 95,
            to: [660, BALL_Y],
            height: 185,
            roll: 16,
            color: BRASS,
          },
          {
            start: 4.8,
            backswing: 112,
            finish: 95,
            to: [630, BALL_Y],
            height: 155,
            roll: 18,
            color: BRASS,
          },
        ]),
        showLabel(2.6, 'Smooth 5-iron', [440, 320]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Downwind',
      title: 'Land it at the front',
      body: 'The flight is flatter and the ball runs on. Leave it room to stop.',
      background: [createLandscape('dusk'), createGreenProfile(520, 790)],
      animation: [
        clipLayers(SKY_AREA, animateWind(0)),
        animateFlag([700, GROUND_Y], 120),
        animatePulse(0.5, [540, BALL_Y]),
        showLabel(0.8, 'Land here', [540, 630]),
        animateSwings(GOLFER, [
          { start: 2.6, to: [540, BALL_Y], height: 220, roll: 135, duration: 2 },
        ]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Crosswind',
      title: 'Aim into it and let it drift',
      body: 'Pick a new target upwind, line up to that and make your usual swing.',
      background: [
        createHole({
          fairway: [
            [420, 900, 110],
            [420, 560, 140],
            [430, 260, 70],
          ],
          green: { center: [430, 190], radii: [150, 105] },
          bunkers: [{ center: [640, 230], radii: [48, 72] }],
          treeAreas: [{ center: [70, 520], radii: [80, 170] }],
        }),
      ],
      animation: [
        animateWind(0),
        animateFlag([455, 180], 80),
        animateShot({
          start: 0.9,
          from: PLAN_BALL,
          to: [625, 230],
          bend: -105,
          color: CORAL,
          duration: 2,
        }),
        showLabel(2.8, 'Aimed at flag', [665, 385], CORAL),
        animateDashedLine({ start: 3.4, from: PLAN_BALL, to: [275, 180] }),
        showLabel(4.1, 'Aim here', [240, 140]),
        animateShot({ start: 5, from: PLAN_BALL, to: [430, 200], bend: -90, duration: 2 }),
      ],
    },
    {
      seconds: 10,
      kicker: 'The drill',
      title: 'Three clubs, one target',
      body: 'Match your full 9-iron with an 8, then a 7. Each should fly lower.',
      background: [HOLE_PROFILE],
      animation: [
        animateFlag([720, GROUND_Y], 120),
        animateSwings(
          GOLFER,
          [PAPER, SKY, BRASS].map((color, index) => ({
            start: 1.4 + index * 2.7,
            backswing: 150 - index * 25,
            to: [680 - index * 30, BALL_Y],
            height: 400 - index * 115,
            roll: 14 + index * 6,
            color,
          })),
        ),
        showLabel(2.3, '9-iron', [470, 115], PAPER),
        showLabel(5, '8-iron', [455, 232], SKY),
        showLabel(7.7, '7-iron', [440, 347]),
      ],
    },
  ],
};
