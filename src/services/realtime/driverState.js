import { combineSubscriptions } from '../../utils/createEmitter';
import { onQueryUpdate, queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';
import { onDriverEvent, ORDER_EVENT_NAMES } from './driverEvents';
import { connectionStore } from './socket';

const IN_PROGRESS_STATUSES = ['en_route', 'arrived', 'on_board'];
const INITIAL_DRIVER_STATE = { online: false, offer: null, activeOrder: null };

/** @returns {import('../schema').components['schemas']['DriverStateResponse']} */
export function getDriverState() {
  return queryClient.getQueryData(queryKeys.driverState) ?? INITIAL_DRIVER_STATE;
}

export function hasDriverState() {
  return queryClient.getQueryData(queryKeys.driverState) !== undefined;
}

/** Calls `listener` after each change of the cached driver state. Returns an unsubscribe function. */
export function onDriverStateChange(listener) {
  return onQueryUpdate(queryKeys.driverState, listener);
}

export function updateDriverState(changes) {
  queryClient.setQueryData(queryKeys.driverState, { ...getDriverState(), ...changes });
  // A fetch in flight may have been answered before this change, and would undo it.
  queryClient.refetchQueries({ queryKey: queryKeys.driverState, fetchStatus: 'fetching' });
}

/** Caches an order that a mutation returned, and keeps `activeOrder` consistent with it. */
export function cacheOrder(order) {
  queryClient.setQueryData(queryKeys.order(order.id), order);
  if (IN_PROGRESS_STATUSES.includes(order.status)) {
    updateDriverState({ activeOrder: order, offer: null });
  } else if (getDriverState().activeOrder?.id === order.id) {
    updateDriverState({ activeOrder: null });
  }
}

/**
 * A cached response can be the cause of a render error, and would then cause it at every launch.
 * Offline, the cache is all that the driver has, so it stays. Tracking depends on the driver state.
 */
export function discardRefetchableQueries() {
  if (connectionStore.getState() !== 'connected') return;
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== queryKeys.driverState[0],
  });
}

function applyDriverEvent({ name, payload }) {
  if (name === 'offer') updateDriverState({ offer: payload });
  if (name === 'offer_expired' && getDriverState().offer?.id === payload.id) {
    updateDriverState({ offer: null });
  }
  if (ORDER_EVENT_NAMES.includes(name)) {
    queryClient.invalidateQueries({ queryKey: queryKeys.order(payload.order.id) });
    queryClient.invalidateQueries({ queryKey: queryKeys.driverState });
  }
}

/** Keeps the cache current: applies driver events, and refetches after any gap in delivery. */
export function startCacheSync({ appState }) {
  return combineSubscriptions([
    onDriverEvent(applyDriverEvent),
    connectionStore.subscribe((state) => state === 'connected' && queryClient.invalidateQueries()),
    appState.subscribe((isForeground) => isForeground && queryClient.invalidateQueries()),
  ]);
}
