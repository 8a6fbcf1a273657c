import { apiClient } from './apiClient';

/**
 * @param {{ cursor?: string }} params
 * @returns {Promise<import('../schema').paths['/notifications']['get']['responses'][200]['content']['application/json']>}
 */
export function fetchNotifications(params) {
  return apiClient.get('/notifications', { params });
}
