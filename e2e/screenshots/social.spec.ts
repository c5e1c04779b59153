import { buildPlayedRound, buildPracticeSession } from '@niblick/domain/test/builders';

import { buildReviewedRound } from '../../dev/seed/rounds';
import { HERON_MARSH } from '../../dev/seed/scorecards';
import {
  API_URL,
  approveRecord,
  callApi,
  captureState,
  createMutualFollowers,
  createSharedRound,
  createTestUser,
  expect,
  getVisibleText,
  openOwnRound,
  openProfile,
  openSharedRecord,
  openSocialTab,
  openThread,
  pushRecords,
  rejectRecord,
  searchFriendId,
  sendMessage,
  setOffline,
  signInSeededUser,
  submitMessage,
  submitPost,
  test,
} from '../support';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cole';

test('lists', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  await openSocialTab(page);
  await captureState(page, 'You: ', 'social-threads');
  await page.getByRole('tab', { name: 'Shared' }).click();
  await captureState(page, /holes · \d+ putts/, 'social-feed');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('radio', { name: 'Followers' }).click();
  await captureState(page, 'You follow each other', 'social-followers');

  await setOffline(page, true);
  await page.getByRole('tab', { name: 'Conversations' }).click();
  await captureState(page, 'may be out of date', 'social-threads-offline');
  await page.getByRole('checkbox', { name: 'This week' }).click();
  await captureState(page, 'as soon as you have a signal', 'social-threads-offline-uncached');
});

test('empty lists', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openSocialTab(page);
  await captureState(page, 'No conversations yet', 'social-threads-empty');
  await page.getByRole('checkbox', { name: 'Unread' }).click();
  await captureState(page, 'All caught up', 'social-threads-empty-filter');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await captureState(page, 'Find your fourball', 'social-following-empty');
  await page.getByRole('radio', { name: 'Followers' }).click();
  await captureState(page, 'No followers yet', 'social-followers-empty');
});

test('feed states', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openSocialTab(page);
  await page.route(`${API_URL}/records?scope=everyone`, () => undefined);
  await page.route(`${API_URL}/records?scope=following`, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('tab', { name: 'Shared' }).click();
  await captureState(page, 'Everyone', 'social-feed-loading');
  await page.getByRole('radio', { name: 'Following' }).click();
  await captureState(page, 'That didn’t load', 'social-feed-error');
  await page.unroute(`${API_URL}/records?scope=following`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureState(page, 'Nothing from friends yet', 'social-feed-empty');
});

test('search and follow', async ({ openApp }) => {
  const stranger = await createTestUser({ displayName: LONG_NAME });
  const page = await openApp(await createTestUser());
  const input = page.getByRole('textbox', { name: 'Friend ID' });
  await searchFriendId(page, '');
  await captureState(page, 'Your friend ID', 'social-search');
  await input.fill('k7rm-4xq0');
  await captureState(page, 'only letters and digits', 'social-search-invalid');
  await input.fill('zzzz 2222');
  await captureState(page, 'No golfer with that ID', 'social-search-no-match');
  await input.fill(stranger.profile.friendId);
  await captureState(page, LONG_NAME, 'social-search-match');
  await getVisibleText(page, LONG_NAME).click();
  await captureState(page, 'Nothing shared yet', 'social-profile-stranger');
});

test('thread history', async ({ openApp }) => {
  const page = await openApp(await signInSeededUser());
  // The seeded messages stay unread for the other screenshots.
  await page.route(`${API_URL}/threads/*/read`, (route) => route.fulfill({ status: 204 }));
  await openSocialTab(page);
  await page.getByRole('button', { name: /^Robin/ }).click();
  await captureState(page, '· Read', 'social-thread');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Missed video call' }).click();
  await captureState(page, /^(Today|Yesterday)$/, 'social-thread-missed-call');
});

test('thread states', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  const page = await openApp(alex);
  await openProfile(page, robin);
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await captureState(page, 'Say hello', 'social-thread-empty');

  await sendMessage(robin, alex, 'How did the new putter go?');
  await expect(page.getByRole('button', { name: 'Robin Shaw: How did' })).toBeVisible();
  await setOffline(page, true);
  await submitMessage(page, 'Thirty-one putts. It can stay.');
  await captureState(page, 'Not sent', 'social-thread-offline');

  await callApi(alex, 'DELETE', `/follows/${robin.profile.id}`);
  await setOffline(page, false);
  await captureState(page, 'read-only', 'social-thread-read-only');
  await callApi(robin, 'PUT', `/blocks/${alex.profile.id}`);
  await captureState(page, 'no longer available', 'social-thread-unavailable');
});

