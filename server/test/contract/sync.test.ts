import {
  createDeletion,
  setPackItemDone,
  toClubChange,
  toIssueChange,
  toPracticeChange,
  toRoundChange,
} from '@niblick/domain';
import {
  buildClub,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  buildRound,
} from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { buildReviewedRoundChange, pullAllPages, syncChanges } from '../support/sync';
import { IMPLEMENTATIONS } from './implementations';

const EARLIER = '2026-05-01T09:00:00.000Z';
const LATER = '2026-07-01T09:00:00.000Z';

function buildClubChanges(count: number) {
  return Array.from({ length: count }, () => toClubChange(buildClub()));
}

describe.each(IMPLEMENTATIONS)('POST /sync on the $name', ({ createClient }) => {
  describe('pulling', () => {
    it('returns an empty page for a new account', async () => {
      const client = await createClient();

      const page = await syncChanges(client);

      expect(page).toEqual({
        cursor: 0,
        accountVersion: 0,
        hasMore: false,
        changes: [],
        rejected: [],
        points: 250,
      });
    });

    it.each([
      toRoundChange(buildPlayedRound({ course: 'Golf d’Étretat "Old" \\ ⛳🏌' })),
      toPracticeChange(buildPracticeSession()),
      toClubChange(buildClub()),
      toIssueChange(buildIssue()),
    ])('gives a second device the pushed $type', async (change) => {
      const client = await createClient();
      await syncChanges(client, [change]);

      const page = await syncChanges(client);

      expect(page.changes).toEqual([change]);
    });

    it('echoes an accepted change', async () => {
      const client = await createClient();
      const changes = buildClubChanges(1);

      expect(await syncChanges(client, changes)).toMatchObject({ changes });
    });

    it('returns only the changes after the cursor', async () => {
      const client = await createClient();
      const [first, second, third] = buildClubChanges(3);
      const { cursor } = await syncChanges(client, [first]);
      await syncChanges(client, [second]);

      const page = await syncChanges(client, [third], cursor);

      expect(page.changes).toEqual([second, third]);
    });

    it('returns 201 records in two pages', async () => {
      const client = await createClient();
      await syncChanges(client, buildClubChanges(200));
      const lastChanges = buildClubChanges(1);

      const firstPage = await syncChanges(client, lastChanges);
      const secondPage = await syncChanges(client, [], firstPage.cursor);

      expect(firstPage).toMatchObject({ hasMore: true, changes: { length: 200 } });
      expect(secondPage).toMatchObject({ hasMore: false, changes: lastChanges });
    });

    it('returns 409 for a cursor ahead of the account', async () => {
      const client = await createClient();

      const response = await client.request('POST', '/sync', { cursor: 500, changes: [] });

      expect(response).toMatchObject({ status: 409, body: { error: { code: 'unknown_cursor' } } });
    });

    it('never returns the records of another user', async () => {
      await syncChanges(await createClient(), buildClubChanges(2));
      const client = await createClient();
      const ownChanges = buildClubChanges(1);
      await syncChanges(client, ownChanges);

      expect((await syncChanges(client)).changes).toEqual(ownChanges);
    });
  });

  describe('merging', () => {
    it.each([
      { updatedAt: LATER, expectedName: 'Edited' },
      { updatedAt: EARLIER, expectedName: 'Driver' },
    ])('returns $expectedName after an edit at $updatedAt', async ({ updatedAt, expectedName }) => {
      const client = await createClient();
      const club = buildClub();
      const { cursor } = await syncChanges(client, [toClubChange(club)]);
      const edit = toClubChange({ ...club, name: 'Edited', updatedAt });

      const page = await syncChanges(client, [edit], cursor);

      expect(page.changes).toMatchObject([{ record: { name: expectedName } }]);
    });

    it('merges two changes to one record in one request', async () => {
      const client = await createClient();
      const club = buildClub();
      const newer = toClubChange({ ...club, name: 'Edited', updatedAt: LATER });

      await syncChanges(client, [newer, toClubChange(club)]);

      expect((await syncChanges(client)).changes).toEqual([newer]);
    });

    it('keeps the scores from one device and a later packing tick from another', async () => {
      const client = await createClient();
      const booked = buildRound();
      const played = buildPlayedRound({ id: booked.id });
      const ticked = setPackItemDone(booked, 1, true, new Date(LATER));
      await syncChanges(client, [toRoundChange(played)]);

      const page = await syncChanges(client, [toRoundChange(ticked)]);

      expect(page.changes).toMatchObject([
        { record: { stage: 'played', holes: played.holes, packing: ticked.packing } },
      ]);
    });

    it('keeps a deletion when an older copy is pushed again', async () => {
      const client = await createClient();
      const change = toRoundChange(buildRound());
      const deletion = createDeletion(change, new Date(LATER));
      await syncChanges(client, [change]);
      await syncChanges(client, [deletion]);

      expect((await syncChanges(client, [change])).changes).toEqual([deletion]);
    });

    it('ignores a review status sent by the client', async () => {
      const client = await createClient();
      const round = buildPlayedRound({ publish: true, reviewStatus: 'approved' });

      await syncChanges(client, [toRoundChange(round)]);

      const { changes } = await syncChanges(client);
      expect(changes).toMatchObject([{ record: { reviewStatus: 'pending' } }]);
    });
  });

  describe('rejections', () => {
    it('names the field of an invalid change', async () => {
      const client = await createClient();
      const invalid = toPracticeChange(buildPracticeSession({ minutes: 0 }));

      const { rejected } = await syncChanges(client, [invalid]);

      const message = 'Enter whole minutes, from 1 to 600';
      expect(rejected).toEqual([
        { type: 'practice', id: invalid.id, path: 'record.minutes', message },
      ]);
    });

    it('stores the valid changes beside an invalid one', async () => {
      const client = await createClient();
      const valid = toClubChange(buildClub());

      await syncChanges(client, [toClubChange(buildClub({ name: '' })), valid]);

      expect((await syncChanges(client)).changes).toEqual([valid]);
    });

    it('rejects the record ID of another user without revealing the record', async () => {
      const club = buildClub();
      await syncChanges(await createClient(), [toClubChange(club)]);

      const page = await syncChanges(await createClient(), [toClubChange(club)]);

      expect(page).toMatchObject({ changes: [], rejected: [{ id: club.id, path: 'id' }] });
    });

    it('keeps a record that another user tries to delete', async () => {
      const owner = await createClient();
      const change = toClubChange(buildClub());
      await syncChanges(owner, [change]);

      await syncChanges(await createClient(), [createDeletion(change, new Date(LATER))]);

      expect((await pullAllPages(owner)).changes).toEqual([change]);
    });

    it('rejects an ID that a record of another type has', async () => {
      const client = await createClient();
      const club = buildClub();
      await syncChanges(client, [toClubChange(club)]);

      const { rejected } = await syncChanges(client, [toIssueChange(buildIssue({ id: club.id }))]);

      expect(rejected).toMatchObject([{ type: 'issue', path: 'id' }]);
    });

    it('returns 400 for more than 200 changes', async () => {
      const client = await createClient();

      const response = await client.request('POST', '/sync', {
        cursor: 0,
        changes: buildClubChanges(201),
      });

      expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
    });
  });

  describe('the limit of 50,000 records', () => {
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
  });

  describe('points', () => {
    it('awards 10 for each reviewed round', async () => {
      const client = await createClient();

      const page = await syncChanges(client, [
        buildReviewedRoundChange(),
        buildReviewedRoundChange(),
      ]);

      expect(page.points).toBe(270);
    });

    it('awards none for a round that is only played', async () => {
      const client = await createClient();

      expect((await syncChanges(client, [toRoundChange(buildPlayedRound())])).points).toBe(250);
    });

    it('awards once for parallel repeats of one request', async () => {
      const client = await createClient();
      const change = buildReviewedRoundChange();

      await Promise.all(Array.from({ length: 10 }, () => syncChanges(client, [change])));

      expect((await syncChanges(client)).points).toBe(260);
    });

    it('takes none back when the round is deleted', async () => {
      const client = await createClient();
      const change = buildReviewedRoundChange();
      await syncChanges(client, [change]);

      const page = await syncChanges(client, [createDeletion(change, new Date(LATER))]);

      expect(page.points).toBe(260);
    });

    it('awards none again when a deleted round is restored', async () => {
      const client = await createClient();
      const round = buildPlayedRound({ stage: 'reviewed' });
      await syncChanges(client, [toRoundChange(round)]);
      await syncChanges(client, [createDeletion(toRoundChange(round), new Date(EARLIER))]);

      const page = await syncChanges(client, [toRoundChange({ ...round, updatedAt: LATER })]);

      expect(page).toMatchObject({ points: 260, changes: [{ record: { stage: 'reviewed' } }] });
    });
  });
});
