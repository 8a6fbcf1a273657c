import { randomUUID } from 'expo-crypto';

import { getAdapters } from '../adapterRegistry';
import { checkFormatVersion } from '../storage/deviceStorage';

const CREDENTIALS_KEY = 'credentials';
const DEVICE_ID_KEY = 'deviceId';
const FORMAT_VERSION = 1;

let credentials = null;

/** @returns {{ driverId: string, accessToken: string, refreshToken: string } | null} */
export function getCredentials() {
  return credentials;
}

/** Rejects when the keychain is unreadable, which is not the same as being signed out. */
export async function loadCredentials() {
  const record = JSON.parse(await getAdapters().secureStorage.getItem(CREDENTIALS_KEY));
  credentials = record && checkFormatVersion(CREDENTIALS_KEY, record, FORMAT_VERSION).credentials;
  return credentials;
}

export async function saveCredentials({ driverId, accessToken, refreshToken }) {
  credentials = { driverId, accessToken, refreshToken };
  const record = JSON.stringify({ version: FORMAT_VERSION, credentials });
  await getAdapters().secureStorage.setItem(CREDENTIALS_KEY, record);
}

export async function deleteCredentials() {
  credentials = null;
  await getAdapters().secureStorage.removeItem(CREDENTIALS_KEY);
}

export async function getOrCreateDeviceId() {
  const { secureStorage } = getAdapters();
  const storedDeviceId = await secureStorage.getItem(DEVICE_ID_KEY);
  if (storedDeviceId) return storedDeviceId;
  const deviceId = randomUUID();
  await secureStorage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
