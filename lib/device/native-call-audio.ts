import { RING_TIMEOUT_MS } from '@niblick/domain';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio, CallAudioMode } from '@/lib/device/call-audio';

const VIBRATION_STEP_MS = 1000;
/** InCallManager plays a pattern once, so this one covers the whole ring. */
const VIBRATION_PATTERN_MS = [
  0,
  ...Array.from({ length: RING_TIMEOUT_MS / VIBRATION_STEP_MS }, () => VIBRATION_STEP_MS),
];
const RING_SECONDS = RING_TIMEOUT_MS / 1000;

export function createNativeCallAudio(): CallAudio {
  let currentMode: CallAudioMode = 'off';

  function stopCurrentMode(nextMode: CallAudioMode): void {
    if (currentMode === 'ringtone') {
      InCallManager.stopRingtone();
    } else if (currentMode === 'ringback' && nextMode === 'conversation') {
      InCallManager.stopRingback();
    } else if (currentMode !== 'off') {
      InCallManager.stop();
    }
  }

  return {
    setMode(mode) {
      if (mode === currentMode) return;
      stopCurrentMode(mode);
      currentMode = mode;

      if (mode === 'ringtone') {
        // The "default" iOS category respects the silent switch.
        InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_SECONDS);
      } else if (mode === 'ringback') {
        // "_BUNDLE_" is assets/sounds/incallmanager_ringback.mp3, which app.json links.
        InCallManager.start({ media: 'video', ringback: '_BUNDLE_' });
      } else if (mode === 'conversation') {
        // A video session uses the speaker unless a headset is connected.
        InCallManager.start({ media: 'video' });
      }
    },
  };
}
