import type { Club } from '@niblick/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useLiveQuery, useRecordQuery } from '@/lib/data/local-queries';
import { useApplyEdit } from '@/lib/data/use-apply-edit';
import { addStandardClubs } from '@/lib/db/club-edits';
import {
  type ClubUsage,
  type ClubWithRoundCount,
  findClub,
  listClubs,
  listClubsWithRoundCounts,
  readClubUsage,
} from '@/lib/db/club-queries';

export function useClub(clubId: string | null): UseQueryResult<Club | null> {
  return useRecordQuery(clubId, findClub);
}

/** Active and retired clubs, longest first. */
export function useClubs(): UseQueryResult<Club[]> {
  return useLiveQuery({ key: ['clubs'], sources: ['club'], read: listClubs });
}

export function useClubsWithRoundCounts(): UseQueryResult<ClubWithRoundCount[]> {
  return useLiveQuery({
    key: ['clubs-with-round-counts'],
    sources: ['club', 'round'],
    read: listClubsWithRoundCounts,
  });
}

export function useClubUsage(clubId: string): UseQueryResult<ClubUsage> {
  return useLiveQuery({
    key: ['club-usage', clubId],
    sources: ['round'],
    read: (db) => readClubUsage(db, clubId),
  });
}

export function useAddStandardClubs(): () => Promise<boolean> {
  const applyEdit = useApplyEdit();
  return () => applyEdit(addStandardClubs(randomUUID));
}
