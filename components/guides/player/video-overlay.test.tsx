import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { RING_EVENT } from '@/test/calls';
import { buildErrorResponse } from '@/test/fake-server';
import { FakeVideoPlayer, FakeVideoView } from '@/test/fake-video';
import { renderGuide } from '@/test/guides';
import { pressButton } from '@/test/interactions';
import { navigateTo } from '@/test/render-app';
import { emitServerEvent } from '@/test/social';

it('exits full screen when a call rings', async () => {
  await renderGuide();
  await pressButton('Full screen');
  const [view] = FakeVideoView.mountedViews;
  expect(view.presentation).toBe('fullscreen');

  await emitServerEvent(RING_EVENT);

  expect(view.presentation).toBe('inline');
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

describe('in the background', () => {
  async function renderGuideInBackground() {
    const { player } = await renderGuide();
    jest.useFakeTimers();
    await act(async () => focusManager.setFocused(false));
    return { player, view: FakeVideoView.mountedViews[0] };
  }

  /** Runs no timer, as on Android in the background. Only the player reports its position. */
  async function advanceTime(durationMs: number) {
    const [player] = FakeVideoPlayer.instances;
    jest.setSystemTime(Date.now() + durationMs);
    await act(async () => player.emitTime(player.currentTime + durationMs / 1000));
  }

  afterEach(async () => {
    jest.useRealTimers();
    await act(async () => focusManager.setFocused(undefined));
  });

  it('pauses without Picture in Picture', async () => {
    const { player } = await renderGuideInBackground();

    await advanceTime(2000);

    expect(player.playing).toBe(false);
  });

  it('keeps playing when Picture in Picture starts late', async () => {
    const { player, view } = await renderGuideInBackground();
    await advanceTime(1900);

    await act(() => view.startPictureInPicture());
    await advanceTime(2000);

    expect(player.playing).toBe(true);
  });

  it('pauses after Picture in Picture closes', async () => {
    const { player, view } = await renderGuideInBackground();
    await act(() => view.startPictureInPicture());
    await advanceTime(2000);

    await act(() => view.stopPictureInPicture());
    await advanceTime(2000);

    expect(player.playing).toBe(false);
  });

  it('keeps playing in full screen on Android, where that is another activity', async () => {
    const { player, view } = await renderGuideInBackground();

    await act(() => view.enterFullscreen());
    await advanceTime(2000);

    expect(player.playing).toBe(Platform.select({ ios: false, android: true }));
  });

  it('keeps playing when the app returns at once', async () => {
    const { player } = await renderGuideInBackground();

    await act(async () => focusManager.setFocused(true));
    await advanceTime(2000);

    expect(player.playing).toBe(true);
  });
});

describe('a forced sign-out during Picture in Picture', () => {
  async function forceSignOut() {
    const { server } = await renderGuide();
    await pressButton('Picture in Picture');
    const [view] = FakeVideoView.mountedViews;
    server.setRoute('GET /blocks', () => buildErrorResponse(401, 'unauthorized'));
    server.setRoute('POST /auth/refresh', () => buildErrorResponse(401, 'invalid_refresh_token'));
    await navigateTo('BlockedProfiles');
    await screen.findByRole('button', { name: 'Sign in' });
    return view;
  }

  it('keeps the view mounted on Android, and closes its window on iOS', async () => {
    const view = await forceSignOut();

    const isMounted = FakeVideoView.mountedViews.includes(view);
    expect({ isMounted, presentation: view.presentation }).toEqual(
      Platform.select({
        android: { isMounted: true, presentation: 'picture_in_picture' },
        ios: { isMounted: false, presentation: 'inline' },
      }),
    );
  });

  it('unmounts the view once the window has closed', async () => {
    const view = await forceSignOut();

    await act(() => view.stopPictureInPicture());

    expect(FakeVideoView.mountedViews).toHaveLength(0);
  });
});
