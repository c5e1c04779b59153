import {
  type Booking,
  type BookingFormInput,
  createTeeTime,
  FULL_ROUND_HOLE_COUNT,
  getBooking,
  getDeviceDate,
  getDeviceInstant,
  type PackItem,
  padPars,
  type RatingFields,
  type RatingFormInput,
  type Round,
} from '@niblick/domain';
import { addDays } from 'date-fns/addDays';
import type { UseFormReturn } from 'react-hook-form';

const DEFAULT_CLOCK_TIME = '09:00';

type NewRoundMode = 'book' | 'play' | 'past';
export type RoundFormMode = NewRoundMode | 'edit';
/** Its `pars` always has 18 entries, so that switching to nine holes and back loses none. */
export type BookingForm = UseFormReturn<BookingFormInput, unknown, Booking>;

/** `date` is a `YYYY-MM-DD` date. It defaults to tomorrow for a booking and yesterday for a past round. */
type NewRoundOptions = { mode: NewRoundMode; date?: string };

function getDefaultTeeTime({ mode, date }: NewRoundOptions, now: Date): Date {
  if (mode === 'play') return now;
  const defaultDate = getDeviceDate(addDays(now, mode === 'book' ? 1 : -1));
  return getDeviceInstant(date ?? defaultDate, DEFAULT_CLOCK_TIME);
}

export function createBookingInput(
  options: NewRoundOptions,
  packing: PackItem[],
  now: Date,
): BookingFormInput {
  return {
    course: '',
    ...createTeeTime(getDefaultTeeTime(options, now)),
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
  return { ...getBooking(round), ...toRatingInput(round) };
}
