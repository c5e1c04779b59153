import { CLUB_TYPES, type ClubFields } from './club-schema';

const MISSING_LOFT_RANK = Number.MAX_SAFE_INTEGER;

/** Orders clubs from longest to shortest: by type, then loft, then name. */
export function compareClubs(first: ClubFields, second: ClubFields): number {
  return (
    CLUB_TYPES.indexOf(first.type) - CLUB_TYPES.indexOf(second.type) ||
    (first.loft ?? MISSING_LOFT_RANK) - (second.loft ?? MISSING_LOFT_RANK) ||
    first.name.localeCompare(second.name)
  );
}
