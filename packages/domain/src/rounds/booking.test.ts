import { describe, expect, it } from 'vitest';
import { BUILD_TIMESTAMP, buildPlayedRound, buildRound } from '../../test/builders';
import {
  type Booking,
  createRound,
  getBooking,
  getCourseKey,
  ratingFormSchema,
  resolveCourseName,
  updateBooking,
} from './booking';
import { createPackingList } from './packing';
import { roundRecordSchema } from './round-schema';

const NOW = new Date('2027-01-10T12:00:00.000Z');

function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return { ...getBooking(buildRound()), pars: [], ...overrides };
}

it('gives a hole par 4 unless the booking sets it', () => {
  const round = createRound('id', buildBooking({ holeCount: 9, pars: [3, 5] }), NOW);

  expect(round.holes.map((hole) => hole.par)).toEqual([3, 5, 4, 4, 4, 4, 4, 4, 4]);
});

describe('updateBooking', () => {
  it('keeps the scores when a nine grows to 18', () => {
    const nine = buildPlayedRound({ holeCount: 9, totalStrokes: 45, totalPutts: 18 });

    const { holes } = updateBooking(nine, buildBooking({ holeCount: 18 }), NOW);

    expect([holes[8].strokes, holes[17].strokes]).toEqual([5, null]);
  });

  it('shortens an unscored 18 to a valid nine', () => {
    const round = updateBooking(buildRound(), buildBooking({ holeCount: 9 }), NOW);

    expect(roundRecordSchema.parse(round).holes).toHaveLength(9);
  });

  it('refuses to shorten a round with a score past the ninth', () => {
    expect(() => updateBooking(buildPlayedRound(), buildBooking({ holeCount: 9 }), NOW)).toThrow(
      RangeError,
    );
  });

  it('leaves updatedAt alone when only a par changes', () => {
    expect(updateBooking(buildRound(), buildBooking({ pars: [3] }), NOW).updatedAt).toBe(
      BUILD_TIMESTAMP,
    );
  });
});

it('matches a course whatever its case and spaces', () => {
  expect(getCourseKey('  HERON  Marsh ')).toBe('heron marsh');
});

it.each([
  ['heron marsh gc', 'Heron Marsh Gc'],
  ['HERON MARSH GC', 'Heron Marsh Gc'],
  ['Heron Marsh GC', 'Heron Marsh GC'],
  ['saltings', 'saltings'],
])('spells the course "%s" as "%s" when "Heron Marsh Gc" is known', (course, expected) => {
  expect(resolveCourseName(course, ['Heron Marsh Gc'])).toBe(expected);
});

describe('createPackingList', () => {
  it('starts with the default items', () => {
    expect(createPackingList(null).map((item) => item.label)).toEqual([
      'Balls',
      'Glove',
      'Tees',
      'Rain gear',
    ]);
  });

  it('repeats the previous list, unticked', () => {
    expect(createPackingList([{ label: 'Flask', done: true }])).toEqual([
      { label: 'Flask', done: false },
    ]);
  });
});

describe('ratingFormSchema', () => {
  it.each([
    [
      { courseRating: ' 71,5 ', slopeRating: '126' },
      { courseRating: 71.5, slopeRating: 126 },
    ],
    [
      { courseRating: '', slopeRating: ' ' },
      { courseRating: null, slopeRating: null },
    ],
  ])('reads %o', (input, expected) => {
    expect(ratingFormSchema.parse(input)).toEqual(expected);
  });

  it('names the range of a slope that is too high', () => {
    const { error } = ratingFormSchema.safeParse({ courseRating: '70', slopeRating: '156' });

    expect(error?.issues[0].message).toBe('Enter a slope from 55 to 155');
  });
});
