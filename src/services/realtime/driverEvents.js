import { createEmitter } from '../../utils/createEmitter';
import { acknowledgeEvents, fetchEvents } from '../api/eventsApi';
import { reportError, subscribeIsolated } from '../errorReporting';
import { isSignedIn, onSessionEnd, restoreSession } from '../session/session';
import { createStoredValue } from '../storage/deviceStorage';
import { createTaskQueue } from '../taskQueue';

export const ORDER_EVENT_NAMES = ['flight_update', 'order_hold', 'order_update'];
export const DRIVER_EVENT_NAMES = ['offer', 'offer_expired', 'payout_update', ...ORDER_EVENT_NAMES];

// The server repeats an event only until it is acknowledged, so only recent ids can recur.
const MAX_HANDLED_ID_COUNT = 500;

const storedHandledIds = createStoredValue({ key: 'driverEvents', version: 1, defaultValue: [] });
const eventEmitter = createEmitter();
const enqueueBatch = createTaskQueue();

/**
 * Calls `handler({ name, payload })` once for each driver event, whichever transport carried it.
 * Later events wait for an async handler, so it must not await the network.
 * Returns an unsubscribe function.
 */
export function onDriverEvent(handler) {
  return subscribeIsolated(eventEmitter, handler);
}

async function handleNewEvents(events) {
  let handledIds = await storedHandledIds.read();
  for (const event of events) {
    if (!isSignedIn() || handledIds.includes(event.payload.eventId)) continue;
    await Promise.all(eventEmitter.emit(event));
    handledIds = [...handledIds, event.payload.eventId].slice(-MAX_HANDLED_ID_COUNT);
    await storedHandledIds.write(handledIds);
  }
}

/** Handles the new events in order, then acknowledges all of `events`, duplicates included. */
export async function receiveDriverEvents(events) {
  if (events.length === 0) return;
  // Batches run one at a time, because the socket and HTTP can deliver one event concurrently.
  await enqueueBatch(() => handleNewEvents(events));
  await acknowledgeEvents(events.map((event) => event.payload.eventId)).catch(reportError);
}

/** Fetches and handles the unacknowledged events. Works in a headless task. */
export async function pollDriverEvents() {
  await restoreSession();
  if (!isSignedIn()) return;
  const { events } = await fetchEvents();
  await receiveDriverEvents(events);
}

export function startDriverEvents() {
  return onSessionEnd(() => enqueueBatch(storedHandledIds.remove));
}
