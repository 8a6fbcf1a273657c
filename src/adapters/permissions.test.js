import notifee from '@notifee/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';

import { permissions } from './permissions';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-location', () => ({
  getBackgroundPermissionsAsync: async () => ({ status: 'denied', granted: false }),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  ['location', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', notifee.requestPermission],
  ['microphone', requestRecordingPermissionsAsync],
  ['camera', Camera.requestCameraPermissionsAsync],
])('requests %s from its library', async (name, expectedFunction) => {
  await permissions.request(name);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test("returns the status of an Expo module's permission", async () => {
  await expect(permissions.getStatus('backgroundLocation')).resolves.toBe('denied');
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])("converts Notifee's authorizationStatus %i to %s", async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  await expect(permissions.getStatus('notifications')).resolves.toBe(expected);
});
