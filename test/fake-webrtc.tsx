import type { IceConfiguration } from '@niblick/domain';
import { View } from 'react-native';

import type { PeerListeners, VideoViewProps, WebRtc } from '@/lib/device/webrtc';

export function createFakePeerConnection() {
  return {
    createOffer: jest.fn().mockResolvedValue({ sdp: 'local offer' }),
    createAnswer: jest.fn().mockResolvedValue({ sdp: 'local answer' }),
    setLocalDescription: jest.fn().mockResolvedValue(undefined),
    setRemoteDescription: jest.fn().mockResolvedValue(undefined),
    addIceCandidate: jest.fn().mockResolvedValue(undefined),
    setConfiguration: jest.fn(),
    close: jest.fn(),
  };
}

function FakeVideoView({ streamId }: VideoViewProps) {
  return <View testID={streamId} />;
}

/** Grants both permissions, unless a test says otherwise. A video's test ID is its stream's ID. */
export class FakeWebRtc implements WebRtc {
  private listeners: PeerListeners | null = null;

  readonly connection = createFakePeerConnection();
  readonly localMedia = {
    streamId: 'local-stream',
    setTrackEnabled: jest.fn(),
    setFacingMode: jest.fn().mockResolvedValue(undefined),
    createPeerConnection: jest.fn((_configuration: IceConfiguration, listeners: PeerListeners) => {
      this.listeners = listeners;
      return this.connection;
    }),
    release: jest.fn(),
  };

  readonly getPermission = jest.fn().mockResolvedValue('granted');
  readonly requestPermission = jest.fn().mockResolvedValue(true);
  readonly openPermissionSettings = jest.fn().mockResolvedValue(undefined);
  readonly openLocalMedia = jest.fn().mockResolvedValue(this.localMedia);
  readonly VideoView = FakeVideoView;

  emitConnected(): void {
    this.listeners?.onRemoteStream('remote-stream');
    this.listeners?.onStateChange('connected');
  }

  emitDisconnected(): void {
    this.listeners?.onStateChange('disconnected');
  }
}
