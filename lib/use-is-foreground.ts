import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the app is in the background. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
