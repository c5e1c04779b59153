import { z } from 'zod';
import { createDecimalInputSchema, createIntegerInputSchema } from '../field-schemas';
import { INITIAL_PUBLICATION } from '../records/publication';
import { updateFields } from '../records/update-fields';
import { EPOCH_TIMESTAMP, timestampSchema, timeZoneSchema } from '../time';
import { getCoursePars } from './course-pars';
import {
  COURSE_RATING_MESSAGE,
  courseRatingSchema,
  courseSchema,
  DEFAULT_PAR,
  firstHoleNumberSchema,
  holeCountSchema,
  HOLES_PER_NINE,
  type HoleScore,
  packingSchema,
  parSchema,
  type Round,
  SLOPE_RATING_MESSAGE,
  slopeRatingSchema,
} from './round-schema';
import { changePar } from './scoring';
import { hasScoreAfterNinthHole } from './totals';

/** Both fields are typed text, and either may be blank. */
export const ratingFormSchema = z.object({
  courseRating: createDecimalInputSchema(COURSE_RATING_MESSAGE).pipe(courseRatingSchema),
  slopeRating: createIntegerInputSchema(SLOPE_RATING_MESSAGE).pipe(slopeRatingSchema),
});

/** `pars` is indexed by hole; entries past `holeCount` are ignored. */
export const bookingFormSchema = ratingFormSchema.extend({
  course: courseSchema,
  teeTime: timestampSchema,
  timeZone: timeZoneSchema,
  holeCount: holeCountSchema,
  firstHoleNumber: firstHoleNumberSchema,
  pars: z.array(parSchema),
  packing: packingSchema,
});

export type RatingFormInput = z.input<typeof ratingFormSchema>;
export type RatingFields = z.output<typeof ratingFormSchema>;
export type BookingFormInput = z.input<typeof bookingFormSchema>;
export type Booking = z.output<typeof bookingFormSchema>;

/** Returns the key under which rounds at the same course match. */
export function getCourseKey(course: string): string {
  return course.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Returns the spelling in `knownNames` of a `course` that was typed all in one case, or else `course`. */
export function resolveCourseName(course: string, knownNames: string[]): string {
  const isMixedCase = course !== course.toLowerCase() && course !== course.toUpperCase();
  if (isMixedCase) {
    return course;
  }
  return knownNames.find((name) => getCourseKey(name) === getCourseKey(course)) ?? course;
}

function createHoles({ holeCount, pars }: Booking): HoleScore[] {
  return Array.from({ length: holeCount }, (_, index) => ({
    number: index + 1,
    par: pars[index] ?? DEFAULT_PAR,
    parUpdatedAt: EPOCH_TIMESTAMP,
    strokes: null,
    putts: null,
    teeClubId: null,
    updatedAt: EPOCH_TIMESTAMP,
  }));
}

export function createRound(id: string, booking: Booking, now: Date): Round {
  const { pars, ...fields } = booking;
  return {
    id,
    ...fields,
    stage: 'booked',
    updatedAt: now.toISOString(),
    ...INITIAL_PUBLICATION,
    holes: createHoles(booking),
    removedHoles: [],
  };
}

/** Returns the editable fields of `round`, with the pars of all 18 holes. */
export function getBooking(round: Round): Booking {
  return {
    course: round.course,
    teeTime: round.teeTime,
    timeZone: round.timeZone,
    holeCount: round.holeCount,
    firstHoleNumber: round.firstHoleNumber,
    pars: getCoursePars(round, round.firstHoleNumber),
    packing: round.packing,
    courseRating: round.courseRating,
    slopeRating: round.slopeRating,
  };
}

/** Applies an edited `booking` and keeps every score. */
export function updateBooking(round: Round, booking: Booking, now: Date): Round {
  if (booking.holeCount === HOLES_PER_NINE && hasScoreAfterNinthHole(round.holes)) {
    throw new RangeError(`holeCount cannot be 9: round ${round.id} has strokes after hole 9`);
  }
  const allHoles = [...round.holes, ...round.removedHoles];
  for (const [index, newHole] of createHoles(booking).entries()) {
    const existingHole = allHoles[index];
    allHoles[index] =
      existingHole === undefined
        ? { ...newHole, parUpdatedAt: now.toISOString() }
        : changePar(existingHole, newHole.par, now);
  }
  const { pars, ...fields } = booking;
  return {
    ...updateFields(round, fields, now),
    holes: allHoles.slice(0, booking.holeCount),
    removedHoles: allHoles.slice(booking.holeCount),
  };
}
