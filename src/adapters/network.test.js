import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

test.each([
  ['cellular', true, true],
  ['none', false, false],
  ['unknown', null, true],
])('type %s with isConnected=%s is reported as %s', (type, isConnected, expectedIsConnected) => {
  NetInfo.addEventListener.mockImplementation((notify) => notify({ type, isConnected }));
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedIsConnected, type);
});
