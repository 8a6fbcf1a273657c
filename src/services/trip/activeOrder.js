import { replaceEqualDeep } from '@tanstack/react-query';

import { combineSubscriptions } from '../../utils/createEmitter';
import { createStore } from '../../utils/createStore';
import { getDriverState, onDriverStateChange } from '../realtime/driverState';
import { isSignedIn, sessionStore } from '../session/session';
import { stageRequestsStore, unsettledTripStore } from './stageQueue';

/** The order in progress with the queued stage requests applied, or null. */
export const activeOrderStore = createStore(null);

function resolveActiveOrder() {
  const serverOrder = getDriverState().activeOrder;
  const lastRequest = stageRequestsStore.getState().at(-1);
  const unsettledOrder = unsettledTripStore.getState()?.order;
  if (!lastRequest) return unsettledOrder?.status === 'on_board' ? unsettledOrder : serverOrder;

  // The server's copy has the latest flight and waiting times.
  const order = serverOrder?.id === lastRequest.order.id ? serverOrder : lastRequest.order;
  return { ...order, status: lastRequest.stage };
}

function updateActiveOrder() {
  const order = isSignedIn() ? resolveActiveOrder() : null;
  const activeOrder = order && order.status !== 'completed' ? order : null;
  activeOrderStore.setState(replaceEqualDeep(activeOrderStore.getState(), activeOrder));
}

export function startActiveOrder() {
  activeOrderStore.setState(null);
  return combineSubscriptions([
    sessionStore.subscribe(updateActiveOrder),
    onDriverStateChange(updateActiveOrder),
    stageRequestsStore.subscribe(updateActiveOrder),
    unsettledTripStore.subscribe(updateActiveOrder),
  ]);
}
