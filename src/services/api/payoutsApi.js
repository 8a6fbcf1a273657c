import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Schemas['QuoteRequest']} request
 * @returns {Promise<Schemas['QuoteResponse']>}
 */
export function fetchPayoutQuote(request) {
  return apiClient.post('/payouts/quote', request);
}

/**
 * @param {Schemas['PayoutRequest']} request
 * @param {string} idempotencyKey
 * @returns {Promise<Schemas['PayoutResponse']>}
 */
export function createPayout(request, idempotencyKey) {
  return apiClient.post('/payouts', request, { headers: { 'Idempotency-Key': idempotencyKey } });
}

/**
 * @param {{ cursor?: string, idempotencyKey?: string }} params
 * @returns {Promise<Schemas['Page_PayoutResponse_']>}
 */
export function fetchPayouts(params) {
  return apiClient.get('/payouts', { params });
}

/** @returns {Promise<Schemas['PayoutResponse']>} */
export function fetchPayout(payoutId) {
  return apiClient.get(`/payouts/${payoutId}`);
}
