import { createDeletion, toRoundChange } from '@niblick/domain';
import { buildPlayedRound } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { buildReviewedRoundChange, syncChanges } from '../support/sync';
import { IMPLEMENTATIONS } from './implementations';

const EARLIER = '2026-05-01T09:00:00.000Z';
const LATER = '2026-07-01T09:00:00.000Z';

describe.each(IMPLEMENTATIONS)('POST /sync on the $name: points', ({ createClient }) => {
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
