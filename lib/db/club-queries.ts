import {
  calculateClubTeeStats,
  type Club,
  type ClubTeeStats,
  compareClubs,
  TREND_ROUND_COUNT,
} from '@niblick/domain';
import { count, eq, sql } from 'drizzle-orm';

import type { Database } from '@/lib/db/local-database';
import { toEntity } from '@/lib/db/record-rows';
import { buildTeeClubFilter, listLastPlayedRounds } from '@/lib/db/round-queries';
import { clubs, roundSummaries } from '@/lib/db/schema';

export type ClubWithRoundCount = Club & { roundCount: number };

export type ClubUsage = {
  roundCount: number;
  /** The number of played rounds that `recentTeeStats` covers. */
  recentRoundCount: number;
  recentTeeStats: ClubTeeStats | null;
};

export async function findClub(db: Database, clubId: string): Promise<Club | null> {
  const [row] = await db.select().from(clubs).where(eq(clubs.id, clubId));
  return row === undefined ? null : toEntity(row);
}

/** Returns active and retired clubs, longest first. */
export async function listClubs(db: Database): Promise<Club[]> {
  const rows = await db.select().from(clubs);
  return rows.map(toEntity).sort(compareClubs);
}

/** Maps a club ID to the number of rounds in which any hole records it as the tee club. */
async function countRoundsByClub(db: Database): Promise<Map<string, number>> {
  const rows = await db.values<[string, number]>(
    sql`SELECT value, count(*) FROM ${roundSummaries}, json_each(${roundSummaries.teeClubIds}) GROUP BY value`,
  );
  return new Map(rows);
}

export async function listClubsWithRoundCounts(db: Database): Promise<ClubWithRoundCount[]> {
  const roundCounts = await countRoundsByClub(db);
  const allClubs = await listClubs(db);
  return allClubs.map((club) => ({ ...club, roundCount: roundCounts.get(club.id) ?? 0 }));
}

export async function countClubRounds(db: Database, clubId: string): Promise<number> {
  const [row] = await db
    .select({ roundCount: count() })
    .from(roundSummaries)
    .where(buildTeeClubFilter(clubId));
  return row?.roundCount ?? 0;
}

export async function readClubUsage(db: Database, clubId: string): Promise<ClubUsage> {
  const recentRounds = await listLastPlayedRounds(
    db,
    TREND_ROUND_COUNT,
    buildTeeClubFilter(clubId),
  );
  const recentHoles = recentRounds.flatMap((round) => round.holes);
  return {
    roundCount: await countClubRounds(db, clubId),
    recentRoundCount: recentRounds.length,
    recentTeeStats: calculateClubTeeStats(recentHoles, clubId),
  };
}
