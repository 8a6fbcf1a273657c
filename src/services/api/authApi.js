import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} body
 * @returns {Promise<Schemas['LoginResponse']>}
 */
export function postLogin(body) {
  return apiClient.post('/auth/login', body, { isPublic: true });
}

/**
 * @param {string} accessToken Passed in, because the phone has already deleted its credentials.
 * @returns {Promise<void>}
 */
export function postLogout(accessToken) {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return apiClient.post('/auth/logout', undefined, { isPublic: true, headers });
}
