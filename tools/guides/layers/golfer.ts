import { getPolarPoint, interpolatePoint, offsetPoint, type Point } from '../drawing/geometry';
import { groupLayers, type Layer, transformLayers } from '../drawing/layer';
import { BRASS, INK, MINT, PAPER, SAGE, SKIN, STEEL } from '../drawing/palette';
import {
  createCircle,
  createEllipse,
  createPath,
  createPolyline,
  createRectangle,
  type Style,
} from '../drawing/shapes';
import { animateFrames, easeInOut, easeOut, getProgress } from '../drawing/timing';
import { animateFlight, animateRoll, type Flight, type Putt } from './balls';

// Figures are right-handed and 280 pixels tall, with the origin on the ground between the feet.

type ClubType = 'driver' | 'iron' | 'putter';

export interface Swing {
  /** The time of impact, in seconds. */
  start: number;
  /** Lead arm angle at the top, in degrees: 90 is horizontal and 150 is a full swing. */
  backswing?: number;
  /** Arm angle at the finish, in degrees. Defaults to `backswing`. */
  finish?: number;
}

export interface Golfer {
  at: Point;
  scale?: number;
  degrees?: number;
  club?: ClubType;
}

const FULL_SWING_DEGREES = 150;
const BACKSWING_SECONDS = 0.8;
const DOWNSWING_SECONDS = 0.28;
const FOLLOW_THROUGH_SECONDS = 0.5;
const RESET_SECONDS = 0.45;

const TROUSERS: Style = { stroke: '#16222F', width: 27 };
const ARM: Style = { stroke: SKIN, width: 14 };
const SHOE: Style = { stroke: PAPER, width: 13 };
const SHIRT: Style = { fill: MINT, stroke: MINT, width: 20 };
const SHAFT: Style = { stroke: STEEL, width: 4 };

const CLUB_HEADS: Record<ClubType, Layer> = {
  driver: createEllipse(
    { center: [107, 10], radii: [9, 14] },
    { fill: INK, stroke: STEEL, width: 2 },
  ),
  iron: createPath('M106 0L114 -1L115 17L103 19Z', { fill: STEEL, stroke: STEEL }),
  putter: createRectangle([105, -2, 10, 17], { fill: STEEL }, 2),
};

/** `weightShift` is 0 at address and 1 at a full finish, with the trail heel raised. */
function createLegs(weightShift: number): Layer {
  const hipX = 24 * weightShift;
  const heel: Point = [-32 + 8 * weightShift, -18 - 14 * weightShift];
  return groupLayers(
    createPolyline([[hipX - 13, -132], [-24 + 36 * weightShift, -74], heel], TROUSERS),
    createPolyline(
      [
        [hipX + 13, -132],
        [25 + 8 * weightShift, -74],
        [32, -18],
      ],
      TROUSERS,
    ),
    createPolyline([offsetPoint(heel, 3, 11), [-45 + 20 * weightShift, -6]], SHOE),
    createPath('M29 -7L45 -6', SHOE),
  );
}

function createHead(at: Point, degrees: number): Layer {
  return transformLayers(
    { at, degrees },
    createCircle([0, 0], 20, { fill: SKIN }),
    createPath('M-21 -3A21 21 0 0 1 21 -3H33Z', { fill: BRASS, stroke: BRASS, width: 5 }),
  );
}

/** Face-on view, target to the right. `armDegrees` is negative in the backswing and 0 at impact. */
export function createGolfer(armDegrees: number, club: ClubType = 'iron'): Layer {
  const turn = Math.abs(armDegrees) / FULL_SWING_DEGREES;
  const weightShift =
    club === 'putter' ? 0 : easeOut(getProgress(armDegrees, 0, FULL_SWING_DEGREES));
  const hips: Point = [24 * weightShift, -146];
  const chest: Point = [24 * weightShift ** 2, -218];
  const shoulderTilt = -armDegrees * 0.2;
  const leadShoulder = getPolarPoint(chest, 24 - 9 * turn, shoulderTilt);
  const trailShoulder = getPolarPoint(chest, 24 - 9 * turn, shoulderTilt + 180);
  const hands = getPolarPoint(chest, 102 - 14 * turn, 90 - armDegrees);
  const wristHinge =
    club === 'putter' ? 0 : 105 * easeInOut(getProgress(Math.abs(armDegrees), 10, 110));
  const shaftDegrees = 90 - armDegrees - Math.sign(armDegrees) * wristHinge;
  // The trail elbow folds in the backswing and the lead elbow folds in the follow-through.
  const [foldedShoulder, straightShoulder] =
    armDegrees < 0 ? [trailShoulder, leadShoulder] : [leadShoulder, trailShoulder];
  const elbow = getPolarPoint(
    interpolatePoint(foldedShoulder, hands, 0.5),
    28 * turn,
    90 - armDegrees + Math.sign(armDegrees) * 90,
  );
  return groupLayers(
    createLegs(weightShift),
    createPolyline(
      [
        trailShoulder,
        leadShoulder,
        offsetPoint(hips, 17, 0),
        offsetPoint(hips, -17, 0),
        trailShoulder,
      ],
      SHIRT,
    ),
    createHead(offsetPoint(chest, 0, -33), 22 - 30 * weightShift),
    createArm([foldedShoulder, elbow, hands]),
    createArm([straightShoulder, interpolatePoint(straightShoulder, hands, 0.5), hands]),
    transformLayers(
      { at: hands, degrees: shaftDegrees },
      createPath('M0 0H110', SHAFT),
      createPath('M-8 0H22', { stroke: INK, width: 7 }),
      CLUB_HEADS[club],
    ),
    createCircle(hands, 9, { fill: PAPER }),
  );
}

