import {
  createCurve,
  interpolatePoint,
  mapRange,
  offsetPoint,
  type Point,
} from '../drawing/geometry';
import { groupLayers, transformLayers } from '../drawing/layer';
import {
  BRASS,
  CORAL,
  DARK_RUST,
  DARK_SAND,
  FRINGE,
  LIGHT_TURF,
  PAPER,
  RUST,
  SAND,
  SKY,
  TURF,
} from '../drawing/palette';
import { buildIrregularPath, createPath, createPolyline, createRectangle } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, animateProgress, fadeIn, fadeOut, getProgress } from '../drawing/timing';
import {
  animateArrow,
  animateDashedLine,
  animatePulse,
  animateZone,
  showLabel,
} from '../layers/annotations';
import { animateFlight, animateShot, createBall, createDimpledBall } from '../layers/balls';
import { animateBars } from '../layers/charts';
import { createDriverPlan, createShoes } from '../layers/clubs';
import { createHole, createTurf } from '../layers/course-plan';
import { animateGolfer, getArmDegrees } from '../layers/golfer';
import { BALL_Y, createBackdrop, createLandscape, GROUND_Y } from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const BALL: Point = [440, 480];
const TARGET: Point = [440, 110];
const NEAR_SPOT: Point = [440, 375];
const STANCE: Point = [300, 490];
const DECISION_POINT: Point = [440, 650];

const FAIRWAY = groupLayers(
  createTurf(),
  createPath(buildIrregularPath({ center: TARGET, radii: [150, 75] }), {
    fill: LIGHT_TURF,
    stroke: TURF,
    width: 14,
  }),
  createPath('M430 385q-4 -24 22 -22q2 24 -22 22Z', { fill: DARK_SAND }),
);
const FLAG = animateFlag(TARGET, 85);
const CLUB = transformLayers(
  { at: offsetPoint(BALL, 0, 15), degrees: -90, scale: 0.55 },
  createDriverPlan(),
);
const FEET = transformLayers({ at: STANCE, degrees: -90, scale: 0.8 }, createShoes(130));
const PHASES = [
  { label: 'Decide', left: 60, width: 335, color: SKY },
  { label: 'Aim', left: 400, width: 200, color: PAPER },
  { label: 'Swing', left: 605, width: 135, color: BRASS },
];

const TIMELINE = animateFrames((seconds) => {
  const playheadX = 60 + 680 * getProgress(seconds, 0.3, 6.2);
  return groupLayers(
    ...PHASES.flatMap(({ label, left, width, color }) => [
      createRectangle([left, 610, width, 16], { fill: FRINGE }, 8),
      createRectangle(
        [left, 610, width * getProgress(playheadX, left, width), 16],
        { fill: color },
        8,
      ),
      createText(label, [left + width / 2, 665], { color }),
    ]),
  );
});

