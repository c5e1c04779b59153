import type { Point } from '../drawing/geometry';
import { groupLayers, type Layer } from '../drawing/layer';
import { BRASS, CORAL, NAVY, PAPER, SKY, WATER } from '../drawing/palette';
import { createCircle, createPath, createPolyline } from '../drawing/shapes';
import { createText } from '../drawing/text';
import { fadeIn } from '../drawing/timing';
import { animateDashedLine, animateMeasure, animatePulse, showLabel } from '../layers/annotations';
import { animateFlight, animateSpray, createBall } from '../layers/balls';
import { animateBars } from '../layers/charts';
import { animateSwings, type Golfer } from '../layers/golfer';
import {
  BALL_Y,
  createBackdrop,
  createGreenProfile,
  createHazardProfile,
  createLandscape,
  GROUND_Y,
} from '../layers/landscape';
import { animateFlag } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const GOLFER: Golfer = { at: [115, GROUND_Y], scale: 0.55 };
/** Ten 7-irons in the order hit. The median is 138 and the third shortest is 131. */
const CARRIES_IN_YARDS = [139, 128, 143, 137, 152, 134, 120, 146, 131, 141];

function getAxisPoint(yards: number, y = BALL_Y): Point {
  return [80 + (yards - 118) * 18, y];
}

function animateAxisMarker(
  start: number,
  yards: number,
  name: string,
  top: number,
  color: string,
): Layer {
  return groupLayers(
    animateDashedLine({
      start,
      from: getAxisPoint(yards, 530),
      to: getAxisPoint(yards, top + 50),
      color,
    }),
    animatePulse(start, getAxisPoint(yards), color),
    fadeIn(start + 0.7, createText(String(yards), getAxisPoint(yards, top), { size: 72, color })),
    showLabel(start + 0.7, name, getAxisPoint(yards, top - 62), color),
  );
}

const POND_HOLE = groupLayers(
  createLandscape('dusk'),
  createHazardProfile(400, 590, WATER),
  createGreenProfile(600, 790),
);
const FLAG = animateFlag([700, GROUND_Y], 100);
const AXIS = groupLayers(
  createLandscape('dusk'),
  ...[120, 130, 140, 150].flatMap((yards) => [
    createPolyline([getAxisPoint(yards, 580), getAxisPoint(yards, 596)], { stroke: PAPER }),
    createText(String(yards), getAxisPoint(yards, 625)),
  ]),
  createText('Example 7-iron carries in yards', [400, 680], {
    font: 'italic',
    size: 30,
    color: BRASS,
  }),
);

export const knowYourCarry: Storyboard = {
  id: 'know-your-carry',
  poster: [
    ...[250, 360, 470, 580].flatMap((x, index) => [
      createPath(
        `M60 490C${x * 0.62} ${190 - index * 42} ${x * 0.88} ${130 - index * 42} ${x} 490`,
        { stroke: SKY, width: 6, opacity: 0.5 + index * 0.16 },
      ),
      createCircle([x, 490], 15, { fill: BRASS }),
    ]),
    createPath('M36 510H604', { stroke: SKY, opacity: 0.5 }),
  ],
  scenes: [
    {
      seconds: 8,
      kicker: 'The trap',
      title: 'Your best is not your usual',
      body: 'Pick a club by your best strike and the ordinary one comes up short.',
      background: [POND_HOLE],
      animation: [
        FLAG,
        animateSwings(GOLFER, [
          { start: 1.3, to: [660, BALL_Y], height: 360, roll: 18, label: 'Best' },
          { start: 4.3, to: [545, 572], height: 290, color: CORAL, label: 'Usual' },
        ]),
        animateSpray(6.05, [535, GROUND_Y], SKY, 80),
      ],
    },
    {
      seconds: 8,
      kicker: 'Two distances',
      title: 'Carry is the part you own',
      body: 'Roll changes with the ground. Only the flight gets you over trouble.',
      background: [createLandscape('dusk')],
      animation: [
        animateSwings(GOLFER, [
          { start: 1.3, to: [560, BALL_Y], height: 290, roll: 160, duration: 2.2 },
        ]),
        animateMeasure({ start: 3.6, from: [126, 610], to: [560, 610] }),
        showLabel(4.2, 'Carry', [343, 655]),
        animateMeasure({ start: 5.2, from: [570, 610], to: [720, 610], color: SKY }),
        showLabel(5.8, 'Roll', [645, 655], SKY),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step one',
      title: 'Hit ten with one club',
      body: 'Use your course swing. Write down every carry, the poor ones too.',
      background: [AXIS],
      animation: CARRIES_IN_YARDS.map((yards, index) =>
        animateFlight({
          start: 0.2 + index * 0.58,
          from: [-700, BALL_Y],
          to: getAxisPoint(yards),
          height: (yards - 60) * 5.5,
        }),
      ),
    },
    {
      seconds: 9,
      kicker: 'Step two',
      title: 'Keep two numbers',
      body: 'The middle is your typical carry. The third shortest is your safe carry.',
      background: [AXIS, ...CARRIES_IN_YARDS.map((yards) => createBall(getAxisPoint(yards), 9))],
      animation: [
        animateAxisMarker(0.8, 138, 'Typical', 190, BRASS),
        animateAxisMarker(3.2, 131, 'Safe', 340, SKY),
        animateAxisMarker(5.6, 152, 'Forget it', 340, CORAL),
      ],
    },
    {
      seconds: 9,
      kicker: 'Step three',
      title: 'Check the gaps',
      body: 'Look for even steps. Two clubs with one carry are one club too many.',
      background: [createBackdrop(NAVY)],
      animation: [
        animateBars('Example carries in yards', [
          { label: '9-iron', value: 116 },
          { label: '8-iron', value: 127 },
          { label: '7-iron', value: 138 },
          { label: '6-iron', value: 148 },
          { label: '5-iron', value: 156, color: CORAL },
          { label: '4-iron', value: 158, color: CORAL },
          { label: 'Hybrid', value: 172 },
        ]),
      ],
    },
    {
      seconds: 9,
      kicker: 'On the course',
      title: 'Clear trouble with the safe number',
      body: 'Measure to the far bank. Now even a slight mishit is dry.',
      background: [POND_HOLE],
      animation: [
        FLAG,
        animateMeasure({ start: 0.4, from: [126, 625], to: [590, 625] }),
        showLabel(1, '128 to clear, safe carry 131', [358, 668]),
        animateSwings(GOLFER, [
          { start: 2.6, to: [665, BALL_Y], height: 350, roll: 16 },
          { start: 5.4, to: [615, BALL_Y], height: 280, roll: 22, color: SKY },
        ]),
      ],
    },
  ],
};
