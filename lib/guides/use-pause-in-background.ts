import { focusManager } from '@tanstack/react-query';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';

/** iOS can report the start of Picture in Picture after the app has entered the background. */
const PICTURE_IN_PICTURE_START_TIMEOUT_MS = 2000;

/**
 * Pauses `player` on iOS when `isPlayingInApp` stays true in the background, as after locking the
 * phone. expo-video does not, because the player has `staysActiveInBackground` there.
 * Android is excluded because its JavaScript timers stop in the background.
 */
export function usePauseInBackground(player: VideoPlayer | null, isPlayingInApp: boolean): void {
  const isFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (Platform.OS !== 'ios' || isFocused || !isPlayingInApp) return undefined;
    const timer = setTimeout(() => player?.pause(), PICTURE_IN_PICTURE_START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [player, isFocused, isPlayingInApp]);
}
