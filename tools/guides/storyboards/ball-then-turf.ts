import { type Curve, interpolatePoint, type Point, sampleCurve } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import {
  BRASS,
  CORAL,
  DARK_RUST,
  FRINGE,
  LIGHT_SAGE,
  PAPER,
  PINE,
  RUST,
  SAGE,
  SKY,
} from '../drawing/palette';
import { createCircle, createPath, createPolyline, createRectangle } from '../drawing/shapes';
import {
  animateFrames,
  animateProgress,
  easeOut,
  fadeIn,
  fadeOut,
  getProgress,
  scaleIn,
} from '../drawing/timing';
import {
  animateArrow,
  animateDashedLine,
  animateMeasure,
  animatePulse,
  showLabel,
} from '../layers/annotations';
import { animateSpray, createBall, createDimpledBall } from '../layers/balls';
import { createIronProfile } from '../layers/clubs';
import { createTurf } from '../layers/course-plan';
import { animateSwings, getArmDegrees } from '../layers/golfer';
import { BALL_Y, createGround, createLandscape, createSky, GROUND_Y } from '../layers/landscape';
import { showMarker } from '../layers/markers';
import { animateTally, createResultIcon } from '../layers/tally';
import type { Storyboard } from '../storyboard';

const SURFACE_Y = 500;
const BALL_RADIUS = 28;
const BALL: Point = [400, SURFACE_Y - BALL_RADIUS];

function createSwingArc([lowX, lowY]: Point): Curve {
  return (progress) => {
    const x = 60 + 640 * progress;
    return [x, lowY - (x - lowX) ** 2 / 1100];
  };
}

/** Slow motion: the club follows the arc and reaches the ball 1.6 seconds after `start`. */
function animateStrike(start: number, lowPoint: Point, ballTarget: Point, color: string): Layer {
  const arc = createSwingArc(lowPoint);
  return groupLayers(
    createPolyline(sampleCurve(arc), { stroke: color, width: 4, dash: [10, 12] }),
    createCircle(lowPoint, 9, { fill: color }),
    animatePulse(0.3, lowPoint, color),
    animateProgress(start, 3.2, (progress) =>
      transformLayers(
        { at: arc(progress), degrees: (lowPoint[0] - arc(progress)[0]) / 14 },
        createIronProfile(36),
      ),
    ),
    animateFrames((seconds) => {
      const center = interpolatePoint(
        BALL,
        ballTarget,
        easeOut(getProgress(seconds, start + 1.6, 1.6)),
      );
      return groupLayers(
        createPolyline([BALL, center], { stroke: PAPER, opacity: 0.4 }),
        createDimpledBall(center, BALL_RADIUS),
      );
    }),
  );
}

const CLOSE_UP = groupLayers(
  transformLayers({ at: [0, SURFACE_Y - GROUND_Y] }, createSky('day')),
  createGround(`M0 ${SURFACE_Y}H800`),
);
const FORWARD_LOW_POINT: Point = [510, 514];
const HIGH_LAUNCH: Point = [755, 270];

