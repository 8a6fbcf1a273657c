import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['Location'][]} locations
 * @returns {Promise<Schemas['DriverEvents']>}
 */
export function postLocations(locations) {
  return apiClient.post('/locations', { locations });
}
