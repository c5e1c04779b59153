import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TabParamList } from '@/lib/navigation/routes';

/** The other tabs would make requests that the user may not need. */
const PRELOADED_TAB_NAMES: (keyof TabParamList)[] = ['Log', 'Stats'];

/** Mounts PRELOADED_TAB_NAMES behind the selected tab, once `isReady` is true and the app is idle. */
export function useTabPreload(isReady: boolean): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();

  useEffect(() => {
    if (!isReady) return undefined;
    const callbackId = requestIdleCallback(() => {
      for (const { name, params } of navigation.getState().routes) {
        // The action replaces the params of a tab that the user has already opened.
        if (PRELOADED_TAB_NAMES.includes(name))
          navigation.dispatch(CommonActions.preload(name, params));
      }
    });
    return () => cancelIdleCallback(callbackId);
  }, [isReady, navigation]);
}
