import type { ClientEvent, ClientEventOf, ServerEventOf } from '../realtime/events';
import {
  isAcceptedPhase,
  type Call,
  type CallEffect,
  type CallInput,
  type CallTransition,
  type LocalCallEndReason,
} from './call-state';

/** Returns the next state and the effects to run. An input that does not apply changes nothing. */
export function reduceCall(call: Call | null, input: CallInput, now: number): CallTransition {
  return findTransition(call, input, now) ?? createTransition(call);
}

function findTransition(call: Call | null, input: CallInput, now: number): CallTransition | null {
  if (call === null || call.phase === 'ended') {
    return reduceIdle(input, now);
  }
  if (input.type === 'call:ring') {
    return reduceSecondRing(call, input);
  }
  if ('callId' in input && input.callId !== call.id) {
    return null;
  }
  if (input.type === 'leave') {
    const isDeclining = call.role === 'callee' && !hasJoined(call);
    return createTransition(null, ...sendEnd(call, isDeclining ? 'declined' : 'hung_up'));
  }
  if (isAcceptedPhase(call.phase)) {
    return reduceAccepted(call, input, now);
  }
  const reduceUnanswered = call.role === 'caller' ? reduceOutgoing : reduceIncoming;
  return reduceMediaSetup(call, input, now) ?? reduceUnanswered(call, input, now);
}

function reduceIdle(input: CallInput, now: number): CallTransition | null {
  switch (input.type) {
    case 'start': {
      const { callId, peer, topic, isOnline } = input;
      const call: Call = { id: callId, role: 'caller', peer, topic, phase: 'preparing' };
      return isOnline ? openMedia(call, false) : createTransition(markEnded(call, 'offline', now));
    }
    case 'call:ring':
      return createTransition(createIncomingCall(input));
    case 'leave':
      return createTransition(null);
    default:
      return null;
  }
}

function reduceSecondRing(call: Call, ring: ServerEventOf<'call:ring'>): CallTransition | null {
  if (ring.callId === call.id) {
    return null;
  }
  if (!hasJoined(call)) {
    return createTransition(createIncomingCall(ring));
  }
  // Both users called at once, so this device withdraws its own call and answers the other.
  if (call.phase === 'outgoing' && ring.caller.id === call.peer.id) {
    const acceptedCall: Call = { ...createIncomingCall(ring), phase: 'accepting' };
    const accept = sendEvent({ type: 'call:accept', callId: ring.callId });
    return createTransition(acceptedCall, ...sendEnd(call, 'hung_up'), accept);
  }
  return null;
}

/** The permission and camera steps, which are the same for the caller and the callee. */
function reduceMediaSetup(call: Call, input: CallInput, now: number): CallTransition | null {
  if (call.phase === 'permission_required' || call.phase === 'permission_denied') {
    return input.type === 'request_permissions' ? openMedia(call, true) : null;
  }
  if (call.phase !== 'preparing') {
    return null;
  }
  switch (input.type) {
    case 'permission_required':
      return createTransition({ ...call, phase: 'permission_required' });
    case 'permission_denied':
      return createTransition({
        ...call,
        phase: 'permission_denied',
        deniedDevices: input.deniedDevices,
      });
    case 'media_unavailable':
      return failCall(call, 'media_unavailable', now);
    case 'media_opened':
      return joinCall(call);
    default:
      return null;
  }
}

function reduceOutgoing(call: Call, input: CallInput, now: number): CallTransition | null {
  if (call.phase !== 'outgoing') {
    return null;
  }
  if (input.type === 'send_failed') {
    return createTransition(markEnded(call, 'offline', now));
  }
  if (input.type === 'error' && input.eventType === 'call:ring') {
    // The message of `not_found`, which a hidden profile returns, explains nothing here.
    const refusalMessage = input.code === 'not_found' ? undefined : input.message;
    return createTransition({ ...markEnded(call, 'refused', now), refusalMessage });
  }
  return reduceJoined(call, input, now);
}

