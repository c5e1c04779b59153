import { fakeWebRtcModule } from '@/test/fake-call-modules';

import type { CaptureDevice } from '@niblick/domain';
import {
  DeviceEventEmitter,
  PermissionsAndroid,
  type PermissionStatus,
  Platform,
} from 'react-native';

import { findPermissionProblem } from '@/lib/calls/capture-permissions';
import { nativeWebRtc } from '@/lib/device/native-webrtc';

/** Sets both platforms to have asked nothing yet, and to grant `grantedDevices` when they ask. */
function setPromptAnswers(grantedDevices: CaptureDevice[]) {
  fakeWebRtcModule.checkPermission.mockResolvedValue('prompt');
  fakeWebRtcModule.requestPermission.mockImplementation(async (device) =>
    grantedDevices.includes(device),
  );
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async (permission) => {
    const device = permission === 'android.permission.CAMERA' ? 'camera' : 'microphone';
    return grantedDevices.includes(device) ? 'granted' : 'never_ask_again';
  });
}

async function createPeerConnection() {
  const listeners = { onCandidate: jest.fn(), onRemoteStream: jest.fn(), onStateChange: jest.fn() };
  const media = await nativeWebRtc.openLocalMedia();
  media.createPeerConnection({ iceServers: [], iceTransportPolicy: 'all' }, listeners);
  const [, pcId] = fakeWebRtcModule.peerConnectionInit.mock.calls[0];
  return { listeners, pcId };
}

beforeEach(() => {
  jest.clearAllMocks();
  setPromptAnswers(['camera', 'microphone']);
});

describe('permissions', () => {
  it('require the explanation before the first prompt', async () => {
    expect(await findPermissionProblem(nativeWebRtc, false)).toEqual({
      type: 'permission_required',
    });
  });

  it('have no problem when both prompts are granted', async () => {
    expect(await findPermissionProblem(nativeWebRtc, true)).toBeNull();
  });

  it.each<[CaptureDevice[], CaptureDevice[]]>([
    [['camera'], ['microphone']],
    [['microphone'], ['camera']],
    [['camera', 'microphone'], []],
  ])('report %j as denied', async (deniedDevices, grantedDevices) => {
    setPromptAnswers(grantedDevices);

    expect(await findPermissionProblem(nativeWebRtc, true)).toEqual({
      type: 'permission_denied',
      deniedDevices,
    });
  });
});

describe('the Bluetooth permission', () => {
  const { BLUETOOTH_CONNECT } = PermissionsAndroid.PERMISSIONS;

  function setApiLevel(apiLevel: number) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  function setBluetoothAnswer(getAnswer: () => Promise<PermissionStatus>) {
    jest
      .mocked(PermissionsAndroid.request)
      .mockImplementation(async (permission) =>
        permission === BLUETOOTH_CONNECT ? getAnswer() : 'granted',
      );
  }

  function getAndroidPrompts() {
    return jest.mocked(PermissionsAndroid.request).mock.calls.map(([permission]) => permission);
  }

  beforeEach(() => setApiLevel(31));

  it('is requested after the microphone, on Android only', async () => {
    await nativeWebRtc.requestPermission('microphone');

    expect(getAndroidPrompts()).toEqual(
      Platform.select({
        android: ['android.permission.RECORD_AUDIO', 'android.permission.BLUETOOTH_CONNECT'],
        ios: [],
      }),
    );
  });

  it('is not requested before Android 12', async () => {
    setApiLevel(30);

    await findPermissionProblem(nativeWebRtc, true);

    expect(getAndroidPrompts()).not.toContain(BLUETOOTH_CONNECT);
  });

  it('is not requested when the microphone is denied', async () => {
    setPromptAnswers(['camera']);

    await findPermissionProblem(nativeWebRtc, true);

    expect(getAndroidPrompts()).not.toContain(BLUETOOTH_CONNECT);
  });

  it('does not stop a call when it is denied', async () => {
    setBluetoothAnswer(async () => 'denied');

    expect(await findPermissionProblem(nativeWebRtc, true)).toBeNull();
  });

  it('does not stop a call when its request fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    setBluetoothAnswer(() => Promise.reject(new Error('No current activity')));

    expect(await findPermissionProblem(nativeWebRtc, true)).toBeNull();
  });
});

describe('local media', () => {
  it('rejects and frees the camera when the microphone is denied', async () => {
    setPromptAnswers(['camera']);

    await expect(nativeWebRtc.openLocalMedia()).rejects.toThrow('an audio track');

    expect(fakeWebRtcModule.mediaStreamTrackRelease.mock.calls).toEqual([['video-track']]);
  });

  it('mutes only the audio track', async () => {
    const media = await nativeWebRtc.openLocalMedia();

    media.setTrackEnabled('audio', false);

    expect(fakeWebRtcModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([
      [-1, 'audio-track', false],
    ]);
  });

  it('flips to the back camera at the same size', async () => {
    const media = await nativeWebRtc.openLocalMedia();

    await media.setFacingMode('environment');

    expect(fakeWebRtcModule.mediaStreamTrackApplyConstraints).toHaveBeenCalledWith('video-track', {
      facingMode: 'environment',
      width: 960,
      height: 540,
      frameRate: 30,
    });
  });

  it('releases both tracks and the stream', async () => {
    const media = await nativeWebRtc.openLocalMedia();

    media.release();

    expect(fakeWebRtcModule.mediaStreamTrackRelease.mock.calls).toEqual([
      ['audio-track'],
      ['video-track'],
    ]);
    expect(fakeWebRtcModule.mediaStreamRelease).toHaveBeenCalledWith('local-stream');
  });
});

describe('a peer connection', () => {
  it('sends both tracks', async () => {
    await createPeerConnection();

    const trackIds = fakeWebRtcModule.peerConnectionAddTrack.mock.calls.map(([, id]) => id);
    expect(trackIds).toEqual(['audio-track', 'video-track']);
  });

  it('reports a gathered candidate', async () => {
    const { listeners, pcId } = await createPeerConnection();
    const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

    DeviceEventEmitter.emit('peerConnectionGotICECandidate', { pcId, candidate, sdp: {} });

    expect(listeners.onCandidate).toHaveBeenCalledWith(candidate);
  });

  it('reports a change of state', async () => {
    const { listeners, pcId } = await createPeerConnection();

    DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });

    expect(listeners.onStateChange).toHaveBeenCalledWith('connected');
  });
});
