import {
  buildClub,
  buildIssue,
  buildPlayedRound,
  buildPracticeSession,
  buildRound,
} from '@niblick/domain/test/builders';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pickAvatarPhoto } from '@/lib/avatar-photo';
import { buildErrorResponse } from '@/test/fake-server';
import { enterText, pressButton, pressControl } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('@/lib/avatar-photo');

const UPCOMING_ROUND = buildRound({ teeTime: '2099-06-13T08:40:00.000Z' });

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await navigateTo('Settings');
  return app;
}

async function submitName(name: string) {
  await pressButton('Change name');
  await enterText('Name', name);
  await pressButton('Save');
}

describe('profile', () => {
  it('shows the new name after saving it', async () => {
    const { server, credentials } = await renderSettings();
    server.setRoute('PATCH /me', ({ body }) => ({
      status: 200,
      body: Object.assign({}, credentials.profile, body),
    }));

    await submitName('Sam Reed');

    expect(await screen.findByText('Sam Reed')).toBeOnTheScreen();
  });

  it('keeps the typed name when the server is unreachable', async () => {
    const { server } = await renderSettings();
    server.isReachable = false;

    await submitName('Sam Reed');

    await screen.findByText("You're offline. Check your connection and try again.");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam Reed');
  });

  it('copies the friend ID', async () => {
    await renderSettings();

    await pressButton('Copy friend ID');

    expect(setStringAsync).toHaveBeenCalledWith('K7RM4XQ2');
  });

  it('shares the friend ID', async () => {
    const { services } = await renderSettings();

    await pressButton('Share friend ID');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      'Follow me on Niblick. My friend ID is K7RM 4XQ2.',
    );
  });

  it('uploads nothing when the photo picker is cancelled', async () => {
    jest.mocked(pickAvatarPhoto).mockResolvedValue(null);
    const { server } = await renderSettings();

    await pressButton('Change photo');

    expect(server.getRequests('POST /media')).toEqual([]);
  });

  it('shows why the server refused a photo', async () => {
    jest.mocked(pickAvatarPhoto).mockResolvedValue('file:///cache/photo.jpg');
    const { server } = await renderSettings();
    server.setRoute('POST /media', () =>
      buildErrorResponse(413, 'payload_too_large', 'That photo is too large.'),
    );

    await pressButton('Change photo');

    expect(await screen.findByText('That photo is too large.')).toBeOnTheScreen();
  });
});

describe('a rejected change', () => {
  async function renderWithRejection() {
    const { server } = await renderApp({ rounds: [UPCOMING_ROUND] });
    const rejected = [
      { type: 'round', id: UPCOMING_ROUND.id, path: '', message: 'Enter a course' },
    ];
    server.setRoute('POST /sync', () => ({
      status: 200,
      body: { cursor: 1, accountVersion: 1, hasMore: false, changes: [], rejected, points: 250 },
    }));
    await pressControl('checkbox', 'Glove');
    await navigateTo('Settings');
    await pressButton('Sync now');
    await screen.findByText('Partly synced');
    return server;
  }

  it('is listed with its reason', async () => {
    await renderWithRejection();

    expect(await screen.findByRole('button', { name: /Round at Heron Marsh/ })).toHaveTextContent(
      /Enter a course/,
    );
  });

  it('syncs on Try again once the server accepts it', async () => {
    const server = await renderWithRejection();
    server.resetRoute('POST /sync');

    await pressButton('Try again');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it.each([
    ['Rounds', { rounds: [buildPlayedRound()] }, 'Heron Marsh'],
    ['Practice', { practiceSessions: [buildPracticeSession()] }, '8.50'],
    ['Clubs', { clubs: [buildClub()] }, 'Driver'],
    ['Issues', { issues: [buildIssue()] }, 'Cut out three-putts'],
  ])('shares %s as a CSV file', async (label, records, expectedText) => {
    const { services } = await renderSettings(records);

    await pressButton(/^Export/);
    await pressButton(label);

    await waitFor(() =>
      expect(services.sharing.shareCsvFile.mock.lastCall[0].content).toContain(expectedText),
    );
  });

  it('says when there is nothing to export', async () => {
    await renderSettings();

    await pressButton(/^Export/);
    await pressButton('Clubs');

    expect(await screen.findByText('No clubs to export yet')).toBeOnTheScreen();
  });

  it('says when the file cannot be shared', async () => {
    const { services } = await renderSettings({ clubs: [buildClub()] });
    services.sharing.shareCsvFile.mockRejectedValue(new Error('disk full'));

    await pressButton(/^Export/);
    await pressButton('Clubs');

    expect(
      await screen.findByText('We couldn’t export your clubs. Please try again.'),
    ).toBeOnTheScreen();
  });
});

it('says in the sign-out dialog that unsynced changes are kept', async () => {
  const { server, services } = await renderApp({ rounds: [UPCOMING_ROUND] });
  server.isReachable = false;
  services.dialogs.confirm.mockResolvedValue(false);
  await pressControl('checkbox', 'Glove');
  await navigateTo('Settings');

  await pressButton('Sign out');

  expect(services.dialogs.confirm.mock.lastCall[0].message).toContain(
    'We’ll keep 1 unsynced change on this phone',
  );
});

it('erases the database file when the account is deleted', async () => {
  const { server, services } = await renderSettings({ rounds: [UPCOMING_ROUND] });
  server.setRoute('DELETE /me', () => ({ status: 204, body: null }));
  await pressButton('Delete account');
  await enterText('Password', 'test-password');

  await pressButton('Delete my account');

  await screen.findByText('The account alex@example.com has been deleted.');
  expect(services.databaseFiles.databasesByFileName.size).toBe(0);
});