export const buildARoutine: Storyboard = {
  id: 'build-a-routine',
  poster: [
    createPath('M0 250Q320 200 640 250V800H0Z', { fill: DARK_RUST }),
    ...mapRange(5, (index) => {
      const progress = 1 - 0.62 ** (index + 0.5);
      return createPolyline(
        [
          interpolatePoint([170, 540], [350, 240], progress),
          interpolatePoint([470, 540], [390, 240], progress),
        ],
        { stroke: BRASS, width: 4, opacity: 0.35 },
      );
    }),
    createPath('M170 540L350 240', { stroke: PAPER, width: 6 }),
    createPath('M470 540L390 240', { stroke: BRASS, width: 6 }),
    animateFlag([390, 238], 150),
    createDimpledBall([450, 465], 32),
    transformLayers({ at: [150, 440], degrees: -62, scale: 0.95 }, createShoes(105)),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'Twenty seconds',
      title: 'Decide, aim, swing',
      body: 'The same steps at the same pace, on the range and on the last hole.',
      background: [createLandscape('dawn')],
      animation: [
        TIMELINE,
        animateProgress(3.6, 1.2, (progress) =>
          animateGolfer(
            {
              at: [240 + 170 * progress, GROUND_Y - 6 * Math.abs(Math.sin(progress * 3 * Math.PI))],
              scale: 1.15,
            },
            [{ start: 1.7, backswing: 110 }, { start: 4.5, backswing: 0 }, { start: 6.4 }],
          ),
        ),
        fadeOut(5.8, createBall([421, BALL_Y], 9)),
        animateFlight({
          start: 6.4,
          from: [421, BALL_Y],
          to: [1500, BALL_Y],
          height: 400,
          duration: 2.4,
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'Decide',
      title: 'Think behind the ball',
      body: 'Lie, distance, danger, target. Then say the shot in one sentence.',
      background: [
        createHole({
          fairway: [
            [380, 900, 110],
            [380, 560, 150],
            [390, 250, 70],
          ],
          green: { center: [400, 180], radii: [140, 100] },
          ponds: [{ center: [655, 240], radii: [95, 130] }],
          treeAreas: [{ center: [70, 330], radii: [75, 220] }],
        }),
        createBall([380, 620]),
      ],
      animation: [
        animateFlag([475, 175], 80),
        animatePulse(0.5, [380, 620]),
        showLabel(0.7, 'Good lie', [510, 625], PAPER),
        animateDashedLine({ start: 2, from: [380, 600], to: [365, 235] }),
        showLabel(2.6, '140 yards', [470, 440], PAPER),
        animatePulse(3.8, [655, 215], CORAL),
        showLabel(4, 'Not here', [655, 290], CORAL),
        animateZone(5.4, { center: [362, 185], radii: [52, 44] }),
        showLabel(6.2, '“Smooth 7-iron, left half”', [400, 42]),
      ],
    },
    {
      seconds: 7,
      kicker: 'Aim',
      title: 'Pick a near spot',
      body: 'Trace the line back from the target to a mark a foot or two ahead.',
      background: [
        FAIRWAY,
        createBall(BALL, 13),
        transformLayers({ at: DECISION_POINT, degrees: -180, scale: 0.8 }, createShoes(60)),
      ],
      animation: [
        FLAG,
        fadeIn(
          0.8,
          animateProgress(0.8, 2.6, (progress) =>
            createPolyline(
              [TARGET, interpolatePoint(TARGET, offsetPoint(BALL, 0, -20), progress)],
              { stroke: BRASS, width: 4, dash: [10, 12] },
            ),
          ),
        ),
        animateZone(3.4, { center: NEAR_SPOT, radii: [34, 34] }),
        animatePulse(3.8, NEAR_SPOT),
        showLabel(3.8, 'A leaf will do', [610, 375]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Walk in',
      title: 'Face first, then feet',
      body: 'Point the face at your spot. Stand parallel, as if on railway tracks.',
      background: [FAIRWAY, createBall(BALL, 13)],
      animation: [
        FLAG,
        animateProgress(0.5, 1.8, (progress) =>
          transformLayers(
            {
              at: createCurve(DECISION_POINT, STANCE, -80)(progress),
              degrees: -180 + 90 * progress,
              scale: 0.8,
            },
            animateProgress(4.2, 1, (stanceProgress) => createShoes(60 + 70 * stanceProgress)),
          ),
        ),
        fadeIn(2.4, CLUB),
        animateArrow({
          start: 2.9,
          from: offsetPoint(BALL, 0, -24),
          to: offsetPoint(TARGET, 0, 26),
        }),
        showLabel(3.4, 'Face', [505, 280]),
        animateArrow({ start: 5.4, from: [348, 600], to: [348, 136], color: SKY }),
        showLabel(6, 'Feet', [285, 280], SKY),
      ],
    },
    {
      seconds: 8,
      kicker: 'Swing',
      title: 'One look, one waggle, go',
      body: 'Do not wait over it. If a doubt gets in, step back and start again.',
      background: [FAIRWAY, FEET],
      animation: [
        FLAG,
        showLabel(0.6, 'Look', [630, 380], PAPER),
        fadeOut(
          2,
          animateDashedLine({ start: 0.6, from: BALL, to: TARGET }),
          animatePulse(1.2, TARGET),
        ),
        showLabel(2.2, 'Waggle', [630, 450], PAPER),
        showLabel(3.6, 'Go', [630, 520]),
        animateFrames((seconds) => {
          const waggleDegrees = 12 * Math.sin(Math.PI * getProgress(seconds, 2.2, 0.9));
          const degrees = waggleDegrees - getArmDegrees([{ start: 4.7, backswing: 115 }], seconds);
          return transformLayers(
            { at: STANCE, degrees },
            transformLayers({ at: [-STANCE[0], -STANCE[1]] }, CLUB),
          );
        }),
        fadeOut(4.35, createBall(BALL, 13)),
        animateShot({ start: 4.7, from: BALL, to: [418, 122], bend: 14, radius: 11, duration: 2 }),
      ],
    },
    {
      seconds: 8,
      kicker: 'The drill',
      title: 'Put it on the clock',
      body: 'Time ten shots. Get eight within two seconds of your usual time.',
      background: [createBackdrop(RUST)],
      animation: [
        animateBars(
          'Seconds from first step to impact',
          [10, 11, 9, 16, 10, 11].map((value, index) => ({
            label: `Shot ${index + 1}`,
            value,
            color: value > 12 ? CORAL : SAND,
          })),
        ),
      ],
    },
  ],
};
