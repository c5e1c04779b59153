import { type Ellipse, isInsideEllipse, type Point, scatterPoints } from '../drawing/geometry';
import { groupLayers } from '../drawing/layer';
import { CORAL, LIGHT_SAGE, PAPER, PINE, RUST, SAGE } from '../drawing/palette';
import { createCircle, createPath, createRectangle } from '../drawing/shapes';
import { fadeIn, fadeOut } from '../drawing/timing';
import {
  animateArrow,
  animateDashedLine,
  animateMeasure,
  animatePulse,
  animateZone,
  showLabel,
} from '../layers/annotations';
import { animateFlight, animateRoll, animateShot, animateSpray, createBall } from '../layers/balls';
import { createHole, createRange, createTreeCrown, RANGE_TEE } from '../layers/course-plan';
import { animateGolfer, animateSwings } from '../layers/golfer';
import { BALL_Y, createLandscape, createTreeProfile, GROUND_Y } from '../layers/landscape';
import { animateFlag, showMarker } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const BALL: Point = [630, 520];
const DRILL_TARGET: Ellipse = { center: [400, 270], radii: [125, 80] };
const RECOVERY: Point = [345, 390];

const HOLE = groupLayers(
  createHole({
    fairway: [
      [330, 900, 100],
      [330, 560, 125],
      [330, 300, 105],
      [340, 160, 50],
    ],
    green: { center: [350, 105], radii: [85, 58] },
    bunkers: [{ center: [235, 150], radii: [30, 36] }],
    treeAreas: [
      { center: [70, 420], radii: [80, 260] },
      { center: [680, 230], radii: [105, 160] },
      { center: [690, 650], radii: [130, 60] },
    ],
  }),
  createTreeCrown([512, 385], 36),
  createTreeCrown([614, 380], 32),
  createTreeCrown([735, 480], 44),
);
const FLAG = animateFlag([370, 100]);
const TREE_SCENE = groupLayers(createLandscape('day'), createTreeProfile([480, GROUND_Y], 1.15));

export const escapeTheTrees: Storyboard = {
  id: 'escape-the-trees',
  poster: [
    createRectangle([0, 500, 640, 300], { fill: LIGHT_SAGE }),
    createTreeProfile([180, 505], 0.85),
    createTreeProfile([450, 505], 1.1),
    createPath('M50 490Q330 385 570 440', { stroke: RUST, width: 7, dash: [8, 16] }),
    createCircle([570, 440], 20, { fill: PAPER, stroke: PINE, width: 5 }),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'The temptation',
      title: 'One bad shot becomes three',
      body: 'You can see the green through a tiny gap. The tree usually wins.',
      background: [HOLE],
      animation: [
        FLAG,
        fadeOut(2.4, createBall(BALL, 9)),
        animateDashedLine({ start: 0.8, from: BALL, to: [420, 130], bend: 20, color: CORAL }),
        animateRoll({
          start: 2.8,
          from: BALL,
          to: [540, 408],
          duration: 0.4,
          radius: 9,
          color: CORAL,
          end: 3,
        }),
        fadeIn(3, animateShot({ start: 3.15, from: [540, 408], to: [740, 560], color: CORAL })),
        fadeOut(4.3, animatePulse(3.1, [540, 408], CORAL)),
        showLabel(4.6, 'Deeper in', [620, 575], CORAL),
        animatePulse(4.8, [740, 560], CORAL),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step one',
      title: 'Find a nine in ten gap',
      body: 'Of the gaps you would almost never miss, take the one that gains the most.',
      background: [HOLE, createBall(BALL, 9)],
      animation: [
        FLAG,
        animateArrow({ start: 0.6, from: BALL, to: [508, 270], color: CORAL }),
        showLabel(1.4, '2 in 10', [500, 230], CORAL),
        animateArrow({ start: 2.4, from: BALL, to: [380, 560], color: PAPER }),
        showLabel(3.2, '10 in 10', [295, 565], PAPER),
        animateArrow({ start: 4.2, from: BALL, to: [410, 420] }),
        animateZone(5, { center: RECOVERY, radii: [66, 52] }),
        showLabel(5.1, '9 in 10', [335, 305]),
      ],
    },
    {
      seconds: 7,
      kicker: 'Step two',
      title: 'Put the wedge away',
      body: 'Loft finds branches. Take a 5-, 6- or 7-iron and grip down an inch.',
      background: [TREE_SCENE],
      animation: [
        animateGolfer({ at: [150, GROUND_Y], scale: 0.8 }, [{ start: 1.8 }]),
        animateRoll({
          start: 1.8,
          from: [161, BALL_Y],
          to: [385, 320],
          duration: 0.55,
          radius: 9,
          color: CORAL,
          end: 2.15,
        }),
        fadeIn(
          2.2,
          animateFlight({
            start: 2.35,
            from: [385, 320],
            to: [350, BALL_Y],
            height: 80,
            duration: 1,
            roll: -24,
            color: CORAL,
            label: 'Wedge',
          }),
        ),
        animateSpray(2.3, [385, 330], SAGE, 70),
        animateMeasure({ start: 4.4, from: [600, 550], to: [600, 390] }),
        showLabel(5, 'Window', [695, 470]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Punch from hip to hip',
      body: 'Ball just back, weight forward. Swing smoothly: speed adds height.',
      background: [TREE_SCENE],
      animation: [
        animateDashedLine({ start: 0.3, from: [280, 405], to: [680, 405] }),
        animateSwings({ at: [160, GROUND_Y], scale: 0.8 }, [
          {
            start: 2,
            backswing: 58,
            finish: 48,
            to: [560, BALL_Y],
            height: 80,
            roll: 180,
            duration: 1.1,
          },
          {
            start: 5.6,
            backswing: 58,
            finish: 48,
            to: [535, BALL_Y],
            height: 62,
            roll: 170,
            duration: 1.1,
          },
        ]),
        showLabel(3.6, 'Low, then running', [590, 620]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step four',
      title: 'Pick where it stops',
      body: 'Allow for the run. Then find the middle of the green and take your bogey.',
      background: [HOLE],
      animation: [
        FLAG,
        animateRoll({
          start: 1,
          from: BALL,
          to: [135, 330],
          color: CORAL,
          radius: 9,
          label: 'Too far',
        }),
        animateZone(3, { center: RECOVERY, radii: [66, 52] }),
        animateRoll({ start: 3.8, from: BALL, to: RECOVERY, radius: 9 }),
        animateShot({ start: 6.3, from: RECOVERY, to: [338, 112], bend: -18 }),
      ],
    },
    {
      seconds: 9,
      kicker: 'The drill',
      title: 'Practise the low window',
      body: 'Ten punches through a gap to a set distance. Eight means it is ready.',
      background: [createRange()],
      animation: [
        showMarker(0.1, [340, 480], 12),
        showMarker(0.2, [460, 480], 12),
        showLabel(0.3, 'Gap', [525, 480]),
        animateZone(0.3, DRILL_TARGET),
        showLabel(0.5, '60 yards', [620, 270]),
        ...scatterPoints({ center: [400, 270], radii: [95, 105] }, 10).map((to, index) =>
          animateRoll({
            start: 1.2 + index * 0.6,
            from: RANGE_TEE,
            to,
            radius: 9,
            color: isInsideEllipse(to, DRILL_TARGET) ? PAPER : CORAL,
          }),
        ),
      ],
    },
  ],
};
