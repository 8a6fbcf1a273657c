import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {string} offerId
 * @returns {Promise<Schemas['OrderResponse']>}
 */
export function acceptOffer(offerId) {
  return apiClient.post(`/offers/${offerId}/accept`);
}

/**
 * @param {string} offerId
 * @returns {Promise<void>}
 */
export function declineOffer(offerId) {
  return apiClient.post(`/offers/${offerId}/decline`);
}
