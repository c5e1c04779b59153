import {
  type Ellipse,
  interpolatePoint,
  isInsideEllipse,
  type Point,
  type Radii,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, type Layer } from '../drawing/layer';
import { BRASS, CORAL, PAPER, PINE, RUST, SAGE, SAND } from '../drawing/palette';
import { buildIrregularPath, createCircle, createPath } from '../drawing/shapes';
import { animateProgress } from '../drawing/timing';
import { animateDashedLine, animateZone, showLabel } from '../layers/annotations';
import { animateRoll, animateShot, createBall } from '../layers/balls';
import { createHole, createRange, RANGE_TEE } from '../layers/course-plan';
import { animateSwings } from '../layers/golfer';
import {
  BALL_Y,
  createGreenProfile,
  createHazardProfile,
  createLandscape,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag, showMarker } from '../layers/markers';
import { animateScoredShots } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const BALL: Point = [380, 690];
const GREEN: Ellipse = { center: [370, 280], radii: [185, 140] };
const CUP: Point = [505, 265];
const DRILL_TARGET: Ellipse = { center: [370, 250], radii: [130, 100] };
const PATTERN_RADII: Radii = [225, 175];

function isOffGreen(point: Point): boolean {
  return !isInsideEllipse(point, GREEN);
}

function animateApproaches(center: Point): Layer {
  return animateScoredShots(BALL, scatterPoints({ center, radii: PATTERN_RADII }, 12), isOffGreen);
}

const HOLE = createHole({
  fairway: [
    [380, 900, 130],
    [390, 600, 170],
    [370, 380, 90],
  ],
  green: GREEN,
  bunkers: [
    { center: [635, 290], radii: [52, 95] },
    { center: [535, 440], radii: [65, 34] },
  ],
  treeAreas: [
    { center: [50, 560], radii: [70, 150] },
    { center: [750, 620], radii: [70, 100] },
  ],
});
const FLAG = animateFlag(CUP, 80);
const POSTER_GREEN: Ellipse = { center: [310, 350], radii: [215, 165] };

export const aimForTheMiddle: Storyboard = {
  id: 'aim-for-the-middle',
  poster: [
    createPath(buildIrregularPath(POSTER_GREEN), { fill: SAGE }),
    createCircle(POSTER_GREEN.center, 72, { stroke: PINE, width: 6 }),
    createPath('M310 245V300M310 400V455M205 350H260M360 350H415', { stroke: PINE, width: 6 }),
    createBall(POSTER_GREEN.center, 20),
    animateFlag([470, 300], 190, RUST, PINE),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'The problem',
      title: 'The flag has no room',
      body: 'Twelve 7-irons at a tucked flag. Count how many stay on the green.',
      background: [HOLE],
      animation: [FLAG, animateApproaches(CUP)],
    },
    {
      seconds: 7,
      kicker: 'The idea',
      title: 'Move the whole pattern',
      body: 'You cannot pick which shot comes out. You can pick where they centre.',
      background: [HOLE],
      animation: [
        FLAG,
        animateProgress(2.2, 2.4, (progress) => {
          const center = interpolatePoint(CUP, GREEN.center, progress);
          return groupLayers(
            animateZone(0.5, { center, radii: PATTERN_RADII }),
            animateDashedLine({ start: 0.3, from: BALL, to: center }),
            showMarker(1, center),
          );
        }),
        showLabel(4.8, 'Aim here', [370, 230], PAPER),
      ],
    },
    {
      seconds: 9,
      kicker: 'The result',
      title: 'Same swings, more greens',
      body: 'Aim the same twelve at the middle. The pushes now finish near the flag.',
      background: [HOLE],
      animation: [FLAG, animateApproaches(GREEN.center)],
    },
    {
      seconds: 9,
      kicker: 'When you miss',
      title: 'Avoid the short side',
      body: 'The wide side leaves a simple chip. The short side leaves no green to stop on.',
      background: [HOLE],
      animation: [
        FLAG,
        showLabel(0.5, 'Short side', [690, 150], CORAL),
        animateShot({ start: 1.4, from: [725, 225], to: [350, 215], color: CORAL, duration: 2.4 }),
        showLabel(4.2, 'Wide side', [115, 405]),
        animateRoll({
          start: 5.2,
          from: [150, 350],
          to: [484, 276],
          bend: 22,
          duration: 2.6,
          radius: 9,
        }),
      ],
    },
    {
      seconds: 8,
      kicker: 'The club',
      title: 'Think of the back edge',
      body: 'Take the club whose best strike just stays on. Your usual one finds the middle.',
      background: [
        createLandscape('day'),
        createGreenProfile(490, 770),
        createHazardProfile(390, 480, SAND),
      ],
      animation: [
        animateFlag([530, GROUND_Y], 90),
        animateSwings({ at: [130, GROUND_Y], scale: 0.6 }, [
          { start: 1.3, to: [725, BALL_Y], height: 380, roll: 14, label: 'Best' },
          { start: 4.4, to: [605, BALL_Y], height: 300, roll: 14, label: 'Usual', color: BRASS },
        ]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The drill',
      title: 'Ignore a flag on purpose',
      body: 'At the range, aim ten yards to the safe side of a flag. Log your greens hit.',
      background: [createRange()],
      animation: [
        animateZone(0.2, DRILL_TARGET),
        animateFlag([475, 245], 80),
        animateScoredShots(
          RANGE_TEE,
          scatterPoints({ center: [365, 260], radii: [165, 125] }, 10),
          (point) => !isInsideEllipse(point, DRILL_TARGET),
        ),
      ],
    },
  ],
};
