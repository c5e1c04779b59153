import { mapRange, type Point } from '../drawing/geometry';
import { BRASS, CORAL, MINT, PAPER, PINE, SAGE, SKY, WATER } from '../drawing/palette';
import {
  buildIrregularPath,
  createCircle,
  createPath,
  createPolyline,
  createRectangle,
} from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, getProgress, scaleIn } from '../drawing/timing';
import { animateDashedLine, animatePulse, animateZone, showLabel } from '../layers/annotations';
import { animateShot } from '../layers/balls';
import { animateTable } from '../layers/charts';
import { animatePutts } from '../layers/clubs';
import { createHole, createPuttingGreen } from '../layers/course-plan';
import { createBackdrop } from '../layers/landscape';
import { animateFlag, createCup } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const TEE: Point = [250, 670];
const FIRST_TARGET: Point = [305, 405];
const LAYUP: Point = [415, 215];
const GREEN_CENTER: Point = [530, 110];

const HOLE = createHole({
  tee: TEE,
  fairway: [
    [265, 570, 45],
    [285, 430, 95],
    [335, 320, 42],
    [410, 215, 85],
    [490, 135, 40],
  ],
  green: { center: GREEN_CENTER, radii: [72, 54] },
  bunkers: [
    { center: [262, 300], radii: [30, 40] },
    { center: [435, 85], radii: [26, 32] },
  ],
  ponds: [{ center: [610, 240], radii: [90, 58] }],
  treeAreas: [
    { center: [490, 410], radii: [70, 80] },
    { center: [110, 260], radii: [70, 190] },
  ],
});
const FLAG = animateFlag([552, 104]);
const HOLE_NUMBERS = ['Hole', ...mapRange(9, (index) => String(index + 1))];
const PARS = [4, 4, 3, 5, 4, 4, 3, 5, 4];
const PAR_ROW = ['Par', ...PARS.map(String)];
const POSTER_ROUTE: Point[] = [
  [170, 500],
  [215, 335],
  [365, 215],
  [490, 170],
];

export const planForBogey: Storyboard = {
  id: 'plan-for-bogey',
  poster: [
    createPath('M170 470C170 330 250 310 320 250S420 170 490 170', { stroke: SAGE, width: 140 }),
    createPath(buildIrregularPath({ center: [480, 350], radii: [80, 50] }), { fill: WATER }),
    createPolyline(POSTER_ROUTE, { stroke: PINE, width: 6, dash: [10, 14] }),
    ...POSTER_ROUTE.slice(0, 3).map((point) => createCircle(point, 15, { fill: PINE })),
    animateFlag([490, 170], 120, PINE, PINE),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'The trap',
      title: 'Chasing par makes sevens',
      body: 'A long par 4 asks for your two best shots. Miss one and you force the next.',
      background: [HOLE],
      animation: [
        FLAG,
        showLabel(0.3, 'Par 4, 420 yards', [570, 660], PAPER),
        animateShot({
          start: 1.2,
          from: TEE,
          to: [455, 365],
          bend: -80,
          color: CORAL,
          duration: 2,
        }),
        showLabel(3, 'Driver: trees', [560, 530], CORAL),
        animateShot({ start: 4.6, from: [455, 365], to: [605, 240], bend: -45, color: CORAL }),
        animatePulse(6, [605, 240], SKY),
        showLabel(6.2, 'Splash', [680, 330], CORAL),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step one',
      title: 'Write your own par',
      body: 'Add a stroke to each hole. Now you have three shots to reach that green.',
      background: [createBackdrop(PINE)],
      animation: [
        animateTable({
          title: 'A card for shooting 90',
          header: HOLE_NUMBERS,
          rows: [PAR_ROW, ['Your par', ...PARS.map((par) => String(par + 1))]],
          interval: 0.32,
          isHighlighted: (rowIndex) => rowIndex === 1,
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step two',
      title: 'Plan from the green back',
      body: 'Start with a wedge distance you like. Split the rest into two easy shots.',
      background: [HOLE],
      animation: [
        FLAG,
        animateDashedLine({ start: 1, from: GREEN_CENTER, to: LAYUP }),
        animateZone(1.8, { center: LAYUP, radii: [48, 42] }),
        showLabel(2, '80 yards', [320, 140]),
        animateDashedLine({ start: 3.4, from: LAYUP, to: FIRST_TARGET }),
        animateZone(4.2, { center: FIRST_TARGET, radii: [62, 52] }),
        showLabel(4.4, '150 yards', [470, 315]),
        animateDashedLine({ start: 5.8, from: FIRST_TARGET, to: TEE }),
        showLabel(6.6, '190 yards', [420, 560]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Hit shots you already own',
      body: 'Short of the bunker. Left of the water. Middle of the green.',
      background: [HOLE],
      animation: [
        FLAG,
        animateShot({ start: 1, from: TEE, to: FIRST_TARGET, bend: -16 }),
        showLabel(2, 'Hybrid', [400, 560]),
        animateShot({ start: 3.4, from: FIRST_TARGET, to: LAYUP, bend: -12 }),
        showLabel(4.4, '6-iron', [445, 312]),
        animateShot({ start: 5.8, from: LAYUP, to: [518, 118] }),
        showLabel(6.8, 'Wedge', [335, 145]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The reward',
      title: 'A putt for par, a tap for five',
      body: 'Roll the first one close. Now and then it drops, and you are a shot ahead.',
      background: [createPuttingGreen([250, 180]), createCup([590, 250])],
      animation: [
        animatePutts([
          {
            start: 1.2,
            from: [170, 500],
            to: [535, 262],
            bend: -70,
            duration: 2.6,
            label: '4',
            end: 4.6,
          },
          {
            start: 5.4,
            from: [535, 262],
            to: [590, 250],
            duration: 0.8,
            isHoled: true,
            label: '5',
          },
        ]),
        animatePulse(6.2, [590, 250]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Add it up',
      title: 'Break 90 with one par',
      body: 'On a par 72, seventeen bogeys and one par make 89. No birdies needed.',
      background: [createBackdrop(PINE)],
      animation: [
        ...mapRange(18, (index) => {
          const isPar = index === 13;
          const strokes = (PARS[index % 9] ?? 4) + (isPar ? 0 : 1);
          return scaleIn(
            0.5 + index * 0.27,
            [150 + (index % 6) * 100, 130 + Math.floor(index / 6) * 105],
            createRectangle([-36, -36, 72, 72], { stroke: MINT, opacity: isPar ? 0 : 1 }, 6),
            createText(String(strokes), [0, 0], { size: 46, color: isPar ? BRASS : PAPER }),
          );
        }),
        animateFrames((seconds) =>
          createText(String(Math.round(89 * getProgress(seconds, 0.5, 4.9))), [400, 540], {
            size: 190,
            color: BRASS,
          }),
        ),
      ],
    },
  ],
};
