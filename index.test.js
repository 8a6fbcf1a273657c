import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { isTaskDefined } from 'expo-task-manager';

import './index';

// jest-expo mocks the native side of most Expo modules, so their JavaScript and every adapter run.
// These libraries have no such mock.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('./app.config') }));
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => ({}));

test('defines the location task before any component mounts', () => {
  expect(isTaskDefined('driver-location')).toBe(true);
});

test('renders Sign-in with the native adapters', async () => {
  const [Root] = registerRootComponent.mock.lastCall;

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