test('report and block', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(
    robin,
    alex,
    'Tour drivers at half price, today only. Send me your card number.',
  );
  const page = await openApp(alex);
  await openThread(page, robin);
  await page.getByRole('button', { name: 'Robin Shaw: Tour drivers' }).click();
  await captureState(page, 'Copy text', 'social-message-menu');
  await page.getByRole('button', { name: 'Report message' }).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await captureState(page, 'Send report', 'social-report');

  await callApi(alex, 'PUT', `/blocks/${robin.profile.id}`);
  await page.reload();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked golfers' }).click();
  await captureState(page, 'Unblock', 'social-blocked');
  await callApi(alex, 'DELETE', `/blocks/${robin.profile.id}`);
  await captureState(page, 'You haven’t blocked anyone', 'social-blocked-empty');
});

test('shared round', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  const round = buildReviewedRound({
    daysAgo: 8,
    course: HERON_MARSH,
    strokes: '563652655 447546465',
    putts: '232321232 232213232',
  });
  await createSharedRound(browser, robin, round);
  const postsPath = `/records/round/${round.id}/posts`;
  await callApi(alex, 'POST', postsPath, { text: 'Lovely back nine.' });
  await callApi(robin, 'POST', postsPath, {
    text: 'Nearly holed it on the 6th. Shame about the putter.',
  });
  const page = await openApp(alex);
  await openProfile(page, robin);
  await captureState(page, 'Heron Marsh', 'social-profile-mutual');
  await page.getByRole('button', { name: 'Heron Marsh' }).click();
  await captureState(page, 'Lovely back nine', 'social-round');
  await setOffline(page, true);
  await submitPost(page, 'Same time next week?');
  await captureState(page, 'Check your connection', 'social-round-offline');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureState(page, 'View profile', 'social-profile-menu');
});

test('shared practice', async ({ openApp, browser }) => {
  const owner = await createTestUser({ displayName: LONG_NAME });
  const session = buildPracticeSession({
    notes: 'Ladder drill from 10 to 40 feet. Pace is finally coming.',
    publish: true,
  });
  await pushRecords(owner, { practiceSessions: [session] });
  await approveRecord(browser, session.id);
  const page = await openApp(await createTestUser());
  await openSharedRecord(page, owner, 'Ladder drill');
  await captureState(page, 'No posts yet', 'social-practice');

  const ownerPage = await openApp(owner);
  await ownerPage.getByRole('tab', { name: 'Log' }).click();
  await ownerPage.getByRole('tab', { name: 'Practice' }).click();
  await ownerPage.getByRole('button', { name: '60 balls' }).click();
  await submitPost(page, 'That drill fixed my pace too.');
  await captureState(ownerPage, '1 post', 'social-own-practice');
});

test('publishing', async ({ openApp, browser }) => {
  const user = await createTestUser();
  const round = buildPlayedRound({ course: 'Heron Marsh' });
  await pushRecords(user, { rounds: [round] });
  const page = await openApp(user);
  const publishSwitch = page.getByRole('switch', { name: 'Publish this round' });
  await openOwnRound(page, 'Heron Marsh');
  await captureState(page, 'Only you can see it', 'social-publish-private');
  await publishSwitch.click();
  await captureState(page, 'Waiting for review', 'social-publish-pending');
  await rejectRecord(browser, round.id, 'The course name has a phone number in it.');
  await captureState(page, 'Not approved:', 'social-publish-rejected');

  await publishSwitch.click();
  await publishSwitch.click();
  await approveRecord(browser, round.id);
  await captureState(page, 'Published. If you', 'social-publish-approved');
  await setOffline(page, true);
  await publishSwitch.click();
  await captureState(page, 'It will be hidden', 'social-publish-offline');
  await page.getByRole('button', { name: 'What others see' }).click();
  await captureState(page, 'always stay private', 'social-publish-preview');
});
