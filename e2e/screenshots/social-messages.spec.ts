import {
  API_URL,
  callApi,
  captureScreen,
  captureState,
  createMutualFollowers,
  expect,
  getVisibleText,
  openSocialTab,
  openThread,
  pressButton,
  sendMessage,
  setOffline,
  signInSeededUser,
  submitMessage,
  test,
} from '../support';
import { applyFontScale } from './font-scale';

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
  await openSocialTab(page);
  await captureState(page, 'Pick a friend', 'social-threads-first');
  await pressButton(page, 'Message Robin Shaw');
  await captureState(page, 'Say hello', 'social-thread-empty');

  await sendMessage(robin, alex, 'How did the new putter go?');
  await expect(page.getByRole('button', { name: 'Robin Shaw: How did' })).toBeVisible();
  await setOffline(page, true);
  await submitMessage(page, 'Thirty-one putts. It can stay.');
  await captureState(page, 'Sends when you have a signal', 'social-thread-offline');

  await callApi(alex, 'DELETE', `/follows/${robin.profile.id}`);
  await setOffline(page, false);
  await captureState(page, 'You can write again', 'social-thread-read-only');
  await expect(getVisibleText(page, 'Message not sent')).toBeHidden();
  await callApi(robin, 'PUT', `/blocks/${alex.profile.id}`);
  await captureState(page, 'no longer available', 'social-thread-unavailable');
});

test('thread loading', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(robin, alex, 'Friday?');
  const page = await openApp(alex);
  await page.route(`${API_URL}/threads/*/messages`, (route) => route.fulfill({ status: 429 }));
  await openThread(page, robin);
  await captureState(page, 'That didn’t load', 'social-thread-error');
  await page.route(`${API_URL}/threads/*/messages`, () => undefined);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'social-thread-loading');
});

test('composing', async ({ openApp }) => {
  const { alex, robin } = await createMutualFollowers();
  await sendMessage(robin, alex, 'Are you free on Saturday morning?');
  const page = await openApp(alex);
  const input = page.getByRole('textbox', { name: 'Write a message' });
  await openThread(page, robin);
  await input.fill('It was a long round. '.repeat(100));
  await captureState(page, 'characters or fewer', 'social-thread-too-long');

  await page.route(`${API_URL}/threads/*/messages`, (route) =>
    route.request().method() === 'POST' ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await submitMessage(page, 'Yes, 8:40 at Heron Marsh?');
  await captureState(page, 'Not sent. Try again', 'social-thread-failed');
  await expect(getVisibleText(page, 'Message not sent')).toBeHidden();
  await pressButton(page, /^You: Yes/);
  await captureState(page, 'Delete message', 'social-message-menu-failed');
  await pressButton(page, 'Dismiss');

  await page.route(`${API_URL}/threads/*/messages`, () => undefined);
  await pressButton(page, 'Not sent. Try again');
  await captureState(page, 'Sending…', 'social-thread-sending');
  await applyFontScale(page, 2);
  await captureScreen(page, 'large-text-thread');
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
  await pressButton(page, 'Send report');
  await captureState(page, 'Choose a reason', 'social-report-invalid');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await captureState(page, 'Send report', 'social-report');
  await page.route(`${API_URL}/reports`, (route) => route.fulfill({ status: 500 }));
  await pressButton(page, 'Send report');
  await captureState(page, 'Something went wrong', 'social-report-failed');
  await page.route(`${API_URL}/reports`, () => undefined);
  await pressButton(page, 'Send report');
  await expect(page.getByRole('button', { name: 'Send report' })).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await captureScreen(page, 'social-report-sending');
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'More options');
  await pressButton(page, 'Block Robin Shaw');
  await captureState(page, 'Block Robin Shaw?', 'social-block-confirm');
  await pressButton(page, 'Block');
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Blocked golfers' }).click();
  await expect(getVisibleText(page, 'Robin Shaw is blocked')).toBeHidden();
  await captureState(page, 'Unblock', 'social-blocked');
  await pressButton(page, 'Unblock Robin Shaw');
  await captureState(page, 'Unblock Robin Shaw?', 'social-unblock-confirm');
  await pressButton(page, 'Unblock');
  await captureState(page, 'You haven’t blocked anyone', 'social-blocked-empty');
});
