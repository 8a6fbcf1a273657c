import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('releases the tag that it activated', () => {
  keepAwake.activate();

  keepAwake.deactivate();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});
