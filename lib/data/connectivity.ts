import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useSession } from '@/lib/auth/session-context';

/** Feeds the device's network and foreground state to React Query, which the sync loop also follows. */
export function observeDeviceState(): void {
  onlineManager.setEventListener((setOnline) => {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      setOnline(isConnected !== false),
    );
    return () => subscription.remove();
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState !== 'background'),
    );
    return () => subscription.remove();
  });
}

/** True when the device has no network, or the last request did not reach the server. */
export function useIsOffline(): boolean {
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isServerReachable = useStore(useSession().reachability, (state) => state.isServerReachable);
  return !isOnline || !isServerReachable;
}
