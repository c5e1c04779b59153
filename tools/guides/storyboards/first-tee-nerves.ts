import {
  type Ellipse,
  getPolarPoint,
  interpolatePoint,
  mapRange,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, DARK_RUST, PAPER, PINE, RUST } from '../drawing/palette';
import { createArc, createCircle, createPath, createPolyline } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, animateProgress, easeInOut, getProgress, scaleIn } from '../drawing/timing';
import { animateDashedLine, animateZone, showLabel } from '../layers/annotations';
import { animateShotPattern, createDimpledBall } from '../layers/balls';
import { createHole, createRange, RANGE_TEE } from '../layers/course-plan';
import { createTeePeg } from '../layers/equipment';
import { animateSwings, type Golfer } from '../layers/golfer';
import { BALL_Y, createBackdrop, createLandscape, GROUND_Y } from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const TEE: Point = [420, 670];
const SAFE_AREA: Ellipse = { center: [365, 320], radii: [160, 100] };

const DRILL_SHOTS = scatterPoints({ center: [400, 340], radii: [160, 55] }, 10);

function isOutOfPlay([x]: Point): boolean {
  return Math.abs(x - 400) > 110;
}

/** Returns lung volume in [0, 1] for a four-second inhale followed by a six-second exhale. */
function getBreathVolume(seconds: number): number {
  return easeInOut(getProgress(seconds, 0, 4)) - easeInOut(getProgress(seconds, 4, 6));
}

const BREATHING_GUIDE = animateFrames((sceneSeconds) => {
  const seconds = Math.min(9.99, Math.max(0, sceneSeconds - 0.6));
  const radius = 115 + 105 * getBreathVolume(seconds);
  const isInhaling = seconds < 4;
  return groupLayers(
    ...[1.4, 1.2].map((scale) =>
      createCircle([400, 360], radius * scale, { fill: BRASS, opacity: 0.14 }),
    ),
    createCircle([400, 360], radius, { fill: BRASS }),
    createText(isInhaling ? 'In' : 'Out', [400, 305], {
      color: DARK_RUST,
      font: 'italic',
      size: 44,
    }),
    createText(String(Math.floor(isInhaling ? seconds : seconds - 4) + 1), [400, 385], {
      color: DARK_RUST,
      size: 110,
    }),
  );
});

const GRIP_GAUGE = animateFrames((seconds) => {
  const center: Point = [400, 440];
  const pressure =
    7 + 3 * easeInOut(getProgress(seconds, 0.6, 0.8)) - 6 * easeInOut(getProgress(seconds, 4.4, 2));
  const tremor = Math.max(0, pressure - 6) * 0.4 * Math.sin(seconds * 30);
  const degrees = 180 + pressure * 18;
  const color = pressure > 5 ? CORAL : BRASS;
  return groupLayers(
    createArc(center, 240, [180, 360], { stroke: DARK_RUST, width: 44 }),
    createArc(center, 240, [180, degrees], { stroke: color, width: 44 }),
    ...mapRange(6, (index) =>
      createText(String(index * 2), getPolarPoint(center, 302, 180 + index * 36)),
    ),
    createPolyline([center, getPolarPoint(center, 195, degrees + tremor)], {
      stroke: PAPER,
      width: 10,
    }),
    createCircle(center, 20, { fill: PAPER }),
    createText(seconds < 4.4 ? 'Squeeze' : 'Let go to four', [400, 560], { size: 60, color }),
  );
});

const HEART_RATE_TRACE = animateFrames((seconds) =>
  createPath(
    `M${-((seconds * 260) % 140)} 645${'h60l12 -14l12 24l14 -56l14 72l12 -26h16'.repeat(7)}`,
    { stroke: CORAL, width: 4 },
  ),
);
const SPECTATORS = groupLayers(
  ...[50, 95, 135].map((x, index) =>
    transformLayers(
      { at: [x, GROUND_Y], scale: 0.9 + 0.08 * (index % 2) },
      createPath('M-7 -6V-70M7 -6V-70', { stroke: DARK_RUST, width: 13 }),
      createPath('M0 -75V-112', { stroke: DARK_RUST, width: 36 }),
      createCircle([0, -146], 14, { fill: DARK_RUST }),
    ),
  ),
);
const FIRST_TEE = groupLayers(createLandscape('dawn'), SPECTATORS);
const GOLFER: Golfer = { at: [340, GROUND_Y], scale: 1.2, club: 'driver' };

