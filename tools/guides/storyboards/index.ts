import type { Storyboard } from '../storyboard';
import { aimForTheMiddle } from './aim-for-the-middle';
import { aroundTheClock } from './around-the-clock';
import { ballThenTurf } from './ball-then-turf';
import { buildARoutine } from './build-a-routine';
import { clubForTheWind } from './club-for-the-wind';
import { driverOrNot } from './driver-or-not';
import { escapeTheTrees } from './escape-the-trees';
import { fiftyGoodBalls } from './fifty-good-balls';
import { findTheSweetSpot } from './find-the-sweet-spot';
import { firstTeeNerves } from './first-tee-nerves';
import { knowYourCarry } from './know-your-carry';
import { lagItClose } from './lag-it-close';
import { outOfTheSand } from './out-of-the-sand';
import { packTheNightBefore } from './pack-the-night-before';
import { planForBogey } from './plan-for-bogey';
import { playYourMiss } from './play-your-miss';
import { playingInTheRain } from './playing-in-the-rain';
import { puttChipOrPitch } from './putt-chip-or-pitch';
import { readTheBreak } from './read-the-break';
import { slopingLies } from './sloping-lies';
import { tameTheSlice } from './tame-the-slice';
import { the20MinuteWarmUp } from './the-20-minute-warm-up';
import { theGateDrill } from './the-gate-drill';
import { theLadderDrill } from './the-ladder-drill';
import { threeWedgeSwings } from './three-wedge-swings';

const STORYBOARDS = [
  aimForTheMiddle,
  aroundTheClock,
  ballThenTurf,
  buildARoutine,
  clubForTheWind,
  driverOrNot,
  escapeTheTrees,
  fiftyGoodBalls,
  findTheSweetSpot,
  firstTeeNerves,
  knowYourCarry,
  lagItClose,
  outOfTheSand,
  packTheNightBefore,
  planForBogey,
  playYourMiss,
  playingInTheRain,
  puttChipOrPitch,
  readTheBreak,
  slopingLies,
  tameTheSlice,
  the20MinuteWarmUp,
  theGateDrill,
  theLadderDrill,
  threeWedgeSwings,
];

export function getStoryboard(id: string): Storyboard {
  const storyboard = STORYBOARDS.find((candidate) => candidate.id === id);
  if (!storyboard) {
    throw new RangeError(`STORYBOARDS has no storyboard with id "${id}"`);
  }
  return storyboard;
}
