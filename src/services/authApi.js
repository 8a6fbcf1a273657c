import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Logout completes on the phone whether or not the server answers, so it waits only briefly.
const LOGOUT_TIMEOUT_MS = 3000;

/**
 * @param {Schemas['LoginRequest']} body
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export function postLogin(body) {
  return apiClient.post('/auth/login', body, { isPublic: true });
}

/** @returns {Promise<void>} */
export function postLogout() {
  return apiClient.post('/auth/logout', undefined, { timeout: LOGOUT_TIMEOUT_MS });
}
