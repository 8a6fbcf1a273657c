import openApi from '../../../server/openapi.json';
import { FakeApiError } from './errors';

export function buildFlight(overrides) {
  return {
    id: 'flight-1',
    number: 'QF437',
    movement: 'arrival',
    status: 'scheduled',
    scheduledArrival: '2027-03-02T13:45:00+11:00',
    estimatedArrival: null,
    actualArrival: null,
    scheduledDeparture: null,
    estimatedDeparture: null,
    expectedAt: '2027-03-02T13:45:00+11:00',
    delayMinutes: 0,
    terminal: 'T2',
    gate: '23',
    callsign: 'QFA437',
    origin: 'Sydney',
    destination: null,
    updatedAt: '2027-03-02T13:00:00+11:00',
    ...overrides,
  };
}

export function buildOrder(overrides) {
  return {
    id: 'order-1',
    type: 'immediate',
    direction: 'from_airport',
    status: 'assigned',
    airportCode: 'MEL',
    airportName: 'Melbourne Airport',
    terminal: 'T2',
    terminalName: 'Terminal 2',
    timeZoneAbbreviation: 'AEDT',
    pickup: { address: 'Arrival Drive', suburb: 'Melbourne Airport', lat: -37.67, lng: 144.85 },
    dropoff: { address: '8 Riverside Quay', suburb: 'Southbank', lat: -37.821, lng: 144.963 },
    scheduledPickupAt: '2027-03-02T14:05:00+11:00',
    flightId: overrides?.flight?.id ?? null,
    flight: null,
    driverId: 'driver-1',
    passengerFirstName: 'Passenger',
    passengers: 2,
    bags: 3,
    notes: null,
    distanceKm: 25.1,
    estimatedTripMinutes: 28,
    holdReason: null,
    hasConflict: false,
    cancellationReason: null,
    meetingInstructions: null,
    enRouteAt: null,
    arrivedAt: null,
    onBoardAt: null,
    completedAt: null,
    cancelledAt: null,
    canReserve: false,
    canCancel: false,
    canStart: false,
    cancellableUntil: null,
    startableFrom: null,
    recommendedDepartureAt: null,
    waiting: null,
    noShowAvailableAt: null,
    passengerDialString: null,
    dispatchPhone: '+61370101234',
    fare: {
      fareCents: 8000,
      tollsCents: 600,
      airportFeeCents: 500,
      waitingCents: 0,
      cancellationFeeCents: 0,
      commissionCents: 1600,
      commissionRateBps: 2000,
      netCents: 7500,
      currency: 'AUD',
    },
    ...overrides,
  };
}

/** The part of `order` that offers, events and lists carry: no passenger details or address. */
export function summarizeOrder(order) {
  const fields = Object.keys(openApi.components.schemas.OrderSummary.properties);
  const passengerStopKind = order.direction === 'from_airport' ? 'dropoff' : 'pickup';
  return {
    ...Object.fromEntries(fields.map((field) => [field, order[field]])),
    [passengerStopKind]: { ...order[passengerStopKind], address: null },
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
