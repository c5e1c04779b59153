import type { PracticeRecord } from '../practice/practice-schema';
import type { HoleResult, RoundRecord } from '../rounds/round-schema';
import { getRoundDate } from '../rounds/schedule';

/** All that other users and moderators see of a round. */
export type SharedRound = {
  course: string;
  date: string;
  firstHoleNumber: RoundRecord['firstHoleNumber'];
  holes: HoleResult[];
};

/** All that other users and moderators see of a practice session. */
export type SharedPractice = Pick<PracticeRecord, 'date' | 'minutes' | 'balls' | 'notes'>;

export function getSharedRound(round: RoundRecord): SharedRound {
  return {
    course: round.course,
    date: getRoundDate(round),
    firstHoleNumber: round.firstHoleNumber,
    holes: round.holes.map(({ number, par, strokes, putts }) => ({ number, par, strokes, putts })),
  };
}

export function getSharedPractice({ date, minutes, balls, notes }: PracticeRecord): SharedPractice {
  return { date, minutes, balls, notes };
}
