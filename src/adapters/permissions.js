import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

const NOTIFICATION_STATUSES = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getNotificationPermission() {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return { status: NOTIFICATION_STATUSES[authorizationStatus] };
}

const PERMISSION_APIS = {
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  backgroundLocation: {
    get: Location.getBackgroundPermissionsAsync,
    request: Location.requestBackgroundPermissionsAsync,
  },
  notifications: { get: getNotificationPermission, request: () => notifee.requestPermission() },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
};

export const permissions = {
  /** Resolves to `granted`, `denied` or `undetermined`. */
  getStatus: async (name) => (await PERMISSION_APIS[name].get()).status,
  request: (name) => PERMISSION_APIS[name].request(),
  isLocationServiceEnabled: () => Location.hasServicesEnabledAsync(),
  openSettings: () => Linking.openSettings(),
};
