import {
  type Club,
  type ClubFields,
  createClub,
  createDeletion,
  STANDARD_CLUBS,
  toClubChange,
  updateFields,
} from '@niblick/domain';

import { countClubRounds, findClub, listClubs } from '@/lib/db/club-queries';
import { assertRecordExists } from '@/lib/db/missing-record-error';
import type { RecordEdit } from '@/lib/db/record-store';

export function addClub(clubId: string, fields: ClubFields): RecordEdit {
  return async (_db, now) => [toClubChange(createClub(clubId, fields, now))];
}

/** Does nothing when there is an active club, so that a repeated call adds no second set. */
export function addStandardClubs(createId: () => string): RecordEdit {
  return async (db, now) => {
    const clubs = await listClubs(db);
    if (clubs.some((club) => club.active)) {
      return [];
    }
    return STANDARD_CLUBS.map((fields) => toClubChange(createClub(createId(), fields, now)));
  };
}

export function updateClub(
  clubId: string,
  fields: Partial<ClubFields & Pick<Club, 'active'>>,
): RecordEdit {
  return async (db, now) => {
    const club = await findClub(db, clubId);
    assertRecordExists(club, clubId);
    return [toClubChange(updateFields(club, fields, now))];
  };
}

/** A club that a round records is retired instead, so that the round keeps its name and type. */
export function deleteClub(clubId: string): RecordEdit {
  return async (db, now) => {
    const club = await findClub(db, clubId);
    assertRecordExists(club, clubId);
    if ((await countClubRounds(db, clubId)) > 0) {
      return [toClubChange(updateFields(club, { active: false }, now))];
    }
    return [createDeletion(toClubChange(club), now)];
  };
}
