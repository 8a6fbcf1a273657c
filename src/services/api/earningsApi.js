import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {import('../schema').operations['get_earnings']['parameters']['query']} params
 * @returns {Promise<Schemas['EarningsResponse']>}
 */
export function fetchEarnings(params) {
  return apiClient.get('/earnings', { params });
}
