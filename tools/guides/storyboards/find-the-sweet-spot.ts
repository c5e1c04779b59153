import {
  type Ellipse,
  interpolatePoint,
  isInsideEllipse,
  mapRange,
  offsetPoint,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, FRINGE, INK, PAPER, PINE, RUST, SAGE, STEEL } from '../drawing/palette';
import { createCircle, createPath } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateProgress, fadeIn, fadeOut } from '../drawing/timing';
import {
  animateArrow,
  animateDashedLine,
  animateMeasure,
  animateZone,
  showLabel,
} from '../layers/annotations';
import { animateShot, animateSpray, createDimpledBall } from '../layers/balls';
import { createRange, RANGE_TEE } from '../layers/course-plan';
import { createBackdrop, createGround, createSky, GROUND_Y } from '../layers/landscape';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const FACE_OUTLINE =
  'M-235 -40Q-225 -118 -60 -122Q120 -122 205 -62Q232 10 150 78Q20 122 -130 92Q-235 55 -235 -40Z';
const FACE_CENTER: Point = [390, 390];

/** Front view of a right-handed driver: the toe is on the left and the heel on the right. */
const DRIVER = groupLayers(
  createPath('M225 -70L400 -400', { stroke: STEEL, width: 18 }),
  createPath('M195 -15L255 -128', { stroke: INK, width: 38 }),
  transformLayers({ at: [0, -10], scale: 1.13 }, createPath(FACE_OUTLINE, { fill: INK })),
  createPath(FACE_OUTLINE, { fill: '#46524D', stroke: STEEL }),
  ...mapRange(5, (index) =>
    createPath(`M-180 ${-62 + index * 28}h70M85 ${-62 + index * 28}h70`, {
      stroke: STEEL,
      opacity: 0.6,
    }),
  ),
);
const POWDER = createPath(FACE_OUTLINE, { fill: PAPER, opacity: 0.82 });
const BACKGROUND = groupLayers(
  createBackdrop(FRINGE),
  transformLayers({ at: FACE_CENTER }, DRIVER),
  createText('Toe', [170, 560]),
  createText('Heel', [590, 560]),
);
const SPRAYED_FACE = transformLayers({ at: FACE_CENTER }, POWDER);
const SWEET_SPOT: Ellipse = { center: [380, 372], radii: [70, 70] };
const TEST_STRIKES: Point[] = [
  [400, 385],
  [515, 400],
  [352, 352],
  [392, 340],
  [255, 350],
  [362, 398],
  [420, 362],
];

/** A ball shrinks onto the face at `point` and leaves a dimpled print. */
function animateImpactMark(start: number, point: Point, color = PINE): Layer {
  const dimples = scatterPoints({ center: point, radii: [25, 25] }, 14).map((dimple) =>
    createCircle(dimple, 3, { fill: PAPER, opacity: 0.6 }),
  );
  return groupLayers(
    fadeIn(start - 0.1, createCircle(point, 28, { fill: color, opacity: 0.8 }), ...dimples),
    fadeIn(
      start - 0.5,
      fadeOut(
        start,
        animateProgress(start - 0.5, 0.5, (progress) =>
          createDimpledBall(offsetPoint(point, 0, 90 * (1 - progress)), 95 - 35 * progress),
        ),
      ),
    ),
  );
}

