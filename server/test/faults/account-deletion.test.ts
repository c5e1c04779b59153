import { expect, it } from 'vitest';

import {
  createApprovedRound,
  createTestUser,
  postComment,
  postReport,
  startTestServer,
} from '../support';
import { holdLocks } from './support';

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
