import { combineSubscriptions } from '../../utils/createEmitter';
import { onDriverEvent } from '../realtime/driverEvents';
import { getDriverState, onDriverStateChange } from '../realtime/driverState';
import { queryClient } from '../storage/queryClient';
import { queryKeys } from '../storage/queryKeys';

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
