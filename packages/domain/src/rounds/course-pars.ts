import {
  DEFAULT_PAR,
  FULL_ROUND_HOLE_COUNT,
  HOLES_PER_NINE,
  type Par,
  type Round,
} from './round-schema';

/** Returns `pars`, filled up to 18 entries with DEFAULT_PAR. */
export function padPars(pars: Par[]): Par[] {
  return Array.from({ length: FULL_ROUND_HOLE_COUNT }, (_, index) => pars[index] ?? DEFAULT_PAR);
}

/** Reorders 18 `pars` for a start on the other nine. */
export function swapNines(pars: Par[]): Par[] {
  return [...pars.slice(HOLES_PER_NINE), ...pars.slice(0, HOLES_PER_NINE)];
}

/** Returns 18 pars of the course of `round`, in playing order from `firstHoleNumber`. */
export function getCoursePars(round: Round, firstHoleNumber: Round['firstHoleNumber']): Par[] {
  const pars = padPars([...round.holes, ...round.removedHoles].map((hole) => hole.par));
  return round.firstHoleNumber === firstHoleNumber ? pars : swapNines(pars);
}
