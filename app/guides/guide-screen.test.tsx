import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { HANG_UP_EVENT, RING_EVENT } from '@/test/calls';
import { FakeVideoPlayer } from '@/test/fake-video';
import { loadVideo, renderGuide, setOnline } from '@/test/guides';
import { pressButton } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';
import { emitServerEvent } from '@/test/social';

beforeEach(() => onlineManager.setOnline(true));

it('plays again after an error and Try again', async () => {
  const { player } = await renderGuide();
  act(() => player.emitStatus('error'));

  await pressButton('Try again');

  expect(await loadVideo()).toMatchObject({
    url: 'http://api.test/videos/the-ladder-drill/video.mp4',
    playing: true,
  });
});

it('seeks by five seconds with a screen reader', async () => {
  const { player } = await renderGuide();

  fireEvent(screen.getByLabelText('Video position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(player.currentTime).toBe(5);
});

it('says that a guide missing from the catalogue is no longer available', async () => {
  await renderApp();

  await navigateTo('Guide', { guideId: 'removed-guide' });

  expect(await screen.findByText('This guide is no longer available')).toBeOnTheScreen();
});

describe('locked guide', () => {
  async function renderLockedGuide() {
    await renderApp();
    await navigateTo('Guide', { guideId: 'plan-for-bogey' });
  }

  it('offers the unlock in place of the video', async () => {
    await renderLockedGuide();

    expect(await screen.findByRole('button', { name: 'Unlock for 50 points' })).toBeOnTheScreen();
    expect(FakeVideoPlayer.instances).toEqual([]);
  });

  it('plays after the unlock', async () => {
    await renderLockedGuide();

    await pressButton('Unlock for 50 points');

    expect(await loadVideo()).toMatchObject({ playing: true });
  });
});

describe('during a call', () => {
  async function renderGuideDuringCall() {
    await renderApp();
    await emitServerEvent(RING_EVENT);
    await navigateTo('Guide', { guideId: 'the-ladder-drill' });
    await screen.findByText('The written guide to The ladder drill.');
  }

  it('shows a message in place of the video', async () => {
    await renderGuideDuringCall();

    expect(screen.getByText('Watch this after your call')).toBeOnTheScreen();
    expect(FakeVideoPlayer.instances).toEqual([]);
  });

  it('returns to the call', async () => {
    await renderGuideDuringCall();

    await pressButton('Return to call');

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  it('can play once the call has ended', async () => {
    await renderGuideDuringCall();
    await emitServerEvent(HANG_UP_EVENT);

    await pressButton('Play video');

    expect(await loadVideo()).toMatchObject({ playing: true });
  });
});

describe('offline', () => {
  async function reopenGuideOffline() {
    const { server } = await renderGuide();
    await pressButton('Back');
    await pressButton('Close player');
    await setOnline(server, false);
    await navigateTo('Guide', { guideId: 'the-ladder-drill' });
    await screen.findByText("You're offline");
    return server;
  }

  it('keeps a guide that was opened before readable', async () => {
    await reopenGuideOffline();

    expect(screen.getByText('The written guide to The ladder drill.')).toBeOnTheScreen();
  });

  it('plays when the connection returns', async () => {
    const server = await reopenGuideOffline();

    await setOnline(server, true);

    expect(await loadVideo()).toMatchObject({ playing: true });
  });
});

describe('mini player', () => {
  it('shows the playback time', async () => {
    const { player } = await renderGuide();
    await pressButton('Back');

    act(() => player.emitTime(24));

    expect(screen.getByText('0:24 of 0:48')).toBeOnTheScreen();
  });

  it('does not render again within the same second', async () => {
    const { player } = await renderGuide();
    await pressButton('Back');
    act(() => player.emitTime(24));
    const previousProps = screen.getByLabelText('Mini player').props;

    act(() => player.emitTime(24.75));

    // A render gives the element a new props object.
    expect(screen.getByLabelText('Mini player').props).toBe(previousProps);
  });

  it('pauses the video', async () => {
    const { player } = await renderGuide();
    await pressButton('Back');

    await pressButton('Pause');

    expect(player.playing).toBe(false);
  });

  it('returns to the guide without restarting the video', async () => {
    const { player } = await renderGuide();
    act(() => player.emitTime(24));
    await pressButton('Back');

    await pressButton('Return to The ladder drill');

    await screen.findByText('The written guide to The ladder drill.');
    expect(FakeVideoPlayer.instances).toMatchObject([{ currentTime: 24, playing: true }]);
  });

  it('does not appear for a video that has ended', async () => {
    const { player } = await renderGuide();
    act(() => player.emitEnd());

    await pressButton('Back');

    expect(screen.queryByLabelText('Mini player')).toBeNull();
  });
});

describe('release', () => {
  it('releases the player when it is closed', async () => {
    const { player } = await renderGuide();
    await pressButton('Back');

    await pressButton('Close player');

    expect(player.isReleased).toBe(true);
  });

  it('releases the player when the video is hidden for reading', async () => {
    const { player } = await renderGuide();

    await pressButton('Read without the video');

    expect(player.isReleased).toBe(true);
  });

  it('releases the player at sign-out', async () => {
    const { player } = await renderGuide();
    await navigateTo('Settings');

    await pressButton('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(player.isReleased).toBe(true);
  });

  it('releases the player when its guide has left the catalogue', async () => {
    const { server, player } = await renderGuide();
    await pressButton('Back');
    server.setRoute('GET /videos', () => ({ status: 200, body: { items: [], nextCursor: null } }));
    fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');
    await screen.findByText('0 of 0 open');

    await pressButton('Return to The ladder drill');

    expect(player.isReleased).toBe(true);
  });

  it('releases the player when a call rings', async () => {
    const { player } = await renderGuide();

    await emitServerEvent(RING_EVENT);

    expect(player.isReleased).toBe(true);
  });
});
