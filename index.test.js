import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

import './index';

// The entry and every adapter are real. The mocks give the answers of a freshly installed app.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: require('./app.config') }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'undetermined' }) },
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('@notifee/react-native', () => {
  const library = require('@notifee/react-native/jest-mock');
  library.default.getInitialNotification.mockResolvedValue(null);
  return library;
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({}));

test.each(['driver-location', 'schedule-poll'])(
  'defines the task %s before any component mounts',
  (taskName) => {
    expect(isTaskDefined(taskName)).toBe(true);
  },
);

test('renders Sign-in with the native adapters', async () => {
  jest.useFakeTimers();
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
