import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeServer } from '@/test/fake-server';
import { FakeVideoPlayer } from '@/test/fake-video';
import { pressButton } from '@/test/interactions';
import { navigateTo, renderApp } from '@/test/render-app';

export async function openGuidesTab() {
  await navigateTo('Tabs', { screen: 'Guides' });
  await screen.findByText(/of 25 open/);
}

/** Waits for a player that has not been released, and reports that its video is ready. */
export async function loadVideo(): Promise<FakeVideoPlayer> {
  const player = await waitFor(() => {
    const activePlayer = FakeVideoPlayer.instances.find(({ isReleased }) => !isReleased);
    if (!activePlayer) throw new Error('FakeVideoPlayer.instances has no active player');
    return activePlayer;
  });
  await act(async () => player.emitStatus('readyToPlay'));
  return player;
}

/** Renders the app and plays a free guide. */
export async function renderGuide() {
  const { server } = await renderApp();
  await openGuidesTab();
  await pressButton('The ladder drill, Putting, Free');
  await screen.findByText('The written guide to The ladder drill.');
  return { server, player: await loadVideo() };
}

/** Cuts or restores the network. A test file that cuts it must reset `onlineManager`. */
export async function setOnline(server: FakeServer, isOnline: boolean) {
  server.isReachable = isOnline;
  await act(async () => onlineManager.setOnline(isOnline));
}
