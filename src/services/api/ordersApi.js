import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {string} orderId
 * @returns {Promise<Schemas['OrderResponse']>}
 */
export function fetchOrder(orderId) {
  return apiClient.get(`/orders/${orderId}`);
}
