import { combineSubscriptions } from '../utils/createEmitter';
import { onDriverEvent } from './driverEvents';
import { getDriverState, onDriverStateChange } from './driverState';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

export function invalidateEarnings() {
  queryClient.invalidateQueries({ queryKey: queryKeys.earnings });
}

/** Refetches the earnings whenever the server may have added a ledger entry. */
export function startEarningsSync() {
  let lastActiveOrderId;

  function handleDriverStateChange() {
    const activeOrderId = getDriverState().activeOrder?.id;
    if (lastActiveOrderId && activeOrderId !== lastActiveOrderId) invalidateEarnings();
    lastActiveOrderId = activeOrderId;
  }

  function handleDriverEvent({ name, payload }) {
    if (name === 'order_update' && payload.kind === 'cancelled') invalidateEarnings();
  }

  return combineSubscriptions([
    onDriverStateChange(handleDriverStateChange),
    onDriverEvent(handleDriverEvent),
  ]);
}
