import type { GuideVideo } from '@niblick/domain';

export type Playback = {
  guide: GuideVideo;
  /** The issue that the guide was opened from. */
  issueId: string | undefined;
  /** `loading` lasts until the video can first play, and `buffering` is any later wait for data. */
  loadStatus: 'loading' | 'buffering' | 'ready' | 'failed';
  isPlaying: boolean;
  hasEnded: boolean;
  positionSeconds: number;
};

export type PlaybackStatus =
  'idle' | 'loading' | 'buffering' | 'playing' | 'paused' | 'ended' | 'offline' | 'failed';

/** A video that has data keeps its status offline. */
export function getPlaybackStatus(
  playback: Pick<Playback, 'loadStatus' | 'isPlaying' | 'hasEnded'> | null,
  isOffline: boolean,
): PlaybackStatus {
  if (playback?.hasEnded) return 'ended';
  if (playback?.loadStatus === 'ready') return playback.isPlaying ? 'playing' : 'paused';
  if (isOffline) return 'offline';
  return playback?.loadStatus ?? 'idle';
}

export function hasVideoFrame(status: PlaybackStatus): boolean {
  return ['buffering', 'playing', 'paused', 'ended'].includes(status);
}
