import {
  createCurve,
  getNoise,
  getPolarPoint,
  mapRange,
  type Point,
  scatterPoints,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import {
  CORAL,
  DARK_BRASS,
  DARK_SAND,
  INK,
  PAPER,
  PINE,
  RUST,
  SAGE,
  SAND,
  STEEL,
} from '../drawing/palette';
import {
  buildIrregularPath,
  createCircle,
  createPath,
  createPolyline,
  createRectangle,
} from '../drawing/shapes';
import { createText } from '../drawing/text';
import {
  animateFrames,
  animateProgress,
  easeOut,
  fadeIn,
  fadeOut,
  getProgress,
} from '../drawing/timing';
import {
  animateArrow,
  animateDashedLine,
  animateMeasure,
  animateZone,
  showLabel,
} from '../layers/annotations';
import { animateSpray, createDimpledBall } from '../layers/balls';
import { createIronProfile, createShoes } from '../layers/clubs';
import { createTurf } from '../layers/course-plan';
import { animateSwings } from '../layers/golfer';
import { createBackdrop, createGround, createSky } from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import { animateTally } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const STANCE: Point = [195, 600];
const CLOSE_UP_BALL: Point = [420, 436];

const BUNKER = groupLayers(
  createSky('day'),
  createGround('M0 560Q30 600 90 600H290Q370 600 400 520H800'),
  createPath('M0 560Q30 600 90 600H290Q370 600 398 526Q400 650 290 650H90Q20 650 0 610Z', {
    fill: SAND,
  }),
);
const FLAG = animateFlag([690, 520], 230);
const SAND_PLAN = groupLayers(
  createTurf(),
  createPath(buildIrregularPath({ center: [400, 400], radii: [370, 285] }, 0.12), {
    fill: SAND,
    stroke: DARK_SAND,
    width: 10,
  }),
  ...scatterPoints({ center: [400, 400], radii: [360, 275] }, 160).map((grain) =>
    createCircle(grain, 2, { fill: DARK_SAND }),
  ),
);

function showSandLabel(start: number, text: string, at: Point): Layer {
  return fadeIn(start, createText(text, at, { color: PINE }));
}

/** The club enters on the line at x=400 and travels towards a target on the right. */
function animateSplashMark(start: number, y: number): Layer {
  return groupLayers(
    fadeIn(
      start,
      animateProgress(start, 0.3, (progress) =>
        createRectangle([400, y - 19, 130 * progress, 38], { fill: DARK_SAND }, 19),
      ),
    ),
    animateSpray(start, [470, y], DARK_BRASS, 90),
  );
}

const DRILL_LINE = animateDashedLine({ start: 0.2, from: [400, 160], to: [400, 650], color: RUST });

export const outOfTheSand: Storyboard = {
  id: 'out-of-the-sand',
  poster: [
    createPath('M0 430Q120 540 280 490Q370 460 400 380H640V800H0Z', { fill: DARK_SAND }),
    createPath('M385 384Q400 356 440 356H640V410H430Q400 410 385 384Z', { fill: PINE }),
    ...mapRange(70, (index) =>
      createCircle(
        getPolarPoint([130, 480], 30 + 220 * getNoise(index), -35 - 45 * getNoise(index + 90)),
        2 + 6 * getNoise(index + 7),
        { fill: DARK_BRASS, opacity: 0.55 },
      ),
    ),
    createPath('M150 450Q240 170 380 140', { stroke: PINE, width: 6, dash: [8, 16] }),
    createCircle([385, 140], 26, { fill: PAPER, stroke: PINE, width: 6 }),
    animateFlag([530, 358], 160, RUST, PINE),
  ],
  scenes: [
    {
      seconds: 7,
      kicker: 'Greenside bunkers',
      title: 'Hit the sand, not the ball',
      body: 'The club slides underneath, and the ball rides out on the splash.',
      background: [BUNKER],
      animation: [
        FLAG,
        animateSwings({ at: STANCE, scale: 1 }, [
          {
            start: 2.2,
            backswing: 115,
            finish: 140,
            to: [600, 511],
            height: 300,
            roll: 66,
            duration: 2.2,
          },
        ]),
        animateSpray(2.2, STANCE, SAND, 190),
      ],
    },
    {
      seconds: 9,
      kicker: 'The set-up',
      title: 'Open the face, then grip',
      body: 'Dig your feet in, play the ball forward and lean on your lead foot.',
      background: [SAND_PLAN],
      animation: [
        animateArrow({ start: 0.2, from: [560, 500], to: [690, 500], color: PINE }),
        showSandLabel(0.4, 'Target', [630, 455]),
        animateProgress(2.6, 1.4, (progress) =>
          transformLayers(
            { at: [370, 280], scale: 1.4, degrees: 3 * Math.sin(progress * 4 * Math.PI) },
            createShoes(130 + 60 * progress, PINE),
          ),
        ),
        animateProgress(4.6, 1.2, (progress) =>
          transformLayers(
            { at: [370 + 85 * progress, 500] },
            createCircle([0, 0], 15, { fill: PAPER, stroke: PINE }),
            createPolyline(
              [
                [-50, -30],
                [-20 - 20 * progress, -170],
              ],
              { stroke: INK, width: 6 },
            ),
            animateProgress(0.9, 1.2, (opening) =>
              transformLayers(
                { at: [-50, -30], degrees: 28 * opening },
                createPath('M0 0V62Q-30 70 -34 48L-10 4Z', { fill: STEEL, stroke: INK }),
              ),
            ),
          ),
        ),
        showSandLabel(1.6, 'Face open', [185, 445]),
        showSandLabel(5.6, 'Ball forward', [455, 580]),
        animateZone(6.6, { center: [503, 282], radii: [52, 84] }, RUST),
        showSandLabel(6.8, '60%', [610, 280]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The strike',
      title: 'Enter two inches behind',
      body: 'Take a shallow slice of sand, about as long as a banknote.',
      background: [createBackdrop(PINE), createRectangle([0, 470, 800, 250], { fill: SAND })],
      animation: [
        animateMeasure({ start: 0.5, from: [300, 585], to: [386, 585], color: RUST }),
        showSandLabel(1, '2 inches', [343, 630]),
        fadeIn(4.4, createPath('M300 470Q430 545 560 470Z', { fill: DARK_SAND })),
        animateDashedLine({ start: 1.4, from: [300, 470], to: [560, 470], bend: 76, color: RUST }),
        animateProgress(2.4, 4, (progress) => {
          const x = 110 + 600 * progress;
          return transformLayers(
            { at: [x, 506 - (x - 430) ** 2 / 470], degrees: 22 - 46 * progress },
            createIronProfile(58, SAGE),
          );
        }),
        animateFrames((seconds) =>
          createDimpledBall(
            createCurve(CLOSE_UP_BALL, [720, 100], -40)(easeOut(getProgress(seconds, 4.25, 3.2))),
            34,
          ),
        ),
        ...[4, 4.4, 4.8].map((start, index) =>
          animateSpray(start, [360 + index * 70, 470], SAND, 240),
        ),
      ],
    },
    {
      seconds: 9,
      kicker: 'The swing',
      title: 'Keep it moving',
      body: 'Slow down and it stays in. Swing as if to pitch two or three times as far.',
      background: [BUNKER],
      animation: [
        FLAG,
        animateSwings({ at: STANCE, scale: 1 }, [
          {
            start: 1.5,
            backswing: 110,
            finish: 14,
            to: [310, 589],
            height: 45,
            duration: 0.8,
            color: CORAL,
          },
          {
            start: 5,
            backswing: 115,
            finish: 145,
            to: [605, 511],
            height: 310,
            roll: 62,
            duration: 2.1,
          },
        ]),
        animateSpray(1.5, STANCE, SAND, 60),
        fadeOut(4, showLabel(2.2, 'No finish', [500, 610], CORAL)),
        animateSpray(5, STANCE, SAND, 200),
        showLabel(6, 'Full finish', [200, 190]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The drill',
      title: 'Splash a line first',
      body: 'With no ball, start each splash on the line. Repeat until seven in ten do.',
      background: [SAND_PLAN],
      animation: [
        ...mapRange(7, (index) => animateSplashMark(1.4 + index * 0.8, 230 + index * 58)),
        DRILL_LINE,
        showSandLabel(0.8, 'Enter here', [230, 360]),
        animateArrow({ start: 0.8, from: [220, 405], to: [380, 405], color: PINE }),
      ],
    },
    {
      seconds: 9,
      kicker: 'Then add balls',
      title: 'Same line, same splash',
      body: 'Set them two inches ahead of it. Your goal is eight in ten on the green.',
      background: [SAND_PLAN, DRILL_LINE],
      animation: [
        ...mapRange(5, (index) => {
          const start = 1.5 + index * 1.3;
          const y = 250 + index * 76;
          return groupLayers(
            animateSplashMark(start, y),
            animateFrames((seconds) => {
              const progress = getProgress(seconds, start + 0.1, 1);
              return createCircle([452 + 400 * progress, y], 14 + 12 * easeOut(progress), {
                fill: PAPER,
                stroke: PINE,
              });
            }),
          );
        }),
        animateTally({ start: 2.5, interval: 1.3, results: mapRange(5, () => true) }),
      ],
    },
  ],
};
