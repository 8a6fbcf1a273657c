import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
])('%s passes the tag to the library', (method, expectedFunction) => {
  keepAwake[method]('tag-1');

  expect(expectedFunction).toHaveBeenCalledWith('tag-1');
});
