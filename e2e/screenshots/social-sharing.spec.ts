import { buildPlayedRound, buildPracticeSession } from '@niblick/domain/test/builders';

import { buildReviewedRound } from '../../dev/seed/rounds';
import { HERON_MARSH } from '../../dev/seed/scorecards';
import {
  API_URL,
  approveRecord,
  callApi,
  captureScreen,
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
  pressButton,
  pushRecords,
  rejectRecord,
  scrollToTop,
  setOffline,
  submitPost,
  test,
} from '../support';
import { applyFontScale } from './font-scale';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cole';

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
  await captureState(page, 'Report profile', 'social-profile-menu');
  await pressButton(page, 'Dismiss');
  await applyFontScale(page, 2);
  await captureScreen(page, 'large-text-shared-round');
});

test('shared round loading', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  const round = await createSharedRound(browser, robin);
  const roundUrl = `${API_URL}/records/round/${round.id}`;
  const page = await openApp(alex);
  // A round opens from the feed's cache, unless it was unavailable on the previous visit.
  const error = { code: 'not_found', message: 'Not found' };
  await page.route(roundUrl, (route) => route.fulfill({ status: 404, json: { error } }));
  await openSocialTab(page);
  await page.getByRole('tab', { name: 'Shared' }).click();
  await page.getByRole('radio', { name: 'Following' }).click();
  await page.getByRole('button', { name: 'Heron Marsh' }).click();
  await pressButton(page, 'Go back');

  await page.route(roundUrl, () => undefined);
  await openSharedRecord(page, robin, 'Heron Marsh');
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureState(page, /^Shared round$/, 'social-round-loading');
});

test('board', async ({ openApp, browser }) => {
  const { alex, robin } = await createMutualFollowers();
  await createSharedRound(browser, robin);
  const page = await openApp(alex);
  await openSharedRecord(page, robin, 'Heron Marsh');
  await submitPost(page, 'Steady stuff.');
  await pressButton(page, 'Options for the post by Alex Morgan');
  await expect(getVisibleText(page, 'Posted to the board')).toBeHidden();
  await captureState(page, 'Remove post', 'social-post-menu');
  await pressButton(page, 'Remove post');
  await captureState(page, 'Remove this post?', 'social-post-remove-confirm');
  await pressButton(page, 'Cancel');

  await page.route(`${API_URL}/records/**/posts`, () => undefined);
  await submitPost(page, 'Same time next week?');
  await captureScreen(page, 'social-post-submitting');
  await callApi(robin, 'PUT', `/blocks/${alex.profile.id}`);
  await captureState(page, 'no longer available', 'social-round-unavailable');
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
  await scrollToTop(getVisibleText(ownerPage, '1 post'));
  await captureScreen(ownerPage, 'social-own-practice');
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
  await expect(getVisibleText(page, 'Waiting for review')).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'Sharing' }));
  await captureScreen(page, 'social-publish-pending');
  await rejectRecord(browser, round.id, 'The course name has a phone number in it.');
  await captureState(page, 'Not approved:', 'social-publish-rejected');

  await publishSwitch.click();
  await publishSwitch.click();
  await approveRecord(browser, round.id);
  await captureState(page, 'Published. If you', 'social-publish-approved');
  await expect(getVisibleText(page, 'Your round is published')).toBeHidden();
  await setOffline(page, true);
  await publishSwitch.click();
  await captureState(page, 'It will be hidden', 'social-publish-offline');
  await page.getByRole('button', { name: 'What others see' }).click();
  await captureState(page, 'always stay private', 'social-publish-preview');
});
