import { InfiniteQueryObserver } from '@tanstack/react-query';

import { combineSubscriptions, createEmitter } from '../utils/createEmitter';
import { mergeOrderSummary, REMOVAL_KINDS } from '../utils/orderChanges';
import { cursorPagination, listItems, updatePages } from '../utils/pagination';
import { fetchSchedule } from './api/reservationsApi';
import { subscribeIsolated } from './errorReporting';
import { positionStore } from './location/position';
import { onDriverEvent, ORDER_EVENT_NAMES } from './realtime/driverEvents';
import { getServerTimeMs } from './serverClock';
import { isSignedIn, sessionStore } from './session/session';
import { queryClient } from './storage/queryClient';
import { queryKeys } from './storage/queryKeys';

// Leave-by times depend on the driver's position and on traffic.
const REFETCH_INTERVAL_MS = 5 * 60_000;
// The server records the position in the request as the driver's current one.
const MAX_POSITION_AGE_MS = 60_000;

const changeEmitter = createEmitter();
let stopObserver = null;
let wasFetchedWithoutPosition = false;

function fetchScheduleFromPosition() {
  const position = positionStore.getState();
  const isCurrent = position && getServerTimeMs() - Date.parse(position.at) < MAX_POSITION_AGE_MS;
  wasFetchedWithoutPosition = !isCurrent;
  return fetchSchedule(isCurrent ? { lat: position.lat, lng: position.lng } : {});
}

// The schedule is always one page. The query is an infinite one because `PagedList` shows it.
export const scheduleQueryOptions = {
  ...cursorPagination,
  queryKey: queryKeys.schedule,
  queryFn: fetchScheduleFromPosition,
};

/** The driver's cached orders by pick-up time, or undefined before the first fetch. */
export function getScheduledOrders() {
  const data = queryClient.getQueryData(queryKeys.schedule);
  return data && listItems(data);
}

/** Calls `listener` after each fetch or local change. Returns an unsubscribe function. */
export function onScheduleChange(listener) {
  return subscribeIsolated(changeEmitter, listener);
}

export function refetchSchedule() {
  return queryClient.invalidateQueries({ queryKey: queryKeys.schedule });
}

/** Replaces the cached order `orderId` with `order`, or removes it when `order` is null. */
export function replaceScheduledOrder(orderId, order) {
  queryClient.setQueryData(queryKeys.schedule, (data) =>
    updatePages(data, (items) =>
      items.map((item) => (item.id === orderId ? order : item)).filter(Boolean),
    ),
  );
  refetchSchedule();
}

/** Updates the cache from the event alone, because a headless task may get no further response. */
function applyOrderEvent({ name, payload }) {
  if (!ORDER_EVENT_NAMES.includes(name)) return;
  const { orderId, kind, order: summary } = payload;
  const orderKey = queryKeys.order(orderId);
  const scheduledOrder = getScheduledOrders()?.find(({ id }) => id === orderId);
  const order = scheduledOrder && mergeOrderSummary(scheduledOrder, summary);

  if (order) {
    queryClient.setQueryData(orderKey, order);
    queryClient.invalidateQueries({ queryKey: orderKey });
  }
  replaceScheduledOrder(orderId, REMOVAL_KINDS.includes(kind) ? null : order);
}

/** The observer keeps the query active with no screen mounted, so that reminders follow it. */
function restartObserver() {
  stopObserver?.();
  stopObserver = null;
  wasFetchedWithoutPosition = false;
  if (!isSignedIn()) return;
  stopObserver = new InfiniteQueryObserver(queryClient, {
    ...scheduleQueryOptions,
    refetchInterval: REFETCH_INTERVAL_MS,
    notifyOnChangeProps: ['data', 'dataUpdatedAt'],
  }).subscribe(changeEmitter.emit);
}

function refetchWithFirstPosition(position) {
  if (!position || !wasFetchedWithoutPosition) return;
  // A refetch would join the first fetch, not replace it. The next fix tries again.
  if (queryClient.isFetching({ queryKey: queryKeys.schedule })) return;
  wasFetchedWithoutPosition = false;
  refetchSchedule();
}

export function startSchedule() {
  return combineSubscriptions([
    sessionStore.subscribe(restartObserver),
    positionStore.subscribe(refetchWithFirstPosition),
    onDriverEvent(applyOrderEvent),
    () => stopObserver?.(),
  ]);
}
