import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

test.each(['success', 'warning'])('%s plays the system feedback of that type', (type) => {
  haptics.play(type);

  expect(notificationAsync).toHaveBeenLastCalledWith(type);
});

test('offer vibrates twice', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

  haptics.play('offer');

  expect(vibrate).toHaveBeenCalledWith([0, 400, 200, 400]);
});
