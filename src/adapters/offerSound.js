import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { PLAYBACK_MODE } from './audioMode';

let player = null;

export const offerSound = {
  /** Must not be called during a trip, whose recording the playback mode would stop. */
  async play() {
    await setAudioModeAsync(PLAYBACK_MODE);
    player ??= createAudioPlayer(require('../../assets/offer.wav'));
    // A player stays at the end of its source after it has played.
    await player.seekTo(0);
    player.play();
  },
};
