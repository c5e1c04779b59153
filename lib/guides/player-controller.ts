import type { GuideVideo } from '@niblick/domain';
import { createVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playback } from '@/lib/guides/playback';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/** `player` is null until the video's URL is known, and after a failure. */
type PlayerState = { playback: Playback | null; player: VideoPlayer | null };

export type PlayerController = {
  state: StoreApi<PlayerState>;
  /** Plays `guide` from the start, unless it is the current one. */
  openGuide: (guide: GuideVideo, issueId: string | undefined) => void;
  /** Pauses, resumes or replays the video. */
  togglePlayback: () => void;
  seekTo: (positionSeconds: number) => void;
  /** Loads a failed video again, at the position where it stopped. */
  retryPlayback: () => void;
  closePlayer: () => void;
};

/** Owns the native player. At most one exists at a time. */
export function createPlayerController(
  fetchVideoUrl: (guideId: string) => Promise<string>,
): PlayerController {
  const state = createStore<PlayerState>(() => ({ playback: null, player: null }));
  let subscriptions: { remove: () => void }[] = [];
  /** Incremented by each release, which cancels a load that still waits for its URL. */
  let loadVersion = 0;

  function updatePlayback(changes: Partial<Playback>): void {
    state.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
  }

  function releasePlayer(): void {
    loadVersion += 1;
    const { player } = state.getState();
    if (player === null) return;

    for (const subscription of subscriptions) {
      subscription.remove();
    }
    state.setState({ player: null });
    player.timeUpdateEventInterval = 0;
    player.release();
  }

  function handleStatusChange(status: VideoPlayerStatus): void {
    const { playback, player } = state.getState();
    if (playback === null || player === null) return;
    const isFirstLoad = playback.loadStatus === 'loading';

    if (status === 'error') {
      releasePlayer();
      updatePlayback({ loadStatus: 'failed', isPlaying: false, hasEnded: false });
    } else if (status === 'readyToPlay') {
      updatePlayback({ loadStatus: 'ready' });
      if (isFirstLoad) {
        player.currentTime = playback.positionSeconds;
        player.play();
      }
    } else if (status === 'loading' && !isFirstLoad) {
      updatePlayback({ loadStatus: 'buffering' });
    }
  }

  function handleTimeUpdate(currentTime: number): void {
    // A player that is loading reports 0, which would erase the position that a retry resumes at.
    if (state.getState().playback?.loadStatus === 'ready') {
      updatePlayback({ positionSeconds: currentTime });
    }
  }

  async function loadVideo(guideId: string): Promise<void> {
    releasePlayer();
    const version = loadVersion;
    const url = await fetchVideoUrl(guideId).catch(() => null);
    if (version !== loadVersion) return;
    if (url === null) {
      updatePlayback({ loadStatus: 'failed' });
      return;
    }

    const player = createVideoPlayer(url);
    // The videos are silent, and the default mode would stop the user's music.
    player.audioMixingMode = 'mixWithOthers';
    // On iOS the app can enter the background before Picture in Picture has started, and expo-video
    // would then pause the player, so usePauseInBackground decides instead. On Android the setting
    // would need a foreground service.
    player.staysActiveInBackground = Platform.OS === 'ios';
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    subscriptions = [
      player.addListener('statusChange', ({ status }) => handleStatusChange(status)),
      player.addListener('timeUpdate', ({ currentTime }) => handleTimeUpdate(currentTime)),
      player.addListener('playToEnd', () => updatePlayback({ hasEnded: true })),
      player.addListener('playingChange', ({ isPlaying }) =>
        updatePlayback(isPlaying ? { isPlaying, hasEnded: false } : { isPlaying }),
      ),
    ];
    state.setState({ player });
  }

  function openGuide(guide: GuideVideo, issueId: string | undefined): void {
    if (state.getState().playback?.guide.id === guide.id) {
      updatePlayback({ issueId });
      return;
    }
    state.setState({
      playback: {
        guide,
        issueId,
        loadStatus: 'loading',
        isPlaying: false,
        hasEnded: false,
        positionSeconds: 0,
      },
    });
    void loadVideo(guide.id);
  }

  function togglePlayback(): void {
    const { playback, player } = state.getState();
    if (playback?.hasEnded) {
      player?.replay();
    } else if (playback?.isPlaying) {
      player?.pause();
    } else {
      player?.play();
    }
  }

  function seekTo(positionSeconds: number): void {
    const { player } = state.getState();
    if (player === null) return;
    player.currentTime = positionSeconds;
    updatePlayback({ positionSeconds, hasEnded: false });
  }

  function retryPlayback(): void {
    const { playback } = state.getState();
    if (playback?.loadStatus !== 'failed') return;
    updatePlayback({ loadStatus: 'loading' });
    void loadVideo(playback.guide.id);
  }

  function closePlayer(): void {
    releasePlayer();
    state.setState({ playback: null });
  }

  return { state, openGuide, togglePlayback, seekTo, retryPlayback, closePlayer };
}
