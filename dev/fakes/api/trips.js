import { FakeApiError } from './errors';
import { findOrder } from './orders';

const NO_SHOW_FEE_CENTS = 2500;

export function createTripsState() {
  return { routes: {}, stageRequests: [], recordingIds: [] };
}

function getInterruptionReason(order) {
  if (order.status === 'cancelled') return 'cancelled';
  if (order.holdReason) return 'held';
  return order.status === 'open' ? 'reassigned' : null;
}

function applyStage({ state, params, body }) {
  const order = findOrder(state, params.orderId);
  state.stageRequests.push(body);
  const reason = getInterruptionReason(order);
  if (reason) {
    const needsSettlement = ['on_board', 'completed'].includes(body.stage);
    throw new FakeApiError(409, 'trip_interrupted', { reason, needsSettlement });
  }
  return Object.assign(order, { status: body.stage });
}

function applyNoShow({ state, params }) {
  const order = findOrder(state, params.orderId);
  const fare = {
    ...order.fare,
    fareCents: 0,
    tollsCents: 0,
    airportFeeCents: 0,
    commissionCents: 0,
    cancellationFeeCents: NO_SHOW_FEE_CENTS,
    netCents: NO_SHOW_FEE_CENTS,
  };
  return Object.assign(order, { status: 'cancelled', cancellationReason: 'no_show', fare });
}

export const tripsHandlers = {
  'POST /orders/{orderId}/stage': applyStage,
  'POST /orders/{orderId}/no-show': applyNoShow,
  'GET /orders/{orderId}/route': ({ state, query }) => {
    const route = state.routes[query.leg];
    if (!route) throw new FakeApiError(503, 'routing_unavailable');
    return route;
  },
  'PUT /orders/{orderId}/recordings/{recordingId}': ({ state, params }) => {
    state.recordingIds.push(params.recordingId);
    return {
      id: params.recordingId,
      orderId: params.orderId,
      driverId: state.driver.id,
      startedAt: new Date().toISOString(),
      durationSec: 120,
      uploaded: true,
    };
  },
};
