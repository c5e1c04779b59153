import { type ReactElement, useEffect, useRef } from 'react';

import {
  getVideoConstraints,
  type LocalMedia,
  type VideoViewProps,
  type WebRtc,
} from '@/lib/device/webrtc';
import { showToast } from '@/lib/toast';

const streamsById = new Map<string, MediaStream>();

function registerStream(stream: MediaStream): string {
  streamsById.set(stream.id, stream);
  return stream.id;
}

function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function BrowserVideoView({ streamId, isMirrored }: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = streamsById.get(streamId) ?? null;
  }, [streamId]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}

function createLocalMedia(stream: MediaStream): LocalMedia {
  return {
    // A video element plays its stream's audio, so the self view gets the video track alone.
    streamId: registerStream(new MediaStream(stream.getVideoTracks())),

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

      connection.onicecandidate = ({ candidate }) => {
        if (candidate) listeners.onCandidate(candidate);
      };
      connection.ontrack = ({ streams: [remoteStream] }) => {
        if (remoteStream) listeners.onRemoteStream(registerStream(remoteStream));
      };
      connection.onconnectionstatechange = () =>
        listeners.onStateChange(connection.connectionState);
      return connection;
    },

    release: () => stopTracks(stream),
  };
}

export const browserWebRtc: WebRtc = {
  async getPermission(device) {
    return (await navigator.permissions.query({ name: device })).state;
  },

  // A browser prompts only when a device is opened.
  async requestPermission(device) {
    try {
      const constraints = { video: device === 'camera', audio: device === 'microphone' };
      stopTracks(await navigator.mediaDevices.getUserMedia(constraints));
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
      throw error;
    }
  },

  // A page cannot open the browser's settings.
  async openPermissionSettings() {
    showToast('Allow the camera and microphone from the icon in the address bar.');
  },

  async openLocalMedia() {
    const constraints = { audio: true, video: getVideoConstraints('user') };
    return createLocalMedia(await navigator.mediaDevices.getUserMedia(constraints));
  },

  VideoView: BrowserVideoView,
};
