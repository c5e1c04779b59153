import { createDeletion, toClubChange, toIssueChange, toPracticeChange } from '@niblick/domain';
import { buildClub, buildIssue, buildPracticeSession } from '@niblick/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { buildClubChanges, pullAllPages, syncChanges } from '../support/sync';
import { IMPLEMENTATIONS } from './implementations';

const LATER = '2026-07-01T09:00:00.000Z';

describe.each(IMPLEMENTATIONS)('POST /sync on the $name: rejections', ({ createClient }) => {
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
