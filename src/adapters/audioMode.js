// Each call of `setAudioModeAsync` replaces the whole mode. On iOS, this one also stops a recorder.
export const PLAYBACK_MODE = { playsInSilentMode: true, interruptionMode: 'mixWithOthers' };
