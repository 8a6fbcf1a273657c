import * as Speech from 'expo-speech';

export const speech = {
  /** Queues `text` behind whatever is being spoken. */
  speak(text) {
    // In its own audio session, iOS lowers other audio for the prompt and then restores it.
    Speech.speak(text, { language: 'en-AU', useApplicationAudioSession: false });
  },
  stop: () => Speech.stop(),
};
