import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';

import { useIsForeground } from '@/lib/use-is-foreground';

/** The system can report the start of Picture in Picture after the app has entered the background. */
const PICTURE_IN_PICTURE_START_TIMEOUT_MS = 2000;

/**
 * Pauses `player` when `isPlayingInApp` stays true in the background, as after locking the phone.
 * expo-video does not: on iOS the player has `staysActiveInBackground`, and on Android a view with
 * `startsPictureInPictureAutomatically` keeps playing whether or not that window opens.
 */
export function usePauseInBackground(player: VideoPlayer | null, isPlayingInApp: boolean): void {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (player === null || isForeground || !isPlayingInApp) return undefined;
    const deadlineMs = Date.now() + PICTURE_IN_PICTURE_START_TIMEOUT_MS;
    // Android stops JavaScript timers in the background, but still delivers the player's events.
    const subscription = player.addListener('timeUpdate', () => {
      if (Date.now() >= deadlineMs) player.pause();
    });
    return () => subscription.remove();
  }, [player, isForeground, isPlayingInApp]);
}
