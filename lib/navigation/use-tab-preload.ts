import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { CommonActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { isLocalQuery } from '@/lib/data/local-query-cache';
import type { TabParamList } from '@/lib/navigation/routes';

/** The other tabs would make requests that the user may not need. */
const PRELOADED_TAB_NAMES: (keyof TabParamList)[] = ['Log', 'Stats'];
/** React Native runs an idle callback without waiting for a frame, so an immediate retry is a busy loop. */
const RETRY_DELAY_MS = 50;

/** Mounts PRELOADED_TAB_NAMES behind the calling tab, the first time it is ready, focused and idle. */
export function useTabPreload(isReady: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const queryClient = useQueryClient();
  const hasPreloadedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!isReady || hasPreloadedRef.current) return undefined;
      let callbackId: number;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      function schedulePreload(): void {
        callbackId = requestIdleCallback(preloadTabs);
      }

      function preloadTabs(): void {
        // The visible tab's remaining data comes first.
        if (queryClient.isFetching({ predicate: isLocalQuery }) > 0) {
          retryTimer = setTimeout(schedulePreload, RETRY_DELAY_MS);
          return;
        }
        hasPreloadedRef.current = true;
        for (const { name, params } of navigation.getState().routes) {
          if (!PRELOADED_TAB_NAMES.includes(name)) continue;
          // The action replaces the params of a tab that the user has already opened.
          navigation.dispatch(CommonActions.preload(name, params));
        }
      }

      schedulePreload();
      return () => {
        clearTimeout(retryTimer);
        cancelIdleCallback(callbackId);
      };
    }, [isReady, navigation, queryClient]),
  );
}
