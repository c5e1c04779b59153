import {
  type Call,
  type CallEffect,
  type CallInput,
  type CallPhase,
  type CallSignal,
  type ClientEvent,
  type ClientEventOf,
  getPhaseTimeoutMs,
  isCapturePhase,
  reduceCall,
  type ServerEvent,
} from '@niblick/domain';
import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CallMedia } from '@/lib/calls/call-media';
import type { CallAudioMode } from '@/lib/device/call-audio';
import type { DeviceServices } from '@/lib/device/device-services';
import type { RealtimeClient } from '@/lib/realtime/realtime-client';

const AUDIO_MODES: Partial<Record<CallPhase, CallAudioMode>> = {
  incoming: 'ringtone',
  outgoing: 'ringback',
  accepting: 'conversation',
  connecting: 'conversation',
  active: 'conversation',
  reconnecting: 'conversation',
};

/** `media` exists exactly while `call` is in a capture phase. */
type CallControllerState = { call: Call | null; media: CallMedia | null };

export type CallController = {
  state: StoreApi<CallControllerState>;
  dispatch(input: CallInput): void;
  /** Listens to the socket. Returns the function that leaves any call and stops listening. */
  start(): () => void;
};

/** Runs the call state machine: feeds it the socket, the media and the timers, and runs its effects. */
export function createCallController(
  realtime: RealtimeClient,
  { webRtc, callAudio }: Pick<DeviceServices, 'webRtc' | 'callAudio'>,
): CallController {
  const state = createStore<CallControllerState>(() => ({ call: null, media: null }));
  let phaseTimer: ReturnType<typeof setTimeout> | undefined;
  /** Sent again on the next socket, so that hanging up without a signal still ends the call. */
  let unconfirmedEnd: ClientEventOf<'call:end'> | null = null;

  function dispatchInput(input: CallInput): void {
    const previousCall = state.getState().call;
    const { call, effects } = reduceCall(previousCall, input, Date.now());
    if (call !== previousCall) {
      state.setState({ call });
    }
    if (call?.phase !== previousCall?.phase || call?.id !== previousCall?.id) {
      enterPhase(call?.phase ?? 'ended');
    }
    effects.forEach(runEffect);
  }

  /** The timer, the audio and the camera follow from the phase, so no exit can leave one running. */
  function enterPhase(phase: CallPhase): void {
    clearTimeout(phaseTimer);
    const timeoutMs = getPhaseTimeoutMs(phase);
    if (timeoutMs !== null) {
      phaseTimer = setTimeout(() => dispatchInput({ type: 'timeout' }), timeoutMs);
    }
    if (!isCapturePhase(phase)) {
      state.getState().media?.release();
      state.setState({ media: null });
    }
    // A network change that stops the media also kills the socket, often without a close event.
    if (phase === 'reconnecting') {
      realtime.checkConnection();
    }
    updateAudioMode();
  }

  /** Android delivers a ring in the background, where the user would have no way to silence it. */
  function updateAudioMode(): void {
    const mode = AUDIO_MODES[state.getState().call?.phase ?? 'ended'] ?? 'off';
    const isSilenced = mode === 'ringtone' && !focusManager.isFocused();
    callAudio.setMode(isSilenced ? 'off' : mode);
  }

  function runEffect(effect: CallEffect): void {
    const { media } = state.getState();
    switch (effect.type) {
      case 'send':
        return sendEvent(effect.event);
      case 'open_media':
        return openMedia(effect.shouldPrompt);
      case 'negotiate':
        return void media?.negotiate(effect.role, effect.iceConfiguration);
      case 'apply_signal':
        return media?.applySignal(effect.signal);
    }
  }

  function openMedia(shouldPrompt: boolean): void {
    const media = new CallMedia(webRtc, { onInput: dispatchInput, onSignal: sendSignal });
    state.setState({ media });
    void media.open(shouldPrompt);
  }

  function sendEvent(event: ClientEvent): void {
    if (event.type === 'call:end') {
      unconfirmedEnd = event;
    }
    if (!realtime.send(event)) {
      dispatchInput({ type: 'send_failed' });
    }
  }

  function sendSignal(signal: CallSignal): void {
    const { call } = state.getState();
    if (call !== null) {
      realtime.send({ type: 'call:signal', callId: call.id, signal });
    }
  }

  function handleServerEvent(event: ServerEvent): void {
    if (event.type === 'connection:ready' || event.type === 'connection:resync') {
      if (unconfirmedEnd !== null) realtime.send(unconfirmedEnd);
      unconfirmedEnd = null;
      realtime.send({ type: 'call:check' });
    } else if (event.type === 'call:end' && event.callId === unconfirmedEnd?.callId) {
      unconfirmedEnd = null;
    }
    dispatchInput(event);
  }

  function startController(): () => void {
    const unsubscribeFromEvents = realtime.subscribe(handleServerEvent);
    const unsubscribeFromState = realtime.state.subscribe(({ connectionId }) => {
      if (connectionId === null) dispatchInput({ type: 'socket_closed' });
    });
    const unsubscribeFromFocus = focusManager.subscribe(updateAudioMode);
    return function stopController() {
      dispatchInput({ type: 'leave' });
      unsubscribeFromEvents();
      unsubscribeFromState();
      unsubscribeFromFocus();
    };
  }

  return { state, dispatch: dispatchInput, start: startController };
}
