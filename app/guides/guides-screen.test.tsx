import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/test/fake-server';
import { openGuidesTab, setOnline } from '@/test/guides';
import { pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

beforeEach(() => onlineManager.setOnline(true));

async function openUnlockSheet() {
  const app = await renderApp();
  await openGuidesTab();
  await pressButton('Plan for bogey, Scoring, Locked, 50 points');
  return app;
}

it('filters the posters by category', async () => {
  await renderApp();
  await openGuidesTab();

  await pressControl('radio', 'Putting');

  expect(await screen.findAllByLabelText(/, Putting, /)).toHaveLength(5);
  expect(screen.queryByText('Plan for bogey')).toBeNull();
});

it('loads the posters when the connection returns', async () => {
  const { server } = await renderApp();
  await setOnline(server, false);
  await navigateTo('Tabs', { screen: 'Guides' });
  await screen.findByRole('heading', { name: "You're offline" });

  await setOnline(server, true);

  expect(await screen.findByText('8 of 25 open')).toBeOnTheScreen();
});

describe('unlock sheet', () => {
  it('shows the balance before and after', async () => {
    await openUnlockSheet();

    expect(screen.getByLabelText('You have: 250')).toBeOnTheScreen();
    expect(screen.getByLabelText('After: 200')).toBeOnTheScreen();
  });

  it('opens the guide after the unlock', async () => {
    await openUnlockSheet();

    await pressButton('Unlock for 50 points');

    expect(await screen.findByText('The written guide to Plan for bogey.')).toBeOnTheScreen();
  });

  it('says how to earn more when another device has spent the points', async () => {
    const { server, credentials } = await openUnlockSheet();
    server.api.setPoints(credentials.profile.id, 30);

    await pressButton('Unlock for 50 points');

    expect(await screen.findByText(/Review 2 more rounds/)).toBeOnTheScreen();
    expect(screen.getByText('Not enough points')).toBeOnTheScreen();
  });

  it('shows a failed unlock', async () => {
    const { server } = await openUnlockSheet();
    server.setRoute('POST /videos/plan-for-bogey/unlock', () =>
      buildErrorResponse(500, 'internal_error'),
    );

    await pressButton('Unlock for 50 points');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });

  it('disables the unlock offline', async () => {
    const { server } = await openUnlockSheet();

    await setOnline(server, false);

    expect(screen.getByRole('button', { name: 'Unlock for 50 points' })).toBeDisabled();
  });
});
