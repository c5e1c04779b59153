import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { RING_EVENT } from '@/test/calls';
import { FakeVideoPlayer, FakeVideoView } from '@/test/fake-video';
import { loadVideo, playFreeGuide, setOnline } from '@/test/guides';
import { pressButton } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';
import { emitServerEvent } from '@/test/social';

beforeEach(() => onlineManager.setOnline(true));

async function renderGuide() {
  const { server } = await renderApp();
  return { server, player: await playFreeGuide() };
}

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

  it('releases the player when a call rings', async () => {
    const { player } = await renderGuide();

    await emitServerEvent(RING_EVENT);

    expect(player.isReleased).toBe(true);
  });

  it('exits full screen when a call rings', async () => {
    await renderGuide();
    await pressButton('Full screen');
    const [view] = FakeVideoView.mountedViews;
    expect(view.presentation).toBe('fullscreen');

    await emitServerEvent(RING_EVENT);

    expect(view.presentation).toBe('inline');
  });
});

describe('Picture in Picture', () => {
  function isAutomaticStartEnabled() {
    return FakeVideoView.mountedViews[0].props.startsPictureInPictureAutomatically;
  }

  it('starts on leaving the app while the video plays', async () => {
    await renderGuide();

    expect(isAutomaticStartEnabled()).toBe(true);
  });

  it('does not start on leaving the app while the video is paused', async () => {
    await renderGuide();

    await pressButton('Pause');

    expect(isAutomaticStartEnabled()).toBe(false);
  });

  it('stays enabled when the video is paused in the system window', async () => {
    const { player } = await renderGuide();
    await pressButton('Picture in Picture');

    act(() => player.pause());

    expect(isAutomaticStartEnabled()).toBe(true);
  });

  it('tells the user when the device does not support it', async () => {
    await renderGuide();
    const [view] = FakeVideoView.mountedViews;
    jest.spyOn(view, 'startPictureInPicture').mockRejectedValue(new Error('Unsupported'));

    await pressButton('Picture in Picture');

    expect(screen.getByText('Picture in Picture isn’t available on this phone.')).toBeOnTheScreen();
  });
});
