import { FakeApiError } from './errors';
import { buildOrder, summarizeOrder } from './orders';

const OFFER_TIMEOUT_MS = 20_000;

export function createOffersState() {
  return { offer: null };
}

/** An offer that the server sends at `sentAtMs` on its own clock. */
export function buildOffer({ sentAtMs = Date.now(), order = buildOrder(), ...overrides } = {}) {
  return {
    id: 'offer-1',
    orderId: order.id,
    driverId: 'driver-1',
    sentAt: new Date(sentAtMs).toISOString(),
    expiresAt: new Date(sentAtMs + OFFER_TIMEOUT_MS).toISOString(),
    result: 'pending',
    pickupDistanceKm: 4.2,
    pickupMinutes: 6,
    order: summarizeOrder({ ...order, status: 'offered' }),
    ...overrides,
  };
}

export const offersHandlers = {
  'POST /offers/{offerId}/accept': ({ state }) => {
    if (!state.offer) throw new FakeApiError(409, 'offer_expired');
    const order = buildOrder({ id: state.offer.orderId, status: 'en_route' });
    state.orders.push(order);
    state.offer = null;
    return order;
  },
  'POST /offers/{offerId}/decline': ({ state }) => {
    state.offer = null;
  },
};