function createArm(joints: [shoulder: Point, elbow: Point, hand: Point]): Layer {
  const [shoulder, elbow] = joints;
  const sleeve = createPolyline([shoulder, interpolatePoint(shoulder, elbow, 0.5)], {
    stroke: SAGE,
    width: 20,
  });
  return groupLayers(createPolyline(joints, ARM), sleeve);
}

/** Returns the arm angle at `seconds`. Each finish is held until the next swing begins. */
export function getArmDegrees(swings: Swing[], seconds: number): number {
  let armDegrees = 0;
  for (const { start, backswing = FULL_SWING_DEGREES, finish = backswing } of swings) {
    const downswingStart = start - DOWNSWING_SECONDS;
    const backswingStart = downswingStart - BACKSWING_SECONDS;
    armDegrees *=
      1 - easeInOut(getProgress(seconds, backswingStart - RESET_SECONDS, RESET_SECONDS));
    armDegrees -= backswing * easeInOut(getProgress(seconds, backswingStart, BACKSWING_SECONDS));
    armDegrees += backswing * getProgress(seconds, downswingStart, DOWNSWING_SECONDS) ** 2;
    armDegrees += finish * easeOut(getProgress(seconds, start, FOLLOW_THROUGH_SECONDS));
  }
  return armDegrees;
}

export function animateGolfer({ at, scale = 0.7, degrees, club }: Golfer, swings: Swing[]): Layer {
  return transformLayers(
    { at, scale, degrees },
    animateFrames((seconds) => createGolfer(getArmDegrees(swings, seconds), club)),
  );
}

/** A golfer who swings once for each flight, with the ball leaving the club at impact. */
export function animateSwings(golfer: Golfer, shots: (Swing & Omit<Flight, 'from'>)[]): Layer {
  const from = offsetPoint(golfer.at, 11, -9);
  return groupLayers(
    animateGolfer(golfer, shots),
    ...shots.map((shot) => animateFlight({ ...shot, from })),
  );
}

/** Side view of a golfer who makes one putting stroke for each putt. */
export function animatePuttingStrokes(
  golfer: Golfer,
  putts: (Swing & Omit<Putt, 'from'>)[],
): Layer {
  const from = offsetPoint(golfer.at, 13, -9);
  return groupLayers(
    animateGolfer({ ...golfer, club: 'putter' }, putts),
    ...putts.map((putt) => animateRoll({ ...putt, from, radius: 9 })),
  );
}

/** Face-on view of a side bend with a club held overhead. */
export function createStretchingGolfer(leanDegrees: number): Layer {
  return groupLayers(
    createLegs(0),
    transformLayers(
      { at: [0, -140], degrees: leanDegrees },
      createPath('M-24 -78H24L17 -4H-17Z', SHIRT),
      createHead([0, -111], 0),
      createArm([
        [-26, -80],
        [-46, -122],
        [-54, -170],
      ]),
      createArm([
        [26, -80],
        [46, -122],
        [54, -170],
      ]),
      transformLayers({ at: [-25, -172] }, createPath('M-55 0H110', SHAFT), CLUB_HEADS.iron),
    ),
  );
}

/** View from behind the ball, looking at the target. The club reaches to `ball`. */
export function createGolferFromBehind(ball: Point): Layer {
  const crouch = ball[1] * 0.4;
  const hips: Point = [-24 - crouch * 0.4, -138 + Math.max(0, crouch)];
  const shoulder: Point = [26 + crouch * 0.6, -212 + crouch];
  const hands: Point = [50, -120 + crouch * 1.3];
  return groupLayers(
    createPolyline([hips, [8 + crouch * 0.5, -76], [-4, -18]], { ...TROUSERS, width: 32 }),
    createPolyline(
      [
        [-12, -7],
        [24, -7 + crouch * 0.4],
      ],
      SHOE,
    ),
    createPolyline([offsetPoint(hips, 6, -12), shoulder], { stroke: MINT, width: 46 }),
    createHead(offsetPoint(shoulder, 24, -30), 35),
    createPolyline([hands, offsetPoint(ball, -12, 4)], SHAFT),
    createPolyline([offsetPoint(ball, -12, 4), offsetPoint(ball, 12, 2)], {
      stroke: STEEL,
      width: 10,
    }),
    createArm([shoulder, interpolatePoint(shoulder, hands, 0.5), hands]),
    createCircle(hands, 9, { fill: PAPER }),
  );
}
