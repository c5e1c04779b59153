import { getPolarPoint, mapRange, offsetPoint, type Point } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, CORAL, PAPER, PINE } from '../drawing/palette';
import {
  createEllipse,
  createPolyline,
  createRectangle,
  createVerticalGradient,
} from '../drawing/shapes';
import { fadeIn, fadeOut, scaleIn } from '../drawing/timing';
import { animateDashedLine, showLabel } from '../layers/annotations';
import { animateRoll, createBall, type Putt } from '../layers/balls';
import { animatePutts } from '../layers/clubs';
import { createContours, createPuttingGreen } from '../layers/course-plan';
import { animatePuttingStrokes } from '../layers/golfer';
import { BALL_Y, createGreenProfile, createLandscape, GROUND_Y } from '../layers/landscape';
import { showMarker } from '../layers/markers';
import type { Storyboard } from '../storyboard';

const BALL: Point = [140, 490];
const HEADING_DEGREES = -22;
const PIXELS_PER_FOOT = 19.5;

function getLadderPoint(feet: number, sideOffset = 0): Point {
  return getPolarPoint(
    getPolarPoint(BALL, feet * PIXELS_PER_FOOT, HEADING_DEGREES),
    sideOffset,
    HEADING_DEGREES + 90,
  );
}

function animateBoundary(start: number, feet: number): Layer {
  return groupLayers(
    showMarker(start, getLadderPoint(feet, 85)),
    animateDashedLine({ start, from: getLadderPoint(feet, 85), to: getLadderPoint(feet, -85) }),
    showLabel(start + 0.3, `${feet} ft`, offsetPoint(getLadderPoint(feet, 85), -8, 42)),
  );
}

function buildPutts(distancesInFeet: number[], interval: number): Putt[] {
  return distancesInFeet.map((feet, index) => ({
    start: 1 + index * interval,
    from: BALL,
    to: getLadderPoint(feet, index * 13 - 40),
    bend: 16,
    label: String(index + 1),
  }));
}

const GREEN = createPuttingGreen([300, 210]);
const ZONE = groupLayers(
  fadeIn(
    5,
    createPolyline(
      [
        getLadderPoint(10, 85),
        getLadderPoint(30, 85),
        getLadderPoint(30, -85),
        getLadderPoint(10, -85),
      ],
      { fill: PAPER, opacity: 0.12 },
    ),
  ),
  animateBoundary(1.8, 10),
  animateBoundary(4.4, 30),
);

export const theLadderDrill: Storyboard = {
  id: 'the-ladder-drill',
  poster: [
    createContours([410, 230], 10, PAPER, 0.22),
    createVerticalGradient([0, 540, 640, 36], `${PINE}00`, PINE),
    createRectangle([0, 576, 640, 224], { fill: PINE }),
    ...mapRange(4, (index) =>
      animateRoll({
        start: 0,
        from: [80, 500],
        to: [230 + index * 98, 385 - index * 68],
        bend: 12 + index * 14,
        radius: 20,
        color: index === 3 ? BRASS : PAPER,
      }),
    ),
  ],
  scenes: [
    {
      seconds: 7,
      kicker: 'Distance control',
      title: 'The ladder drill',
      body: 'A few balls and two tees teach you pace in ten minutes.',
      background: [GREEN],
      animation: [animatePutts(buildPutts([12, 17, 22, 27], 1.15))],
    },
    {
      seconds: 7,
      kicker: 'Step one',
      title: 'Mark out the zone',
      body: 'Pace out one tee at 10 feet and another at 30. You do not need a hole.',
      background: [GREEN, createBall(BALL)],
      animation: [
        ZONE,
        ...mapRange(10, (index) =>
          fadeOut(
            2.6 + index * 0.4,
            scaleIn(
              0.6 + index * 0.4,
              getLadderPoint(3 + index * 3, index % 2 === 0 ? 18 : 48),
              transformLayers(
                { degrees: HEADING_DEGREES },
                createEllipse({ center: [0, 0], radii: [17, 8] }, { fill: PAPER, opacity: 0.6 }),
              ),
            ),
          ),
        ),
      ],
    },
    {
      seconds: 8,
      kicker: 'Step two',
      title: 'Roll each one a little farther',
      body: 'Stop the first ball barely inside the zone, leaving room for the rest.',
      background: [GREEN, ZONE],
      animation: [animatePutts(buildPutts([11, 14.5, 18, 21], 1.4))],
    },
    {
      seconds: 9,
      kicker: 'The feel',
      title: 'Longer, not harder',
      body: 'Keep the same one-two tempo. Let a longer backswing add the distance.',
      background: [createLandscape('day'), createGreenProfile(-10, 810)],
      animation: [
        animatePuttingStrokes(
          { at: [150, GROUND_Y], scale: 1.4 },
          [10, 20, 30].map((feet, index) => ({
            start: 1.4 + index * 2.3,
            backswing: 7 + index * 6,
            to: [160 + feet * 18, BALL_Y],
            label: `${feet} ft`,
          })),
        ),
      ],
    },
    {
      seconds: 7,
      kicker: 'The rule',
      title: 'Come up short? Start again',
      body: 'Each ball must pass the last one and stop before the far tee.',
      background: [GREEN, ZONE],
      animation: [
        animatePutts([
          ...buildPutts([12, 23], 1.3),
          {
            start: 3.7,
            from: BALL,
            to: getLadderPoint(18, 58),
            bend: 12,
            color: CORAL,
            label: 'Short',
          },
        ]),
      ],
    },
    {
      seconds: 10,
      kicker: 'Your target',
      title: 'Work up to eight balls',
      body: 'Try it uphill, then downhill. Note your best run in your practice log.',
      background: [GREEN, ZONE],
      animation: [animatePutts(buildPutts([11, 13.5, 16, 18.5, 21, 23.5, 26, 28.5], 0.9))],
    },
  ],
};
