import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { moderationActions } from '../../src/db/schema';
import {
  connectSocket,
  createApprovedRound,
  createMutualFollowers,
  createTestImage,
  fetchAllPages,
  postComment,
  postMessage,
  postReport,
  startTestServer,
  uploadAvatar,
} from '../support';
import { createModerator } from './support';

const server = await startTestServer();
const moderator = await createModerator(server);

/** Robin reports Alex's profile, or a post or message of Alex's that reads `text`. */
async function createReport(targetType: 'post' | 'profile' | 'message', text = 'Rude words') {
  const { alex, robin, threadId } = await createMutualFollowers(server);
  const round = await createApprovedRound(server, alex);
  await uploadAvatar(alex);
  const targetIds = {
    profile: alex.id,
    post: (await postComment(alex, round.id, text)).body.id,
    message: (await postMessage(alex, threadId, text)).body.id,
  };
  const targetId = targetIds[targetType];
  const reportId = (await postReport(robin, targetType, targetId)).body.id;
  const applySanction = (sanction: string) =>
    moderator.submitForm(`/reports/${reportId}/resolve`, { [sanction]: 'on' });
  return {
    alex,
    robin,
    threadId,
    roundPath: `/records/round/${round.id}`,
    targetId,
    reportId,
    applySanction,
  };
}

async function getReportsPage(): Promise<string> {
  return (await moderator.getPage('/reports?limit=100')).body;
}

