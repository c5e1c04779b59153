import { isAcceptedPhase } from '@niblick/domain';
import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { EndedCall } from '@/components/calls/ended-call';
import { IncomingCall } from '@/components/calls/incoming-call';
import { LiveCall } from '@/components/calls/live-call';
import { PermissionDenied, PermissionExplanation } from '@/components/calls/permission-views';
import { useCallController, useIsCallInProgress } from '@/lib/calls/call-context';
import { useDeviceServices } from '@/lib/device/device-services';
import type { StackScreenProps } from '@/lib/navigation/routes';

export function CallScreen({ navigation }: StackScreenProps<'Call'>): ReactElement | null {
  const { dialogs } = useDeviceServices();
  const { state, dispatch } = useCallController();
  const { call, media } = useStore(state);
  const isInProgress = useIsCallInProgress();
  const isFocused = useIsFocused();

  async function confirmLeave(): Promise<void> {
    const isConfirmed =
      call === null ||
      !isAcceptedPhase(call.phase) ||
      (await dialogs.confirm({
        title: 'End the call?',
        message: `This hangs up on ${call.peer.displayName}.`,
        confirmLabel: 'End call',
        isDestructive: true,
      }));
    const isSameCall = state.getState().call?.id === call?.id;
    if (isConfirmed && isSameCall) dispatch({ type: 'leave' });
  }

  // Android's back button.
  usePreventRemove(isInProgress, confirmLeave);

  // An ended call is dismissed by any navigation away from it.
  useEffect(() => {
    if (isInProgress) return undefined;
    if (!isFocused) dispatch({ type: 'leave' });
    return navigation.addListener('beforeRemove', () => dispatch({ type: 'leave' }));
  }, [isInProgress, isFocused, navigation, dispatch]);

  switch (call?.phase) {
    case 'incoming':
      return <IncomingCall call={call} />;
    case 'permission_required':
      return <PermissionExplanation call={call} />;
    case 'permission_denied':
      return <PermissionDenied call={call} />;
    case 'ended':
      return <EndedCall call={call} />;
    default:
      return call && media && <LiveCall call={call} media={media} />;
  }
}
