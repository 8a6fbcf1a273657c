import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['EventsResponse']>} */
export function fetchEvents() {
  return apiClient.get('/events');
}

/**
 * @param {string[]} eventIds
 * @returns {Promise<void>}
 */
export function acknowledgeEvents(eventIds) {
  return apiClient.post('/events/acknowledge', { eventIds });
}
