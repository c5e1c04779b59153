import { toClubChange, toIssueChange, toPracticeChange, toRoundChange } from '@niblick/domain';
import {
  buildClub,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
} from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { buildClubChanges, syncChanges } from '../support/sync';
import { IMPLEMENTATIONS } from './implementations';

describe.each(IMPLEMENTATIONS)('POST /sync on the $name: pulling', ({ createClient }) => {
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
