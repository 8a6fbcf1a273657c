import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Driver']>} */
export function fetchDriver() {
  return apiClient.get('/me');
}

/**
 * @param {Schemas['DriverUpdate']} changes
 * @returns {Promise<Schemas['Driver']>}
 */
export function updateDriver(changes) {
  return apiClient.patch('/me', changes);
}

/** @returns {Promise<Schemas['DriverState']>} */
export function fetchDriverState() {
  return apiClient.get('/me/state');
}

/**
 * @param {boolean} online
 * @returns {Promise<Schemas['OnlineStatus']>}
 */
export function updateOnlineStatus(online) {
  return apiClient.put('/me/online', { online });
}
