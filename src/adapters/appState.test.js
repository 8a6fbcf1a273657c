import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  ['active', [[true]]],
  ['inactive', []],
  ['background', [[false]]],
])('state %s gives the listener calls %j', (state, expectedCalls) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, notify] = AppState.addEventListener.mock.lastCall;

  notify(state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
