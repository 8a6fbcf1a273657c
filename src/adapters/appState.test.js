import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('state %s is reported as isForeground=%s', (state, expectedIsForeground) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, notify] = AppState.addEventListener.mock.lastCall;

  notify(state);

  expect(listener).toHaveBeenCalledWith(expectedIsForeground);
});
