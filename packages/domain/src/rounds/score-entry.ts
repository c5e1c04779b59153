import type { HoleResult, Round } from './round-schema';
import { clampPutts, getHole, scoreHole } from './scoring';
import { type ScoreSuggestion, suggestScore } from './suggestion';

/** A hole, and the offset from par that its suggestion uses. */
export type ScoreTarget = { holeNumber: number; typicalScoreToPar: number };

/** Returns the values that the steppers show: the recorded ones, or else the suggestion. */
export function getStepperValues(hole: HoleResult, typicalScoreToPar: number): ScoreSuggestion {
  const suggestion = suggestScore(hole.par, typicalScoreToPar);
  const strokes = hole.strokes ?? suggestion.strokes;
  return { strokes, putts: hole.putts ?? clampPutts(suggestion.putts, strokes) };
}

/** Records the shown strokes plus `delta`. Suggested putts stay unrecorded. */
export function stepStrokes(round: Round, target: ScoreTarget, delta: number, now: Date): Round {
  const { strokes } = getStepperValues(getHole(round, target.holeNumber), target.typicalScoreToPar);
  return scoreHole(round, target.holeNumber, { strokes: strokes + delta }, now);
}

/** Records the shown putts plus `delta`, and the shown strokes, without which putts are invalid. */
export function stepPutts(round: Round, target: ScoreTarget, delta: number, now: Date): Round {
  const { strokes, putts } = getStepperValues(
    getHole(round, target.holeNumber),
    target.typicalScoreToPar,
  );
  return scoreHole(round, target.holeNumber, { strokes, putts: putts + delta }, now);
}

/** Returns the hole to show after `holeNumber` is saved. The last hole leads to the first skipped one. */
export function getNextHoleNumber(holes: HoleResult[], holeNumber: number): number {
  if (holeNumber < holes.length) {
    return holeNumber + 1;
  }
  return holes.find((hole) => hole.strokes === null)?.number ?? holeNumber;
}
