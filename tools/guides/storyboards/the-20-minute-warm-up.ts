import { getPolarPoint, interpolateNumber, mapRange } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, DARK_RUST, INK, MINT, RUST, SKY } from '../drawing/palette';
import { createArc, createCircle, createPath, createPolyline } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { animateFrames, fadeIn, getProgress } from '../drawing/timing';
import { animatePulse, showLabel } from '../layers/annotations';
import { animateShot, type Putt } from '../layers/balls';
import { animatePutts } from '../layers/clubs';
import {
  buildFairwayPath,
  createPuttingGreen,
  createRange,
  RANGE_TEE,
} from '../layers/course-plan';
import { animateSwings, createGolfer, createStretchingGolfer } from '../layers/golfer';
import {
  BALL_Y,
  createBackdrop,
  createGreenProfile,
  createLandscape,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag, createCup } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const PHASES = [
  { label: 'Body', startMinute: 0, minutes: 4, color: CORAL },
  { label: 'Swing', startMinute: 4, minutes: 8, color: BRASS },
  { label: 'Chip', startMinute: 12, minutes: 3, color: SKY },
  { label: 'Putt', startMinute: 15, minutes: 5, color: MINT },
];

function getDialDegrees(minute: number): number {
  return minute * 18 - 90;
}

/** A 20-minute dial of radius 190 at the origin, filled up to `elapsedMinutes`. */
function createDial(elapsedMinutes: number): Layer {
  const arcs = PHASES.filter((phase) => phase.startMinute < elapsedMinutes).map(
    ({ startMinute, minutes, color }) =>
      createArc(
        [0, 0],
        190,
        [
          getDialDegrees(startMinute),
          getDialDegrees(Math.min(elapsedMinutes, startMinute + minutes)),
        ],
        { stroke: color, width: 44 },
      ),
  );
  return groupLayers(
    createCircle([0, 0], 190, { fill: INK, stroke: INK, width: 44, opacity: 0.25 }),
    ...arcs,
    createText(String(Math.round(elapsedMinutes)), [0, 0], { size: 170 }),
  );
}

function animateCornerDial(fromMinute: number, toMinute: number): Layer {
  return transformLayers(
    { at: [95, 95], scale: 0.3 },
    animateFrames((seconds) =>
      createDial(interpolateNumber(fromMinute, toMinute, getProgress(seconds, 0, 7.5))),
    ),
  );
}

