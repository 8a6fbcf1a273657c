import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {string} orderId
 * @param {Schemas['StageRequest']} stageRequest
 * @returns {Promise<Schemas['OrderResponse']>}
 */
export function postStage(orderId, stageRequest) {
  return apiClient.post(`/orders/${orderId}/stage`, stageRequest);
}

/**
 * @param {string} orderId
 * @returns {Promise<Schemas['OrderResponse']>}
 */
export function postNoShow(orderId) {
  return apiClient.post(`/orders/${orderId}/no-show`);
}
