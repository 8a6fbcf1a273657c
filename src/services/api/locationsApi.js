import { apiClient } from './apiClient';

/** @typedef {import('../schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LocationReport'][]} locations
 * @returns {Promise<Schemas['EventsResponse']>}
 */
export function postLocations(locations) {
  return apiClient.post('/locations', { locations });
}
