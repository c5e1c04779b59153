import type { ClubType } from './club-schema';

/** Checked in order, so that "Utility iron" is an iron and "Utility" a hybrid. */
const TYPE_PATTERNS: [ClubType, RegExp][] = [
  ['putter', /putter/i],
  ['wedge', /wedge|\b[pgsla]w\b/i],
  ['driver', /driver/i],
  ['iron', /iron|\b\d[ -]?i\b/i],
  ['wood', /wood|fairway|\b\d[ -]?w\b/i],
  ['hybrid', /hybrid|rescue|utility|\b\d[ -]?h\b/i],
  ['wedge', /\b(4[6-9]|5\d|6[0-4])\b/],
];

/** Returns the type that a name such as "3 wood", "3W" or "56°" states, or null. */
export function inferClubType(name: string): ClubType | null {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

/** Returns 7 for "7 iron" or "G425 7i", or null when `name` has no single-digit number. */
export function parseClubNumber(name: string): number | null {
  const digit = /(?:^|\s)(\d)(?![\d.,])/.exec(name)?.[1];
  return digit === undefined ? null : Number(digit);
}
