import { createDeletion, setPackItemDone, toClubChange, toRoundChange } from '@niblick/domain';
import { buildClub, buildPlayedRound, buildRound } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { syncChanges } from '../support/sync';
import { IMPLEMENTATIONS } from './implementations';

const EARLIER = '2026-05-01T09:00:00.000Z';
const LATER = '2026-07-01T09:00:00.000Z';

describe.each(IMPLEMENTATIONS)('POST /sync on the $name: merging', ({ createClient }) => {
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