export const ballThenTurf: Storyboard = {
  id: 'ball-then-turf',
  poster: [
    createPath('M0 450H390Q490 505 600 450H640V800H0Z', { fill: LIGHT_SAGE }),
    createPath('M20 270Q330 540 630 452', { stroke: RUST, width: 6, dash: [8, 16] }),
    transformLayers({ at: [298, 436], scale: 1.6, degrees: 9 }, createIronProfile(38, PINE)),
    createDimpledBall([355, 394], 54),
    createCircle([355, 394], 55, { stroke: PINE, width: 6 }),
  ],
  scenes: [
    {
      seconds: 10,
      kicker: 'One fault',
      title: 'Fat and thin are twins',
      body: 'In both, the swing bottoms out behind the ball. One digs, the other just misses.',
      background: [CLOSE_UP],
      animation: [
        fadeOut(
          4.4,
          animateStrike(0.6, [260, 518], [760, 472], CORAL),
          animateSpray(1.7, [200, SURFACE_Y], SAGE),
          showLabel(1.6, 'Fat: ground first', [300, 600], CORAL),
        ),
        fadeIn(
          4.8,
          animateStrike(5.6, [250, 490], [765, 445], CORAL),
          showLabel(6.6, 'Thin: caught on the way up', [330, 600], CORAL),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'The fix',
      title: 'Move the low point forward',
      body: 'Meet the ball on the way down. The loft lifts it, and the divot comes after.',
      background: [CLOSE_UP],
      animation: [
        fadeIn(3.6, createPath('M400 499Q510 540 625 499Z', { fill: DARK_RUST })),
        animateStrike(1.8, FORWARD_LOW_POINT, HIGH_LAUNCH, BRASS),
        animateSpray(3.7, [500, SURFACE_Y], SAGE, 170),
        animateMeasure({ start: 0.5, from: [400, 580], to: [510, 580] }),
        showLabel(1, 'A few inches ahead', [455, 630]),
      ],
    },
    {
      seconds: 9,
      kicker: 'The move',
      title: 'Shift, then turn',
      body: 'Press into your lead foot and turn. Finish with the trail foot up on its toe.',
      background: [createLandscape('day')],
      animation: [
        animateSwings(
          { at: [330, GROUND_Y], scale: 1.3 },
          [2, 6].map((start) => ({ start, to: [1500, BALL_Y], height: 380, duration: 2.2 })),
        ),
        animateFrames((seconds) => {
          const leadShare =
            0.5 +
            0.42 * getProgress(getArmDegrees([{ start: 2 }, { start: 6 }], seconds + 0.25), 0, 150);
          return groupLayers(
            createRectangle([180, 620, 300, 16], { fill: FRINGE }, 8),
            createCircle([180 + 300 * leadShare, 628], 18, { fill: BRASS }),
          );
        }),
        showLabel(0.2, 'Trail', [115, 628], PAPER),
        showLabel(0.2, 'Lead', [545, 628], PAPER),
        showLabel(0.2, 'Weight', [330, 678]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The drill',
      title: 'Miss the towel',
      body: 'Lay it flat, six inches behind the ball. If it moves, you bottomed out early.',
      background: [CLOSE_UP],
      animation: [
        animateProgress(0.3, 1, (progress) =>
          createRectangle([-150 + 180 * progress, SURFACE_Y - 11, 145, 12], { fill: SKY }, 6),
        ),
        showLabel(1, 'Towel', [100, 555], SKY),
        animateMeasure({ start: 1.4, from: [175, 580], to: [375, 580] }),
        showLabel(1.9, '6 inches', [275, 630]),
        animateStrike(3.2, FORWARD_LOW_POINT, HIGH_LAUNCH, BRASS),
        scaleIn(5.4, [100, 440], createResultIcon(true)),
      ],
    },
    {
      seconds: 9,
      kicker: 'Build it up',
      title: 'Earn the full swing',
      body: 'Ten balls at each length. Move up only when seven are clean.',
      background: [
        createLandscape('day'),
        createRectangle([98, GROUND_Y - 2, 40, 8], { fill: SKY }, 3),
      ],
      animation: [
        animateSwings({ at: [160, GROUND_Y], scale: 0.8 }, [
          {
            start: 1.3,
            backswing: 55,
            to: [360, BALL_Y],
            height: 70,
            roll: 36,
            duration: 1.2,
            label: 'Hip',
          },
          { start: 3.7, backswing: 95, to: [530, BALL_Y], height: 190, roll: 24, label: 'Chest' },
          { start: 6.1, to: [705, BALL_Y], height: 340, roll: 14, label: 'Full', color: BRASS },
        ]),
      ],
    },
    {
      seconds: 8,
      kicker: 'On grass',
      title: 'Read your divots',
      body: 'Mark the ball with a tee. Count the divots that start level with it or just after.',
      background: [createTurf()],
      animation: [
        ...[250, 385, 300, 392, 382].map((left, index) => {
          const start = 1.2 + index * 1.2;
          const y = 210 + index * 92;
          return groupLayers(
            fadeIn(
              start,
              animateProgress(start, 0.35, (progress) =>
                createRectangle(
                  [left, y - 24, 170 * progress, 48],
                  { fill: DARK_RUST, stroke: RUST },
                  24,
                ),
              ),
            ),
            animateFrames((seconds) =>
              createBall(
                [380 + 460 * getProgress(seconds, start + 0.1, left < 380 ? 1 : 0.35), y],
                17,
              ),
            ),
          );
        }),
        animateDashedLine({ start: 0.2, from: [380, 150], to: [380, 630] }),
        showMarker(0.2, [380, 145]),
        animateArrow({ start: 0.3, from: [600, 665], to: [730, 665], color: PAPER }),
        showLabel(0.3, 'Target', [525, 665], PAPER),
        animateTally({ start: 1.7, interval: 1.2, results: [false, true, false, true, true] }),
      ],
    },
  ],
};
