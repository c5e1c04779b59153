import { expect, it } from 'vitest';

import { createModerator } from '../moderation/support';
import {
  createApprovedRound,
  createTestUser,
  postComment,
  postReport,
  startTestServer,
  TEST_PASSWORD,
} from '../support';
import { holdLocks, lockTable } from './support';

const server = await startTestServer();

it.each(['post', 'report'])(
  'returns 404 for a %s about an account that is deleted mid-request',
  async (kind) => {
    const owner = await createTestUser(server);
    const viewer = await createTestUser(server);
    const round = await createApprovedRound(server, owner);
    const deletion = await holdLocks(server, 'delete from users where id = $1', [owner.id]);

    const request =
      kind === 'post' ? postComment(viewer, round.id) : postReport(viewer, 'profile', owner.id);
    await deletion.waitForBlockedWrites(1);
    await deletion.release();

    expect((await request).status).toBe(404);
  },
);

it('completes both a report decision and the concurrent deletion of the reported account', async () => {
  const moderator = await createModerator(server);
  const reportedUser = await createTestUser(server);
  const { id } = (await postReport(await createTestUser(server), 'profile', reportedUser.id)).body;
  const lock = await lockTable(server, 'moderation_actions');

  const decision = moderator.submitForm(`/reports/${id}/dismiss`);
  await lock.waitForBlockedWrites(1);
  const deletion = reportedUser.request('DELETE', '/me', { password: TEST_PASSWORD });
  await lock.waitForBlockedWrites(2);
  await lock.release();

  expect([(await decision).status, (await deletion).status]).toEqual([303, 204]);
});
