import * as Speech from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test('speaks Australian English in an audio session of its own', () => {
  speech.speak('Turn left.');

  expect(Speech.speak).toHaveBeenCalledWith('Turn left.', {
    language: 'en-AU',
    useApplicationAudioSession: false,
  });
});
