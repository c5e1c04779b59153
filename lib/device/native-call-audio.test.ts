import { fakeInCallModule } from '@/test/fake-call-modules';

import { Platform, Vibration } from 'react-native';

import type { CallAudioMode } from '@/lib/device/call-audio';
import { createNativeCallAudio } from '@/lib/device/native-call-audio';

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);
jest.spyOn(Vibration, 'cancel').mockImplementation(() => undefined);

function setModes(...modes: CallAudioMode[]) {
  const callAudio = createNativeCallAudio();
  for (const mode of modes) callAudio.setMode(mode);
}

beforeEach(() => jest.clearAllMocks());

it('vibrates for the 30 seconds of a ring', () => {
  setModes('ringtone');

  const pattern: number[] =
    Platform.OS === 'android'
      ? fakeInCallModule.startRingtoneWithVibration.mock.calls[0][2]
      : vibrate.mock.calls[0][0];
  expect(pattern.reduce((sum, stepMs) => sum + stepMs)).toBe(30_000);
});

it('stops the ringtone when the ring ends', () => {
  setModes('ringtone', 'off');

  expect(fakeInCallModule.stopRingtone).toHaveBeenCalledTimes(1);
});

it('starts one video session, which selects the speaker', () => {
  setModes('conversation', 'conversation');

  expect(fakeInCallModule.start.mock.calls).toEqual([['video', true, '']]);
});

it('stops the ringback and keeps the session when the callee answers', () => {
  setModes('ringback', 'conversation');

  expect(fakeInCallModule.stopRingback).toHaveBeenCalledTimes(1);
  expect(fakeInCallModule.stop).not.toHaveBeenCalled();
});

it.each(['ringback', 'conversation'] as const)('ends the session after %s', (mode) => {
  setModes(mode, 'off');

  expect(fakeInCallModule.stop).toHaveBeenCalledTimes(1);
});
