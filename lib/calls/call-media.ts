import type { CallInput, CallRole, CallSignal, IceConfiguration } from '@niblick/domain';
import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { findPermissionProblem } from '@/lib/calls/capture-permissions';
import { Negotiator } from '@/lib/calls/negotiator';
import type {
  FacingMode,
  LocalMedia,
  PeerConnection,
  PeerListeners,
  WebRtc,
} from '@/lib/device/webrtc';

type CallMediaState = {
  localStreamId: string | null;
  remoteStreamId: string | null;
  facingMode: FacingMode;
  isMuted: boolean;
  isCameraOff: boolean;
  isPeerMuted: boolean;
  isPeerCameraOff: boolean;
};

type CallMediaListeners = { onInput(input: CallInput): void; onSignal(signal: CallSignal): void };

/** The camera, microphone and peer connection of one call. After `release` it reports nothing. */
export class CallMedia {
  readonly state = createStore<CallMediaState>(() => ({
    localStreamId: null,
    remoteStreamId: null,
    facingMode: 'user',
    isMuted: false,
    isCameraOff: false,
    isPeerMuted: false,
    isPeerCameraOff: false,
  }));

  private localMedia: LocalMedia | null = null;
  private connection: PeerConnection | null = null;
  private negotiator: Negotiator | null = null;
  private isReleased = false;
  private readonly unsubscribeFromFocus = focusManager.subscribe(() => this.applyTrackState());

  constructor(
    private readonly webRtc: WebRtc,
    private readonly listeners: CallMediaListeners,
  ) {}

  async open(shouldPrompt: boolean): Promise<void> {
    try {
      const problem = await findPermissionProblem(this.webRtc, shouldPrompt);
      if (problem) {
        this.emitInput(problem);
      } else if (!this.isReleased) {
        this.setLocalMedia(await this.webRtc.openLocalMedia());
      }
    } catch {
      this.emitInput({ type: 'media_unavailable' });
    }
  }

  async negotiate(role: CallRole, configuration: IceConfiguration): Promise<void> {
    try {
      if (this.connection) {
        this.connection.setConfiguration(configuration);
      } else if (this.localMedia) {
        this.connection = this.localMedia.createPeerConnection(
          configuration,
          this.createPeerListeners(),
        );
        this.negotiator = new Negotiator(this.connection, (signal) => this.emitSignal(signal));
      }
      if (role === 'caller') {
        await this.negotiator?.sendOffer();
      }
      this.applyTrackState();
    } catch {
      this.emitInput({ type: 'negotiation_failed' });
    }
  }

  applySignal(signal: CallSignal): void {
    if (signal.type === 'tracks') {
      this.state.setState({ isPeerMuted: signal.isMuted, isPeerCameraOff: signal.isCameraOff });
    } else {
      this.negotiator
        ?.applySignal(signal)
        .catch(() => this.emitInput({ type: 'negotiation_failed' }));
    }
  }

  setMuted(isMuted: boolean): void {
    this.state.setState({ isMuted });
    this.applyTrackState();
  }

  setCameraOff(isCameraOff: boolean): void {
    this.state.setState({ isCameraOff });
    this.applyTrackState();
  }

  /** Rejects if the device has no camera that faces the other way. */
  async flipCamera(): Promise<void> {
    const facingMode = this.state.getState().facingMode === 'user' ? 'environment' : 'user';
    await this.localMedia?.setFacingMode(facingMode);
    this.state.setState({ facingMode });
  }

  release(): void {
    this.isReleased = true;
    this.unsubscribeFromFocus();
    this.connection?.close();
    this.localMedia?.release();
    this.connection = null;
    this.localMedia = null;
  }

  private setLocalMedia(localMedia: LocalMedia): void {
    // The call can end while the camera opens.
    if (this.isReleased) {
      localMedia.release();
      return;
    }
    this.localMedia = localMedia;
    this.state.setState({ localStreamId: localMedia.streamId });
    this.applyTrackState();
    this.emitInput({ type: 'media_opened' });
  }

  private applyTrackState(): void {
    const { isMuted, isCameraOff: isCameraOffByUser } = this.state.getState();
    // A backgrounded app loses the camera, and the peer would otherwise see a frozen frame.
    const isCameraOff = isCameraOffByUser || !focusManager.isFocused();
    this.localMedia?.setTrackEnabled('audio', !isMuted);
    this.localMedia?.setTrackEnabled('video', !isCameraOff);
    if (this.connection) {
      this.emitSignal({ type: 'tracks', isMuted, isCameraOff });
    }
  }

  private createPeerListeners(): PeerListeners {
    return {
      onCandidate: (candidate) => this.emitSignal({ type: 'candidate', candidate }),
      onRemoteStream: (remoteStreamId) => this.state.setState({ remoteStreamId }),
      onStateChange: (state) => {
        if (state === 'connected') {
          this.emitInput({ type: 'peer_connected' });
        } else if (state === 'disconnected' || state === 'failed') {
          this.emitInput({ type: 'peer_disconnected' });
        }
      },
    };
  }

  private emitInput(input: CallInput): void {
    if (!this.isReleased) this.listeners.onInput(input);
  }

  private emitSignal(signal: CallSignal): void {
    if (!this.isReleased) this.listeners.onSignal(signal);
  }
}
