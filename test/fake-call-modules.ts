import { NativeModules } from 'react-native';

type Constraints = { audio?: unknown; video?: unknown };

/**
 * The native halves of react-native-webrtc and react-native-incall-manager. Import this before
 * either library, whose own JavaScript then runs unchanged.
 */
export const fakeWebRtcModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  checkPermission: jest.fn(),
  requestPermission: jest.fn(),
  getUserMedia: jest.fn(
    (constraints: Constraints, onSuccess: (id: string, tracks: object[]) => void) => {
      const kinds = (['audio', 'video'] as const).filter((kind) => constraints[kind]);
      const tracks = kinds.map((kind) => ({
        id: `${kind}-track`,
        kind,
        enabled: true,
        readyState: 'live',
        remote: false,
      }));
      onSuccess('local-stream', tracks);
    },
  ),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamRelease: jest.fn(),
  peerConnectionInit: jest.fn().mockReturnValue(true),
  peerConnectionAddTrack: jest.fn((peerConnectionId: number, id: string) => {
    const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
    const endpoint = { id, peerConnectionId, rtpParameters };
    const transceiver = { peerConnectionId, sender: endpoint, receiver: endpoint };
    return { transceiverOrder: 0, sender: endpoint, transceiver };
  }),
};

export const fakeInCallModule = {
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  startRingtoneWithVibration: jest.fn(),
  stopRingtone: jest.fn(),
  stopRingback: jest.fn(),
};

// react-native-webrtc logs every step of a connection.
jest.spyOn(console, 'log').mockImplementation(() => undefined);

Object.assign(NativeModules, { WebRTCModule: fakeWebRtcModule, InCallManager: fakeInCallModule });
