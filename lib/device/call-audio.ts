/** The callee hears `ringtone` and the caller `ringback`. `conversation` plays on the speaker. */
export type CallAudioMode = 'off' | 'ringtone' | 'ringback' | 'conversation';

export type CallAudio = { setMode(mode: CallAudioMode): void };
