import { act } from '@testing-library/react-native';

import { buildOffer } from '../dev/fakes/api/offers';
import { buildFlight, summarizeOrder } from '../dev/fakes/api/orders';
import { addMinutes, buildReservation } from '../dev/fakes/api/reservations';
import { advanceTime, TEST_START_TIME, waitForIdle } from './testEnvironment';

const OFFER_TAP_LOCK_MS = 700;
const EVENT_NAMES = { pickup_shifted: 'flight_update', held: 'order_hold' };

/** Replaces the order in the fake API with `order`, and sends the event of `kind` about it. */
export async function sendOrderChange(api, kind, order, fields) {
  const previousOrder = api.state.orders.find(({ id }) => id === order.id);
  api.state.orders = [...api.state.orders.filter((item) => item !== previousOrder), order];
  act(() => {
    api.sendDriverEvent(EVENT_NAMES[kind] ?? 'order_update', {
      orderId: order.id,
      kind,
      shouldNotify: true,
      createdAt: TEST_START_TIME,
      order: summarizeOrder(order),
      previousPickupAt: kind === 'pickup_shifted' ? previousOrder.scheduledPickupAt : null,
      ...fields,
    });
  });
  const event = api.state.unacknowledgedEvents.at(-1);
  if (event.payload.shouldNotify) api.state.notifications.unshift(event);
  await waitForIdle();
}

/** Delays the flight of the fake API's first order, which moves its pick-up as far. */
export function sendFlightDelay(api, delayMinutes) {
  const [{ id, scheduledPickupAt }] = api.state.orders;
  const expectedAt = addMinutes(scheduledPickupAt, delayMinutes - 20);
  const order = buildReservation({
    id,
    scheduledPickupAt: addMinutes(scheduledPickupAt, delayMinutes),
    flight: buildFlight({
      status: delayMinutes > 0 ? 'delayed' : 'early',
      scheduledArrival: addMinutes(expectedAt, -delayMinutes),
      estimatedArrival: expectedAt,
      expectedAt,
      delayMinutes,
    }),
  });
  return sendOrderChange(api, 'pickup_shifted', order);
}

/** The operator cancels the fake API's first order. */
export function sendCancellation(api) {
  const [order] = api.state.orders;
  return sendOrderChange(api, 'cancelled', {
    ...order,
    status: 'cancelled',
    cancellationReason: 'operator',
    startableFrom: null,
    cancellableUntil: null,
    recommendedDepartureAt: null,
  });
}

/** Sends an offer with the overrides of `buildOffer`, and by default waits until it takes taps. */
export async function sendOffer(api, overrides, { elapsedMs = OFFER_TAP_LOCK_MS } = {}) {
  api.state.offer = buildOffer({ sentAtMs: Date.now() + api.state.clockOffsetMs, ...overrides });
  api.sendDriverEvent('offer', api.state.offer);
  await advanceTime();
  await advanceTime(1);
  await advanceTime(elapsedMs);
}
