import {
  buildClubsCsv,
  buildIssuesCsv,
  buildPracticeCsv,
  buildRoundsCsv,
  type Issue,
  type RecordType,
  type Round,
} from '@niblick/domain';

import { listClubs } from '@/lib/db/club-queries';
import type { Database } from '@/lib/db/local-database';
import { toEntity } from '@/lib/db/record-rows';
import { issues, practiceSessions, rounds } from '@/lib/db/schema';

export type RecordExport = { recordCount: number; csv: string };

async function listAllRounds(db: Database): Promise<Round[]> {
  return (await db.select().from(rounds)).map(toEntity);
}

async function listAllIssues(db: Database): Promise<Issue[]> {
  return (await db.select().from(issues)).map(toEntity);
}

export async function exportRecords(db: Database, recordType: RecordType): Promise<RecordExport> {
  switch (recordType) {
    case 'round': {
      const allRounds = await listAllRounds(db);
      return { recordCount: allRounds.length, csv: buildRoundsCsv(allRounds, await listClubs(db)) };
    }
    case 'practice': {
      const sessions = (await db.select().from(practiceSessions)).map(toEntity);
      return {
        recordCount: sessions.length,
        csv: buildPracticeCsv(sessions, await listAllIssues(db)),
      };
    }
    case 'club': {
      const clubs = await listClubs(db);
      return { recordCount: clubs.length, csv: buildClubsCsv(clubs) };
    }
    case 'issue': {
      const allIssues = await listAllIssues(db);
      return {
        recordCount: allIssues.length,
        csv: buildIssuesCsv(allIssues, await listAllRounds(db)),
      };
    }
  }
}
