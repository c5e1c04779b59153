import {
  getPolarPoint,
  mapRange,
  offsetPoint,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import {
  BRASS,
  CORAL,
  DARK_BRASS,
  DIVIDER,
  INK,
  PAPER,
  PINE,
  RUST,
  SAGE,
  SKIN,
  SKY,
  STEEL,
} from '../drawing/palette';
import { createCircle, createEllipse, createPath, createRectangle } from '../drawing/shapes';
import { animateProgress, fadeIn, fadeOut, getProgress, scaleIn } from '../drawing/timing';
import { animateArrow, animateDashedLine, animatePulse, showLabel } from '../layers/annotations';
import { animateShot, createBall, type Shot } from '../layers/balls';
import { createDriverPlan } from '../layers/clubs';
import { createRange, createTurf, RANGE_TEE } from '../layers/course-plan';
import { animateFlag } from '../layers/markers';
import { animateScoredShots } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const BALL: Point = [400, 440];
const REPLAY_START_SECONDS = 4;

/** A plan view of impact, played twice. Angles are degrees right of the target, which is up the stage. */
function animateImpact(
  pathDegrees: number,
  faceDegrees: number,
  shot: Pick<Shot, 'to' | 'bend' | 'color'>,
): Layer {
  const club = animateProgress(0.5, 2, (progress) =>
    transformLayers(
      {
        at: getPolarPoint(offsetPoint(BALL, 0, 18), 250 * (progress - 0.5), pathDegrees - 90),
        degrees: faceDegrees - 90,
      },
      createDriverPlan(),
    ),
  );
  const swing = fadeIn(
    0,
    club,
    fadeOut(1.15, createBall(BALL, 16)),
    animateShot({ ...shot, start: 1.5, from: BALL, radius: 16, duration: 1.6 }),
  );
  return (context, seconds) =>
    swing(context, seconds < REPLAY_START_SECONDS ? seconds : seconds - REPLAY_START_SECONDS);
}

const TARGET_LINE = groupLayers(
  createTurf(),
  createPath('M400 720V90', { stroke: PAPER, dash: [4, 14], opacity: 0.5 }),
  animateFlag([400, 90]),
);
const HEADCOVER = groupLayers(
  createRectangle([-20, 0, 40, 90], { fill: PAPER }, 10),
  createPath('M-18 56H18M-18 72H18', { stroke: RUST, width: 7 }),
  createEllipse({ center: [0, 0], radii: [36, 46] }, { fill: RUST, stroke: PAPER }),
);

/** The golfer's own view of the lead hand, which shows more knuckles as `turn` goes from 0 to 1. */
function createLeadHand(turn: number): Layer {
  const knuckles = mapRange(3, (index) =>
    createCircle([-62 + 46 * turn - index * 25, -52 + index * 24], 11, {
      fill: BRASS,
      stroke: DARK_BRASS,
      width: 2,
      opacity: getProgress(turn, index * 0.4 - 0.2, 0.2),
    }),
  );
  return groupLayers(
    createPath('M0 -150V-300', { stroke: STEEL, width: 12 }),
    createPath('M0 70V-160', { stroke: INK, width: 30 }),
    createPath(`M${-34 + 12 * turn} 70L-95 260`, { stroke: SKIN, width: 76 }),
    createPath(
      `M-72 80Q-104 10 -84 -30L${-66 + 44 * turn} -76Q${-30 + 44 * turn} -84 ${-22 + 40 * turn} -40L${14 + 16 * turn} 20Q20 60 6 98Z`,
      { fill: PAPER },
    ),
    createPath(`M${-4 + 14 * turn} 24L${-4 + 22 * turn} -84`, { stroke: DIVIDER, width: 32 }),
    createPath('M-68 74L4 92', { stroke: PINE, width: 12 }),
    ...knuckles,
  );
}

export const tameTheSlice: Storyboard = {
  id: 'tame-the-slice',
  poster: [
    ...[0, 1, 2].map((index) =>
      groupLayers(
        createPath(
          `M250 530Q${190 + index * 30} ${230 - index * 10} ${580 - index * 62} ${290 - index * 68}`,
          { stroke: RUST, width: 5, dash: [6, 14], opacity: 0.45 + index * 0.2 },
        ),
        createCircle([580 - index * 62, 290 - index * 68], 13, {
          fill: RUST,
          opacity: 0.45 + index * 0.2,
        }),
      ),
    ),
    createCircle([340, 110], 62, { fill: SAGE, opacity: 0.6 }),
    createPath('M250 530Q290 260 340 110', { stroke: PINE, width: 11 }),
    createCircle([340, 110], 23, { fill: PAPER, stroke: PINE, width: 6 }),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'For a right-hander',
      title: 'Why it slices',
      body: 'The face points right of the path. The wider that gap, the bigger the curve.',
      background: [TARGET_LINE],
      animation: [
        animateArrow({
          start: 0.3,
          from: getPolarPoint(BALL, 220, 68),
          to: getPolarPoint(BALL, 270, -112),
          color: SKY,
        }),
        showLabel(1, 'Path', [245, 165], SKY),
        animateArrow({ start: 2.8, from: BALL, to: [400, 190] }),
        showLabel(3.4, 'Face', [400, 150]),
        animateImpact(-22, 0, { to: [650, 90], bend: -185, color: CORAL }),
      ],
    },
    {
      seconds: 8,
      kicker: 'First, the face',
      title: 'Turn your top hand',
      body: 'Hold it in the fingers. Turn the hand until you see two or three knuckles.',
      background: [createTurf()],
      animation: [
        transformLayers({ at: [430, 410], scale: 1.7 }, animateProgress(2, 3, createLeadHand)),
        animateArrow({ start: 1.6, from: [300, 215], to: [560, 230], bend: -80 }),
        fadeOut(2.4, showLabel(0.4, 'One knuckle', [150, 300], CORAL)),
        showLabel(5, 'Three', [190, 350]),
        animatePulse(5.2, [360, 362]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Half swings',
      title: 'Make it curve left',
      body: 'Roll your forearms through with a 7-iron. For now, any hook is a success.',
      background: [createRange()],
      animation: [
        animateDashedLine({ start: 0, from: RANGE_TEE, to: [400, 180] }),
        animateFlag([400, 180]),
        animateScoredShots(
          RANGE_TEE,
          scatterPoints({ center: [270, 290], radii: [85, 65] }, 7),
          ([x]) => x > 400,
          [400, 180],
        ),
      ],
    },
    {
      seconds: 9,
      kicker: 'Then, the path',
      title: 'Miss the headcover',
      body: 'Lay it behind the ball, just outside the line. Swing out to one o’clock.',
      background: [TARGET_LINE],
      animation: [
        scaleIn(0.1, [490, 590], HEADCOVER),
        showLabel(0.4, 'Headcover', [640, 590], PAPER),
        animateArrow({
          start: 0.3,
          from: getPolarPoint(BALL, 230, 106),
          to: getPolarPoint(BALL, 270, -74),
          color: SKY,
        }),
        showLabel(1, 'Path', [545, 185], SKY),
        animateImpact(16, 7, { to: [385, 120], bend: 45 }),
      ],
    },
    {
      seconds: 8,
      kicker: 'Add speed slowly',
      title: 'Shrink the curve',
      body: 'You do not need a draw. A ten-yard fade will do for life.',
      background: [createRange()],
      animation: [
        animateShot({
          start: 0.8,
          from: RANGE_TEE,
          to: [670, 290],
          bend: -230,
          color: CORAL,
          label: '40 yards',
          duration: 1.9,
        }),
        animateShot({
          start: 3,
          from: RANGE_TEE,
          to: [570, 185],
          bend: -150,
          label: '25 yards',
          duration: 1.9,
        }),
        animateShot({
          start: 5.2,
          from: RANGE_TEE,
          to: [435, 95],
          bend: -60,
          color: BRASS,
          label: '10 yards',
          duration: 1.9,
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'The test',
      title: 'Ten drives, one fairway',
      body: 'Take the headcover away. Log where each starts and how it curves.',
      background: [createRange()],
      animation: [
        animateDashedLine({ start: 0, from: [300, 380], to: [300, 120] }),
        animateDashedLine({ start: 0, from: [500, 380], to: [500, 120] }),
        showLabel(0.4, '40 yards', [205, 330]),
        animateScoredShots(
          RANGE_TEE,
          scatterPoints({ center: [430, 200], radii: [140, 65] }, 10),
          ([x]) => Math.abs(x - 400) > 100,
          [350, 200],
        ),
      ],
    },
  ],
};
