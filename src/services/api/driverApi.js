import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DriverResponse']>} */
export function fetchDriver() {
  return apiClient.get('/me');
}

/**
 * @param {Schemas['ProfilePatch']} changes
 * @returns {Promise<Schemas['DriverResponse']>}
 */
export function updateDriver(changes) {
  return apiClient.patch('/me', changes);
}

/** @returns {Promise<Schemas['DriverStateResponse']>} */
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