export const findTheSweetSpot: Storyboard = {
  id: 'find-the-sweet-spot',
  poster: [
    ...[235, 180].map((radius) => createCircle([305, 325], radius, { fill: SAGE, opacity: 0.28 })),
    transformLayers(
      { at: [310, 355], scale: 0.88 },
      createPath('M225 -70L440 -476', { stroke: PINE, width: 24 }),
      DRIVER,
      createCircle([-12, -14], 62, { stroke: BRASS, width: 6 }),
      createCircle([-12, -14], 32, { fill: BRASS }),
    ),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'Step one',
      title: 'Map your strike',
      body: 'Dust the face with foot spray and hit five drives. Look at the group.',
      background: [BACKGROUND],
      animation: [
        animateProgress(0.5, 1.6, (opacity) => transformLayers({ opacity }, SPRAYED_FACE)),
        ...mapRange(3, (index) =>
          animateSpray(0.3 + index * 0.4, [110 + index * 130, 520], PAPER, 220),
        ),
        ...scatterPoints({ center: [495, 405], radii: [58, 42] }, 5).map((point, index) =>
          animateImpactMark(3 + index * 0.95, point, RUST),
        ),
        showLabel(7.3, 'Low in the heel', [400, 640], CORAL),
      ],
    },
    {
      seconds: 9,
      kicker: 'Why it matters',
      title: 'The strike bends the shot',
      body: 'The heel tends to fade it and the toe to hook it. Both lose distance.',
      background: [createRange()],
      animation: [
        animateShot({
          start: 0.9,
          from: RANGE_TEE,
          to: [590, 280],
          bend: -150,
          color: CORAL,
          label: 'Heel',
          duration: 2,
        }),
        animateShot({
          start: 3.4,
          from: RANGE_TEE,
          to: [215, 240],
          bend: 150,
          color: CORAL,
          label: 'Toe',
          duration: 2,
        }),
        animateShot({
          start: 5.9,
          from: RANGE_TEE,
          to: [400, 95],
          color: BRASS,
          label: 'Centre',
          duration: 2,
        }),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step two',
      title: 'Set the height with the tee',
      body: 'Start with half the ball above the crown. Low prints? Tee it higher.',
      background: [createSky('day'), transformLayers({ at: [400, 452] }, DRIVER)],
      animation: [
        animateProgress(1.8, 2.6, (progress) =>
          transformLayers(
            { at: [380, 430 - 126 * progress] },
            createPath('M-28 78H28Q9 104 9 130V300H-9V130Q-9 104 -28 78Z', { fill: BRASS }),
            createDimpledBall([0, 0], 86),
          ),
        ),
        createGround(`M0 ${GROUND_Y}H800`),
        animateDashedLine({ start: 0.5, from: [60, 304], to: [620, 304] }),
        fadeOut(2, showLabel(0.4, 'Too low', [380, 630], CORAL)),
        animateMeasure({ start: 4.6, from: [260, 304], to: [260, 218] }),
        showLabel(5.2, 'Half a ball', [150, 255]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Miss on purpose',
      body: 'At half speed, hit the toe. Then the heel. Then go between the two.',
      background: [BACKGROUND, SPRAYED_FACE],
      animation: [
        animateImpactMark(1.6, [235, 360], RUST),
        showLabel(1.6, '1', [235, 205]),
        animateImpactMark(4, [530, 378], RUST),
        showLabel(4, '2', [530, 205]),
        animateImpactMark(6.4, SWEET_SPOT.center),
        showLabel(6.4, '3', [380, 205]),
        animateZone(6.9, SWEET_SPOT, PINE),
      ],
    },
    {
      seconds: 8,
      kicker: 'Your feel',
      title: 'Borrow the opposite miss',
      body: 'If you live in the heel, trying for the toe will often find the middle.',
      background: [BACKGROUND, SPRAYED_FACE],
      animation: [
        ...mapRange(5, (index) =>
          animateImpactMark(
            1.2 + index * 1.25,
            interpolatePoint([530, 408], SWEET_SPOT.center, index / 4),
            index < 3 ? RUST : PINE,
          ),
        ),
        animateArrow({ start: 2, from: [520, 560], to: [240, 560] }),
        showLabel(2.6, 'What it feels like', [380, 625]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The test',
      title: 'Call it, then look',
      body: 'At full speed, name each strike before you check. Aim for seven in ten.',
      background: [BACKGROUND, SPRAYED_FACE],
      animation: [
        animateZone(0.2, SWEET_SPOT, PINE),
        ...TEST_STRIKES.map((point, index) =>
          animateImpactMark(1.2 + index, point, isInsideEllipse(point, SWEET_SPOT) ? PINE : RUST),
        ),
        animateTally({
          start: 1.5,
          interval: 1,
          top: 615,
          results: TEST_STRIKES.map((point) => isInsideEllipse(point, SWEET_SPOT)),
        }),
      ],
    },
  ],
};