export const the20MinuteWarmUp: Storyboard = {
  id: 'the-20-minute-warm-up',
  poster: [
    ...mapRange(7, (index) =>
      createPolyline(
        [
          getPolarPoint([350, 400], 190, -162 + index * 24),
          getPolarPoint([350, 400], 240, -162 + index * 24),
        ],
        { stroke: BRASS, width: 8, opacity: 0.7 },
      ),
    ),
    createCircle([350, 400], 155, { fill: BRASS }),
    createPath('M0 440Q200 380 400 430T640 440V800H0Z', { fill: DARK_RUST }),
    animateFlag([335, 450], 150, RUST, DARK_RUST),
  ],
  scenes: [
    {
      seconds: 7,
      kicker: 'Before you play',
      title: 'Twenty minutes, four stops',
      body: 'Fix nothing. Get loose, find the face and learn the pace.',
      background: [createBackdrop(RUST)],
      animation: [
        transformLayers(
          { at: [400, 360] },
          animateFrames((seconds) => createDial(20 * getProgress(seconds, 0.4, 5.4))),
          createText('minutes', [0, 100], { font: 'italic' }),
        ),
        ...PHASES.map(({ label, startMinute, minutes, color }) =>
          fadeIn(
            0.7 + startMinute * 0.27,
            createText(
              `${label} ${minutes}`,
              getPolarPoint([400, 360], 305, getDialDegrees(startMinute + minutes / 2)),
              { color, size: 38 },
            ),
          ),
        ),
      ],
    },
    {
      seconds: 9,
      kicker: 'Four minutes',
      title: 'Wake up your body',
      body: 'Leg swings, half squats and side bends. Then swings that slowly grow.',
      background: [createLandscape('dawn')],
      animation: [
        animateCornerDial(0, 4),
        transformLayers(
          { at: [400, GROUND_Y], scale: 1.3 },
          animateFrames((seconds) => {
            if (seconds < 4) {
              return createStretchingGolfer(24 * Math.sin((seconds * Math.PI) / 2));
            }
            return createGolfer((50 + 20 * (seconds - 4)) * -Math.sin((seconds - 4) * 2.2));
          }),
        ),
      ],
    },
    {
      seconds: 9,
      kicker: 'Eight minutes',
      title: 'Work up through the bag',
      body: 'Five half wedges, seven irons, then three drives.',
      background: [createLandscape('dawn')],
      animation: [
        animateCornerDial(4, 10),
        animateSwings({ at: [140, GROUND_Y] }, [
          { start: 1.3, backswing: 70, to: [300, BALL_Y], height: 130, roll: 10, label: 'Wedge' },
          { start: 3.6, to: [500, BALL_Y], height: 290, roll: 16, label: 'Iron' },
          { start: 5.9, to: [670, BALL_Y], height: 300, roll: 50, label: 'Driver', color: BRASS },
        ]),
      ],
    },
    {
      seconds: 8,
      kicker: 'The last three balls',
      title: 'Play the first hole',
      body: 'Tee shot, approach, tee shot again. If it is fading today, play the fade.',
      background: [createRange()],
      animation: [
        animateCornerDial(10, 12),
        fadeIn(
          0.3,
          createPath(
            buildFairwayPath([
              [400, 420, 50],
              [390, 280, 100],
              [420, 60, 85],
            ]),
            { stroke: BRASS, width: 4, dash: [10, 12] },
          ),
        ),
        animateFlag([585, 350]),
        animateShot({ start: 1.3, from: RANGE_TEE, to: [435, 190], bend: -60, label: '1' }),
        animateShot({ start: 3.4, from: RANGE_TEE, to: [555, 362], bend: -30, label: '2' }),
        animateShot({
          start: 5.5,
          from: RANGE_TEE,
          to: [390, 160],
          bend: -60,
          label: '3',
          color: BRASS,
        }),
      ],
    },
    {
      seconds: 8,
      kicker: 'Three minutes',
      title: 'Watch the first bounce',
      body: 'Six chips with your own balls show how firm the ground is today.',
      background: [createLandscape('dawn'), createGreenProfile(280, 810)],
      animation: [
        animateCornerDial(12, 15),
        animateFlag([700, GROUND_Y], 280),
        animatePulse(0.4, [335, BALL_Y]),
        animateSwings(
          { at: [160, GROUND_Y], scale: 1 },
          [270, 410, 342].map((roll, index) => ({
            start: 1.2 + index * 2,
            backswing: 34,
            to: [335, BALL_Y],
            height: 70,
            roll,
            duration: 0.65,
          })),
        ),
      ],
    },
    {
      seconds: 10,
      kicker: 'Five minutes',
      title: 'Long putts, then short',
      body: 'Roll a few to the fringe for pace. Finish by holing four from two feet.',
      background: [createPuttingGreen([420, 160]), createCup([470, 520])],
      animation: [
        animateCornerDial(15, 20),
        animatePutts([
          { start: 1, from: [130, 420], to: [700, 165], bend: -30, duration: 2.8 },
          { start: 2.6, from: [130, 420], to: [738, 262], bend: -30, duration: 2.8 },
          ...mapRange(4, (index): Putt => ({
            start: 5.2 + index * 1.1,
            from: [370, 545],
            to: [470, 520],
            duration: 0.7,
            isHoled: true,
          })),
        ]),
        showLabel(4, 'To the edge', [630, 330]),
        animatePulse(5.9, [470, 520]),
      ],
    },
  ],
};
