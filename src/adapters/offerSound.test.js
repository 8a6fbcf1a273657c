import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { offerSound } from './offerSound';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const playerCalls = [];
createAudioPlayer.mockReturnValue({
  seekTo: async (seconds) => playerCalls.push(`seekTo ${seconds}`),
  play: () => playerCalls.push('play'),
});

test('plays from the start for every offer', async () => {
  await offerSound.play();

  expect(playerCalls.slice(-2)).toEqual(['seekTo 0', 'play']);
});

test('plays when the phone is on silent', async () => {
  await offerSound.play();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});
