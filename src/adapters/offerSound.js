import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

let player = null;

export const offerSound = {
  async play() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    player ??= createAudioPlayer(require('../../assets/offer.wav'));
    // A player stays at the end of its source after it has played.
    await player.seekTo(0);
    player.play();
  },
};
