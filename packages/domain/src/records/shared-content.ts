import type { PracticeRecord } from '../practice/practice-schema';
import type { HoleResult, RoundRecord } from '../rounds/round-schema';
import { getRoundDate } from '../rounds/tee-time';
import { isPublishableChange } from '../sync/merge-changes';
import type { SyncChange } from '../sync/sync-schema';

/** All that other users and moderators see of a round. */
export type SharedRound = {
  course: string;
  date: string;
  firstHoleNumber: RoundRecord['firstHoleNumber'];
  holes: HoleResult[];
};

/** All that other users and moderators see of a practice session. */
export type SharedPractice = Pick<PracticeRecord, 'date' | 'minutes' | 'balls' | 'notes'>;

export type SharedContent =
  { type: 'round'; content: SharedRound } | { type: 'practice'; content: SharedPractice };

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

/** Returns the part of a stored record that a moderator reviews and other users see. */
export function getSharedContent(change: SyncChange): SharedContent {
  if (!isPublishableChange(change)) {
    throw new TypeError(`change ${change.id} must be an undeleted round or practice session`);
  }
  return change.type === 'round'
    ? { type: 'round', content: getSharedRound(change.record) }
    : { type: 'practice', content: getSharedPractice(change.record) };
}