function reduceIncoming(call: Call, input: CallInput, now: number): CallTransition | null {
  const isRinging = call.phase === 'incoming';
  switch (input.type) {
    case 'accept':
      return isRinging ? openMedia(call, false) : null;
    case 'call:accept':
      return call.phase === 'accepting' ? reduceJoined(call, input, now) : null;
    // A call that is still ringing when the socket reopens arrives again through `call:check`.
    case 'socket_closed':
    case 'call:answered':
      return createTransition(null);
    case 'call:end':
      return createTransition(
        isRinging || input.reason === 'declined' ? null : markEnded(call, 'missed', now),
      );
    case 'error':
      return input.eventType === 'call:accept' ? failCall(call, 'failed', now) : null;
    case 'timeout':
      return isRinging ? createTransition(null) : failCall(call, 'failed', now);
    default:
      return null;
  }
}

function reduceAccepted(call: Call, input: CallInput, now: number): CallTransition | null {
  switch (input.type) {
    case 'call:signal':
      return createTransition(call, { type: 'apply_signal', signal: input.signal });
    case 'peer_connected':
      return createTransition({ ...call, phase: 'active', connectedAt: call.connectedAt ?? now });
    case 'peer_disconnected':
      return resumeCall(call.phase === 'active' ? { ...call, phase: 'reconnecting' } : call);
    case 'negotiation_failed':
      return failCall(call, 'failed', now);
    default:
      return reduceJoined(call, input, now);
  }
}

/** The inputs that apply once the server has bound the call to this device's socket. */
function reduceJoined(call: Call, input: CallInput, now: number): CallTransition | null {
  switch (input.type) {
    case 'call:accept': {
      const phase = isAcceptedPhase(call.phase) ? call.phase : 'connecting';
      const { iceConfiguration } = input;
      return createTransition(
        { ...call, phase },
        { type: 'negotiate', role: call.role, iceConfiguration },
      );
    }
    case 'call:end':
      return createTransition(markEnded(call, input.reason, now));
    case 'connection:ready':
    case 'connection:resync':
      return resumeCall(call);
    case 'error': {
      const isUnknownCall = input.eventType === 'call:resume' && input.code === 'not_found';
      return isUnknownCall ? createTransition(markEnded(call, 'failed', now)) : null;
    }
    case 'timeout':
      return failCall(call, 'failed', now);
    default:
      return null;
  }
}

/** True once this device has sent `call:ring` or `call:accept`. */
function hasJoined({ phase }: Call): boolean {
  return phase === 'outgoing' || phase === 'accepting' || isAcceptedPhase(phase);
}

function createIncomingCall({ callId, caller, topic }: ServerEventOf<'call:ring'>): Call {
  return { id: callId, role: 'callee', peer: caller, topic, phase: 'incoming' };
}

function markEnded(call: Call, endReason: LocalCallEndReason, now: number): Call {
  return { ...call, phase: 'ended', endReason, endedAt: now };
}

function openMedia(call: Call, shouldPrompt: boolean): CallTransition {
  return createTransition({ ...call, phase: 'preparing' }, { type: 'open_media', shouldPrompt });
}

function joinCall(call: Call): CallTransition {
  const { id: callId, peer, topic } = call;
  if (call.role === 'callee') {
    return createTransition(
      { ...call, phase: 'accepting' },
      sendEvent({ type: 'call:accept', callId }),
    );
  }
  const ring = sendEvent({ type: 'call:ring', callId, calleeId: peer.id, topic });
  return createTransition({ ...call, phase: 'outgoing' }, ring);
}

function resumeCall(call: Call): CallTransition {
  return createTransition(call, sendEvent({ type: 'call:resume', callId: call.id }));
}

function failCall(call: Call, reason: LocalCallEndReason, now: number): CallTransition {
  return createTransition(markEnded(call, reason, now), ...sendEnd(call, 'failed'));
}

function sendEnd(call: Call, reason: ClientEventOf<'call:end'>['reason']): CallEffect[] {
  const isKnownToServer = call.role === 'callee' || hasJoined(call);
  return isKnownToServer ? [sendEvent({ type: 'call:end', callId: call.id, reason })] : [];
}

function sendEvent(event: ClientEvent): CallEffect {
  return { type: 'send', event };
}

function createTransition(call: Call | null, ...effects: CallEffect[]): CallTransition {
  return { call, effects };
}
