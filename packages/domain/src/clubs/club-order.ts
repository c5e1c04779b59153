import { parseClubNumber } from './club-name';
import { CLUB_TYPES, type ClubFields } from './club-schema';

/** Orders numbers ascending, with null last. */
function compareNullable(first: number | null, second: number | null): number {
  return (first ?? Number.MAX_SAFE_INTEGER) - (second ?? Number.MAX_SAFE_INTEGER);
}

/** A wedge has no number: a digit in its name, as in "RTX 6", belongs to the model. */
function getClubNumber({ type, name }: ClubFields): number | null {
  return type === 'wedge' ? null : parseClubNumber(name);
}

/** Orders clubs from longest to shortest: by type, then the number in the name, loft and name. */
export function compareClubs(first: ClubFields, second: ClubFields): number {
  return (
    CLUB_TYPES.indexOf(first.type) - CLUB_TYPES.indexOf(second.type) ||
    compareNullable(getClubNumber(first), getClubNumber(second)) ||
    compareNullable(first.loft, second.loft) ||
    first.name.localeCompare(second.name)
  );
}
