import {
  getBendForAim,
  interpolatePoint,
  mapRange,
  offsetPoint,
  type Point,
} from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, FRINGE, LIGHT_TURF, SAGE, SKY } from '../drawing/palette';
import {
  buildIrregularPath,
  createCircle,
  createEllipse,
  createPath,
  createRectangle,
} from '../drawing/shapes';
import { animateProgress, fadeIn } from '../drawing/timing';
import { animateDashedLine, animatePulse, showLabel } from '../layers/annotations';
import { animateFlight, animateShot, animateSpray, createBall } from '../layers/balls';
import { createTurf } from '../layers/course-plan';
import {
  animateGolfer,
  animateSwings,
  createGolfer,
  createGolferFromBehind,
} from '../layers/golfer';
import { createGround, createSky } from '../layers/landscape';
import { animateFlag, showMarker } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const SLOPE_DEGREES = 11;

/** The view from behind the ball. `ballY` is negative when the ball is above the feet. */
function createSidehillLie(ballY: number): Layer {
  const feet: Point = [210, 590];
  const ball: Point = [140, ballY - 8];
  const gradient = ballY / ball[0];
  return groupLayers(
    createGround(`M0 ${feet[1] - feet[0] * gradient}L800 ${feet[1] + (800 - feet[0]) * gradient}`),
    transformLayers(
      { at: feet, scale: 1.3 },
      createGolferFromBehind(ball),
      createBall(offsetPoint(ball, 2, -5), 7),
    ),
  );
}

/** An inset plan view of a shot aimed `aimOffset` pixels right of the flag. */
function animateAimInset(aimOffset: number, label: string): Layer {
  const from: Point = [620, 370];
  const to: Point = [620 + aimOffset * 0.15, 150];
  const aim: Point = [620 + aimOffset, 140];
  return fadeIn(
    2.6,
    createRectangle([470, 30, 300, 420], { fill: FRINGE, stroke: SAGE, width: 2 }, 20),
    createPath(buildIrregularPath({ center: [620, 140], radii: [90, 62] }), { fill: LIGHT_TURF }),
    animateFlag([620, 130]),
    animateDashedLine({ start: 3.2, from, to: aim }),
    showLabel(3.6, label, [620, 412]),
    animateShot({ start: 4.8, from, to, bend: getBendForAim(from, to, aim), duration: 2 }),
  );
}

const MOUND_LIES: { label: string; from: Point; labelAt: Point; bend: number }[] = [
  { label: 'Uphill', from: [370, 615], labelAt: [370, 660], bend: -14 },
  { label: 'Above feet', from: [210, 490], labelAt: [125, 535], bend: 70 },
  { label: 'Downhill', from: [435, 370], labelAt: [452, 412], bend: 0 },
  { label: 'Below feet', from: [590, 490], labelAt: [680, 535], bend: -70 },
];

