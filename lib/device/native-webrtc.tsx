import type { ReactElement } from 'react';
import { Linking, PermissionsAndroid, Platform, StyleSheet } from 'react-native';
import {
  mediaDevices,
  type MediaStream,
  permissions,
  RTCPeerConnection,
  RTCView,
} from 'react-native-webrtc';

import {
  getVideoConstraints,
  type LocalMedia,
  type VideoViewProps,
  type WebRtc,
} from '@/lib/device/webrtc';

const ANDROID_12_API_LEVEL = 31;

/**
 * From Android 12, InCallManager uses a Bluetooth headset only if BLUETOOTH_CONNECT is granted when
 * it starts, and the speaker otherwise. Never rejects, because a call works without a headset.
 */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  try {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  } catch (error) {
    console.warn('Failed to request BLUETOOTH_CONNECT', error);
  }
}

function NativeVideoView({ streamId, isMirrored, isOverlay }: VideoViewProps): ReactElement {
  return (
    <RTCView
      streamURL={streamId}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

function createLocalMedia(stream: MediaStream): LocalMedia {
  return {
    streamId: stream.toURL(),

    setTrackEnabled(kind, isEnabled) {
      for (const track of stream.getTracks()) {
        if (track.kind === kind) track.enabled = isEnabled;
      }
    },

    async setFacingMode(facingMode) {
      await stream.getVideoTracks()[0]?.applyConstraints(getVideoConstraints(facingMode));
    },

    createPeerConnection(configuration, listeners) {
      const connection = new RTCPeerConnection(configuration);
      for (const track of stream.getTracks()) connection.addTrack(track, stream);

      connection.addEventListener('icecandidate', ({ candidate }) => {
        if (candidate) listeners.onCandidate(candidate.toJSON());
      });
      connection.addEventListener('track', ({ track, streams: [remoteStream] }) => {
        // RTCView looks for the stream's video track only when `streamURL` changes.
        if (remoteStream && track?.kind === 'video') listeners.onRemoteStream(remoteStream.toURL());
      });
      connection.addEventListener('connectionstatechange', () => {
        listeners.onStateChange(connection.connectionState);
      });
      return connection;
    },

    // `track.stop()` only disables a track. `release` frees the camera and the microphone.
    release: () => stream.release(),
  };
}

export const nativeWebRtc: WebRtc = {
  // Android reports a denied permission as `prompt`, so a denial shows only in a request's result.
  getPermission: (device) => permissions.query({ name: device }),

  async requestPermission(device) {
    const isGranted = (await permissions.request({ name: device })) === true;
    // The microphone is granted once, so later calls do not repeat the Bluetooth prompt.
    if (isGranted && device === 'microphone') await requestBluetoothPermission();
    return isGranted;
  },

  openPermissionSettings: () => Linking.openSettings(),

  async openLocalMedia() {
    const stream = await mediaDevices.getUserMedia({
      audio: true,
      video: getVideoConstraints('user'),
    });
    // getUserMedia omits the track of a denied device and still resolves.
    if (stream.getAudioTracks().length === 0 || stream.getVideoTracks().length === 0) {
      stream.release();
      throw new Error('getUserMedia must return an audio track and a video track');
    }
    return createLocalMedia(stream);
  },

  VideoView: NativeVideoView,
};
