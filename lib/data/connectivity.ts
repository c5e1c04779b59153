import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useSession } from '@/lib/auth/session-context';

/**
 * Feeds the device's network and foreground state to React Query, which the sync loop also follows.
 * Returns a function that stops it. React Query's `setEventListener` is not used, because it stops
 * listening while no session subscribes, and the next session would start with a stale state.
 */
export function observeDeviceState(): () => void {
  const networkSubscription = addNetworkStateListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState !== 'background'),
  );
  return () => {
    networkSubscription.remove();
    appStateSubscription.remove();
  };
}

/** True when the device has no network, or the last request did not reach the server. */
export function useIsOffline(): boolean {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isServerReachable = useStore(useSession().reachability, (state) => state.isServerReachable);
  return !isOnline || !isServerReachable;
}