export const firstTeeNerves: Storyboard = {
  id: 'first-tee-nerves',
  poster: [
    ...[240, 185, 130].map((radius) =>
      createCircle([400, 290], radius, { fill: BRASS, opacity: 0.11 }),
    ),
    createPath('M0 300H40l18 -70l26 150l26 -190l26 170l22 -100l20 60l18 -36q20 30 44 14T310 300', {
      stroke: BRASS,
      width: 7,
    }),
    transformLayers({ at: [400, 450], scale: 2 }, createTeePeg()),
    createDimpledBall([400, 290], 80),
    createPath('M0 520Q320 480 640 515V800H0Z', { fill: DARK_RUST }),
  ],
  scenes: [
    {
      seconds: 7,
      kicker: 'The opening shot',
      title: 'Nerves make you quick',
      body: 'A racing pulse shortens the swing and tightens the hands. Plan for it.',
      background: [FIRST_TEE],
      animation: [
        HEART_RATE_TRACE,
        animateSwings(GOLFER, [
          {
            start: 2.8,
            backswing: 95,
            finish: 60,
            to: [500, BALL_Y],
            height: 24,
            roll: 200,
            duration: 0.4,
            color: CORAL,
          },
        ]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The night before',
      title: 'Choose a big target',
      body: 'Pick your most trusted club. Any ball you can find and hit is a success.',
      background: [
        createHole({
          tee: TEE,
          fairway: [
            [410, 560, 55],
            [375, 340, 135],
            [440, 170, 50],
            [490, 90, 40],
          ],
          green: { center: [500, 80], radii: [66, 45] },
          bunkers: [{ center: [545, 205], radii: [40, 32] }],
          treeAreas: [
            { center: [700, 400], radii: [85, 240] },
            { center: [70, 170], radii: [80, 140] },
          ],
        }),
      ],
      animation: [
        animateFlag([510, 80], 54),
        animateProgress(1, 1.8, (progress) =>
          animateZone(0.3, {
            center: interpolatePoint([440, 190], SAFE_AREA.center, progress),
            radii: interpolatePoint([26, 22], SAFE_AREA.radii, progress),
          }),
        ),
        showLabel(2.8, 'All good', [150, 440]),
        animateShotPattern({
          start: 3.4,
          interval: 0.5,
          from: TEE,
          targets: scatterPoints(SAFE_AREA, 6),
        }),
      ],
    },
    {
      seconds: 11,
      kicker: 'While you wait',
      title: 'In for four, out for six',
      body: 'Try it now. The long breath out is the part that settles you.',
      background: [createBackdrop(RUST)],
      animation: [BREATHING_GUIDE],
    },
    {
      seconds: 8,
      kicker: 'Your hands',
      title: 'Squeeze, then soften',
      body: 'Grip at ten for three seconds. Ease off until you can feel the clubhead.',
      background: [createBackdrop(RUST)],
      animation: [GRIP_GAUGE],
    },
    {
      seconds: 8,
      kicker: 'One thought',
      title: 'Full turn, hold the pose',
      body: 'One look, breathe out and go. Stay in your finish for a count of three.',
      background: [FIRST_TEE],
      animation: [
        animateSwings(GOLFER, [
          { start: 2.8, backswing: 158, to: [1700, BALL_Y], height: 420, duration: 2.8 },
        ]),
        ...mapRange(3, (index) =>
          scaleIn(
            3.8 + index,
            [260 + index * 90, 645],
            createCircle([0, 0], 34, { fill: BRASS }),
            createText(String(index + 1), [0, 0], { color: PINE, size: 40 }),
          ),
        ),
      ],
    },
    {
      seconds: 9,
      kicker: 'The drill',
      title: 'Ten first shots',
      body: 'Wait a minute before each ball. Score both, and aim for 16 out of 20.',
      background: [createRange()],
      animation: [
        animateShotPattern({
          start: 0.8,
          interval: 0.6,
          from: RANGE_TEE,
          targets: DRILL_SHOTS,
          isMiss: isOutOfPlay,
        }),
        animateDashedLine({ start: 0, from: [290, 440], to: [290, 280] }),
        animateDashedLine({ start: 0, from: [510, 440], to: [510, 280] }),
        showLabel(0, 'Routine', [400, 30]),
        animateTally({ start: 0.8, interval: 0.6, top: 54, results: mapRange(10, () => true) }),
        showLabel(0, 'In play', [400, 156]),
        animateTally({
          start: 2.2,
          interval: 0.6,
          top: 182,
          results: DRILL_SHOTS.map((point) => !isOutOfPlay(point)),
        }),
      ],
    },
  ],
};
