import type { CallAudio } from '@/lib/device/call-audio';

const TONE_FREQUENCIES_HZ = { ringtone: 660, ringback: 440 };
const TONE_GAIN = 0.05;
const TONE_PERIOD_SECONDS = 3;
const TONE_COUNT = 10;

let audioContext: AudioContext | null = null;

function playRepeatingTone(frequency: number): AudioContext {
  const context = new AudioContext();
  const output = new GainNode(context, { gain: TONE_GAIN });
  output.connect(context.destination);
  for (let index = 0; index < TONE_COUNT; index += 1) {
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(output);
    oscillator.start(index * TONE_PERIOD_SECONDS);
    oscillator.stop(index * TONE_PERIOD_SECONDS + 1);
  }
  return context;
}

export const browserCallAudio: CallAudio = {
  setMode(mode) {
    void audioContext?.close();
    const isRinging = mode === 'ringtone' || mode === 'ringback';
    audioContext = isRinging ? playRepeatingTone(TONE_FREQUENCIES_HZ[mode]) : null;
  },
};
