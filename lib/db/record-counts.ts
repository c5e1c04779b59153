import type { RecordType } from '@niblick/domain';
import { ne } from 'drizzle-orm';

import { listClubs } from '@/lib/db/club-queries';
import type { Database } from '@/lib/db/local-database';
import { countPlayedRounds } from '@/lib/db/round-queries';
import { issues, practiceSessions } from '@/lib/db/schema';

/** Counts played rounds, practice sessions, active clubs and active issues. */
export async function countRecords(db: Database): Promise<Record<RecordType, number>> {
  const clubs = await listClubs(db);
  return {
    round: await countPlayedRounds(db),
    practice: await db.$count(practiceSessions),
    club: clubs.filter((club) => club.active).length,
    issue: await db.$count(issues, ne(issues.stage, 'overcome')),
  };
}
