import type { CaptureDevice, IceCandidate, IceConfiguration } from '@niblick/domain';
import type { ComponentType } from 'react';

type CapturePermission = 'granted' | 'denied' | 'prompt';
export type FacingMode = 'user' | 'environment';

type SessionDescription = { type: 'offer' | 'answer'; sdp: string };

/** The part of RTCPeerConnection that is the same in react-native-webrtc and in a browser. */
export type PeerConnection = {
  createOffer(options: { iceRestart: boolean }): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  setConfiguration(configuration: IceConfiguration): void;
  close(): void;
};

export type PeerListeners = {
  onCandidate(candidate: IceCandidate): void;
  onRemoteStream(streamId: string): void;
  onStateChange(
    state: 'new' | 'connecting' | 'connected' | 'disconnected' | 'failed' | 'closed',
  ): void;
};

/** The open camera and microphone. */
export type LocalMedia = {
  streamId: string;
  setTrackEnabled(kind: 'audio' | 'video', isEnabled: boolean): void;
  setFacingMode(facingMode: FacingMode): Promise<void>;
  /** Returns a connection that sends both tracks. */
  createPeerConnection(configuration: IceConfiguration, listeners: PeerListeners): PeerConnection;
  release(): void;
};

export type VideoViewProps = {
  streamId: string;
  isMirrored?: boolean;
  /** Set when the view lies on top of another video. */
  isOverlay?: boolean;
};

export type WebRtc = {
  getPermission(device: CaptureDevice): Promise<CapturePermission>;
  /** Shows the system prompt if it is still allowed. Resolves to whether access is granted. */
  requestPermission(device: CaptureDevice): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Opens the microphone and the front camera. Rejects unless both open. */
  openLocalMedia(): Promise<LocalMedia>;
  /** Covers its parent with a stream's video. */
  VideoView: ComponentType<VideoViewProps>;
};

/** A size that suits a phone's screen and a mobile network. */
export function getVideoConstraints(facingMode: FacingMode): {
  facingMode: FacingMode;
  width: number;
  height: number;
} {
  return { facingMode, width: 960, height: 540 };
}
