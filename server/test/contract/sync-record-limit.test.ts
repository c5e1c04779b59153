import { createDeletion, toClubChange } from '@niblick/domain';
import { buildClub } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { buildClubChanges, buildReviewedRoundChange, syncChanges } from '../support/sync';
import { IMPLEMENTATIONS } from './implementations';

const LATER = '2026-07-01T09:00:00.000Z';

describe.each(IMPLEMENTATIONS)(
  'POST /sync on the $name: the limit of 50,000 records',
  ({ createClient }) => {
    async function fillAccount() {
      const client = await createClient(250, 49_999);
      const club = buildClub();
      await syncChanges(client, [toClubChange(club)]);
      return { client, club };
    }

    it('stores only the first of two new records', async () => {
      const client = await createClient(250, 49_999);
      const [first, second] = buildClubChanges(2);

      expect((await syncChanges(client, [first, second])).changes).toEqual([first]);
    });

    it('rejects a record above the limit with the reason', async () => {
      const { client } = await fillAccount();

      const { rejected } = await syncChanges(client, buildClubChanges(1));

      expect(rejected).toMatchObject([
        { message: 'Your account has reached its limit of 50,000 entries' },
      ]);
    });

    it('awards no points for a round above the limit', async () => {
      const { client } = await fillAccount();

      expect((await syncChanges(client, [buildReviewedRoundChange()])).points).toBe(250);
    });

    it('accepts an edit at the limit', async () => {
      const { client, club } = await fillAccount();
      const edit = toClubChange({ ...club, name: 'Edited', updatedAt: LATER });

      expect((await syncChanges(client, [edit])).changes).toEqual([edit]);
    });

    it('accepts the deletion of a record that the limit rejected', async () => {
      const { client } = await fillAccount();
      const deletion = createDeletion(toClubChange(buildClub()), new Date(LATER));

      expect((await syncChanges(client, [deletion])).rejected).toEqual([]);
    });

    it('does not count a repeated push as a new record', async () => {
      const client = await createClient(250, 49_998);
      const [first, second] = buildClubChanges(2);
      await syncChanges(client, [first]);
      await syncChanges(client, [first]);

      expect((await syncChanges(client, [second])).rejected).toEqual([]);
    });
  },
);
