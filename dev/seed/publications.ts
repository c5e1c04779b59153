import type { SharedPractice } from '@niblick/domain';

import { HERON_MARSH, OAK_HOLLOW, SALTINGS, type SeedScorecard } from './scorecards';
import type { SeedUserName } from './social';

/**
 * A published record. With no `scorecard` or `practice`, it is the owner's existing record of that
 * day. It is approved unless `isPending` or `rejectionReason` is set.
 */
export interface SeedPublication {
  owner: SeedUserName;
  daysAgo: number;
  scorecard?: Omit<SeedScorecard, 'daysAgo'>;
  practice?: Omit<SharedPractice, 'date'>;
  isPending?: boolean;
  rejectionReason?: string;
  /** The owner reports each post that has a `reportNote`. */
  posts?: { author: SeedUserName; text: string; reportNote?: string }[];
}

/** Invented records, oldest first. */
export const PUBLICATIONS: SeedPublication[] = [
  {
    owner: 'robin',
    daysAgo: 20,
    scorecard: { course: SALTINGS, strokes: '535564545 554564445', putts: '222122222 222222312' },
  },
  {
    owner: 'alex',
    daysAgo: 14,
    posts: [{ author: 'dana', text: 'A new best, and I was there to see it.' }],
  },
  {
    owner: 'dana',
    daysAgo: 14,
    scorecard: { course: OAK_HOLLOW, strokes: '564755456 645655465', putts: '222322222 322222222' },
  },
  {
    owner: 'alex',
    daysAgo: 9,
    rejectionReason: 'This looks like a round. Log it as one and publish that instead.',
  },
  {
    owner: 'kit',
    daysAgo: 7,
    practice: {
      minutes: 40,
      balls: 60,
      notes: 'Ladder drill from 10 to 40 feet. Start again whenever one finishes short.',
    },
    posts: [{ author: 'alex', text: 'Stealing this one.' }],
  },
  {
    owner: 'tom',
    daysAgo: 6,
    scorecard: { course: SALTINGS, strokes: '434553454 453444354', putts: '221222222 122212222' },
    posts: [
      {
        author: 'spammer',
        text: 'Add 40 yards TODAY!!! Tour drivers 90% off, follow me for the link.',
        reportNote: 'They post this on every round I share.',
      },
    ],
  },
  {
    owner: 'alex',
    daysAgo: 4,
    posts: [
      { author: 'jo', text: 'What a way to finish.' },
      { author: 'alex', text: 'Makes up for the eight on the 7th.' },
    ],
  },
  {
    owner: 'jo',
    daysAgo: 3,
    scorecard: { course: OAK_HOLLOW, strokes: '554654455', putts: '222221222' },
  },
  {
    owner: 'sam',
    daysAgo: 2,
    practice: {
      minutes: 60,
      balls: 90,
      notes: 'Wedges to 50, 70 and 90 yards. The short one still comes out hot.',
    },
  },
  { owner: 'alex', daysAgo: 2, isPending: true },
  {
    owner: 'robin',
    daysAgo: 1,
    scorecard: {
      course: HERON_MARSH,
      strokes: '563652655 447546465',
      putts: '232321232 232213232',
    },
    posts: [
      { author: 'sam', text: 'Lovely two on the 6th.' },
      { author: 'robin', text: 'Nearly went in. Shame about the putter.' },
    ],
  },
  {
    owner: 'priya',
    daysAgo: 1,
    isPending: true,
    scorecard: { course: OAK_HOLLOW, strokes: '453446354 534654265', putts: '222123222 222222122' },
  },
];
