import type { ClubFields, ClubType } from '@niblick/domain';

import { joinDetails } from '@/lib/format/text';

export const CLUB_TYPE_LABELS: Record<ClubType, string> = {
  driver: 'Driver',
  wood: 'Wood',
  hybrid: 'Hybrid',
  iron: 'Iron',
  wedge: 'Wedge',
  putter: 'Putter',
};

function formatLoft(loft: number): string {
  return `${loft.toLocaleString()}°`;
}

/** Returns "Wedge · 56°", or only the type when the loft is not recorded. */
export function describeClub({ type, loft }: ClubFields): string {
  return joinDetails(CLUB_TYPE_LABELS[type], loft !== null && formatLoft(loft));
}
