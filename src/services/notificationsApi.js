import { apiClient } from './apiClient';

/**
 * @param {{ cursor?: string }} params
 * @returns {Promise<import('./schema').components['schemas']['Page_OrderEvent_']>}
 */
export function fetchNotifications(params) {
  return apiClient.get('/notifications', { params });
}
