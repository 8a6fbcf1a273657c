import { apiClient } from './apiClient';

/**
 * Requests one leg of an order, from `lat` and `lng` or else from the pick-up. `via` forces the
 * route through up to five points, each passed in the direction of its `heading`.
 *
 * @returns {Promise<import('../schema').components['schemas']['Route']>}
 */
export function fetchRoute(orderId, { leg, lat, lng, heading, via = [] } = {}) {
  const viaText = via.map((point) => `${point.lat},${point.lng},${point.heading}`).join(';');
  return apiClient.get(`/orders/${orderId}/route`, {
    params: { leg, lat, lng, heading, via: viaText || undefined },
  });
}
