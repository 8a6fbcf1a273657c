import { apiClient } from './apiClient';

/** @returns {Promise<import('../schema').components['schemas']['Page_AirportResponse_']>} */
export function fetchAirports() {
  return apiClient.get('/airports');
}
