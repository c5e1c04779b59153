import {
  type Ellipse,
  interpolatePoint,
  mapRange,
  offsetPoint,
  type Point,
  type Radii,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, type Layer } from '../drawing/layer';
import { CORAL, INK, PAPER, PINE, SAGE } from '../drawing/palette';
import { createCircle, createPath, createRectangle } from '../drawing/shapes';
import { animateProgress, fadeOut, scaleIn } from '../drawing/timing';
import {
  animateDashedLine,
  animateMeasure,
  animatePulse,
  animateZone,
  showLabel,
} from '../layers/annotations';
import { animateShot, animateShotPattern, createBall } from '../layers/balls';
import {
  createHole,
  createRange,
  createTreeCrown,
  type FairwaySection,
  RANGE_TEE,
} from '../layers/course-plan';
import { animateFlag } from '../layers/markers';
import { animateScoredShots } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const TEE: Point = [400, 670];
const RIGHT_SIDE_TEE: Point = [430, 670];
const PATTERN_RADII: Radii = [145, 85];
const BOUNDARY_X = 545;

function scatterDrives(centerX: number): Point[] {
  return scatterPoints({ center: [centerX, 230], radii: PATTERN_RADII }, 10);
}

function animateDrives(from: Point, centerX: number): Layer {
  const targets = scatterDrives(centerX);
  const isMiss = ([x]: Point): boolean => Math.abs(x - 400) > 105;
  return animateScoredShots(from, targets, isMiss, [centerX - 110, 200]);
}

const FAIRWAY: FairwaySection[] = [
  [400, 560, 60],
  [400, 400, 108],
  [400, 100, 105],
  [400, -120, 100],
];
const HOLE = createHole({
  tee: TEE,
  fairway: FAIRWAY,
  treeAreas: [
    { center: [70, 340], radii: [80, 300] },
    { center: [715, 340], radii: [85, 300] },
  ],
});

export const playYourMiss: Storyboard = {
  id: 'play-your-miss',
  poster: [
    createRectangle([250, 60, 290, 500], { fill: SAGE }, 145),
    ...[310, 395, 480].map((x) =>
      groupLayers(
        createPath(`M420 530Q${190 + x * 0.14} 290 ${x} 160`, {
          stroke: PINE,
          width: x === 395 ? 9 : 4,
        }),
        createCircle([x, 160], 17, { fill: x === 395 ? PAPER : PINE, stroke: PINE, width: 5 }),
      ),
    ),
    createTreeCrown([130, 300], 56),
    createTreeCrown([150, 430], 44),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'The habit',
      title: 'Hoping for a straight one',
      body: 'Aim a fade down the middle and you can only use half of the fairway.',
      background: [HOLE],
      animation: [
        animateDashedLine({ start: 0, from: TEE, to: [400, 120] }),
        animateDrives(TEE, 505),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step one',
      title: 'Find your centre',
      body: 'Hit ten drives at one target with no corrections. Where is the middle ball?',
      background: [createRange()],
      animation: [
        animateDashedLine({ start: 0.2, from: RANGE_TEE, to: [400, 230] }),
        animateFlag([400, 230]),
        animateShotPattern({
          start: 1,
          from: RANGE_TEE,
          targets: scatterDrives(505),
          aim: [400, 230],
        }),
        animateZone(5.8, { center: [505, 230], radii: PATTERN_RADII }),
        animateMeasure({ start: 6.4, from: [400, 120], to: [505, 120] }),
        showLabel(6.9, '15 yards right', [455, 72]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step two',
      title: 'Use the width of the tee',
      body: 'If it curves right, tee up on the right and aim at the left edge of the fairway.',
      background: [HOLE],
      animation: [
        animateProgress(1.2, 2, (progress) => {
          const from = interpolatePoint(TEE, RIGHT_SIDE_TEE, progress);
          return groupLayers(
            animateDashedLine({ start: 0, from, to: [400 - 105 * progress, 190] }),
            fadeOut(4.4, createBall(from, 9)),
          );
        }),
        animatePulse(3.2, [295, 190]),
        showLabel(3.3, 'Aim', [285, 125]),
        animateShot({
          start: 4.8,
          from: RIGHT_SIDE_TEE,
          to: [405, 200],
          bend: -62,
          duration: 2,
          label: 'Finish',
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'The result',
      title: 'Same curve, more fairways',
      body: 'Now the small fades hold the left side and the bigger ones hold the right.',
      background: [HOLE],
      animation: [
        animateDashedLine({ start: 0, from: RIGHT_SIDE_TEE, to: [295, 190] }),
        animateDrives(RIGHT_SIDE_TEE, 408),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Give penalties extra room',
      body: 'Move until the whole pattern is in bounds. Light rough is a fair price.',
      background: [
        createHole({
          tee: TEE,
          fairway: FAIRWAY,
          treeAreas: [{ center: [40, 480], radii: [60, 200] }],
        }),
        createRectangle([BOUNDARY_X, 0, 260, 720], { fill: INK, opacity: 0.6 }),
        ...mapRange(12, (index) =>
          createRectangle([BOUNDARY_X - 4, 18 + index * 60, 8, 24], { fill: PAPER }, 2),
        ),
      ],
      animation: [
        showLabel(0.3, 'Out of', [675, 440], CORAL),
        showLabel(0.3, 'bounds', [675, 480], CORAL),
        animateProgress(3, 2.6, (progress) => {
          const pattern: Ellipse = { center: [420 - 85 * progress, 230], radii: [190, 95] };
          const balls = scatterPoints(pattern, 16).map((point, index) =>
            scaleIn(
              0.7 + index * 0.1,
              point,
              createBall([0, 0], 9, point[0] > BOUNDARY_X ? CORAL : PAPER),
            ),
          );
          return groupLayers(
            animateZone(0.4, pattern),
            animateDashedLine({
              start: 0.3,
              from: RIGHT_SIDE_TEE,
              to: offsetPoint(pattern.center, -20, 95),
              bend: -35,
            }),
            ...balls,
          );
        }),
        showLabel(5.8, 'All in play', [335, 95]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The test',
      title: 'Score ten drives',
      body: 'One for the fairway, none for the safe side, minus two for out. Aim for five.',
      background: [createRange()],
      animation: [
        animateDashedLine({ start: 0, from: [295, 400], to: [295, 110] }),
        animateDashedLine({ start: 0, from: [505, 400], to: [505, 110], color: CORAL }),
        showLabel(0.5, '0', [200, 80], PAPER),
        showLabel(0.7, '+1', [400, 80]),
        showLabel(0.9, '−2', [600, 80], CORAL),
        animateShotPattern({
          start: 1.4,
          interval: 0.5,
          from: RANGE_TEE,
          targets: scatterDrives(365),
          aim: [265, 230],
        }),
      ],
    },
  ],
};
