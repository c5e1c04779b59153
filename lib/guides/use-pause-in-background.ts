import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useIsForeground } from '@/lib/use-is-foreground';

/** iOS can report the start of Picture in Picture after the app has entered the background. */
const PICTURE_IN_PICTURE_START_TIMEOUT_MS = 2000;

/**
 * Pauses `player` on iOS when `isPlayingInApp` stays true in the background, as after locking the
 * phone. expo-video does not, because the player has `staysActiveInBackground` there.
 * Android is excluded because its JavaScript timers stop in the background.
 */
export function usePauseInBackground(player: VideoPlayer | null, isPlayingInApp: boolean): void {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (Platform.OS !== 'ios' || isForeground || !isPlayingInApp) return undefined;
    const timer = setTimeout(() => player?.pause(), PICTURE_IN_PICTURE_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [player, isForeground, isPlayingInApp]);
}