export const slopingLies: Storyboard = {
  id: 'sloping-lies',
  poster: [
    createCircle([300, 350], 205, { fill: SKY, opacity: 0.3 }),
    createPath('M0 545L640 370V800H0Z', { fill: FRINGE }),
    transformLayers({ at: [270, 472], scale: 0.95, degrees: -14 }, createGolfer(75)),
    createPath('M300 452Q440 300 520 110', { stroke: BRASS, width: 6, dash: [6, 16] }),
    createBall([524, 100], 16),
  ],
  scenes: [
    {
      seconds: 9,
      kicker: 'Uphill',
      title: 'Take more club',
      body: 'The slope adds loft. Tilt your shoulders to match it and swing up the hill.',
      background: [createSky('dusk'), createGround('M0 630L460 540H800')],
      animation: [
        animateDashedLine({ start: 0.4, from: [205, 582], to: [740, 531], bend: -420, color: SKY }),
        showLabel(1.1, 'Level lie', [715, 590], SKY),
        animateSwings({ at: [195, 592], scale: 0.85, degrees: -SLOPE_DEGREES }, [
          {
            start: 3.4,
            backswing: 120,
            to: [600, 531],
            height: 440,
            roll: 8,
            duration: 2.6,
            color: BRASS,
          },
        ]),
        showLabel(5, 'Higher and shorter', [470, 70]),
      ],
    },
    {
      seconds: 9,
      kicker: 'Downhill',
      title: 'Take more loft',
      body: 'It comes out low and runs. Play it back and chase the club down the slope.',
      background: [createSky('dusk'), createGround('M0 490L460 580H800')],
      animation: [
        animateDashedLine({ start: 0.4, from: [180, 514], to: [650, 571], bend: -560, color: SKY }),
        showLabel(1.1, 'Level lie', [480, 220], SKY),
        animateSwings({ at: [170, 523], scale: 0.85, degrees: SLOPE_DEGREES }, [
          {
            start: 3.4,
            backswing: 120,
            to: [590, 571],
            height: 115,
            roll: 165,
            duration: 1.7,
            color: BRASS,
          },
        ]),
        showLabel(5.4, 'Lower, more run', [620, 640]),
      ],
    },
    {
      seconds: 8,
      kicker: 'Ball above your feet',
      title: 'Grip down, aim right',
      body: 'Stand taller. For a right-hander it goes left, most of all with a wedge.',
      background: [createSky('dusk')],
      animation: [
        animateProgress(0.6, 1.8, (progress) => createSidehillLie(-32 * progress)),
        animateAimInset(100, 'Aim right'),
      ],
    },
    {
      seconds: 8,
      kicker: 'Ball below your feet',
      title: 'Bend more, aim left',
      body: 'Widen your stance and keep your height. Let the ball drift right.',
      background: [createSky('dusk')],
      animation: [
        animateProgress(0.6, 1.8, (progress) => createSidehillLie(30 * progress)),
        animateAimInset(-100, 'Aim left'),
      ],
    },
    {
      seconds: 9,
      kicker: 'On every slope',
      title: 'Rehearse, and keep your balance',
      body: 'See where the club brushes the grass. Then swing within yourself.',
      background: [createSky('dusk'), createGround('M0 650L800 495')],
      animation: [
        animateGolfer({ at: [340, 584], scale: 1.25, degrees: -SLOPE_DEGREES }, [
          { start: 1.4, backswing: 80 },
          { start: 3.6, backswing: 80 },
          { start: 6.4, backswing: 118 },
        ]),
        animateSpray(1.4, [350, 580], SAGE, 70),
        animateSpray(3.6, [350, 580], SAGE, 70),
        animatePulse(1.6, [362, 582]),
        showLabel(1.9, 'Ball just behind the brush mark', [440, 665]),
        animateFlight({
          start: 6.4,
          from: [350, 572],
          to: [1100, 450],
          height: 420,
          duration: 2.2,
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'The drill',
      title: 'Four sides of one mound',
      body: 'Hit five from each lie to one target. Log how far each one moves the ball.',
      background: [
        createTurf(),
        ...mapRange(6, (index) =>
          createEllipse(
            { center: [400, 490], radii: [240 - index * 38, 175 - index * 28] },
            { fill: SAGE, opacity: 0.1 },
          ),
        ),
        createPath(buildIrregularPath({ center: [400, 130], radii: [140, 80] }), {
          fill: LIGHT_TURF,
        }),
      ],
      animation: [
        animateFlag([400, 115], 80),
        ...MOUND_LIES.flatMap(({ label, from, labelAt, bend }, index) => [
          animateShot({
            start: 1 + index * 1.8,
            from,
            to: interpolatePoint([400, 10], from, 0.28),
            bend,
          }),
          showMarker(0.5 + index * 1.8, from),
          showLabel(0.5 + index * 1.8, label, labelAt),
        ]),
      ],
    },
  ],
};
