import type { ClientEvent, ServerEvent } from '../realtime/events';
import type { ProfileSummary } from '../social/profiles';
import {
  CALL_CONNECT_TIMEOUT_MS,
  RING_TIMEOUT_MS,
  type CallEndReason,
  type CallRole,
  type CallSignal,
  type CallTopic,
  type IceConfiguration,
} from './call-events';

/** The server ends an unanswered call. The device waits this much longer for that event. */
const RING_TIMEOUT_MARGIN_MS = 5000;

export type CallPhase =
  | 'incoming'
  // Checking the permissions and opening the camera.
  | 'preparing'
  | 'permission_required'
  | 'permission_denied'
  | 'outgoing'
  // The server has not yet confirmed that this device answered first.
  | 'accepting'
  | 'connecting'
  | 'active'
  | 'reconnecting'
  | 'ended';

export type CaptureDevice = 'camera' | 'microphone';

/** The server's reasons, and those that only this device knows. */
export type LocalCallEndReason = CallEndReason | 'offline' | 'media_unavailable' | 'refused';

/** One device's view of a call. Times are milliseconds since the epoch. */
export type Call = {
  id: string;
  role: CallRole;
  peer: ProfileSummary;
  topic: CallTopic | null;
  phase: CallPhase;
  deniedDevices?: CaptureDevice[];
  connectedAt?: number;
  endedAt?: number;
  endReason?: LocalCallEndReason;
  /** The server's explanation when `endReason` is `refused`. */
  refusalMessage?: string;
};

type UserInput =
  | {
      type: 'start';
      callId: string;
      peer: ProfileSummary;
      topic: CallTopic | null;
      isOnline: boolean;
    }
  | { type: 'accept' }
  | { type: 'request_permissions' }
  // Declines, cancels, hangs up or closes, according to the phase.
  | { type: 'leave' };

type DeviceInput =
  | { type: 'permission_required' }
  | { type: 'permission_denied'; deniedDevices: CaptureDevice[] }
  | { type: 'media_opened' }
  | { type: 'media_unavailable' }
  | { type: 'peer_connected' }
  | { type: 'peer_disconnected' }
  | { type: 'negotiation_failed' }
  | { type: 'socket_closed' }
  | { type: 'send_failed' }
  | { type: 'timeout' };

export type CallInput = UserInput | DeviceInput | ServerEvent;

export type CallEffect =
  | { type: 'send'; event: ClientEvent }
  | { type: 'open_media'; shouldPrompt: boolean }
  | { type: 'negotiate'; role: CallRole; iceConfiguration: IceConfiguration }
  | { type: 'apply_signal'; signal: CallSignal };

/** `call` is null when there is no call to show. */
export type CallTransition = { call: Call | null; effects: CallEffect[] };

export function isCallInProgress(call: Call | null): boolean {
  return call !== null && call.phase !== 'ended';
}

/** True from the server's `call:accept` until the call ends. */
export function isAcceptedPhase(phase: CallPhase): boolean {
  return phase === 'connecting' || phase === 'active' || phase === 'reconnecting';
}

/** True for the only phases in which the camera and microphone may be open. */
export function isCapturePhase(phase: CallPhase): boolean {
  return ['preparing', 'outgoing', 'accepting'].includes(phase) || isAcceptedPhase(phase);
}

/** Returns how long `phase` may last before a `timeout` input, or null if it has no limit. */
export function getPhaseTimeoutMs(phase: CallPhase): number | null {
  switch (phase) {
    case 'incoming':
    case 'outgoing':
      return RING_TIMEOUT_MS + RING_TIMEOUT_MARGIN_MS;
    case 'accepting':
    case 'connecting':
    case 'reconnecting':
      return CALL_CONNECT_TIMEOUT_MS;
    default:
      return null;
  }
}
