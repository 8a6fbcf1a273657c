import { FakeApiError } from './errors';

export function buildOrder(overrides) {
  return {
    id: 'order-1',
    type: 'immediate',
    direction: 'from_airport',
    status: 'assigned',
    airportCode: 'MEL',
    terminal: 'T2',
    pickup: { address: 'Arrival Drive', suburb: 'Melbourne Airport', lat: -37.67, lng: 144.85 },
    dropoff: { address: '8 Riverside Quay', suburb: 'Southbank', lat: -37.821, lng: 144.963 },
    scheduledPickupAt: '2027-03-02T14:05:00+11:00',
    flight: null,
    passengerFirstName: 'Passenger',
    passengers: 2,
    bags: 3,
    notes: null,
    distanceKm: 25.1,
    fare: {
      fareCents: 8000,
      tollsCents: 600,
      airportFeeCents: 500,
      waitingCents: 0,
      commissionCents: 1600,
      commissionRateBps: 2000,
      netCents: 7500,
      currency: 'AUD',
    },
    ...overrides,
  };
}

export function createOrdersState() {
  return { orders: [] };
}

export function findOrder(state, orderId) {
  const order = state.orders.find(({ id }) => id === orderId);
  if (!order) throw new FakeApiError(404, 'not_found');
  return order;
}

export const ordersHandlers = {
  'GET /orders/{orderId}': ({ state, params }) => findOrder(state, params.orderId),
};
