import {
  createPackingList,
  FULL_ROUND_HOLE_COUNT,
  parSchema,
  type Club,
  type Par,
  type Round,
} from '@niblick/domain';
import { buildHoles, buildRound } from '@niblick/domain/test/builders';
import { addDays, addMinutes, set, startOfToday } from 'date-fns';

import type { SeedCourse, SeedScorecard } from './scorecards';

const MINUTES_PER_HOLE = 13;
const TEE_CLUB_NAMES_BY_PAR: Record<Par, string[]> = {
  3: ['7 iron', '5 iron', '8 iron', '4 hybrid'],
  4: ['Driver', 'Driver', '3 wood', 'Driver', '4 hybrid'],
  5: ['Driver'],
};

function parseDigits(text: string): number[] {
  return [...text.replaceAll(' ', '')].map(Number);
}

function parsePars(course: SeedCourse): Par[] {
  return parSchema.array().parse(parseDigits(course.pars));
}

/** Returns 08:40 local time, `dayOffset` days from today. */
export function getTeeTime(dayOffset: number): Date {
  return set(addDays(startOfToday(), dayOffset), { hours: 8, minutes: 40 });
}

function chooseTeeClubId(clubs: Club[], par: Par, holeIndex: number): string | null {
  const names = TEE_CLUB_NAMES_BY_PAR[par];
  return clubs.find((club) => club.name === names[holeIndex % names.length])?.id ?? null;
}

function getBookingFields(course: SeedCourse, teeTime: Date, holeCount: number): Partial<Round> {
  const isRated = holeCount === FULL_ROUND_HOLE_COUNT;
  return {
    course: course.name,
    teeTime: teeTime.toISOString(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    courseRating: isRated ? course.courseRating : null,
    slopeRating: isRated ? course.slopeRating : null,
  };
}

export function buildReviewedRound(scorecard: SeedScorecard, clubs: Club[] = []): Round {
  const teeTime = getTeeTime(-scorecard.daysAgo);
  const strokes = parseDigits(scorecard.strokes);
  const putts = parseDigits(scorecard.putts);
  const pars = parsePars(scorecard.course).slice(0, strokes.length);
  const holes = pars.map((par, index) => ({
    par,
    strokes: strokes[index],
    putts: putts[index],
    teeClubId: chooseTeeClubId(clubs, par, index),
    updatedAt: addMinutes(teeTime, (index + 1) * MINUTES_PER_HOLE).toISOString(),
  }));
  return buildRound({
    ...getBookingFields(scorecard.course, teeTime, holes.length),
    stage: 'reviewed',
    packing: createPackingList(null).map((item) => ({ ...item, done: true })),
    holes: buildHoles(holes),
    updatedAt: teeTime.toISOString(),
  });
}

/** Builds a booking with the first two packing items ticked. */
export function buildBookedRound(course: SeedCourse, daysAhead: number): Round {
  const holes = parsePars(course).map((par) => ({ par }));
  return buildRound({
    ...getBookingFields(course, getTeeTime(daysAhead), holes.length),
    packing: createPackingList(null).map((item, index) => ({ ...item, done: index < 2 })),
    holes: buildHoles(holes),
    updatedAt: new Date().toISOString(),
  });
}
