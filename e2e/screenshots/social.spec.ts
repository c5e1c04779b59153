import {
  API_URL,
  callApi,
  captureScreen,
  captureState,
  createMutualFollowers,
  createTestUser,
  getVisibleText,
  openProfile,
  openSocialTab,
  pressButton,
  searchFriendId,
  setOffline,
  signInSeededUser,
  test,
} from '../support';
import { applyFontScale } from './font-scale';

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

test('loading lists', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await page.route(/\/(threads|records)\?/, () => undefined);
  await openSocialTab(page);
  await captureState(page, 'Awaiting reply', 'social-threads-loading');
  await page.getByRole('tab', { name: 'Shared' }).click();
  await captureState(page, 'Everyone', 'social-feed-loading');
});

test('feed states', async ({ openApp }) => {
  const page = await openApp(await createTestUser());
  await openSocialTab(page);
  await page.route(`${API_URL}/records?scope=following`, (route) => route.fulfill({ status: 500 }));
  await page.getByRole('tab', { name: 'Shared' }).click();
  await page.getByRole('radio', { name: 'Following' }).click();
  await captureState(page, 'That didn’t load', 'social-feed-error');
  await page.unroute(`${API_URL}/records?scope=following`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureState(page, 'No cards in yet', 'social-feed-empty');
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
  await pressButton(page, `Follow ${LONG_NAME}`);
  await captureState(page, 'once they follow you back', 'social-profile-following');
  await applyFontScale(page, 2);
  await captureScreen(page, 'large-text-profile');
});

test('profile loading', async ({ openApp }) => {
  const stranger = await createTestUser();
  const page = await openApp(await createTestUser());
  await page.route(`${API_URL}/profiles/${stranger.profile.id}`, () => undefined);
  await openProfile(page, stranger);
  await captureState(page, /^Profile$/, 'social-profile-loading');
});

test('profile unavailable', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  const page = await openApp(alex);
  await openProfile(page, robin);
  await callApi(robin, 'PUT', `/blocks/${alex.profile.id}`);
  await captureState(page, 'no longer available', 'social-profile-unavailable');
});
