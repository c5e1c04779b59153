import { type Ellipse, mapRange, type Point, scatterPoints } from '../drawing/geometry';
import { BRASS, CORAL, NAVY, PAPER, SKY, TURF, WATER } from '../drawing/palette';
import { buildIrregularPath, createCircle, createPath } from '../drawing/shapes';
import { animateProgress } from '../drawing/timing';
import { animateArrow, animateMeasure, animateZone, showLabel } from '../layers/annotations';
import { animateShot, animateShotPattern, createBall } from '../layers/balls';
import { buildFairwayPath, createHole, createTreeCrown } from '../layers/course-plan';
import { createBackdrop } from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const TEE: Point = [400, 675];
const DRIVER_PATTERN: Ellipse = { center: [400, 225], radii: [155, 62] };
const HYBRID_PATTERN: Ellipse = { center: [400, 355], radii: [95, 46] };

const OPEN_HOLE = createHole({
  tee: TEE,
  fairway: [
    [400, 570, 55],
    [400, 400, 110],
    [400, 200, 115],
    [410, 80, 40],
  ],
  green: { center: [410, 70], radii: [66, 42] },
  treeAreas: [
    { center: [60, 340], radii: [70, 280] },
    { center: [745, 340], radii: [65, 280] },
  ],
});
const NARROW_HOLE = createHole({
  tee: TEE,
  fairway: [
    [400, 570, 60],
    [400, 350, 140],
    [400, 255, 42],
    [400, 170, 42],
    [410, 80, 50],
  ],
  green: { center: [410, 70], radii: [66, 42] },
  ponds: [{ center: [575, 218], radii: [115, 72] }],
  treeAreas: [{ center: [225, 200], radii: [115, 92] }],
});
const FLAG = animateFlag([420, 72], 54);

function isInTrouble([x, y]: Point): boolean {
  return y < 295 && Math.abs(x - 400) > 68;
}

export const driverOrNot: Storyboard = {
  id: 'driver-or-not',
  poster: [
    createPath(
      buildFairwayPath([
        [325, 565, 70],
        [290, 390, 165],
        [370, 210, 36],
        [400, 40, 70],
      ]),
      { fill: TURF },
    ),
    createPath(buildIrregularPath({ center: [535, 220], radii: [80, 70] }), { fill: WATER }),
    createTreeCrown([235, 205], 46),
    createPath('M330 540Q350 300 395 165', { stroke: PAPER, width: 6, dash: [6, 16] }),
    createBall([397, 155], 16),
    createPath('M330 540Q290 450 260 375', { stroke: BRASS, width: 8 }),
    createCircle([260, 375], 50, { stroke: BRASS, width: 5 }),
    createBall([260, 375], 18, BRASS),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'The default',
      title: 'Start with the driver',
      body: 'If your pattern fits between the trouble, hit it. Light rough counts as room.',
      background: [OPEN_HOLE],
      animation: [
        FLAG,
        animateMeasure({ start: 0.4, from: [150, 225], to: [660, 225], color: SKY }),
        showLabel(1, 'Room', [610, 185], SKY),
        animateZone(1.5, DRIVER_PATTERN),
        animateShotPattern({ start: 2.2, from: TEE, targets: scatterPoints(DRIVER_PATTERN, 10) }),
      ],
    },
    {
      seconds: 8,
      kicker: 'First question',
      title: 'How wide is it where I finish?',
      body: 'Here the hole pinches at driver length. Ordinary misses are punished.',
      background: [NARROW_HOLE],
      animation: [
        FLAG,
        animateZone(0.5, DRIVER_PATTERN, CORAL),
        showLabel(0.9, 'Driver', [590, 112], CORAL),
        animateShotPattern({
          start: 1.6,
          interval: 0.45,
          from: TEE,
          targets: scatterPoints(DRIVER_PATTERN, 10),
          isMiss: isInTrouble,
        }),
      ],
    },
    {
      seconds: 8,
      kicker: 'Second question',
      title: 'Can I aim away from it?',
      body: 'With trouble on one side only, keep the driver and move your target.',
      background: [
        createHole({
          tee: TEE,
          fairway: [
            [400, 570, 55],
            [380, 400, 105],
            [360, 200, 105],
            [410, 80, 40],
          ],
          green: { center: [410, 70], radii: [66, 42] },
          ponds: [{ center: [610, 250], radii: [120, 165] }],
        }),
      ],
      animation: [
        FLAG,
        animateProgress(1.4, 1.6, (progress) =>
          animateZone(
            0.3,
            { ...DRIVER_PATTERN, center: [400 - 90 * progress, 225] },
            progress < 0.7 ? CORAL : BRASS,
          ),
        ),
        animateShotPattern({
          start: 3.2,
          interval: 0.3,
          from: TEE,
          targets: scatterPoints({ ...DRIVER_PATTERN, center: [310, 225] }, 10),
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'Third question',
      title: 'Does less club solve it?',
      body: 'Take the longest club that cannot reach the trouble. Check what is left.',
      background: [NARROW_HOLE],
      animation: [
        FLAG,
        animateZone(0.5, HYBRID_PATTERN),
        showLabel(0.9, 'Hybrid', [605, 365]),
        animateShotPattern({
          start: 1.4,
          interval: 0.35,
          from: TEE,
          targets: scatterPoints(HYBRID_PATTERN, 10),
        }),
        animateArrow({ start: 6, from: [400, 300], to: [408, 100], color: SKY }),
        showLabel(6.7, 'An iron in', [585, 80], SKY),
      ],
    },
    {
      seconds: 8,
      kicker: 'On a dogleg',
      title: 'Do not run out of fairway',
      body: 'Reach the corner, but stay short of the trees on the far side.',
      background: [
        createHole({
          tee: [290, 675],
          fairway: [
            [290, 580, 55],
            [285, 400, 80],
            [310, 270, 115],
            [540, 200, 130],
            [630, 150, 50],
          ],
          green: { center: [670, 150], radii: [70, 52] },
          treeAreas: [
            { center: [220, 140], radii: [150, 85] },
            { center: [550, 440], radii: [130, 110] },
          ],
        }),
      ],
      animation: [
        animateFlag([680, 150]),
        animateShot({
          start: 0.8,
          from: [290, 675],
          to: [270, 170],
          color: CORAL,
          label: 'Driver',
          duration: 1.9,
        }),
        animateShot({ start: 3.2, from: [290, 675], to: [325, 305], color: BRASS }),
        showLabel(4.4, 'Hybrid', [160, 320]),
        animateShot({ start: 5.6, from: [325, 305], to: [655, 160] }),
      ],
    },
    {
      seconds: 9,
      kicker: 'The trial',
      title: 'Test your safe club',
      body: 'Hit ten with each club. A safe club keeps at least eight in play.',
      background: [createBackdrop(NAVY)],
      animation: [
        { club: 'Driver', misses: [1, 4, 5, 8] },
        { club: '3-wood', misses: [0, 3, 7, 9] },
        { club: 'Hybrid', misses: [6] },
      ].flatMap(({ club, misses }, index) => [
        showLabel(0.2, club, [400, 115 + index * 190]),
        animateTally({
          start: 0.8 + index * 0.22,
          interval: 0.66,
          top: 150 + index * 190,
          results: mapRange(10, (shotIndex) => !misses.includes(shotIndex)),
        }),
      ]),
    },
  ],
};
