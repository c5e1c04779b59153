import { type CallTopic, isCallInProgress, type ProfileSummary } from '@niblick/domain';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { useStore } from 'zustand';

import { type CallController, createCallController } from '@/lib/calls/call-controller';
import { useDeviceServices } from '@/lib/device/device-services';
import { navigationRef } from '@/lib/navigation/routes';
import { useRealtime } from '@/lib/realtime/realtime-context';

const CallContext = createContext<CallController | null>(null);

export function CallProvider({ children }: { children: ReactNode }): ReactElement {
  const realtime = useRealtime();
  const services = useDeviceServices();
  const [controller] = useState(() => createCallController(realtime, services));

  // A layout effect is cleaned up before the socket's effect, so a sign-out can still hang up.
  useLayoutEffect(() => controller.start(), [controller]);

  return <CallContext value={controller}>{children}</CallContext>;
}

export function useCallController(): CallController {
  const controller = use(CallContext);
  if (controller === null) {
    throw new Error('useCallController must be called inside CallProvider');
  }
  return controller;
}

/** True from the first ring or the press of a call button until the call ends. */
export function useIsCallInProgress(): boolean {
  return useStore(useCallController().state, ({ call }) => isCallInProgress(call));
}

export function showCallScreen(): void {
  navigationRef.navigate('Call', undefined, { pop: true });
}

/** Returns the function that calls `peer`, or returns to the call that is in progress. */
export function useStartCall(): (peer: ProfileSummary, topic?: CallTopic | null) => void {
  const { state, dispatch } = useCallController();

  return function startCall(peer, topic = null) {
    if (isCallInProgress(state.getState().call)) {
      showCallScreen();
    } else {
      dispatch({
        type: 'start',
        callId: randomUUID(),
        peer,
        topic,
        isOnline: onlineManager.isOnline(),
      });
    }
  };
}
