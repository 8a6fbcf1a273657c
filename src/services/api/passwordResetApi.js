import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Schemas['PasswordResetRequest']} body
 * @returns {Promise<void>}
 */
export function requestPasswordReset(body) {
  return apiClient.post('/auth/password-reset/request', body, { isPublic: true });
}

/**
 * @param {Schemas['PasswordResetConfirmation']} body
 * @returns {Promise<void>}
 */
export function confirmPasswordReset(body) {
  return apiClient.post('/auth/password-reset/confirm', body, { isPublic: true });
}
