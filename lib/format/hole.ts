import { getDisplayHoleNumber, type HoleResult } from '@niblick/domain';

/** Returns "+4", "−2" (with a minus sign) or "E". */
export function formatScoreToPar(scoreToPar: number): string {
  if (scoreToPar === 0) return 'E';
  return scoreToPar > 0 ? `+${scoreToPar}` : `−${-scoreToPar}`;
}

/** Returns the accessible name of a hole, such as "Hole 7, par 5, score 6, putts 2". */
export function describeHole(hole: HoleResult, displayNumber: number): string {
  const parts = [`Hole ${displayNumber}`, `par ${hole.par}`];
  parts.push(hole.strokes === null ? 'not scored' : `score ${hole.strokes}`);
  if (hole.putts !== null) parts.push(`putts ${hole.putts}`);
  return parts.join(', ');
}

const SCORE_NAMES = new Map([
  [-3, 'Albatross'],
  [-2, 'Eagle'],
  [-1, 'Birdie'],
  [0, 'Par'],
  [1, 'Bogey'],
  [2, 'Double bogey'],
  [3, 'Triple bogey'],
]);

export function formatScoreName(strokes: number, par: number): string {
  if (strokes === 1) return 'Hole in one';
  return SCORE_NAMES.get(strokes - par) ?? `${strokes - par} over`;
}

/** Returns, for example, "Holes 2, 4, 8", using the numbers on the tee signs. */
export function formatHoleNumbers(holeNumbers: number[], firstHoleNumber: number): string {
  const displayNumbers = holeNumbers.map((holeNumber) =>
    getDisplayHoleNumber(holeNumber, firstHoleNumber),
  );
  return `${holeNumbers.length === 1 ? 'Hole' : 'Holes'} ${displayNumbers.join(', ')}`;
}
