import type { GuideVideo } from '@niblick/domain';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

import { getPlaybackStatus } from '@/lib/guides/playback';
import { createPlayerController, type PlayerController } from '@/lib/guides/player-controller';
import { FakeVideoPlayer } from '@/test/fake-video';

function buildGuide(id: string): GuideVideo {
  return {
    id,
    title: 'The ladder drill',
    summary: 'Learn pace.',
    category: 'putting',
    free: true,
    cost: 0,
    isUnlocked: true,
    durationSeconds: 48,
    posterUrl: '/poster.webp',
    posterTone: 'dark',
    posterColor: '#0B4F38',
    issueCategories: ['putting'],
    practice: { minutes: 10, balls: 30 },
  };
}

function createController() {
  return createPlayerController(async (guideId) => `/${guideId}.mp4`);
}

async function startPlayback() {
  const controller = createController();
  controller.openGuide(buildGuide('first'), undefined);
  await setImmediate();
  const [player] = FakeVideoPlayer.instances;
  player.emitStatus('readyToPlay');
  return { controller, player };
}

function getStatus(controller: PlayerController, { isOffline = false } = {}) {
  return getPlaybackStatus(controller.state.getState().playback, isOffline);
}

it('releases the previous player when another guide opens', async () => {
  const { controller } = await startPlayback();

  controller.openGuide(buildGuide('second'), undefined);
  await setImmediate();

  expect(FakeVideoPlayer.instances).toMatchObject([
    { url: '/first.mp4', isReleased: true },
    { url: '/second.mp4', isReleased: false },
  ]);
});

it('creates no player when it is closed before the URL arrives', async () => {
  const controller = createController();

  controller.openGuide(buildGuide('first'), undefined);
  controller.closePlayer();
  await setImmediate();

  expect(FakeVideoPlayer.instances).toEqual([]);
});

it('does not interrupt the audio of other apps', async () => {
  const { player } = await startPlayback();

  expect(player).toMatchObject({ audioMixingMode: 'mixWithOthers' });
});

it.each([
  ['ios', true],
  ['android', false],
] as const)('on %s sets staysActiveInBackground to %s', async (platform, expected) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  const { player } = await startPlayback().finally(() => replacedPlatform.restore());

  expect(player).toMatchObject({ staysActiveInBackground: expected });
});

it('stays paused after buffering', async () => {
  const { controller, player } = await startPlayback();
  controller.togglePlayback();

  player.emitStatus('loading');
  player.emitStatus('readyToPlay');

  expect(getStatus(controller)).toBe('paused');
});

it('replays an ended video from the start', async () => {
  const { controller, player } = await startPlayback();
  player.emitTime(48);
  player.emitEnd();

  controller.togglePlayback();

  expect(player).toMatchObject({ currentTime: 0, playing: true });
});

it('resumes at the same position after a failure', async () => {
  const { controller, player } = await startPlayback();
  player.emitTime(24);
  player.emitStatus('error');

  controller.retryPlayback();
  await setImmediate();
  const secondPlayer = FakeVideoPlayer.instances[1];
  secondPlayer.emitTime(0);
  secondPlayer.emitStatus('readyToPlay');

  expect(secondPlayer).toMatchObject({ currentTime: 24, playing: true });
});

it('keeps playing buffered video offline', async () => {
  const { controller } = await startPlayback();

  expect(getStatus(controller, { isOffline: true })).toBe('playing');
});

it('reports offline when the buffer runs out without a connection', async () => {
  const { controller, player } = await startPlayback();

  player.emitStatus('loading');

  expect(getStatus(controller, { isOffline: true })).toBe('offline');
});
