import {
  getDeviceTimeZone,
  type Booking,
  type BookingFormInput,
  FULL_ROUND_HOLE_COUNT,
  getCoursePars,
  type PackItem,
  padPars,
  parseCalendarDate,
  type RatingFields,
  type RatingFormInput,
  type Round,
} from '@niblick/domain';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { UseFormReturn } from 'react-hook-form';

const DEFAULT_TEE_HOUR = 9;

export type NewRoundMode = 'book' | 'play' | 'past';
export type RoundFormMode = NewRoundMode | 'edit';
/** Its `pars` always has 18 entries, so that switching to nine holes and back loses none. */
export type BookingForm = UseFormReturn<BookingFormInput, unknown, Booking>;

function getDefaultTeeTime(mode: NewRoundMode, calendarDate: string | undefined): Date {
  const now = new Date();
  if (mode === 'play') return now;
  const day =
    calendarDate === undefined
      ? addDays(startOfDay(now), mode === 'book' ? 1 : -1)
      : parseCalendarDate(calendarDate);
  return setHours(day, DEFAULT_TEE_HOUR);
}

export function createBookingInput(
  mode: NewRoundMode,
  calendarDate: string | undefined,
  packing: PackItem[],
): BookingFormInput {
  return {
    course: '',
    teeTime: getDefaultTeeTime(mode, calendarDate).toISOString(),
    timeZone: getDeviceTimeZone(),
    holeCount: FULL_ROUND_HOLE_COUNT,
    firstHoleNumber: 1,
    pars: padPars([]),
    packing,
    courseRating: '',
    slopeRating: '',
  };
}

export function toRatingInput({ courseRating, slopeRating }: RatingFields): RatingFormInput {
  return {
    courseRating: courseRating?.toFixed(1) ?? '',
    slopeRating: slopeRating?.toString() ?? '',
  };
}

export function toBookingInput(round: Round): BookingFormInput {
  const { course, teeTime, timeZone, holeCount, firstHoleNumber, packing } = round;
  const pars = getCoursePars(round, firstHoleNumber);
  return {
    course,
    teeTime,
    timeZone,
    holeCount,
    firstHoleNumber,
    pars,
    packing,
    ...toRatingInput(round),
  };
}
