import type { VideoPlayer, VideoView } from 'expo-video';
import { createRef } from 'react';
import { create } from 'zustand';

import type { PlaybackStatus } from '@/lib/guides/playback';
import type { Frame } from '@/lib/guides/player-layout';

type VideoOverlayState = {
  player: VideoPlayer | null;
  status: PlaybackStatus;
  frame: Frame | null;
  isMinimized: boolean;
};

/** Carries the video from the signed-in screens to VideoOverlay, which outlives them. */
export const useVideoOverlayStore = create<VideoOverlayState>(() => ({
  player: null,
  status: 'idle',
  frame: null,
  isMinimized: false,
}));

export const videoViewRef = createRef<VideoView>();

export function showVideoOverlay(state: VideoOverlayState): void {
  useVideoOverlayStore.setState(state);
}

export function hideVideoOverlay(): void {
  useVideoOverlayStore.setState({ player: null, status: 'idle' });
}
