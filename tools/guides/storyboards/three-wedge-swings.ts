import { getPolarPoint, mapRange, offsetPoint, type Point } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, PAPER, PINE, TURF } from '../drawing/palette';
import { createCircle, createPolyline } from '../drawing/shapes';
import { animateFrames, easeInOut, getProgress } from '../drawing/timing';
import { animateArrow, animateDashedLine, showLabel } from '../layers/annotations';
import { animateTable } from '../layers/charts';
import { animateSwings, createGolfer } from '../layers/golfer';
import {
  BALL_Y,
  createBackdrop,
  createGreenProfile,
  createLandscape,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const SWINGS = [
  { time: '7:30', backswing: 45, carryYards: 25 },
  { time: '9:00', backswing: 90, carryYards: 45 },
  { time: '10:30', backswing: 135, carryYards: 65 },
];
const CLOCK_CENTER: Point = [430, 298];
const CLOCK_RADIUS = 235;
const CLOCK_GOLFER = { at: offsetPoint(CLOCK_CENTER, 0, 262), scale: 1.2 };

function createClockFace(center: Point, radius: number): Layer {
  const ticks = mapRange(12, (hour) =>
    createPolyline(
      [getPolarPoint(center, radius - 20, hour * 30), getPolarPoint(center, radius - 4, hour * 30)],
      { stroke: PAPER, width: 4, opacity: 0.6 },
    ),
  );
  return groupLayers(createCircle(center, radius, { fill: PAPER, opacity: 0.08 }), ...ticks);
}

const CLOCK_SCENE = groupLayers(
  createLandscape('day'),
  createClockFace(CLOCK_CENTER, CLOCK_RADIUS),
);

export const threeWedgeSwings: Storyboard = {
  id: 'three-wedge-swings',
  poster: [
    createCircle([350, 315], 215, { fill: TURF }),
    createClockFace([350, 315], 215),
    ...SWINGS.map(({ backswing }) =>
      createCircle(getPolarPoint([350, 315], 215, 90 + backswing), 19, {
        fill: BRASS,
        stroke: PINE,
        width: 5,
      }),
    ),
    transformLayers({ at: [365, 495], scale: 1 }, createGolfer(-90)),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'The awkward yardage',
      title: 'Stop guessing from fifty',
      body: 'A full backswing and a nervous brake can send it anywhere.',
      background: [createLandscape('day'), createGreenProfile(450, 660)],
      animation: [
        animateFlag([555, GROUND_Y], 110),
        animateSwings({ at: [160, GROUND_Y], scale: 0.8 }, [
          {
            start: 1.5,
            finish: 25,
            to: [300, BALL_Y],
            height: 55,
            roll: 16,
            duration: 1,
            color: CORAL,
            label: 'Heavy',
          },
          {
            start: 4.6,
            finish: 50,
            to: [620, BALL_Y],
            height: 60,
            roll: 120,
            duration: 1,
            color: CORAL,
            label: 'Thin',
          },
        ]),
      ],
    },
    {
      seconds: 10,
      kicker: 'The clock',
      title: 'Your arm is the hour hand',
      body: 'Stop your lead arm at half past seven, nine o’clock and half past ten.',
      background: [CLOCK_SCENE],
      animation: [
        ...SWINGS.flatMap(({ time, backswing }, index) => [
          animateDashedLine({
            start: 1 + index * 2.6,
            from: CLOCK_CENTER,
            to: getPolarPoint(CLOCK_CENTER, CLOCK_RADIUS, 90 + backswing),
          }),
          showLabel(
            1.6 + index * 2.6,
            time,
            getPolarPoint(CLOCK_CENTER, CLOCK_RADIUS + 58, 90 + backswing),
          ),
        ]),
        transformLayers(
          CLOCK_GOLFER,
          animateFrames((seconds) => {
            const completedStops = SWINGS.reduce(
              (total, _, index) => total + easeInOut(getProgress(seconds, 0.7 + index * 2.6, 1.3)),
              0,
            );
            return createGolfer(
              -45 * completedStops * (1 - easeInOut(getProgress(seconds, 8.8, 1.1))),
            );
          }),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'The tempo',
      title: 'Match back and through',
      body: 'Turn your chest to a finish as long as the backswing. No hit and no brake.',
      background: [CLOCK_SCENE],
      animation: [
        animateArrow({ start: 0.7, from: [330, 535], to: [180, 310], bend: -75 }),
        animateArrow({ start: 1.8, from: [530, 535], to: [680, 310], bend: 75 }),
        showLabel(1.3, '9:00', [118, 345]),
        showLabel(2.4, '3:00', [742, 345]),
        animateSwings(
          CLOCK_GOLFER,
          [1.8, 4.2, 6.6].map((start) => ({
            start,
            backswing: 90,
            to: [1200, BALL_Y],
            height: 440,
          })),
        ),
      ],
    },
    {
      seconds: 9,
      kicker: 'Measure it',
      title: 'Three swings, three carries',
      body: 'Hit five balls with each. Note where the middle one lands.',
      background: [createLandscape('day')],
      animation: [
        animateSwings(
          { at: [140, GROUND_Y] },
          SWINGS.map(({ backswing, carryYards }, index) => ({
            start: 1.3 + index * 2.4,
            backswing,
            to: [150 + carryYards * 8.5, BALL_Y],
            height: carryYards * 5.6,
            label: `${carryYards} yd`,
          })),
        ),
        ...SWINGS.map(({ time, carryYards }, index) =>
          showLabel(3.3 + index * 2.4, time, [150 + carryYards * 8.5, 645]),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'Your card',
      title: 'Nine numbers you own',
      body: 'Repeat with three wedges. Keep the card in your bag and in your log.',
      background: [createBackdrop(PINE)],
      animation: [
        animateTable({
          title: 'Example carries in yards',
          header: ['Wedge', ...SWINGS.map((swing) => swing.time)],
          rows: [
            ['Sand', '25', '45', '65'],
            ['Gap', '32', '55', '78'],
            ['Pitching', '40', '68', '90'],
          ],
          interval: 0.6,
        }),
      ],
    },
    {
      seconds: 9,
      kicker: 'On the course',
      title: 'Same carry, two flights',
      body: 'More loft stops sooner. Less loft and a shorter swing runs to a back flag.',
      background: [createLandscape('day'), createGreenProfile(490, 790)],
      animation: [
        animateFlag([730, GROUND_Y], 110),
        animateSwings({ at: [140, GROUND_Y] }, [
          { start: 1.4, backswing: 135, to: [550, BALL_Y], height: 370, roll: 22, duration: 2.1 },
          {
            start: 5.2,
            backswing: 90,
            to: [565, BALL_Y],
            height: 170,
            roll: 145,
            color: BRASS,
            duration: 1.6,
          },
        ]),
        showLabel(2.6, 'Sand, 10:30', [400, 140], PAPER),
        showLabel(6.4, 'Pitching, 9:00', [600, 620]),
      ],
    },
  ],
};
