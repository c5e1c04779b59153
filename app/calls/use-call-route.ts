import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { showCallScreen, useCallController } from '@/lib/calls/call-context';

/** Opens the Call route over any screen when a call begins. Returns whether the route exists. */
export function useCallRoute(): boolean {
  const callId = useStore(useCallController().state, ({ call }) => call?.id);

  useEffect(() => {
    if (callId !== undefined) {
      Keyboard.dismiss();
      showCallScreen();
    }
  }, [callId]);

  return callId !== undefined;
}