/** Returns the names of the checkboxes in the form of the report with `reportId`. */
async function listOfferedSanctions(reportId: string): Promise<string[]> {
  const formPattern = new RegExp(`${reportId}/resolve.*?</form>`, 's');
  const formHtml = formPattern.exec(await getReportsPage())?.[0] ?? '';
  return formHtml.match(/(?<=type="checkbox" name=")\w+/g) ?? [];
}

describe('an open report', () => {
  it('offers the sanctions for its type of target', async () => {
    const { reportId } = await createReport('post');

    expect(await listOfferedSanctions(reportId)).toEqual([
      'hide_post',
      'reset_profile',
      'suspend_user',
    ]);
  });

  it('does not offer to suspend an account that is already suspended', async () => {
    const { alex, robin, reportId } = await createReport('post');
    const profileReportId = (await postReport(robin, 'profile', alex.id)).body.id;

    await moderator.submitForm(`/reports/${profileReportId}/resolve`, { suspend_user: 'on' });

    expect(await listOfferedSanctions(reportId)).toEqual(['hide_post', 'reset_profile']);
  });

  it('shows a post, escaped, after its author has removed it', async () => {
    const { alex, roundPath, targetId } = await createReport('post', '<b>Removed');

    await alex.request('DELETE', `${roundPath}/posts/${targetId}`);

    expect(await getReportsPage()).toContain('&lt;b&gt;Removed');
  });

  it('does not show a name chosen after the report', async () => {
    const { alex } = await createReport('profile');

    await alex.request('PATCH', '/me', { displayName: 'Later name' });

    expect(await getReportsPage()).not.toContain('Later name');
  });

  it('shows the avatar as it was when reported', async () => {
    const { alex, reportId } = await createReport('profile');
    const { avatarUrl } = (await alex.request('GET', '/me')).body;
    const reportedImage = (await server.request('GET', avatarUrl)).body;

    await uploadAvatar(alex, await createTestImage(64, 64, 'red').png().toBuffer());

    expect((await moderator.getPage(`/reports/${reportId}/avatar`)).body).toBe(reportedImage);
  });

  it('is not duplicated by a second report from the same user', async () => {
    const { alex, robin, reportId } = await createReport('profile');

    expect((await postReport(robin, 'profile', alex.id)).body.id).toBe(reportId);
  });

  it('keeps its note when the same user reports again without one', async () => {
    const { alex, robin } = await createMutualFollowers(server);
    await robin.request('POST', '/reports', {
      targetType: 'profile',
      targetId: alex.id,
      reason: 'spam',
      note: 'Uses my photo',
    });

    await postReport(robin, 'profile', alex.id);

    expect(await getReportsPage()).toContain('Uses my photo');
  });

  it('leaves the queue when it is dismissed', async () => {
    const { reportId } = await createReport('post');

    await moderator.submitForm(`/reports/${reportId}/dismiss`);

    expect(await getReportsPage()).not.toContain(reportId);
  });

  it.each([
    ['no action is chosen', {}],
    ['the action is for another type of target', { hide_message: 'on' }],
  ])('stays open when %s', async (_description, fields) => {
    const { reportId } = await createReport('post');

    const response = await moderator.submitForm(`/reports/${reportId}/resolve`, fields);

    expect(response.status).toBe(400);
    expect(await getReportsPage()).toContain(reportId);
  });
});

it('limits a user to 60 reports an hour', async () => {
  const { alex, robin } = await createMutualFollowers(server);
  await Promise.all(Array.from({ length: 60 }, () => postReport(robin, 'profile', alex.id)));

  expect((await postReport(robin, 'profile', alex.id)).status).toBe(429);
});

describe('a sanction', () => {
  it('hides a post', async () => {
    const { alex, roundPath, applySanction } = await createReport('post');

    await applySanction('hide_post');

    expect(await fetchAllPages(alex, `${roundPath}/posts`)).toEqual([]);
  });

  it('tells the owner of the board that a post is hidden', async () => {
    const { alex, applySanction } = await createReport('post');
    const socket = await connectSocket(server, alex);

    await applySanction('hide_post');

    expect(await socket.getEvents('board:changed')).toHaveLength(1);
  });

  it('hides the text of a message in the history', async () => {
    const { robin, threadId, applySanction } = await createReport('message');

    await applySanction('hide_message');

    expect(await fetchAllPages(robin, `/threads/${threadId}/messages`)).toMatchObject([
      { text: '', hidden: true },
    ]);
  });

  it('hides the text of a message in the thread list', async () => {
    const { robin, applySanction } = await createReport('message');

    await applySanction('hide_message');

    expect(await fetchAllPages(robin, '/threads')).toMatchObject([
      { lastMessage: { text: '', hidden: true } },
    ]);
  });

  it('tells an open thread that a message is hidden', async () => {
    const { robin, targetId, applySanction } = await createReport('message');
    const socket = await connectSocket(server, robin);

    await applySanction('hide_message');

    expect((await socket.waitForEvent('message:hidden')).messageId).toBe(targetId);
  });

  it('resets the name and the avatar', async () => {
    const { alex, applySanction } = await createReport('profile');

    await applySanction('reset_profile');

    expect((await alex.request('GET', '/me')).body).toMatchObject({
      displayName: 'Golfer',
      avatarUrl: null,
    });
  });

  it('leaves no copy of a reset avatar in the report', async () => {
    const { reportId, applySanction } = await createReport('profile');

    await applySanction('reset_profile');

    expect((await moderator.getPage(`/reports/${reportId}/avatar`)).status).toBe(404);
  });

  it('is refused once the report is closed', async () => {
    const { reportId, applySanction } = await createReport('profile');
    await moderator.submitForm(`/reports/${reportId}/dismiss`);

    expect((await applySanction('suspend_user')).status).toBe(404);
  });

  it('records who applied it and when', async () => {
    const { targetId, applySanction } = await createReport('post');

    await applySanction('hide_post');

    const actions = await server.db
      .select()
      .from(moderationActions)
      .where(eq(moderationActions.targetId, targetId));
    expect(actions).toMatchObject([
      { type: 'hide_post', moderatorId: moderator.user.id, createdAt: expect.any(Date) },
    ]);
  });
});

describe('a suspension', () => {
  it('closes the user’s socket', async () => {
    const { alex, applySanction } = await createReport('profile');
    const socket = await connectSocket(server, alex);

    await applySanction('suspend_user');

    expect(await socket.closed).toBe(4403);
  });

  it('ends the user’s contact with everyone', async () => {
    const { alex, applySanction } = await createReport('profile');
    const handleContactEnded = vi.fn();
    server.realtime.onContactEnded(handleContactEnded);

    await applySanction('suspend_user');

    expect(handleContactEnded).toHaveBeenCalledExactlyOnceWith(alex.id, null);
  });

  it.each(['profile', 'record', 'thread'] as const)('hides the user’s %s', async (resource) => {
    const { alex, robin, roundPath, threadId, applySanction } = await createReport('profile');
    const paths = {
      profile: `/profiles/${alex.id}`,
      record: roundPath,
      thread: `/threads/${threadId}`,
    };

    await applySanction('suspend_user');

    expect((await robin.request('GET', paths[resource])).status).toBe(404);
  });

  it('refuses the user’s access token', async () => {
    const { alex, threadId, applySanction } = await createReport('profile');

    await applySanction('suspend_user');

    expect((await postMessage(alex, threadId)).status).toBe(401);
  });

  it('is undone by reinstating the user', async () => {
    const { alex, threadId, applySanction } = await createReport('profile');
    await applySanction('suspend_user');

    await moderator.submitForm(`/suspended/${alex.id}/reinstate`);

    expect((await postMessage(alex, threadId)).status).toBe(201);
  });

  it('cannot be applied to the moderator’s own account', async () => {
    const { robin } = await createMutualFollowers(server);
    const { id } = (await postReport(robin, 'profile', moderator.user.id)).body;

    const response = await moderator.submitForm(`/reports/${id}/resolve`, { suspend_user: 'on' });

    expect(response.status).toBe(403);
  });
});
