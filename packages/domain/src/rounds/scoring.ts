import { updateFields } from '../records/update-fields';
import { getNextTimestamp } from '../time';
import {
  type HoleScore,
  MAX_STROKE_COUNT,
  MIN_STROKE_COUNT,
  type Par,
  type Round,
} from './round-schema';
import { isPlayed } from './schedule';
import { hasScoredHole } from './totals';

export type HoleEntry = Partial<Pick<HoleScore, 'strokes' | 'putts' | 'teeClubId'>>;

export function clampStrokes(strokes: number): number {
  return Math.min(Math.max(strokes, MIN_STROKE_COUNT), MAX_STROKE_COUNT);
}

export function clampPutts(putts: number, strokes: number): number {
  return Math.min(Math.max(putts, 0), strokes);
}

export function changePar(hole: HoleScore, par: Par, now: Date): HoleScore {
  if (hole.par === par) {
    return hole;
  }
  return { ...hole, par, parUpdatedAt: getNextTimestamp(hole.parUpdatedAt, now) };
}

export function getHole(round: Round, holeNumber: number): HoleScore {
  const hole = round.holes[holeNumber - 1];
  if (hole === undefined) {
    throw new RangeError(
      `holeNumber must be between 1 and ${round.holeCount}, received ${holeNumber}`,
    );
  }
  return hole;
}

function replaceHole(round: Round, newHole: HoleScore): Round {
  const holes = round.holes.map((hole) => (hole.number === newHole.number ? newHole : hole));
  return { ...round, holes };
}

/** Records `entry` within the limits: putts never exceed strokes, and are null without strokes. */
export function scoreHole(round: Round, holeNumber: number, entry: HoleEntry, now: Date): Round {
  const hole = getHole(round, holeNumber);
  const requested = { ...hole, ...entry };
  const strokes = requested.strokes === null ? null : clampStrokes(requested.strokes);
  const putts =
    strokes === null || requested.putts === null ? null : clampPutts(requested.putts, strokes);
  return replaceHole(round, updateFields(hole, { ...entry, strokes, putts }, now));
}

export function clearHole(round: Round, holeNumber: number, now: Date): Round {
  return scoreHole(round, holeNumber, { strokes: null, putts: null, teeClubId: null }, now);
}

export function setHolePar(round: Round, holeNumber: number, par: Par, now: Date): Round {
  return replaceHole(round, changePar(getHole(round, holeNumber), par, now));
}

/** Returns the number of the first hole without strokes, or null when every hole is scored. */
export function findFirstUnscoredHoleNumber(round: Round): number | null {
  return round.holes.find((hole) => hole.strokes === null)?.number ?? null;
}

/** Finish and End early. A stage needs no timestamp, because a merge keeps the later stage. */
export function markRoundPlayed(round: Round): Round {
  if (!hasScoredHole(round.holes)) {
    throw new RangeError(`round ${round.id} needs at least 1 scored hole to be played`);
  }
  return isPlayed(round) ? round : { ...round, stage: 'played' };
}

export function markRoundReviewed(round: Round): Round {
  if (!isPlayed(round)) {
    throw new RangeError(
      `round ${round.id} must be played to be reviewed, stage is ${round.stage}`,
    );
  }
  return { ...round, stage: 'reviewed' };
}
