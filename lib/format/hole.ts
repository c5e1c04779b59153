import type { HoleResult } from '@niblick/domain';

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
