import { FakeApiError } from './errors';
import { buildOrder, findOrder, summarizeOrder } from './orders';

const PAGE_SIZE = 20;
const MS_PER_MINUTE = 60_000;
const OVERLAP_MARGIN_MINUTES = 30;

/** Adds `minutes` to an ISO 8601 timestamp, and keeps its offset. */
export function addMinutes(timestamp, minutes) {
  const [localTime, offset] = [timestamp.slice(0, 19), timestamp.slice(19)];
  const shiftedTime = new Date(Date.parse(`${localTime}Z`) + minutes * MS_PER_MINUTE);
  return shiftedTime.toISOString().slice(0, 19) + offset;
}

function buildAssignment(scheduledPickupAt) {
  return {
    status: 'assigned',
    canReserve: false,
    startableFrom: addMinutes(scheduledPickupAt, -180),
    cancellableUntil: addMinutes(scheduledPickupAt, -120),
    recommendedDepartureAt: addMinutes(scheduledPickupAt, -70),
  };
}

const NO_ASSIGNMENT = {
  status: 'open',
  canReserve: true,
  startableFrom: null,
  cancellableUntil: null,
  recommendedDepartureAt: null,
};

/** An order that the driver has reserved, by default for 6 pm on the day of the test. */
export function buildReservation({
  scheduledPickupAt = '2027-03-02T18:00:00+11:00',
  ...overrides
} = {}) {
  return buildOrder({
    type: 'reservation',
    scheduledPickupAt,
    ...buildAssignment(scheduledPickupAt),
    ...overrides,
  });
}

export function buildOpenReservation(overrides) {
  const dropoff = { address: null, suburb: 'Southbank', lat: -37.82, lng: 144.96 };
  return buildReservation({ ...NO_ASSIGNMENT, dropoff, fitsAfterDropoffAt: null, ...overrides });
}

export function createReservationsState() {
  return {
    airports: [
      { code: 'MEL', name: 'Melbourne Airport', timeZone: 'Australia/Melbourne', terminals: [] },
      { code: 'AVV', name: 'Avalon Airport', timeZone: 'Australia/Melbourne', terminals: [] },
    ],
    notifications: [],
  };
}

const getPickupMs = (order) => Date.parse(order.scheduledPickupAt);

function listOrders(state, status) {
  return state.orders
    .filter((order) => order.type === 'reservation' && order.status === status)
    .sort((first, second) => getPickupMs(first) - getPickupMs(second));
}

function buildPage(items, cursor) {
  const endIndex = Number(cursor ?? 0) + PAGE_SIZE;
  return {
    items: items.slice(endIndex - PAGE_SIZE, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

function listOpenReservations({ state, query }) {
  const orders = listOrders(state, 'open')
    .filter((order) => !query.date || order.scheduledPickupAt.startsWith(query.date))
    .filter((order) => !query.airport || order.airportCode === query.airport);
  const items = orders.map((order) => ({
    ...summarizeOrder(order),
    fitsAfterDropoffAt: order.fitsAfterDropoffAt ?? null,
  }));
  return buildPage(items, query.cursor);
}

function isOverlapping(...orders) {
  const [earlier, later] = orders.sort((first, second) => getPickupMs(first) - getPickupMs(second));
  const gapMinutes = (getPickupMs(later) - getPickupMs(earlier)) / MS_PER_MINUTE;
  return gapMinutes < earlier.estimatedTripMinutes + OVERLAP_MARGIN_MINUTES;
}

/** An order that is missing from `state.orders` is another driver's. */
function reserveOrder({ state, params }) {
  const order = state.orders.find(({ id }) => id === params.orderId);
  if (!order) throw new FakeApiError(409, 'taken');
  const conflictingOrder = listOrders(state, 'assigned').find((scheduledOrder) =>
    isOverlapping(scheduledOrder, order),
  );
  if (conflictingOrder) {
    throw new FakeApiError(409, 'reservation_overlap', {
      conflictingOrder: summarizeOrder(conflictingOrder),
    });
  }
  return Object.assign(order, buildAssignment(order.scheduledPickupAt));
}

function cancelReservation({ state, params }) {
  const order = findOrder(state, params.orderId);
  if (Date.now() + state.clockOffsetMs > Date.parse(order.cancellableUntil)) {
    throw new FakeApiError(409, 'cancellation_window_closed');
  }
  Object.assign(order, NO_ASSIGNMENT);
}

export const reservationsHandlers = {
  'GET /airports': ({ state }) => buildPage(state.airports),
  'GET /notifications': ({ state, query }) => buildPage(state.notifications, query.cursor),
  'GET /reservations': listOpenReservations,
  'GET /reservations/schedule': ({ state }) => ({
    items: listOrders(state, 'assigned'),
    nextCursor: null,
  }),
  'POST /reservations/{orderId}/reserve': reserveOrder,
  'DELETE /reservations/{orderId}': cancelReservation,
};
