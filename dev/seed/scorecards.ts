// Pars, strokes and putts are written as one digit a hole, with a space between the nines.

export interface SeedCourse {
  name: string;
  pars: string;
  courseRating: number;
  slopeRating: number;
}

export interface SeedScorecard {
  daysAgo: number;
  course: SeedCourse;
  strokes: string;
  putts: string;
}

export const HERON_MARSH: SeedCourse = {
  name: 'Heron Marsh',
  pars: '453443544 435444354',
  courseRating: 71.4,
  slopeRating: 128,
};

export const OAK_HOLLOW: SeedCourse = {
  name: 'Oak Hollow',
  pars: '443544344 434544354',
  courseRating: 69.8,
  slopeRating: 122,
};

export const SALTINGS: SeedCourse = {
  name: 'Saltings',
  pars: '434453444 443454344',
  courseRating: 70.6,
  slopeRating: 131,
};

/** An invented season, oldest first. */
export const SEASON_SCORECARDS: SeedScorecard[] = [
  {
    daysAgo: 118,
    course: HERON_MARSH,
    strokes: '574666665 656576355',
    putts: '222313232 232232122',
  },
  {
    daysAgo: 109,
    course: OAK_HOLLOW,
    strokes: '565756657 544577454',
    putts: '222212323 231232312',
  },
  { daysAgo: 100, course: SALTINGS, strokes: '646775555 754466646', putts: '212331322 322232222' },
  {
    daysAgo: 90,
    course: HERON_MARSH,
    strokes: '565654757 537655663',
    putts: '223212223 223322321',
  },
  { daysAgo: 81, course: OAK_HOLLOW, strokes: '355855555 556655375', putts: '123222231 232332222' },
  {
    daysAgo: 72,
    course: HERON_MARSH,
    strokes: '564475655 557644485',
    putts: '323122323 232222331',
  },
  { daysAgo: 66, course: SALTINGS, strokes: '536564565', putts: '323122232' },
  { daysAgo: 60, course: SALTINGS, strokes: '545463575 453694565', putts: '222122223 221332332' },
  {
    daysAgo: 53,
    course: HERON_MARSH,
    strokes: '563544556 746755475',
    putts: '231312223 222332322',
  },
  { daysAgo: 45, course: OAK_HOLLOW, strokes: '444757465 557745456', putts: '122333322 223222323' },
  {
    daysAgo: 35,
    course: HERON_MARSH,
    strokes: '755753545 446556475',
    putts: '322321212 122233222',
  },
  { daysAgo: 24, course: SALTINGS, strokes: '644464665 564466545', putts: '322123222 222122212' },
  { daysAgo: 14, course: OAK_HOLLOW, strokes: '553635336 555655555', putts: '211212212 222223222' },
  { daysAgo: 4, course: HERON_MARSH, strokes: '666443856 646364453', putts: '222212222 322132221' },
];
