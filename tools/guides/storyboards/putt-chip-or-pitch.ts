import { getNoise, mapRange, type Point } from '../drawing/geometry';
import { groupLayers } from '../drawing/layer';
import { BRASS, LIGHT_TURF, PAPER, SAND, SKY } from '../drawing/palette';
import { createPath, createRectangle } from '../drawing/shapes';
import { animateMeasure, animatePulse, showLabel } from '../layers/annotations';
import { animateFlight, animateRoll, animateShot, createBall } from '../layers/balls';
import { createHole } from '../layers/course-plan';
import { animatePuttingStrokes, animateSwings, type Golfer } from '../layers/golfer';
import {
  BALL_Y,
  createGreenProfile,
  createHazardProfile,
  createLandscape,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const GOLFER: Golfer = { at: [130, GROUND_Y], scale: 0.8 };
const PITCHING_GOLFER: Golfer = { at: [185, GROUND_Y], scale: 0.8 };
const LANDING_SPOT: Point = [285, BALL_Y];
const PLAN_BALL: Point = [170, 590];
const PLAN_CUP: Point = [510, 270];

const GREENSIDE = groupLayers(createLandscape('dusk'), createGreenProfile(240, 810));
const FLAG = animateFlag([725, GROUND_Y], 280);
const ROUGH = groupLayers(
  ...mapRange(26, (index) =>
    createPath(
      `M${4 + index * 9} 564l${8 * getNoise(index) - 4} ${-12 - 14 * getNoise(index + 30)}`,
      { stroke: LIGHT_TURF, width: 4 },
    ),
  ),
);

export const puttChipOrPitch: Storyboard = {
  id: 'putt-chip-or-pitch',
  poster: [
    createRectangle([40, 500, 560, 14], { fill: LIGHT_TURF }, 7),
    createPath('M70 484C250 20 400 60 450 484', { stroke: BRASS, width: 7 }),
    createPath('M70 484Q190 270 280 484Q325 400 360 484Q385 450 405 484', {
      stroke: SKY,
      width: 7,
    }),
    createPath('M70 484H490', { stroke: PAPER, width: 7, dash: [2, 16] }),
    createBall([70, 480], 20),
    animateFlag([525, 502], 240),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'Beside the green',
      title: 'Choose the lowest shot that works',
      body: 'The higher it flies, the more can go wrong.',
      background: [GREENSIDE],
      animation: [
        FLAG,
        animateRoll({
          start: 0.8,
          from: [90, BALL_Y],
          to: [702, BALL_Y],
          radius: 9,
          duration: 2.4,
        }),
        showLabel(1.4, 'Putt', [420, 615], PAPER),
        animateFlight({
          start: 2.8,
          from: [90, BALL_Y],
          to: [330, BALL_Y],
          height: 75,
          roll: 348,
          duration: 0.8,
          color: SKY,
        }),
        showLabel(3.4, 'Chip', [355, 470], SKY),
        animateFlight({
          start: 5.4,
          from: [90, BALL_Y],
          to: [590, BALL_Y],
          height: 330,
          roll: 62,
          color: BRASS,
        }),
        showLabel(6.2, 'Pitch', [400, 180]),
      ],
    },
    {
      seconds: 7,
      kicker: 'First question',
      title: 'Can I putt it?',
      body: 'If the grass is short, dry and even, yes. Count each foot of fringe twice.',
      background: [GREENSIDE],
      animation: [
        FLAG,
        animateMeasure({ start: 0.5, from: [143, 605], to: [240, 605] }),
        showLabel(1, 'Fringe', [192, 648]),
        animatePuttingStrokes(GOLFER, [
          { start: 2.6, backswing: 24, to: [700, BALL_Y], duration: 3.2 },
        ]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Second question',
      title: 'Can I chip it?',
      body: 'Carry the rough, land it a pace onto the green and let it roll like a putt.',
      background: [GREENSIDE, ROUGH],
      animation: [
        FLAG,
        animatePulse(0.5, LANDING_SPOT),
        showLabel(0.8, 'Landing spot', [300, 630]),
        animateSwings(GOLFER, [
          {
            start: 3,
            backswing: 32,
            to: LANDING_SPOT,
            height: 55,
            roll: 415,
            duration: 0.6,
            color: SKY,
          },
        ]),
      ],
    },
    {
      seconds: 10,
      kicker: 'One landing spot',
      title: 'Change the club, change the roll',
      body: 'Less loft runs farther. Start from these ratios.',
      background: [GREENSIDE, ROUGH],
      animation: [
        animateSwings(
          GOLFER,
          [BRASS, PAPER, SKY].map((color, index) => ({
            start: 1.3 + index * 2.4,
            backswing: 32,
            to: LANDING_SPOT,
            height: 90 - index * 24,
            roll: 144 * (index + 1),
            duration: 0.75 - index * 0.1,
            color,
            label: `1 to ${index + 1}`,
          })),
        ),
        showLabel(1, 'Sand wedge', [429, 500]),
        showLabel(3.4, 'Pitching wedge', [573, 445], PAPER),
        showLabel(5.8, '8-iron', [717, 500], SKY),
        showLabel(2.4, 'Carry to roll', [220, 599], PAPER),
      ],
    },
    {
      seconds: 8,
      kicker: 'Last question',
      title: 'Must I pitch?',
      body: 'Only with trouble to carry, little green to use and grass under the ball.',
      background: [
        createLandscape('dusk'),
        createHazardProfile(320, 540, SAND),
        createGreenProfile(560, 810),
      ],
      animation: [
        FLAG,
        animateMeasure({ start: 0.5, from: [560, 615], to: [725, 615] }),
        showLabel(1, 'Little room', [642, 658]),
        animateSwings(PITCHING_GOLFER, [
          {
            start: 3,
            backswing: 88,
            finish: 100,
            to: [630, BALL_Y],
            height: 340,
            roll: 58,
            duration: 2.2,
            color: BRASS,
          },
        ]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The contest',
      title: 'Three clubs, one spot',
      body: 'Closest wins a point. Try five spots, and log each club’s worst shot too.',
      background: [
        createHole({
          fairway: [
            [150, 900, 130],
            [210, 620, 150],
            [350, 420, 100],
          ],
          green: { center: [440, 300], radii: [280, 220] },
          bunkers: [{ center: [650, 580], radii: [110, 55] }],
        }),
      ],
      animation: [
        animateFlag(PLAN_CUP, 100),
        animateRoll({
          start: 0.8,
          from: PLAN_BALL,
          to: [420, 300],
          bend: -60,
          duration: 2.4,
          radius: 9,
        }),
        showLabel(2.8, 'Putter', [350, 270], PAPER),
        animateRoll({
          start: 3,
          from: PLAN_BALL,
          to: [530, 300],
          bend: -20,
          duration: 2.2,
          radius: 9,
          color: SKY,
        }),
        showLabel(4.8, '8-iron', [630, 285], SKY),
        animateShot({ start: 5.2, from: PLAN_BALL, to: [480, 420], color: BRASS }),
        showLabel(6.6, 'Wedge', [560, 425]),
        animatePulse(7, [530, 300], SKY),
      ],
    },
  ],
};
