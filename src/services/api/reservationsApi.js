import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {{ date?: string, airport?: string, cursor?: string }} params
 * @returns {Promise<Schemas['Page_OpenReservation_']>}
 */
export function fetchOpenReservations(params) {
  return apiClient.get('/reservations', { params });
}

/**
 * @param {{ lat?: number, lng?: number }} params
 * @returns {Promise<Schemas['Page_OrderResponse_']>}
 */
export function fetchSchedule(params) {
  return apiClient.get('/reservations/schedule', { params });
}

/**
 * @param {string} orderId
 * @returns {Promise<Schemas['OrderResponse']>}
 */
export function reserveOrder(orderId) {
  return apiClient.post(`/reservations/${orderId}/reserve`);
}

/**
 * @param {string} orderId
 * @returns {Promise<void>}
 */
export function cancelReservation(orderId) {
  return apiClient.delete(`/reservations/${orderId}`);
}
