import {
  type Ellipse,
  getNoise,
  interpolatePoint,
  isInsideEllipse,
  mapRange,
  type Point,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, MINT, PAPER, PINE, SAGE, SKY } from '../drawing/palette';
import { createCircle, createPath } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateProgress, fadeIn } from '../drawing/timing';
import { animateZone, showLabel } from '../layers/annotations';
import { animateFlight, animateShot, createBall } from '../layers/balls';
import { animateBars } from '../layers/charts';
import { createRange, RANGE_TEE } from '../layers/course-plan';
import { animateGolfer, animateSwings } from '../layers/golfer';
import { BALL_Y, createBackdrop, createLandscape, GROUND_Y } from '../layers/landscape';
import { animateScoredShots } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const BALL_GROUPS = [
  { label: 'Warm up', ballCount: 10, color: PAPER },
  { label: 'One thing', ballCount: 15, color: SKY },
  { label: 'Mix it up', ballCount: 15, color: SAGE },
  { label: 'Test', ballCount: 10, color: BRASS },
];
const WEDGE_TARGET: Ellipse = { center: [290, 440], radii: [52, 42] };
const IRON_TARGET: Ellipse = { center: [550, 320], radii: [75, 56] };
const DRIVER_TARGET: Ellipse = { center: [340, 185], radii: [115, 60] };
const TARGETS = [WEDGE_TARGET, IRON_TARGET, DRIVER_TARGET];
const TARGET_ZONES = groupLayers(
  ...TARGETS.map((target, index) => animateZone(0.2 + index * 0.15, target)),
);
const TEST_SHOTS: Point[] = [
  [275, 430],
  [308, 455],
  [225, 500],
  [530, 300],
  [650, 385],
  [575, 335],
  [470, 400],
  [300, 175],
  [510, 190],
  [380, 200],
];

/** The origin is the center of the rim. */
function createBucket(color: string): Layer {
  return createPath(
    'M-100 0H100L72 150H-72ZM-91 50H91M-82 100H82M-50 0L-36 150M0 0V150M50 0L36 150',
    { stroke: color, width: 7 },
  );
}

function animateBallGroups(): Layer {
  const layers = BALL_GROUPS.flatMap(({ label, ballCount, color }, groupIndex) => {
    const start = 0.6 + groupIndex * 1.5;
    const centerX = 115 + groupIndex * 190;
    const balls = mapRange(ballCount, (index) => {
      const from: Point = [
        335 + 130 * getNoise(index + groupIndex * 20),
        105 + groupIndex * 30 + 14 * getNoise(index),
      ];
      const to: Point = [centerX - 58 + (index % 5) * 29, 500 - Math.floor(index / 5) * 29];
      return animateProgress(start + index * 0.06, 0.8, (progress) =>
        createBall(interpolatePoint(from, to, progress), 13, color),
      );
    });
    return [
      ...balls,
      showLabel(start + 1, label, [centerX, 625], color),
      fadeIn(start + 1, createText(String(ballCount), [centerX, 565], { size: 60, color })),
    ];
  });
  return groupLayers(...layers);
}

export const fiftyGoodBalls: Storyboard = {
  id: 'fifty-good-balls',
  poster: [
    createCircle([340, 320], 220, { fill: SAGE, opacity: 0.45 }),
    ...[3, 4, 5].flatMap((count, row) =>
      mapRange(count, (index) =>
        createCircle([340 + (index - (count - 1) / 2) * 56, 160 + row * 46], 27, {
          fill: row === 0 && index === 1 ? BRASS : PAPER,
          stroke: PINE,
          width: 5,
        }),
      ),
    ),
    transformLayers(
      { at: [340, 275], scale: 1.5 },
      createPath('M-100 0H100L72 150H-72Z', { fill: SAGE }),
      createBucket(PINE),
    ),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'One small bucket',
      title: 'Give every ball a job',
      body: 'Split fifty into four piles before you start. Allow 45 minutes.',
      background: [createBackdrop(PINE)],
      animation: [animateBallGroups(), transformLayers({ at: [400, 80] }, createBucket(BRASS))],
    },
    {
      seconds: 9,
      kicker: 'Ten balls',
      title: 'Warm up small',
      body: 'Start with half a wedge and build. Find the strike and fix nothing.',
      background: [createLandscape('day')],
      animation: [
        animateSwings({ at: [160, GROUND_Y], scale: 0.8 }, [
          { start: 1.3, backswing: 65, to: [370, BALL_Y], height: 130, roll: 16, label: 'Half' },
          { start: 3.7, backswing: 105, to: [530, BALL_Y], height: 250, roll: 14, label: 'Longer' },
          { start: 6.1, to: [700, BALL_Y], height: 390, roll: 12, label: 'Full' },
        ]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Fifteen balls',
      title: 'Work on one thing',
      body: 'One club, one drill. Rehearse twice for every ball that you hit.',
      background: [createLandscape('day')],
      animation: [
        animateGolfer({ at: [260, GROUND_Y], scale: 1.2 }, [
          { start: 1.5, backswing: 80 },
          { start: 3.8, backswing: 80 },
          { start: 6.4, backswing: 130, finish: 150 },
        ]),
        showLabel(0.6, 'Rehearse', [170, 635], SKY),
        showLabel(2.9, 'Rehearse', [400, 635], SKY),
        showLabel(5.5, 'Hit', [590, 635]),
        animateFlight({
          start: 6.4,
          from: [272, BALL_Y],
          to: [1400, BALL_Y],
          height: 400,
          duration: 2.4,
        }),
      ],
    },
    {
      seconds: 8,
      kicker: 'Fifteen more',
      title: 'Never the same shot twice',
      body: 'Change club and target each time, as the course will.',
      background: [createRange()],
      animation: [
        TARGET_ZONES,
        animateShot({ start: 1, from: RANGE_TEE, to: [350, 195], bend: -40, label: 'Driver' }),
        animateShot({ start: 2.5, from: RANGE_TEE, to: [552, 335], bend: -20, label: '8-iron' }),
        animateShot({ start: 4, from: RANGE_TEE, to: [285, 412], label: 'Wedge' }),
        animateShot({ start: 5.5, from: RANGE_TEE, to: [560, 200], bend: -30, label: 'Hybrid' }),
      ],
    },
    {
      seconds: 9,
      kicker: 'The last ten',
      title: 'Finish with a test',
      body: 'Three wedges, four irons and three drives. Each one is in or out.',
      background: [createRange()],
      animation: [
        TARGET_ZONES,
        animateScoredShots(
          RANGE_TEE,
          TEST_SHOTS,
          (point) => !TARGETS.some((target) => isInsideEllipse(point, target)),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'In your log',
      title: 'Keep the score',
      body: 'Use the same test each week. Score eight twice, then shrink the targets.',
      background: [createBackdrop(PINE)],
      animation: [
        animateBars(
          'Example scores out of ten',
          [5, 6, 5, 8, 8].map((value, index) => ({
            label: `Week ${index + 1}`,
            value,
            color: value === 8 ? BRASS : MINT,
          })),
        ),
      ],
    },
  ],
};
